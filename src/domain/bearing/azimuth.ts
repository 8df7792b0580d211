import { roundAzimuth } from '../geo';
import type { Azimuth, Declination, North } from './bearing.types';

export const trueAzimuth = ({ deg, north, declination }: Azimuth) =>
  north === 'magnetic' ? roundAzimuth(deg + declination.deg) : deg;

/** What the dial shows for a heading. Without a declination it stays magnetic, and says so. */
export function dialAzimuth(magneticDeg: number, declination: Declination | null) {
  const north: North = declination ? 'true' : 'magnetic';
  return { deg: roundAzimuth(roundAzimuth(magneticDeg) + (declination?.deg ?? 0)), north };
}
