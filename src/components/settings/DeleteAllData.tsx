import { useState } from 'react';

import { Answer, Button, ConfirmSheet } from '@/components/ui';
import { countOf } from '@/domain/observation/record';
import { useAction } from '@/hooks/useAction';
import { deleteAllData } from '@/jobs/deletion';
import { useRecordsStore } from '@/store/recordsStore';

export function DeleteAllData() {
  const [question, setQuestion] = useState<'first' | 'last' | null>(null);
  const [done, setDone] = useState<{ revision: number; leftFiles: number } | null>(null);
  const revision = useRecordsStore((state) => state.revision);
  // It holds until the records change again, as by a restore.
  const leftFiles = done?.revision === revision ? done.leftFiles : null;
  const { run, error, isBusy } = useAction();
  const close = () => setQuestion(null);

  function ask() {
    setDone(null);
    setQuestion('first');
  }

  async function deleteAll() {
    const left = await deleteAllData();
    setDone({ revision: useRecordsStore.getState().revision, leftFiles: left });
    close();
  }

  return (
    <>
      <Button icon="trash-outline" label="Delete all data" onPress={ask} variant="danger" />
      {leftFiles === 0 && <Answer title="All data was deleted" tone="green" />}
      {leftFiles ? (
        <Answer
          text={`${countOf(leftFiles, 'media file')} could not be deleted yet. The app tries again at its next launch.`}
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
