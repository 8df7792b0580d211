import { magneticField, MODEL_VALID_UNTIL } from 'magvar';

import { roundTo, wrap180, type LatLon } from '../geo';
import type { Settings } from '../settings/settings.types';
import type { Declination } from './bearing.types';

export type DeclinationSettings = Pick<Settings, 'declinationMode' | 'manualDeclinationDeg'>;

/** A corrected position keeps its declination while the model's there is this close to it. */
const SAME_REGION_DEG = 0.5;
/** A manual value that is farther than this from the model's is probably a slip. */
const PLAUSIBLE_DEG = 5;

/** The World Magnetic Model at sea level. */
export function earthField({ lat, lon }: LatLon, when: Date) {
  const field = magneticField(lat, lon, 0, when);
  return { declinationDeg: roundTo(field.declination, 2), strengthUt: field.f / 1000 };
}

export const isModelOutdated = (when: Date) => when.getUTCFullYear() >= MODEL_VALID_UNTIL;

export const modelDeclination = (place: LatLon, when: Date): Declination => ({
  deg: earthField(place, when).declinationDeg,
  source: 'model',
});

/** For a new reading: the user's value, else the device's, else the model's. Null with none. */
export function declinationFor(
  settings: DeclinationSettings,
  deviceDeg: number | null,
  place: LatLon | null,
  when: Date,
): Declination | null {
  if (settings.declinationMode === 'manual')
    return { deg: settings.manualDeclinationDeg, source: 'manual' };
  if (deviceDeg !== null) return { deg: deviceDeg, source: 'device' };
  return place && modelDeclination(place, when);
}

const gapDeg = (a: Declination, b: Declination) => Math.abs(wrap180(a.deg - b.deg));

/** For a reading whose position was corrected to `place`. */
export function declinationAfterMove(used: Declination, place: LatLon, when: Date): Declination {
  const model = modelDeclination(place, when);
  return used.source !== 'manual' && gapDeg(used, model) > SAME_REGION_DEG ? model : used;
}

export const isImplausible = (manual: Declination, model: Declination) =>
  gapDeg(manual, model) > PLAUSIBLE_DEG;
