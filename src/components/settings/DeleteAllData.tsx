import { useState } from 'react';

import { Answer, Button, ConfirmSheet } from '@/components/ui';
import { countOf } from '@/domain/observation/record';
import { useAction } from '@/hooks/useAction';
import { deleteAllData } from '@/jobs/deletion';

export function DeleteAllData() {
  const [question, setQuestion] = useState<'first' | 'last' | null>(null);
  const [resisted, setResisted] = useState<number | null>(null);
  const { run, error, isBusy } = useAction();
  const close = () => setQuestion(null);

  function ask() {
    setResisted(null);
    setQuestion('first');
  }

  async function deleteAll() {
    setResisted(await deleteAllData());
    close();
  }

  return (
    <>
      <Button icon="trash-outline" label="Delete all data" onPress={ask} variant="danger" />
      {resisted === 0 && <Answer title="All data was deleted" tone="green" />}
      {resisted ? (
        <Answer
          text={`${countOf(resisted, 'media file')} resisted, and will be removed at the next launch.`}
          title="The records were deleted"
        />
      ) : null}
      {question && (
        <ConfirmSheet
          {...(question === 'first'
            ? {
                title: 'Delete all data?',
                text: 'Every observation, all media and your settings will be removed from this phone.',
                confirmLabel: 'Continue',
                onConfirm: () => setQuestion('last'),
              }
            : {
                title: 'This cannot be undone',
                text: 'Only an export that you have saved elsewhere will remain.',
                confirmLabel: 'Delete everything',
                onConfirm: () => void run(deleteAll),
              })}
          busyText={isBusy ? 'Deleting…' : undefined}
          error={error}
          onCancel={close}
        />
      )}
    </>
  );
}
