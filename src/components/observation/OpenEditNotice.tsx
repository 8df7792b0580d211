import { Button, Notice, SideBySide } from '@/components/ui';
import { discardDraft } from '@/jobs/endDraft';
import { resume } from '@/jobs/startDraft';
import { selectOpenDrafts, useDraftStore } from '@/store/draftStore';

import { openDraft } from '../shell/navigation';

export const useOpenEdit = (recordId: string) =>
  useDraftStore((state) => selectOpenDrafts(state).some(({ id }) => id === recordId));

export function OpenEditNotice({ recordId }: { recordId: string }) {
  return (
    useOpenEdit(recordId) && (
      <Notice
        text="This page shows what is saved. Edit and Add a bearing go on with those changes."
        title="You left changes unsaved"
      >
        <SideBySide>
          <Button label="Resume" onPress={() => openDraft(() => resume(recordId))} />
          <Button
            label="Discard them"
            onPress={() => void discardDraft(recordId)}
            variant="danger"
          />
        </SideBySide>
      </Notice>
    )
  );
}
