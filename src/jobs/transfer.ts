import pLimit from 'p-limit';

import { formatBytes } from '@/domain/media/media';
import type { Progress } from '@/services/files/archives.types';
import { mediaFiles } from '@/services/files/mediaFiles';

/**
 * Exports and restores take turns among themselves, since the ZIP library has one cancel switch for
 * all its work. Nothing else waits for them.
 */
export const withTransferLock = pLimit(1);

/** Unknown free space does not block. */
export async function ensureSpace(neededBytes: number) {
  const freeBytes = await mediaFiles.freeBytes();
  if (freeBytes !== null && freeBytes < neededBytes) {
    throw new Error(
      `There is not enough free space: it needs ${formatBytes(neededBytes)}, and ${formatBytes(freeBytes)} is free.`,
    );
  }
}

/** For a step that fills the progress bar from one fraction to another. */
export const partOf = ({ signal, onProgress }: Progress, from: number, to: number): Progress => ({
  signal,
  onProgress: (fraction) => onProgress(from + fraction * (to - from)),
});
