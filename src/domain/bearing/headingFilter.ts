import { toDeg, toRad, wrap360 } from '../geo';

/** Long enough to average seven readings at 20 Hz, short enough to settle in 0.6 s at 5 Hz. */
export const FILTER_WINDOW_MS = 350;

export type HeadingSample = { deg: number; atMs: number };

/** Keeps the samples that still reach into the window. */
export function addSample(samples: HeadingSample[], sample: HeadingSample): HeadingSample[] {
  const all = [...samples, sample];
  return all.filter(
    (_, index) => (all[index + 1]?.atMs ?? Infinity) > sample.atMs - FILTER_WINDOW_MS,
  );
}

/**
 * The circular mean over the window, each reading weighted by how long it stood. It advances with
 * time, because Android sends nothing while the phone is still.
 */
export function filteredHeading(samples: HeadingSample[], nowMs: number): number | null {
  let east = 0;
  let north = 0;
  samples.forEach(({ deg, atMs }, index) => {
    const until = samples[index + 1]?.atMs ?? nowMs;
    const weight = Math.max(0, until - Math.max(atMs, nowMs - FILTER_WINDOW_MS));
    east += weight * Math.sin(toRad(deg));
    north += weight * Math.cos(toRad(deg));
  });
  return east === 0 && north === 0
    ? (samples.at(-1)?.deg ?? null)
    : wrap360(toDeg(Math.atan2(east, north)));
}
