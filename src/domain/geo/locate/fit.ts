import { LIMITS } from '@/config/limits';

import type { Point, Sight } from './locate.types';
import { misfitAt, type Matrix, type Misfit } from './misfit';
import { cross, lengthOf, minus, moved } from './plane';

const { ceil, max, min } = Math;

export type Fit = Misfit & { sights: Sight[]; at: Point };

const MAX_STEPS = 40;
const MAX_HALVINGS = 12;
/** A fit is done when a step would gain less χ² than this. */
const SETTLED = 1e-6;
/** Few sights need every start, and many agree on the first: starts × sights stays about this. */
const START_BUDGET = 50;
/** Each sight is crossed with this many of those before it. */
const PARTNERS = 4;
/** In choosing starts, no sight counts as more than 4σ off, so a wild one cannot outvote the rest. */
const WILD_CHI2 = 16;

/** As good as infinitely far, and still on the plane. */
const FARTHEST_M = 100 * LIMITS.maxDistanceM;
/** Nothing is less known than this, which keeps the weight of parallel sights invertible. */
export const LEAST_WEIGHT = 1 / (4 * LIMITS.maxDistanceM) ** 2;

function solve({ xx, xy, yy }: Matrix, pull: Point): Point {
  const ridge = LEAST_WEIGHT + 1e-12 * (xx + yy);
  const det = (xx + ridge) * (yy + ridge) - xy * xy;
  return {
    x: ((yy + ridge) * pull.x - xy * pull.y) / det,
    y: ((xx + ridge) * pull.y - xy * pull.x) / det,
  };
}

export function fitAt(sights: Sight[], at: Point): Fit {
  const { chi2, weight, pull } = misfitAt(sights, at);
  return { chi2, weight, pull, sights, at };
}

const bestOf = (fits: Fit[]) => fits.reduce((best, next) => (next.chi2 < best.chi2 ? next : best));

/** One Gauss–Newton step, halved until it goes downhill. Null at the bottom. */
function stepDown(fit: Fit): Fit | null {
  const step = solve(fit.weight, fit.pull);
  if (step.x * fit.pull.x + step.y * fit.pull.y < SETTLED) return null;
  let times = min(1, LIMITS.maxDistanceM / lengthOf(step));
  for (let halvings = 0; halvings < MAX_HALVINGS; halvings++, times /= 2) {
    const next = fitAt(fit.sights, moved(fit.at, step, times));
    if (next.chi2 < fit.chi2) return next;
  }
  return null;
}

/** The least χ², downhill from the best of the starts. */
export function bestFit(sights: Sight[], starts: Point[]): Fit {
  let fit = bestOf(starts.map((start) => fitAt(sights, start)));
  for (let steps = 0; steps < MAX_STEPS; steps++) {
    const next = stepDown(fit);
    if (!next) break;
    fit = next;
  }
  return fit;
}

/** Where two rays cross, if that is ahead of both. Rays from one spot cross nowhere. */
export function crossingOf(a: Sight, b: Sight): Point | null {
  const base = minus(b.start, a.start);
  const sine = cross(a.heading, b.heading);
  const [alongA, alongB] = [cross(base, b.heading) / sine, cross(base, a.heading) / sine];
  const isAhead = a.spot !== b.spot && min(alongA, alongB) > 0 && alongA < FARTHEST_M;
  return isAhead ? moved(a.start, a.heading, alongA) : null;
}

/** χ² has more than one hollow, so fits start from the likeliest crossings and given distances. */
export function startsFor(sights: Sight[]): Point[] {
  const places = sights.flatMap((sight, at) => [
    moved(sight.start, sight.heading, sight.range?.metres ?? 100),
    ...sights.slice(max(0, at - PARTNERS), at).flatMap((other) => crossingOf(sight, other) ?? []),
  ]);
  const singles = sights.map((sight) => [sight]);
  const doubt = (place: Point) =>
    singles.reduce((sum, single) => sum + min(WILD_CHI2, misfitAt(single, place).chi2), 0);
  return places
    .map((place) => ({ place, doubt: doubt(place) }))
    .sort((a, b) => a.doubt - b.doubt)
    .slice(0, ceil(START_BUDGET / sights.length))
    .map(({ place }) => place);
}
