import type { RangeInput, StationInput, StationKey } from '../bearing/bearing.types';
import { emptyStation, inputOf, withPlace } from '../bearing/inputs';
import { NO_PLACE, resolveBearing, targetOf, type CaptureContext } from '../bearing/resolve';
import { toLv95, type Refusal } from '../geo';
import type { ObservationRecord, ObservationType } from '../observation/observation.types';
import type { FormValues } from '../observation/observation.validation';
import { quickPlaceOf } from '../observation/record';
import { isSameWallTime, stampOf, wallTimeOf } from '../observation/time';
import type { Settings } from '../settings/settings.types';
import type { Draft, Step } from './draft.types';

export function blankDraft(
  type: ObservationType,
  settings: Settings,
  nowMs: number,
  makeId: () => string,
): Draft {
  const observedAt = stampOf(nowMs);
  return {
    id: makeId(),
    bearingId: makeId(),
    type,
    createdAt: null,
    observedAt,
    first: emptyStation(settings.typedNorth),
    second: emptyStation(settings.typedNorth),
    range: {
      source: settings.typedDistanceSource,
      text: '',
      isLineOfSight: false,
      angleText: '',
      errorM: null,
    },
    form: { subject: '', count: '1', behaviour: '', notes: '', ...wallTimeOf(observedAt) },
    media: [],
    trail: [],
    step: 'observer',
    hasWork: false,
  };
}

export function draftOfRecord(record: ObservationRecord, blank: Draft): Draft {
  const { id, type, createdAt, observedAt, media, bearing } = record;
  return {
    ...blank,
    id,
    type,
    createdAt,
    observedAt,
    media,
    ...(bearing
      ? { bearingId: bearing.id, ...inputOf(bearing, blank.first.north) }
      : { first: withPlace(blank.first, quickPlaceOf(record), 'off') }),
    form: {
      subject: record.subject,
      count: String(record.count),
      behaviour: record.behaviour ?? '',
      notes: record.notes,
      ...wallTimeOf(observedAt),
    },
    step: 'form',
  };
}

export const contextOf = (draft: Draft, settings: Settings): CaptureContext => ({
  when: new Date(draft.createdAt ?? draft.observedAt),
  settings,
});

/** Returning to a step on the trail unwinds to it, so Back never goes in circles. */
export function atStep(draft: Draft, step: Step): Draft {
  const path = [...draft.trail, draft.step];
  const index = path.indexOf(step);
  return { ...draft, step, trail: index < 0 ? path : path.slice(0, index) };
}

/** "Now" is when the bearing was taken, unless the record is saved or the user has set a time. */
export function observedNow(draft: Draft, nowMs: number): Draft {
  if (draft.createdAt || !isSameWallTime(draft.form, wallTimeOf(draft.observedAt))) return draft;
  const observedAt = stampOf(nowMs);
  return { ...draft, observedAt, form: { ...draft.form, ...wallTimeOf(observedAt) } };
}

export function withStation(draft: Draft, key: StationKey, station: StationInput): Draft {
  // A cross bearing's ± follows from both stations.
  const range = draft.range.source === 'cross' ? { ...draft.range, errorM: null } : draft.range;
  return { ...draft, [key]: station, range };
}

/** A ± belongs to the distance that it was set for. */
export const withRange = (draft: Draft, change: Partial<RangeInput>): Draft => ({
  ...draft,
  range: { ...draft.range, errorM: null, ...change },
});

export function recordOfDraft(
  draft: Draft,
  values: FormValues,
  settings: Settings,
  now: Date,
): ObservationRecord | Refusal {
  const { place } = draft.first;
  if (!place) return { error: NO_PLACE };
  const measurement =
    draft.type === 'bearing' ? resolveBearing(draft, contextOf(draft, settings)) : null;
  if (measurement && 'error' in measurement) return measurement;

  const target = measurement ? targetOf(measurement) : place;
  const grid = toLv95(target);
  const quick = measurement ? null : place;
  return {
    id: draft.id,
    type: draft.type,
    ...values,
    behaviour: values.behaviour || null,
    createdAt: draft.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
    targetLat: target.lat,
    targetLon: target.lon,
    targetE: grid?.e ?? null,
    targetN: grid?.n ?? null,
    bearingId: measurement && draft.bearingId,
    positionSource: quick?.source ?? null,
    accuracyM: quick?.accuracyM ?? null,
    fixAt: quick?.fixAt ?? null,
    fixStale: quick?.fixStale ?? false,
    bearing: measurement && { id: draft.bearingId, ...measurement },
    media: draft.media,
  };
}
