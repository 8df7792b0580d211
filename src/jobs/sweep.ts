import {
  clearPendingDeletions,
  logFailedDeletion,
  readPendingDeletions,
} from '@/data/repositories/pendingDeletions';
import { messageOf } from '@/domain/errors';
import { mediaFiles } from '@/services/files/mediaFiles';
import { allDrafts } from '@/store/draftStore';

/** Deletes the files that no record holds, sparing the drafts'. Resolves to how many resisted. */
export async function sweepFiles(): Promise<number> {
  const spared = new Set(
    allDrafts().flatMap(({ media, removedMedia }) =>
      [...media, ...removedMedia].map((item) => item.fileUri),
    ),
  );
  const doomed = (await readPendingDeletions()).filter((fileUri) => !spared.has(fileUri));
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
  // With no draft to take them, shots still in the cache are strays.
  if (allDrafts().length === 0) await mediaFiles.dropAllCaptured();
  return doomed.length - removed.length;
}
