import { magneticField, MODEL_VALID_UNTIL } from 'magvar';

import { roundAzimuth, roundTo, type LatLon } from '../geo';
import type { Settings } from '../settings/settings.types';
import type { Declination, North, Station } from './bearing.types';

export type DeclinationSettings = Pick<Settings, 'declinationMode' | 'manualDeclinationDeg'>;

/** The World Magnetic Model at sea level. */
export function earthField({ lat, lon }: LatLon, when: Date) {
  const field = magneticField(lat, lon, 0, when);
  return { declinationDeg: roundTo(field.declination, 2), strengthUt: field.f / 1000 };
}

export const declinationOf = (station: Station): Declination => ({
  deg: station.declinationDeg,
  source: station.declinationSource,
});

export const isModelOutdated = (when: Date) => when.getUTCFullYear() >= MODEL_VALID_UNTIL;

export function declinationAt(
  place: LatLon,
  when: Date,
  settings: DeclinationSettings,
): Declination {
  return (
    manualDeclination(settings) ?? { deg: earthField(place, when).declinationDeg, source: 'model' }
  );
}

const manualDeclination = (settings: DeclinationSettings): Declination | null =>
  settings.declinationMode === 'manual'
    ? { deg: settings.manualDeclinationDeg, source: 'manual' }
    : null;

/** For the live compass: the user's value, else the device's, else the model's. Null with none. */
export function liveDeclination(
  settings: DeclinationSettings,
  deviceDeg: number | null,
  place: LatLon | null,
  when: Date,
): Declination | null {
  if (settings.declinationMode === 'auto' && deviceDeg !== null)
    return { deg: deviceDeg, source: 'device' };
  return place ? declinationAt(place, when, settings) : manualDeclination(settings);
}

/** What the dial shows and Lock takes. Without a declination it stays magnetic, and says so. */
export function shownAzimuth(magneticDeg: number, declination: Declination | null) {
  const north: North = declination ? 'true' : 'magnetic';
  return { deg: roundAzimuth(magneticDeg + (declination?.deg ?? 0)), north };
}
