import { LIMITS } from '@/config/limits';
import { readRecord, writeRecord } from '@/data/repositories/records';
import type { Draft } from '@/domain/draft/draft.types';
import { nextDraft } from '@/domain/draft/nextDraft';
import { recordOfDraft } from '@/domain/draft/toRecord';
import type { MediaNotice } from '@/domain/media/media.types';
import type { ObservationRecord } from '@/domain/observation/observation.types';
import type { FormValues } from '@/domain/observation/observation.validation';
import { draftOf, dropDraft, selectOpenDrafts, useDraftStore } from '@/store/draftStore';
import { bumpRevision } from '@/store/recordsStore';

import { dispatch, freshFixFor } from './dispatch';
import { mirrorDrafts } from './draftMirror';
import { untilIdle, workOn } from './draftWork';
import { worldNow } from './liveReadings';
import { stopRecording } from './recording';
import { sweepLater } from './sweep';
import { ignoreFailure, withRecordsLock } from './locks';

/** A Save that beat the GPS does not wait for it: the fresh fix goes into the record instead. */
async function correctWithFreshFix(draft: Draft, values: FormValues, saved: ObservationRecord) {
  if (!(await freshFixFor(draft))) return;
  const corrected = nextDraft(draft, { type: 'freshFix' }, worldNow());
  await withRecordsLock(async () => {
    const isUntouched = (await readRecord(draft.id))?.updatedAt === saved.updatedAt;
    const record = recordOfDraft(corrected, values, saved, new Date());
    if (!isUntouched || draftOf(draft.id) || 'error' in record) return;
    await writeRecord(record);
    bumpRevision();
  });
}

/** Waits for nothing: work that is still running for the draft drops what it brings. */
export async function discardDraft(draftId: string) {
  dropDraft(draftId);
  await mirrorDrafts();
  sweepLater();
}

/** Ends the draft's recording and waits for its media. Resolves to a loss that came meanwhile, if any. */
export async function settleMedia(draftId: string): Promise<MediaNotice | undefined> {
  const known = draftOf(draftId)?.mediaNotices ?? [];
  stopRecording(draftId);
  await untilIdle(draftId);
  return draftOf(draftId)?.mediaNotices.find((notice) => notice.isLoss && !known.includes(notice));
}

async function write(draftId: string, values: FormValues): Promise<boolean> {
  const saved = draftOf(draftId)?.createdAt ? await readRecord(draftId) : null;
  const draft = draftOf(draftId);
  if (!draft) return false;
  const record = recordOfDraft(draft, values, saved, new Date());
  if ('error' in record) throw new Error(record.error);
  if (record !== saved) {
    await writeRecord(record);
    bumpRevision();
    void ignoreFailure(correctWithFreshFix(draft, values, record));
  }
  dropDraft(draftId);
  return true;
}

/** False if the draft is gone or being saved, as on the second of two quick taps. A failure keeps it. */
export async function saveDraft(draftId: string, values: FormValues): Promise<boolean> {
  const loss = await settleMedia(draftId);
  if (loss) throw new Error(loss.text);
  const save = () => withRecordsLock(() => write(draftId, values));
  return (await workOn(draftId, { doing: 'saving' }, save)) ?? false;
}

/** Resolves once the draft is safe in the database. Media that is on its way follows it. */
export async function keepForLater(draftId: string) {
  dispatch(draftId, { type: 'keep' });
  const others = selectOpenDrafts(useDraftStore.getState()).filter(({ id }) => id !== draftId);
  if (others.length >= LIMITS.openBearings)
    throw new Error(
      `${LIMITS.openBearings} are open already. Save this one, or finish others first.`,
    );
  stopRecording(draftId);
  if (!(await mirrorDrafts())) throw new Error('It could not be stored. Is the storage full?');
  useDraftStore.setState({ lastKeptMs: Date.now() });
}
