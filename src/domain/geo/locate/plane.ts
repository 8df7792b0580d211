import { toDeg, toRad } from '../angles';
import type { LatLon } from '../geo.types';
import { courseBetween, projectTarget } from '../sphere';
import type { Point } from './locate.types';

const { atan2, cos, sin, sqrt } = Math;

export const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
export const cross = (a: Point, b: Point) => a.x * b.y - a.y * b.x;
export const lengthOf = ({ x, y }: Point) => sqrt(x * x + y * y);
export const apart = (a: Point, b: Point) => lengthOf(minus(a, b));

export const moved = (from: Point, step: Point, times: number): Point => ({
  x: from.x + times * step.x,
  y: from.y + times * step.y,
});

export const ORIGIN: Point = { x: 0, y: 0 };

/** The unit vector at an angle clockwise from y. */
export const headingAt = (rad: number): Point => ({ x: sin(rad), y: cos(rad) });
export const angleOf = ({ x, y }: Point) => atan2(x, y);

/**
 * The azimuthal equidistant projection about `centre`. It knows no pole and no antimeridian, and
 * within 100 km it bends a direction by less than 0.01°.
 */
export function toPlane(centre: LatLon, place: LatLon): Point {
  const { azimuthDeg, distanceM } = courseBetween(centre, place);
  return moved(ORIGIN, headingAt(toRad(azimuthDeg)), distanceM);
}

export const fromPlane = (centre: LatLon, point: Point): LatLon =>
  projectTarget(centre, toDeg(angleOf(point)), lengthOf(point));
