import { writeDraft } from '@/data/repositories/draft';
import { currentDraft, useDraftStore } from '@/store/draftStore';

let waiting: Promise<void> | null = null;

/** Stores the draft. Changes made while a write waits for its turn ride along with it. */
export function mirrorDraft(): Promise<void> {
  waiting ??= writeDraft(() => {
    waiting = null;
    return currentDraft();
  }).then(
    () => undefined,
    (error: unknown) => {
      // The draft lives on in memory, and Save reports the fault if it lasts.
      waiting = null;
      console.warn('The draft could not be stored:', error);
    },
  );
  return waiting;
}

let stopMirroring: (() => void) | undefined;

export function startMirroring() {
  stopMirroring ??= useDraftStore.subscribe((now, before) => {
    if (now.draft !== before.draft) void mirrorDraft();
  });
}
