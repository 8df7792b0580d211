import pLimit from 'p-limit';

import { writeDraft } from '@/data/repositories/drafts';
import { draftOf, useDraftStore } from '@/store/draftStore';

/** The drafts whose rows are out of date. */
const behind = new Set<string>();
const queue = pLimit(1);

/** Stores every draft that has changed. Resolves to whether that worked. */
export const mirrorDrafts = () =>
  queue(async () => {
    for (const id of behind) {
      behind.delete(id);
      try {
        await writeDraft(id, () => draftOf(id));
      } catch (error) {
        // The draft lives on in memory, and the next change of any draft tries again.
        behind.add(id);
        console.warn('A draft could not be stored:', error);
        return false;
      }
    }
    return true;
  });

let stopMirroring: (() => void) | undefined;

export function startMirroring() {
  stopMirroring ??= useDraftStore.subscribe(({ drafts }, before) => {
    if (drafts === before.drafts) return;
    for (const id of Object.keys({ ...before.drafts, ...drafts }))
      if (drafts[id] !== before.drafts[id]) behind.add(id);
    void mirrorDrafts();
  });
}
