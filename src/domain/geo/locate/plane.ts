import { toDeg, toRad } from '../angles';
import type { LatLon } from '../geo.types';
import { courseBetween, projectTarget } from '../sphere';
import type { Point } from './locate.types';

const { atan2, cos, sin, sqrt } = Math;

export const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
export const cross = (a: Point, b: Point) => a.x * b.y - a.y * b.x;
export const dot = (a: Point, b: Point) => a.x * b.x + a.y * b.y;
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
export const angleBetween = (a: Point, b: Point) => atan2(cross(b, a), dot(a, b));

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

/** The convex hull, by Andrew's monotone chain. */
export function hullOf(points: Point[]): Point[] {
  const sorted = [...points].sort((a, b) => a.x - b.x || a.y - b.y);
  const side = (line: Point[]) => {
    const chain: Point[] = [];
    const isDent = (next: Point) => {
      const [before, last] = chain.slice(-2);
      return before && last && cross(minus(last, before), minus(next, before)) <= 0;
    };
    for (const point of line) {
      while (isDent(point)) chain.pop();
      chain.push(point);
    }
    return chain.slice(0, -1);
  };
  return [...side(sorted), ...side(sorted.reverse())];
}
