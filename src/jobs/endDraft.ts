import { LIMITS } from '@/config/limits';
import { readRecord, writeRecord } from '@/data/repositories/records';
import type { Draft } from '@/domain/draft/draft.types';
import { nextDraft } from '@/domain/draft/nextDraft';
import { recordOfDraft } from '@/domain/draft/toRecord';
import type { ObservationRecord } from '@/domain/observation/observation.types';
import type { FormValues } from '@/domain/observation/observation.validation';
import { draftOf, dropDraft, selectOpenDrafts, useDraftStore } from '@/store/draftStore';
import { bumpRevision } from '@/store/recordsStore';

import { freshFixFor } from './dispatch';
import { mirrorDrafts } from './draftMirror';
import { worldNow } from './liveReadings';
import { finishRecording } from './recording';
import { sweepFiles } from './sweep';
import { inTurn, tidy } from './turns';

/** A Save that beat the GPS does not wait for it: the fresh fix goes into the record instead. */
async function correctWithFreshFix(draft: Draft, values: FormValues, saved: ObservationRecord) {
  if (!(await freshFixFor(draft))) return;
  const corrected = nextDraft(draft, { type: 'freshFix' }, worldNow());
  await inTurn(async () => {
    const isUntouched = (await readRecord(draft.id))?.updatedAt === saved.updatedAt;
    const record = recordOfDraft(corrected, values, saved, new Date());
    if (!isUntouched || draftOf(draft.id) || 'error' in record) return;
    await writeRecord(record);
    bumpRevision();
  });
}

async function forget(draftId: string) {
  dropDraft(draftId);
  await mirrorDrafts();
  void inTurn(() => tidy(sweepFiles()));
}

/** False if there is no such draft any more, as on the second of two quick taps. A failure keeps it. */
export async function saveDraft(draftId: string, values: FormValues): Promise<boolean> {
  await finishRecording();
  return inTurn(async () => {
    const saved = draftOf(draftId)?.createdAt ? await readRecord(draftId) : null;
    const draft = draftOf(draftId);
    if (!draft) return false;
    const record = recordOfDraft(draft, values, saved, new Date());
    if ('error' in record) throw new Error(record.error);
    if (record !== saved) {
      await writeRecord(record);
      bumpRevision();
      void tidy(correctWithFreshFix(draft, values, record));
    }
    await forget(draftId);
    return true;
  });
}

export async function discardDraft(draftId: string) {
  await finishRecording();
  await inTurn(() => forget(draftId));
}

/** Resolves once the draft is safe in the database. */
export async function keepForLater(draftId: string) {
  const others = selectOpenDrafts(useDraftStore.getState()).filter(({ id }) => id !== draftId);
  if (others.length >= LIMITS.openBearings)
    throw new Error(
      `${LIMITS.openBearings} are open already. Save this one, or finish others first.`,
    );
  await finishRecording();
  if (!(await mirrorDrafts())) throw new Error('It could not be stored. Is the storage full?');
}
