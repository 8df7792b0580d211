import { useState } from 'react';

import { Button, ConfirmSheet, Notice, SideBySide } from '@/components/ui';
import { discardDraft } from '@/jobs/endDraft';
import { resume } from '@/jobs/startDraft';
import { selectOpenDrafts, useDraftStore } from '@/store/draftStore';

import { openDraft } from '../shell/navigation';

export const useOpenEdit = (recordId: string) =>
  useDraftStore((state) => selectOpenDrafts(state).some(({ id }) => id === recordId));

export function OpenEditNotice({ recordId }: { recordId: string }) {
  const [isAsking, setAsking] = useState(false);

  function discard() {
    setAsking(false);
    void discardDraft(recordId);
  }

  return (
    useOpenEdit(recordId) && (
      <Notice
        text="This page shows what is saved. Edit and Add a bearing go on with those changes."
        title="You left changes unsaved"
      >
        <SideBySide>
          <Button label="Resume" onPress={() => openDraft(() => resume(recordId))} />
          <Button label="Discard them" onPress={() => setAsking(true)} variant="danger" />
        </SideBySide>
        {isAsking && (
          <ConfirmSheet
            confirmLabel="Discard"
            onCancel={() => setAsking(false)}
            onConfirm={discard}
            text="Any bearing or media that you added is lost. The observation stays as it was saved."
            title="Discard your changes?"
          />
        )}
      </Notice>
    )
  );
}
