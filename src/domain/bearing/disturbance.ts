import { toDeg, type LatLon } from '../geo';
import { earthField } from './declination';

export type Vector = { x: number; y: number; z: number };

const MAX_TILT_DEG = 45;
/** A raised warning clears a little later, so that it does not flicker at the edge. */
const TILT_SLACK_DEG = 4;
const FIELD_TOLERANCE = 0.25;
/** The Earth's field lies in this range everywhere. */
const FIELD_RANGE_UT = { min: 22, max: 67 };

/** Null for an all-zero vector, which means that the sensor has no data. */
export const magnitude = ({ x, y, z }: Vector) => Math.hypot(x, y, z) || null;

/** From |z|, because the two platforms give gravity opposite signs. */
export function isTilted(gravity: Vector, wasTilted: boolean): boolean {
  const tiltDeg = toDeg(Math.atan2(Math.hypot(gravity.x, gravity.y), Math.abs(gravity.z)));
  return tiltDeg > MAX_TILT_DEG - (wasTilted ? TILT_SLACK_DEG : 0);
}

/** How far the top edge points up. The sign of z undoes the platform's. */
export const pitchOf = ({ x, y, z }: Vector) =>
  Math.round(toDeg(Math.atan2(z < 0 ? -y : y, Math.hypot(x, z)))) + 0;

export function expectedFieldUt(place: LatLon | null, when: Date) {
  const strength = place && earthField(place, when).strengthUt;
  return strength
    ? { min: strength * (1 - FIELD_TOLERANCE), max: strength * (1 + FIELD_TOLERANCE) }
    : FIELD_RANGE_UT;
}
