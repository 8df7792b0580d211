import type { LatLon, Refusal } from '../../geo.types';
import { toLv95 } from '../../lv95';
import { METRES_PER_DEGREE } from '../../sphere';
import type { AxisOrder, Reading } from '../parse.types';
import {
  degreesOf,
  faultIn,
  isLatitude,
  isLongitude,
  readCoordinate,
  stepOf,
  type Coordinate,
} from './coordinate';
import type { Cut } from './cuts';

type Pair = [Coordinate, Coordinate];
type PairReading = { pair: Pair; points: LatLon[]; isLatitudeFirst: boolean };

const isAlike = ([first, second]: Pair) => first.parts.length === second.parts.length;
/** Bare minutes beside a half that has none may be any two numbers. */
const isDoubtful = (pair: Pair) =>
  !isAlike(pair) && pair.some(({ parts, isMarked }) => parts.length > 1 && !isMarked);

/** Each half has marks or decimals that show where it ends. */
const isClear = (pair: Pair) =>
  !isDoubtful(pair) && pair.every(({ parts, isMarked }) => isMarked || parts.join().includes('.'));

/** The pairs at the clearest cuts that give any. Halves that are written alike come first. */
function pairsAt(cutGroups: Cut[][]): Pair[] {
  const [atSeparator = [], atSpace = [], atTightJoint = []] = cutGroups.map((cuts) =>
    cuts.flatMap(({ left, right }): Pair[] => {
      const first = readCoordinate(left);
      const second = readCoordinate(right);
      return first && second ? [[first, second]] : [];
    }),
  );
  const tiers = [
    atSeparator,
    atSpace.filter(isAlike),
    atSpace.filter(isClear),
    atTightJoint.filter(isAlike),
    atTightJoint.filter(isClear),
  ];
  return tiers.find((pairs) => pairs.length > 0) ?? [];
}

function readPair(pair: Pair, order: AxisOrder): PairReading | Refusal {
  if (pair.every(isLatitude))
    return { error: 'These are two latitudes. One must be east or west.' };
  if (pair.every(isLongitude))
    return { error: 'These are two longitudes. One must be north or south.' };
  const [first, second] = pair;
  const error = faultIn(first) ?? faultIn(second);
  if (error) return { error };

  const namesAxes = pair.some((half) => isLatitude(half) || isLongitude(half));
  const isLatitudeFirst = namesAxes
    ? isLatitude(first) || isLongitude(second)
    : order !== 'longitudeFirst';
  const [north, east] = isLatitudeFirst ? pair : [second, first];
  const lat = degreesOf(north);
  const lon = degreesOf(east);
  if (Math.abs(lat) > 90)
    return { error: 'The latitude is out of range: −90 to 90. It comes first.' };
  if (Math.abs(lon) > 180) return { error: 'The longitude is out of range: −180 to 180.' };

  const points = [{ lat, lon }];
  // O is east in German and west in French.
  if (east.hemisphere === 'O') points.push({ lat, lon: 0 - lon });
  const swapped = { lat: lon, lon: lat };
  if (!namesAxes && order !== 'latitudeFirst' && toLv95(swapped)) points.push(swapped);
  return { pair, points, isLatitudeFirst };
}

/**
 * The letter in `46.758 E 7.628` can belong to either number. As with a bare pair, the usual order
 * holds where it gives a place in the LV95 area.
 */
function likeliest(readings: PairReading[]): PairReading[] {
  const usual = readings.filter(({ isLatitudeFirst }) => isLatitudeFirst);
  return usual.some(({ points }) => points.some(toLv95)) ? usual : readings;
}

function isOneNumber(symbols: string): boolean {
  // Only a bare `47 8` is both one coordinate and two.
  return readCoordinate(symbols) !== null && !/^[+-]?\d+[ -][\d.]+$/.test(symbols);
}

function explainNoPair(symbols: string): Refusal {
  const [malformed] = /\d+\.\d+\.[\d.]*/.exec(symbols) ?? [];
  return {
    error: malformed
      ? `“${malformed.slice(0, 20)}” is not a number.`
      : 'This is not a latitude and a longitude. Type two numbers, such as 46.948, 7.4474.',
  };
}

export const distinctPoints = (points: LatLon[]) => [
  ...new Map(points.map((point) => [`${point.lat} ${point.lon}`, point])).values(),
];

/** Decimal degrees, degrees and minutes, or degrees, minutes and seconds. */
export function readDegrees(
  symbols: string,
  cutGroups: Cut[][],
  order: AxisOrder,
): Reading | Refusal {
  if (isOneNumber(symbols))
    return { error: 'This is one number only. A position needs a latitude and a longitude.' };
  const results = pairsAt(cutGroups).map((pair) => readPair(pair, order));
  const readings = likeliest(results.filter((result) => 'points' in result));
  const pair = readings[0]?.pair;
  if (!pair) return results.find((result) => 'error' in result) ?? explainNoPair(symbols);

  const points = distinctPoints(readings.flatMap((reading) => reading.points));
  if (points.length > 2)
    return {
      error: 'This can be read in several ways. Write N or S and E or W before the numbers.',
    };
  return {
    points,
    system: 'wgs84',
    // The finer of the two counts, because programs drop trailing zeros.
    precisionM: (Math.min(...pair.map(stepOf)) * METRES_PER_DEGREE) / 2,
    notation: `degrees in ${pair[0].parts.length} parts`,
    isDoubtful: isDoubtful(pair),
  };
}
