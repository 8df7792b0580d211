import { LIMITS } from '@/config/limits';

import {
  formatMetres,
  parseAngle,
  parseAzimuth,
  parseDistance,
  projectTarget,
  roundAzimuth,
  roundTo,
  toLv95,
  toRad,
  type LatLon,
  type Refusal,
} from '../geo';
import { ASSUMED } from './assumptions';
import type {
  BearingInput,
  Measurement,
  Range,
  RangeInput,
  Station,
  StationInput,
} from './bearing.types';
import { crossBearings } from './crossBearing';
import { declinationAt, type DeclinationSettings } from './declination';
import { observerOf } from './place';

/** The day of capture and the settings, from which a missing declination follows. */
export type CaptureContext = { when: Date; settings: DeclinationSettings };
type InputFault = Refusal & { field: 'place' | 'azimuth' | 'distance' | 'angle' | 'cross' };

export const NO_PLACE = 'There is no position yet. Pin one on the map or type it.';

export function resolveStation(input: StationInput, context: CaptureContext): Station | InputFault {
  const { place, compass } = input;
  if (!place) return { field: 'place', error: NO_PLACE };
  if (!input.azimuthText.trim())
    return { field: 'azimuth', error: 'Lock the compass or type an azimuth.' };
  const azimuth = parseAzimuth(input.azimuthText);
  if ('error' in azimuth) return { field: 'azimuth', error: azimuth.error };

  const declination = input.declination ?? declinationAt(place, context.when, context.settings);
  const isMagnetic = input.north === 'magnetic';
  const grid = toLv95(place);
  return {
    observerLat: place.lat,
    observerLon: place.lon,
    observerE: grid?.e ?? null,
    observerN: grid?.n ?? null,
    observerAccuracyM: place.accuracyM,
    observerSource: place.source,
    observerFixAt: place.fixAt,
    observerFixStale: place.fixStale,
    azimuthDeg: isMagnetic ? roundAzimuth(azimuth.value + declination.deg) : azimuth.value,
    azimuthSource: compass ? 'compass' : 'manual',
    azimuthErrorDeg:
      input.azimuthErrorDeg ??
      (compass ? ASSUMED.compassErrorDeg[compass] : ASSUMED.typedAzimuthErrorDeg),
    magneticAzimuthDeg: isMagnetic ? azimuth.value : null,
    compassAccuracy: compass ?? 'unknown',
    declinationDeg: declination.deg,
    declinationSource: declination.source,
  };
}

function rangeOf(
  input: RangeInput,
  distanceM: number,
  defaultErrorM: number,
  raw?: Partial<Range>,
): Range {
  return {
    distanceM,
    distanceErrorM: input.errorM ?? Math.max(ASSUMED.minDistanceErrorM, roundTo(defaultErrorM, 1)),
    distanceSource: input.source,
    slopeDistanceM: null,
    slopeAngleDeg: null,
    secondStation: null,
    ...raw,
  };
}

/** Refuses text with two readings, by naming both. */
export function parseOneDistance(text: string): { value: number } | Refusal {
  const parsed = parseDistance(text);
  return 'value' in parsed && parsed.alternative !== undefined
    ? { error: `Is that ${formatMetres(parsed.value)} or ${formatMetres(parsed.alternative)}?` }
    : parsed;
}

/** An estimate, a measurement or a distance picked on the map. */
export function resolveTypedRange(input: RangeInput): Range | InputFault {
  if (!input.text.trim())
    return { field: 'distance', error: 'Type a distance in metres, or tap a preset.' };
  const typed = parseOneDistance(input.text);
  if ('error' in typed) return { field: 'distance', error: typed.error };
  const { value } = typed;
  if (input.source !== 'measured') return rangeOf(input, value, value * ASSUMED.estimateShare);
  const errorM = value * ASSUMED.measuredShare;
  if (!input.isLineOfSight) return rangeOf(input, value, errorM);

  const angle = parseAngle(input.angleText, LIMITS.maxSlopeDeg, { up: 1, down: -1 });
  if ('error' in angle) return { field: 'angle', error: angle.error };
  const distanceM = roundTo(value * Math.cos(toRad(angle.value)), 1);
  if (distanceM < LIMITS.minDistanceM) {
    return {
      field: 'angle',
      error: `At this angle the horizontal distance is under ${formatMetres(LIMITS.minDistanceM)}.`,
    };
  }
  return rangeOf(input, distanceM, errorM, { slopeDistanceM: value, slopeAngleDeg: angle.value });
}

function resolveCrossRange(
  input: BearingInput,
  first: Station,
  context: CaptureContext,
): Range | InputFault {
  const second = resolveStation(input.second, context);
  if ('error' in second)
    return { field: 'cross', error: 'The cross bearing needs its second station.' };
  const crossing = crossBearings(first, second);
  if ('error' in crossing) return { field: 'cross', error: crossing.error };
  return rangeOf(input.range, roundTo(crossing.distanceM, 1), crossing.errorM, {
    secondStation: second,
  });
}

/** The one path from what was entered to what is shown and stored, for new and edited records. */
export function resolveBearing(
  input: BearingInput,
  context: CaptureContext,
): Measurement | InputFault {
  const first = resolveStation(input.first, context);
  if ('error' in first) return first;
  const range =
    input.range.source === 'cross'
      ? resolveCrossRange(input, first, context)
      : resolveTypedRange(input.range);
  return 'error' in range ? range : { ...first, ...range };
}

export const targetOf = (bearing: Measurement): LatLon =>
  projectTarget(observerOf(bearing), bearing.azimuthDeg, bearing.distanceM);
