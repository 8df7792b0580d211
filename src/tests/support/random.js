import * as fc from 'fast-check';

export const holds = (...args) => fc.assert(fc.property(...args), { seed: 2027, numRuns: 500 });

export const between = (min, max) => fc.double({ min, max, noNaN: true });
/** Spread evenly, where doubles crowd around zero. */
export const spread = (min, max) =>
  fc.oneof(
    between(min, max),
    fc.integer({ min: 0, max: 1e9 }).map((step) => min + (step / 1e9) * (max - min)),
  );
export const anyPoint = fc.record({ lat: spread(-90, 90), lon: spread(-180, 180) });
export const anyLv95 = fc.record({
  e: spread(2_485_000, 2_834_000),
  n: spread(1_075_000, 1_296_000),
});

/** Gives up to `count` seeded numbers between 0 and 1. */
export function uniforms(seed, count) {
  const steps = fc.sample(fc.noBias(fc.integer({ min: 1, max: 2 ** 30 })), {
    seed,
    numRuns: count,
  });
  return () => steps.pop() / (2 ** 30 + 1);
}

/** Seeded standard normal numbers. */
export function normals(seed, count) {
  const uniform = uniforms(seed, 2 * count);
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}
