import type { Place } from '@/domain/bearing/bearing.types';
import { withLock, withPlace } from '@/domain/bearing/inputs';
import { isRough } from '@/domain/bearing/place';
import { atStep, blankDraft, draftOfRecord } from '@/domain/draft/draft';
import type { ObservationRecord, ObservationType } from '@/domain/observation/observation.types';
import { tick } from '@/services/haptics';
import { newUuid } from '@/services/ids';
import { setDraft } from '@/store/draftStore';
import { useSettings } from '@/store/settingsStore';

import { compassNow, placeNow } from './liveReadings';

const blank = (type: ObservationType) =>
  blankDraft(type, useSettings.getState(), Date.now(), newUuid);

export const startBearing = () => setDraft(blank('bearing'));

/** One tap: freezes the direction and, if it is good, the fix, and skips the step that is done. */
export function startLockedBearing() {
  const draft = blank('bearing');
  const lock = compassNow(null);
  const place = placeNow();
  const here = place && !place.fixStale && !isRough(place.accuracyM) ? place : null;
  if (lock) tick();
  const first = lock ? withLock(draft.first, lock, here) : withPlace(draft.first, here, 'live');
  setDraft(atStep({ ...draft, first, hasWork: lock !== null }, here ? 'bearing' : 'observer'));
}

export function startBearingFrom(observer: Place) {
  const draft = blank('bearing');
  setDraft(atStep({ ...draft, first: withPlace(draft.first, observer, 'off') }, 'bearing'));
}

export function startQuick() {
  const draft = blank('quick');
  const place = placeNow();
  setDraft(place ? { ...draft, first: withPlace(draft.first, place, 'off'), step: 'form' } : draft);
}

export const startEdit = (record: ObservationRecord) =>
  setDraft(draftOfRecord(record, blank(record.type)));
