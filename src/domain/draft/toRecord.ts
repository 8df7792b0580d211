import isEqual from 'fast-deep-equal';

import { ownDistance, withLeadDistance } from '../bearing/locate';
import { roundTo, toLv95, type LatLon, type Refusal } from '../geo';
import type { ObservationRecord } from '../observation/observation.types';
import type { FormValues } from '../observation/observation.validation';
import { quickPlaceOf, quickRadius } from '../observation/record';
import type { Draft } from './draft.types';
import { NO_PLACE } from './entry';
import { entryOf, outcomeOf } from './steps';

function targetFields(target: LatLon) {
  const grid = toLv95(target);
  return {
    targetLat: target.lat,
    targetLon: target.lon,
    targetE: grid?.e ?? null,
    targetN: grid?.n ?? null,
  };
}

function quickFields(draft: Draft, saved: ObservationRecord | null) {
  const { place } = entryOf(draft);
  if (!place) return NO_PLACE;
  if (saved && isEqual(place, quickPlaceOf(saved))) return saved;
  const { source: positionSource, accuracyM, fixAt, fixStale } = place;
  return {
    ...targetFields(place),
    uncertaintyRadiusM: quickRadius(place),
    ...{ positionSource, accuracyM, fixAt, fixStale, bearingId: null, bearings: [] },
  };
}

function bearingFields(draft: Draft, saved: ObservationRecord | null) {
  const { bearings, located } = outcomeOf(draft);
  const savedReadings = saved?.bearings.map((old) => ({ ...old, distance: ownDistance(old) }));
  const isWhole = bearings.length === draft.entries.length;
  if (saved && isWhole && isEqual(bearings, savedReadings)) return saved;
  if ('error' in located) return located;
  return {
    ...targetFields(located.target),
    uncertaintyRadiusM: roundTo(located.radiusM, 1),
    ...{ positionSource: null, accuracyM: null, fixAt: null, fixStale: false },
    bearingId: bearings[0]?.id ?? null,
    bearings: withLeadDistance(bearings, located),
  };
}

/** Gives `saved` itself if the draft changes nothing in it. */
export function recordOfDraft(
  draft: Draft,
  values: FormValues,
  saved: ObservationRecord | null,
  now: Date,
): ObservationRecord | Refusal {
  // The same readings keep their target and radius to the digit, whichever release computed them.
  const position = draft.type === 'quick' ? quickFields(draft, saved) : bearingFields(draft, saved);
  if ('error' in position) return position;
  const record: ObservationRecord = {
    ...position,
    id: draft.id,
    type: draft.type,
    ...values,
    behaviour: values.behaviour || null,
    media: draft.media,
    createdAt: saved?.createdAt ?? draft.createdAt ?? now.toISOString(),
    updatedAt: saved?.updatedAt ?? now.toISOString(),
  };
  if (!saved) return record;
  if (isEqual(record, saved)) return saved;
  // A restore keeps the later change, so this rises even if the clock was set back.
  const updatedMs = Math.max(now.getTime(), Date.parse(saved.updatedAt) + 1);
  return { ...record, updatedAt: new Date(updatedMs).toISOString() };
}
