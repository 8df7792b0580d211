import { LIMITS } from '@/config/limits';

import { isBarePair } from './bounds';
import { ellipseOf, rangeTo } from './ellipse';
import type { Fit } from './fit';
import type { Point, Sight } from './locate.types';
import { misfitAt } from './misfit';
import { angleOf, apart, headingAt, minus, moved, ORIGIN } from './plane';

const { cos, log, max, min, PI, sin, sqrt } = Math;

const SPOKES = 32;
/** Wedges are sought along this many nearest rays, and crescents along as many best distances. */
const SHAPING_SIGHTS = 3;
const ARC_POINTS = 6;
const MAX_PROBES = 24;
/** The edge is found to this fraction of its distance. */
const TOLERANCE = 0.002;
/** χ² can jump at a station, and an area must not shrink to a point there. */
const NEAREST_EDGE_M = 0.01;

/**
 * Flat rays fit almost as well at any distance, so a place k times as far as the fit is charged this
 * times ln k. It bounds the radius much as a prior that is even in the crossing angle would. Two
 * bare rays pay less, since the ones that get past the refusal tend to look steeper than they are.
 */
const CHARGE_FOR_RANGE = { pair: 2, more: 3 };

/** A way out from the fit: the place after so many metres, up to `endM`. */
type Path = { placeAt: (metres: number) => Point; endM: number; corners: number };

const straight = (from: Point, way: Point): Path => ({
  placeAt: (metres) => moved(from, way, metres),
  endM: LIMITS.maxDistanceM,
  corners: 1,
});

function around({ start }: Sight, from: Point, turn: 1 | -1): Path {
  const radiusM = max(1, apart(start, from));
  const startRad = angleOf(minus(from, start));
  return {
    placeAt: (metres) => moved(start, headingAt(startRad + (turn * metres) / radiusM), radiusM),
    endM: PI * radiusM,
    corners: ARC_POINTS,
  };
}

/** Spokes alone would miss a thin wedge along one ray, and the crescent of a measured distance. */
function pathsFrom(fit: Fit): Path[] {
  const { long, short } = ellipseOf(fit);
  const spokes = Array.from({ length: SPOKES }, (_, spoke) => {
    const rad = (2 * PI * spoke) / SPOKES;
    const along = moved(ORIGIN, long.way, long.sigmaM * cos(rad));
    return headingAt(angleOf(moved(along, short.way, short.sigmaM * sin(rad))));
  });
  const firstBy = (rank: (sight: Sight) => number) =>
    [...fit.sights].sort((a, b) => rank(a) - rank(b)).slice(0, SHAPING_SIGHTS);
  const headings = firstBy((sight) => apart(sight.start, fit.at)).map((sight) => sight.heading);
  const arcs = firstBy((sight) => sight.range?.variance ?? Number.MAX_VALUE)
    .filter((sight) => sight.range)
    .flatMap((sight) => [around(sight, fit.at, 1), around(sight, fit.at, -1)]);
  return [...[...spokes, ...headings].map((way) => straight(fit.at, way)), ...arcs];
}

/**
 * Where `height`, which starts at 0, reaches 1. It is close to a straight line, so each probe goes
 * where a line through the start would put the edge, or else halves what is left.
 */
function edgeOf(height: (metres: number) => number, guessM: number, endM: number): number {
  let [insideM, outsideM] = [0, Infinity];
  let metres = min(guessM, endM);
  for (let probes = 0; probes < MAX_PROBES && insideM < endM; probes++) {
    const reached = height(metres);
    if (Math.abs(reached - 1) < TOLERANCE) return metres;
    if (reached < 1) insideM = metres;
    else outsideM = metres;
    const lineM = metres / max(reached, 0.1);
    const isUseful = probes < 3 && lineM > insideM && lineM < outsideM;
    metres = min(endM, isUseful ? lineM : min(2 * metres, (insideM + outsideM) / 2));
  }
  return max(insideM, NEAREST_EDGE_M);
}

/** Points on the edge of the places whose χ² is within `rise` of the fit's: a likelihood region. */
export function contourOf(fit: Fit, rise: number): Point[] {
  const { sights, at, chi2 } = fit;
  const charge = CHARGE_FOR_RANGE[isBarePair(sights) ? 'pair' : 'more'];
  const rangeM = rangeTo(sights, at);
  const heightAt = (place: Point) => {
    const forRange = charge * max(0, log(rangeTo(sights, place) / rangeM));
    return sqrt(max(0, misfitAt(sights, place).chi2 + forRange - chi2) / rise);
  };
  const guessM = sqrt(rise) * ellipseOf(fit).short.sigmaM;
  return pathsFrom(fit).flatMap(({ placeAt, endM, corners }) => {
    const edgeM = edgeOf((metres) => heightAt(placeAt(metres)), guessM, endM);
    return Array.from({ length: corners }, (_, corner) =>
      placeAt((edgeM * (corner + 1)) / corners),
    );
  });
}
