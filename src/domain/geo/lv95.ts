import type { LatLon, Lv95 } from './geo.types';

export const LV95_AREA = { minE: 2_485_000, maxE: 2_834_000, minN: 1_075_000, maxN: 1_296_000 };

/** swisstopo's approximation. p and l count 10,000″ of latitude and longitude from Bern. */
function polynomial(p: number, l: number): Lv95 {
  return {
    e: 2600072.37 + 211455.93 * l - 10938.51 * l * p - 0.36 * l * p ** 2 - 44.54 * l ** 3,
    n:
      1200147.07 +
      308807.95 * p +
      3745.25 * l ** 2 +
      76.63 * p ** 2 -
      194.56 * l ** 2 * p +
      119.79 * p ** 3,
  };
}

/** Whatever rounds to the edge at the 0.1 m that are shown is inside, so a typed corner stays so. */
const isWithin = (metres: number, min: number, max: number) =>
  min - metres < 0.05 && metres - max < 0.05;

export const isInLv95Area = ({ e, n }: Lv95): boolean =>
  isWithin(e, LV95_AREA.minE, LV95_AREA.maxE) && isWithin(n, LV95_AREA.minN, LV95_AREA.maxN);

/** Null outside the LV95 area. */
export function toLv95({ lat, lon }: LatLon): Lv95 | null {
  // Far from Switzerland the cubic terms fold the polynomial back into the area.
  if (lat < 45 || lat > 49 || lon < 5 || lon > 12) return null;
  const point = polynomial((lat * 3600 - 169028.66) / 10000, (lon * 3600 - 26782.5) / 10000);
  return isInLv95Area(point) ? point : null;
}

/** The exact inverse of `toLv95`. swisstopo's own inverse polynomial is metres off at the edges. */
export function fromLv95({ e, n }: Lv95): LatLon {
  let p = 0;
  let l = 0;
  for (let round = 0; round < 30; round++) {
    const reached = polynomial(p, l);
    if (Math.hypot(e - reached.e, n - reached.n) < 1e-6) break;
    l += (e - reached.e) / 211455.93;
    p += (n - reached.n) / 308807.95;
  }
  return { lat: (p * 10000 + 169028.66) / 3600, lon: (l * 10000 + 26782.5) / 3600 };
}
