import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { Controller, useForm, useFormState, useWatch } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import {
  Button,
  Chip,
  ChipStrip,
  Cluster,
  Field,
  Notice,
  Page,
  RoundButton,
  Txt,
  WhenPicker,
} from '@/components/ui';
import { observationSchema, type FormText } from '@/domain/observation/observation.validation';
import { suggestSubjects } from '@/domain/observation/subject';
import { formatZone, isFromThisZone } from '@/domain/observation/time';
import { useAction } from '@/hooks/useAction';
import { useRecentSubjects } from '@/hooks/useRecords';
import { saveDraft } from '@/jobs/endDraft';
import { editDraft } from '@/store/draftStore';

import { MediaEditor } from '../media/MediaEditor';
import type { StepProps } from './draft.types';
import { FormPosition } from './FormPosition';

export function FormStep(props: StepProps) {
  const { draft, onBack, onLeave, onSaved } = props;
  const { control, handleSubmit, setValue, subscribe, trigger } = useForm({
    defaultValues: draft.form,
    resolver: zodResolver(observationSchema(draft.observedAt)),
  });
  const { errors, isSubmitted } = useFormState({ control });
  const subject = useWatch({ control, name: 'subject' });
  const suggestions = suggestSubjects(useRecentSubjects() ?? [], subject);
  const saving = useAction();

  const mirror = useEffectEvent((values: FormText) => {
    if (JSON.stringify(values) !== JSON.stringify(draft.form))
      editDraft((latest) => ({ ...latest, form: { ...values } }));
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => mirror(values) }),
    [subscribe],
  );

  const save = () =>
    void saving.run(handleSubmit(async (values) => (await saveDraft(values)) && onSaved()));

  const textField = (name: keyof FormText, label: string, input?: TextInputProps) => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          {...input}
          error={fieldState.error?.message}
          label={label}
          onBlur={field.onBlur}
          onChangeText={field.onChange}
          ref={field.ref}
          value={field.value}
        />
      )}
    />
  );

  const whenField = (name: 'date' | 'time', label: string) => (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <WhenPicker
          label={label}
          mode={name}
          onChange={(value) => {
            field.onChange(value);
            // Either half can put the moment in the future, or take it out.
            if (isSubmitted) void trigger('date');
          }}
          value={field.value}
        />
      )}
    />
  );
  const whenError = (errors.date ?? errors.time)?.message;

  return (
    <Page
      corner={<RoundButton icon="close" name="Cancel" onPress={onLeave} />}
      footer={
        <>
          {saving.error && (
            <Notice
              text={saving.error}
              title="Not saved. Nothing you entered is lost."
              tone="coral"
            />
          )}
          {whenError && (
            <Txt role="alert" tone="coral" variant="small">
              {whenError}
            </Txt>
          )}
          {suggestions.length > 0 && (
            <ChipStrip>
              {suggestions.map((name) => (
                <Chip
                  key={name}
                  label={name}
                  onPress={() => setValue('subject', name, { shouldValidate: isSubmitted })}
                />
              ))}
            </ChipStrip>
          )}
          <Button icon="checkmark" label="Save" onPress={save} variant="primary" />
        </>
      }
      onBack={onBack}
      title={draft.createdAt ? 'Edit observation' : 'New observation'}
    >
      {textField('subject', 'Species or subject', {
        autoFocus: draft.form.subject === '',
        autoCorrect: false,
      })}
      <FormPosition {...props} />
      <Cluster>
        {whenField('date', 'Date')}
        {whenField('time', 'Time')}
      </Cluster>
      {!isFromThisZone(draft.observedAt) && (
        <Txt
          tone="muted"
          variant="small"
        >{`Local time where it was entered, ${formatZone(draft.observedAt)}.`}</Txt>
      )}
      {textField('count', 'Count', { inputMode: 'numeric', selectTextOnFocus: true })}
      {textField('behaviour', 'Behaviour', { placeholder: 'Optional' })}
      {textField('notes', 'Notes', { multiline: true, placeholder: 'Optional' })}
      <MediaEditor items={draft.media} />
    </Page>
  );
}
