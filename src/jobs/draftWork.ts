import { draftOf, useDraftStore } from '@/store/draftStore';
import { mediaWorkOf, setMediaWork, useMediaStore, type MediaWork } from '@/store/mediaStore';

import { sweepLater } from './sweep';

export type DraftWork = {
  draftId: string;
  /** The draft is gone. A later edit of the same record has its id, but is another draft. */
  gone: AbortSignal;
  show(work: MediaWork): void;
};

/** Runs slow work for a draft, unless the draft is gone or busy, as on the second of two quick taps. */
export async function workOn<T>(
  draftId: string,
  first: MediaWork,
  run: (work: DraftWork) => Promise<T>,
): Promise<T | undefined> {
  if (!draftOf(draftId) || mediaWorkOf(draftId)) return undefined;
  const controller = new AbortController();
  const gone = controller.signal;
  const show = (work: MediaWork | null) => void (gone.aborted || setMediaWork(draftId, work));
  const stopWatching = useDraftStore.subscribe(({ drafts }) => {
    if (drafts[draftId]) return;
    show(null);
    controller.abort();
  });

  show(first);
  try {
    return await run({ draftId, gone, show });
  } finally {
    stopWatching();
    show(null);
    if (gone.aborted) sweepLater();
  }
}

export const untilIdle = (draftId: string) =>
  new Promise<void>((resolve) => {
    if (!mediaWorkOf(draftId)) return resolve();
    const stopWatching = useMediaStore.subscribe((work) => {
      if (work[draftId]) return;
      stopWatching();
      resolve();
    });
  });
