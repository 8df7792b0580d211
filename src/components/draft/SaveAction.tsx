import { Button, Notice } from '@/components/ui';
import type { FormValues } from '@/domain/observation/observation.validation';
import { useAction } from '@/hooks/useAction';
import { saveDraft } from '@/jobs/endDraft';

import type { StepProps } from './draft.types';

type SaveActionProps = Pick<StepProps, 'draft' | 'onSaved'> & {
  /** Calls `save` if the form's values are valid. */
  submit(save: (values: FormValues) => Promise<unknown>): Promise<unknown>;
};

export function SaveAction({ draft, onSaved, submit }: SaveActionProps) {
  const { run, error } = useAction();
  const save = async (values: FormValues) => (await saveDraft(draft.id, values)) && onSaved();
  return (
    <>
      {error && (
        <Notice text={error} title="Not saved. Nothing you entered is lost." tone="coral" />
      )}
      <Button
        icon="checkmark"
        label="Save"
        onPress={() => void run(() => submit(save))}
        variant="primary"
      />
    </>
  );
}
