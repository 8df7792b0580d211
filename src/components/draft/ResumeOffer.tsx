import { router, usePathname } from 'expo-router';

import { Button, Sheet, Txt } from '@/components/ui';
import { formatStamp } from '@/domain/observation/time';
import { discardDraft } from '@/jobs/endDraft';
import { recoverShots } from '@/jobs/media';
import { useDraftStore } from '@/store/draftStore';

import { DRAFT_ROUTE } from '../shell/navigation';

function resume() {
  useDraftStore.setState({ isInterrupted: false });
  void recoverShots();
  router.navigate(DRAFT_ROUTE);
}

/** Closing it resumes too: only "Discard" may lose a bearing that cannot be taken again. */
export function ResumeOffer() {
  const draft = useDraftStore((state) => (state.isInterrupted ? state.draft : null));
  if (usePathname() === DRAFT_ROUTE || !draft) return null;
  const name = draft.form.subject.trim() ? `“${draft.form.subject.trim()}”` : 'an observation';
  return (
    <Sheet onClose={resume} title="Unfinished observation">
      <Txt>{`You were working on ${name} from ${formatStamp(draft.observedAt)}.`}</Txt>
      <Button label="Resume" onPress={resume} variant="primary" />
      <Button label="Discard" onPress={() => void discardDraft()} variant="danger" />
    </Sheet>
  );
}
