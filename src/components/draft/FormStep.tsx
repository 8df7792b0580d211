import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { Controller, useForm, useFormState, useWatch } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { InputField, Page, RoundButton, SideBySide, Txt, WhenPicker } from '@/components/ui';
import { observationSchema, type FormText } from '@/domain/observation/observation.validation';
import { formatZone, isFromThisZone } from '@/domain/observation/time';
import { useMediaWork, usesMicrophone } from '@/store/mediaStore';

import { MediaEditor } from '../media/MediaEditor';
import { RecordingBar } from '../media/MediaStatus';
import type { StepProps } from './draft.types';
import { FormPosition } from './FormPosition';
import { SaveAction } from './SaveAction';
import { SubjectChips } from './SubjectChips';

export function FormStep(props: StepProps) {
  const { draft, send, onBack, onLeave } = props;
  const { control, handleSubmit, setValue, subscribe, trigger } = useForm({
    defaultValues: draft.form,
    resolver: zodResolver(observationSchema(draft.observedAt)),
  });
  const { errors, isSubmitted } = useFormState({ control });
  const subject = useWatch({ control, name: 'subject' });
  const isRecording = usesMicrophone(useMediaWork(draft.id));

  const mirror = useEffectEvent((values: FormText) => {
    if (JSON.stringify(values) !== JSON.stringify(draft.form))
      send({ type: 'fillForm', change: values });
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => mirror(values) }),
    [subscribe],
  );

  const textField = (name: keyof FormText, label: string, input?: TextInputProps) => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <InputField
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
            // The date's error also covers the time, so a change of either checks it again.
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
      corner={<RoundButton icon="close" name="Cancel" onPress={onLeave} undoes />}
      footer={
        <>
          {whenError && (
            <Txt role="alert" tone="coral" variant="small">
              {whenError}
            </Txt>
          )}
          <SubjectChips
            onChoose={(name) => setValue('subject', name, { shouldValidate: isSubmitted })}
            typed={subject}
          />
          <RecordingBar draftId={draft.id} />
          <SaveAction {...props} submit={(save) => handleSubmit(save)()} />
        </>
      }
      onBack={onBack}
      // Up here it stays in sight when a sheet covers the footer.
      subtitle={isRecording ? 'The microphone is on' : undefined}
      title={draft.createdAt ? 'Edit observation' : 'New observation'}
    >
      {textField('subject', 'Species or subject', {
        autoFocus: draft.form.subject === '',
        autoCorrect: false,
      })}
      <MediaEditor draft={draft} />
      <FormPosition {...props} />
      <SideBySide>
        {whenField('date', 'Date')}
        {whenField('time', 'Time')}
      </SideBySide>
      {!isFromThisZone(draft.observedAt) && (
        <Txt
          tone="muted"
          variant="small"
        >{`Local time where it was entered, ${formatZone(draft.observedAt)}.`}</Txt>
      )}
      {textField('count', 'Count', { inputMode: 'numeric', selectTextOnFocus: true })}
      {textField('behaviour', 'Behaviour', { placeholder: 'Optional' })}
      {textField('notes', 'Notes', { multiline: true, placeholder: 'Optional' })}
    </Page>
  );
}
