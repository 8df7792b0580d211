import { atStep } from '@/domain/draft/draft';
import type { Step } from '@/domain/draft/draft.types';
import { currentDraft, updateDraft, useDraftStore } from '@/store/draftStore';

import { settlePlace } from './editStation';
import { finishRecording } from './recording';

const isRecording = () => useDraftStore.getState().recordingSinceMs !== null;

export const hasWorkToLose = () => Boolean(currentDraft()?.hasWork) || isRecording();

export async function goToStep(step: Step) {
  // The recorder ends with the form.
  if (isRecording()) await finishRecording();
  if (currentDraft()?.step === 'observer') settlePlace('first');
  updateDraft((draft) => atStep(draft, step));
}

/** The draft's screen has gone; if the draft has not, it is offered again. */
export const interruptDraft = () =>
  useDraftStore.setState(({ draft }) => ({ isInterrupted: draft !== null }));
