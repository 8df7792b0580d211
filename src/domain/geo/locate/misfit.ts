import type { Point, Sight } from './locate.types';

const { atan2, max, sqrt } = Math;

/** A symmetric 2 × 2 matrix. */
export type Matrix = { xx: number; xy: number; yy: number };

/** χ² at a place, with the normal equations there: `weight` · step = `pull`. */
export type Misfit = { chi2: number; weight: Matrix; pull: Point };

/** Keeps the direction from a station defined, and every weight finite. */
const TINY_M = 0.001;

/**
 * χ² = Σ (d·Δθ)² / (d²σθ² + σ²) + Σ 4D(√D − √d)² / (σD² + σ²), where d is the distance from a station
 * to `at`, Δθ the angle by which its ray misses, D its given distance and σ its own position error.
 * Near the fit 4D(√D − √d)² is (D − d)². The roots keep short guesses, whose ± is small only because
 * they are short, from drawing the target in.
 *
 * The error that a spot's sights share, of variance s, is then taken out by the Woodbury identity:
 * with M = (I + sW)⁻¹, their weight W becomes MW, their pull g becomes Mg, and χ² falls by s·gᵀMg.
 * So no number of sights from one spot places the target better than that spot is known.
 *
 * This is the inner loop of everything, hence the bare numbers. Sights of one spot are adjacent.
 */
export function misfitAt(sights: Sight[], at: Point): Misfit {
  let chi2 = 0;
  const weight = { xx: 0, xy: 0, yy: 0 };
  const pull = { x: 0, y: 0 };
  let xx = 0;
  let xy = 0;
  let yy = 0;
  let gx = 0;
  let gy = 0;

  for (let i = 0; i < sights.length; i++) {
    const { start, heading, azimuthVariance, range, spot, ownVariance } = sights[i] as Sight;
    const dx = at.x - start.x;
    const dy = at.y - start.y;
    const length = sqrt(dx * dx + dy * dy);
    const d = max(length, TINY_M);
    const ux = length < TINY_M ? heading.x : dx / d;
    const uy = length < TINY_M ? heading.y : dy / d;

    // Sideways is (uy, −ux), to the right of the line of sight.
    const sideM = d * atan2(heading.x * uy - heading.y * ux, heading.x * ux + heading.y * uy);
    const sideWeight = 1 / (d * d * azimuthVariance + ownVariance + TINY_M * TINY_M);
    const alongM = range ? 2 * (sqrt(range.metres * d) - d) : 0;
    const alongWeight = range ? range.metres / d / (range.variance + ownVariance) : 0;

    chi2 += sideWeight * sideM * sideM + alongWeight * alongM * alongM;
    xx += sideWeight * uy * uy + alongWeight * ux * ux;
    xy += (alongWeight - sideWeight) * ux * uy;
    yy += sideWeight * ux * ux + alongWeight * uy * uy;
    gx += sideWeight * sideM * uy + alongWeight * alongM * ux;
    gy += alongWeight * alongM * uy - sideWeight * sideM * ux;
    if (i + 1 < sights.length && sights[i + 1]?.spot === spot) continue;

    const s = spot.variance;
    const det = max(0, xx * yy - xy * xy);
    const scale = 1 / (1 + s * (xx + yy) + s * s * det);
    const mx = scale * (gx + s * (yy * gx - xy * gy));
    const my = scale * (gy + s * (xx * gy - xy * gx));
    chi2 -= s * (gx * mx + gy * my);
    pull.x += mx;
    pull.y += my;
    weight.xx += scale * (xx + s * det);
    weight.xy += scale * xy;
    weight.yy += scale * (yy + s * det);
    xx = xy = yy = gx = gy = 0;
  }
  return { chi2: max(0, chi2), weight, pull };
}
