import { LEAST_WEIGHT, type Fit } from './fit';
import type { Point, Sight } from './locate.types';
import { headingAt } from './plane';

const { atan2, hypot, max, PI, sqrt } = Math;

type Axis = { way: Point; sigmaM: number };

/** The axes of the 1σ error ellipse: the eigenvectors of the fit's weight. */
export function ellipseOf({ weight: { xx, xy, yy } }: Fit): { long: Axis; short: Axis } {
  const mean = (xx + yy) / 2;
  const half = hypot((xx - yy) / 2, xy);
  const longRad = -atan2(2 * xy, xx - yy) / 2;
  const axis = (rad: number, weight: number) => ({
    way: headingAt(rad),
    sigmaM: 1 / sqrt(max(weight, LEAST_WEIGHT)),
  });
  return { long: axis(longRad, mean - half), short: axis(longRad + PI / 2, mean + half) };
}

/** The root mean square distance from the stations, and at least a metre. */
export function rangeTo(sights: Sight[], { x, y }: Point): number {
  let sum = 0;
  for (const { start } of sights) sum += (start.x - x) ** 2 + (start.y - y) ** 2;
  return max(1, sqrt(sum / sights.length));
}
