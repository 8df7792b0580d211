import type { Place } from '@/domain/bearing/bearing.types';
import { draftOfRecord, isOpen, newDraft } from '@/domain/draft/draft';
import type { Step } from '@/domain/draft/draft.types';
import type { ObservationRecord, ObservationType } from '@/domain/observation/observation.types';
import { newUuid } from '@/services/ids';
import { draftOf, putDraft } from '@/store/draftStore';

import { dispatch, keepDraft, lockCompass } from './dispatch';
import { worldNow } from './liveReadings';

// Those that start or resume a draft give its id, for `openDraft`.

export function startDraft(type: ObservationType): string {
  const draft = newDraft(type, worldNow(), newUuid);
  keepDraft(draft);
  return draft.id;
}

/** One tap freezes the direction and the fix, and skips the position step if there is a fix. */
export function startLockedBearing(): string {
  const id = startDraft('bearing');
  lockCompass(id, null);
  dispatch(id, { type: 'next' });
  return id;
}

export function startBearingFrom(place: Place): string {
  const draft = newDraft('bearing', worldNow(), newUuid);
  const entries = draft.entries.map((entry) => ({ ...entry, place, placeRule: 'chosen' as const }));
  putDraft({ ...draft, entries });
  dispatch(draft.id, { type: 'next' });
  return draft.id;
}

/** An edit of the record that was left open goes on. */
export function startEdit(record: ObservationRecord): string {
  const open = draftOf(record.id);
  if (!open || !isOpen(open)) putDraft(draftOfRecord(record));
  return record.id;
}

/** Marks the draft as kept, so that leaving it again asks first even if nothing was typed. */
export function resume(draftId: string): string {
  dispatch(draftId, { type: 'keep' });
  return draftId;
}

export function resumeAt(draftId: string, step: Step, entryId?: string): string {
  dispatch(draftId, { type: 'enterAt', step, entryId });
  return draftId;
}

export function addBearing(draftId: string): string {
  dispatch(draftId, { type: 'addBearing', entryId: newUuid() });
  return draftId;
}
