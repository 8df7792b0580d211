import { messageOf } from '@/domain/errors';
import { emptyTally, hasChanges } from '@/domain/restore/tally';
import { archives } from '@/services/files/archives';
import type { PickedArchive, Progress } from '@/services/files/archives.types';
import { newUuid } from '@/services/ids';
import { bumpRevision } from '@/store/recordsStore';
import { setRestoreState, useRestoreStore, type RestoreState } from '@/store/restoreStore';

import { applyRestore } from './applyRestore';
import { inspectArchive, type RestorePlan } from './inspectArchive';
import { sweepFiles } from './sweep';
import { withTransferLock } from './transfer';
import { ignoreFailure, withRecordsLock } from './locks';

/** From the pick of a file until its screen is left. One that was left winds down unseen. */
type Attempt = { controller: AbortController; folder: string; plan?: RestorePlan };

let current: Attempt | null = null;

function show(attempt: Attempt, state: RestoreState) {
  if (attempt === current) setRestoreState(state);
}

function progressOf(attempt: Attempt, stage: 'reading' | 'restoring'): Progress {
  const onProgress = (fraction: number) => show(attempt, { stage, fraction });
  onProgress(0);
  return { signal: attempt.controller.signal, onProgress };
}

/** Stops what is running. The records that have arrived stay. */
export const cancelRestore = () => current?.controller.abort();

export function closeRestore() {
  if (!current) return;
  const { folder } = current;
  cancelRestore();
  current = null;
  setRestoreState({ stage: 'idle' });
  void withTransferLock(() => ignoreFailure(archives.remove(folder)));
}

/** Finds out what restoring the file would do. */
export function previewRestore(picked: PickedArchive) {
  closeRestore();
  const attempt: Attempt = (current = { controller: new AbortController(), folder: newUuid() });
  const progress = progressOf(attempt, 'reading');
  return withTransferLock(async () => {
    let outcome: RestoreState;
    try {
      // Under the lock, so that the launch's own clean-up has finished first. It makes room, too.
      await withRecordsLock(() => ignoreFailure(archives.remove()));
      const plan = await inspectArchive(picked, attempt.folder, progress);
      if (hasChanges(plan.tally)) attempt.plan = plan;
      outcome = { stage: 'ready', tally: plan.tally };
    } catch (error) {
      outcome = { stage: 'refused', error: messageOf(error) };
    }
    if (progress.signal.aborted) outcome = { stage: 'idle' };
    if (!attempt.plan || progress.signal.aborted)
      await ignoreFailure(archives.remove(attempt.folder));
    show(attempt, outcome);
  });
}

/** Does what the preview announced, once. */
export async function confirmRestore() {
  const attempt = current;
  const plan = attempt?.plan;
  if (!plan || useRestoreStore.getState().stage !== 'ready') return;
  const progress = progressOf(attempt, 'restoring');
  const tally = { ...emptyTally(), refused: plan.tally.refused, missing: plan.tally.missing };
  await withTransferLock(async () => {
    let outcome: RestoreState = { stage: 'done', tally };
    try {
      await applyRestore(plan, tally, progress);
    } catch (error) {
      const cause = progress.signal.aborted ? undefined : messageOf(error);
      outcome = { stage: 'stopped', tally, error: cause };
      await withRecordsLock(() => ignoreFailure(sweepFiles()));
    }
    bumpRevision();
    await ignoreFailure(archives.remove(plan.folder));
    show(attempt, outcome);
  });
}

/** False if the user chose no file. */
export async function chooseArchive(): Promise<boolean> {
  const picked = await archives.pick();
  if (picked) void previewRestore(picked);
  return picked !== null;
}
