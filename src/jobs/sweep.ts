import {
  clearPendingDeletions,
  logFailedDeletion,
  readPendingDeletions,
} from '@/data/repositories/pendingDeletions';
import { messageOf } from '@/domain/errors';
import { mediaFiles } from '@/services/files/mediaFiles';
import { allDrafts } from '@/store/draftStore';
import { mediaWorkOf } from '@/store/mediaStore';

import { ignoreFailure, withRecordsLock } from './locks';

const arriving = new Set<string>();

/** For a file on its way into a draft. Its copy holds no lock, so that no other job waits for it. */
export function sparing(fileUri: string, arrive: () => Promise<void>) {
  arriving.add(fileUri);
  return arrive().finally(() => arriving.delete(fileUri));
}

/** Deletes the files that no record holds, sparing the drafts'. Resolves to how many resisted. */
export async function sweepFiles(): Promise<number> {
  const listed = await readPendingDeletions();
  const held = allDrafts().flatMap(({ media, removedMedia }) => [...media, ...removedMedia]);
  const spared = new Set([...arriving, ...held.map((item) => item.fileUri)]);
  const doomed = listed.filter((fileUri) => !spared.has(fileUri));
  const removed: string[] = [];
  for (const fileUri of doomed) {
    try {
      await mediaFiles.remove(fileUri);
      removed.push(fileUri);
    } catch (error) {
      await logFailedDeletion(fileUri, messageOf(error));
    }
  }
  if (removed.length > 0) await clearPendingDeletions(removed);
  // With no draft waiting for them, shots still in the cache are strays.
  if (!allDrafts().some(({ id, awaitsShot }) => awaitsShot || mediaWorkOf(id)))
    await mediaFiles.dropAllCaptured();
  return doomed.length - removed.length;
}

export const sweepLater = () => void withRecordsLock(() => ignoreFailure(sweepFiles()));
