import type { Refusal } from '../../geo.types';
import { fromLv95, isInLv95Area } from '../../lv95';
import type { Reading } from '../parse.types';
import type { Cut } from './cuts';

/**
 * `2'570'150`, `2.570.150`, `2,570,150`, `570 150`. Points and commas group only in pairs:
 * 2.570150 is degrees.
 */
export const WHOLE_METRES = String.raw`\d[' ]\d{3}[' ]?\d{3}|\d\.\d{3}\.\d{3}|\d,\d{3},\d{3}|\d{2,4}[' .,]?\d{3}`;
/** `E 2570150.5`, `203420 m N` */
const METRES = new RegExp(
  String.raw`^(?<before>[ENOXY])? ?(?<whole>${WHOLE_METRES})(?:[.,](?<decimals>\d+))? ?m? ?(?<after>[ENOXY])?$`,
);
/** `26000`, `2'600`: more digits than degrees have. */
const GRID_SIZED = /(?<![\d.,])(?:\d{5}|\d+'\d{3})/;

function readMetres(symbols: string) {
  const { before, whole, decimals = '', after } = METRES.exec(symbols)?.groups ?? {};
  if (!whole || (before && after)) return null;
  return {
    value: Number(`${whole.replace(/\D/g, '')}.${decimals}`),
    decimals: decimals.length,
    label: before ?? after,
  };
}

function readPair({ left, right }: Cut): Reading | Refusal | null {
  const first = readMetres(left);
  const second = readMetres(right);
  if (!first || !second) return null;
  // In both Swiss grids every easting is larger than every northing, so the order is free.
  const [east, north] = first.value > second.value ? [first, second] : [second, first];
  // Smaller pairs are degrees with three decimals.
  if (east.value < 400_000) return null;

  const isLv03 = east.value < 1_000_000;
  if (isLv03 !== north.value < 1_000_000) {
    return { error: 'A digit is missing: LV95 has seven digits in both numbers.' };
  }
  const point = isLv03
    ? { e: east.value + 2_000_000, n: north.value + 1_000_000 }
    : { e: east.value, n: north.value };
  if (!isInLv95Area(point))
    return { error: 'These numbers lie outside the LV95 area. Check each digit.' };
  if (east.label === 'N' || north.label === 'E') {
    return { error: 'E and N are swapped: the easting is the larger number.' };
  }
  return {
    points: [fromLv95(point)],
    notation: isLv03 ? 'lv03' : 'lv95',
    system: isLv03 ? 'lv03' : 'lv95',
    precisionM: isLv03 ? 2 : 0.5 / 10 ** Math.max(east.decimals, north.decimals),
  };
}

/** LV95 or LV03; null if the numbers are not of a grid's size. */
export function readGrid(symbols: string, cuts: Cut[]): Reading | Refusal | null {
  const readings = cuts.map(readPair).filter((reading) => reading !== null);
  const best = readings.find((reading) => 'points' in reading) ?? readings[0];
  if (best) return best;
  if (!GRID_SIZED.test(symbols)) return null;
  return {
    error: readMetres(symbols)
      ? 'This is one number only. A position needs an easting and a northing.'
      : 'LV95 is two numbers of seven digits each, such as 2600000 1200000. A digit is missing or extra.',
  };
}
