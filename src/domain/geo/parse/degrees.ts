import type { LatLon, ParsedPosition, Refusal } from '../geo.types';
import { toLv95 } from '../lv95';
import { METRES_PER_DEGREE } from '../sphere';
import type { Cut } from './cuts';

type Angle = {
  parts: string[];
  isNegative: boolean;
  letter: string;
  label: string;
  isMarked: boolean;
};
type Pair = [Angle, Angle];

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  `^([φλXY])? ?([NSEWO])? ?([+-])? ?${NUMBER}` +
    `(?: ?°|(?: ?° ?|[ :-])${NUMBER}(?: ?'|(?: ?' ?|[ :-])${NUMBER}(?: ?["'])?)?)?` +
    ' ?([NSEWO])? ?([φλ])?$',
);

function readAngle(text: string): Angle | null {
  const [match, labelBefore, before, sign, degrees, minutes, seconds, after, labelAfter] =
    ANGLE.exec(text) ?? [];
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const hasInnerDecimals = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  if (!match || hasInnerDecimals || (before && after) || (labelBefore && labelAfter)) return null;
  return {
    parts: parts.map((part) => part.replace(',', '.')),
    isNegative: sign === '-',
    letter: before ?? after ?? '',
    label: labelBefore ?? labelAfter ?? '',
    isMarked: /[^\d., +-]/.test(text),
  };
}

const isLatitude = ({ letter, label }: Angle) => /[NSφY]/.test(letter + label);
const isLongitude = ({ letter, label }: Angle) => /[EWOλX]/.test(letter + label);

function valueOf({ parts, isNegative, letter }: Angle): number {
  const size = parts.reduce((sum, part, index) => sum + Number(part) / 60 ** index, 0);
  return (isNegative || /[SW]/.test(letter) ? -size : size) + 0;
}

const stepOf = ({ parts }: Angle) =>
  10 ** -(parts.at(-1)?.split('.')[1]?.length ?? 0) / 60 ** (parts.length - 1);

function faultIn(pair: Pair): string | undefined {
  if (pair.every(isLatitude)) return 'These are two latitudes. One must be east or west.';
  if (pair.every(isLongitude)) return 'These are two longitudes. One must be north or south.';
  for (const angle of pair) {
    if (isLatitude(angle) && isLongitude(angle))
      return 'A label contradicts its hemisphere letter.';
    if (Number(angle.parts[1]) >= 60) return 'Minutes must be under 60.';
    if (Number(angle.parts[2]) >= 60) return 'Seconds must be under 60.';
    if (angle.isNegative && /[SWO]/.test(angle.letter))
      return `Use a minus sign or ${angle.letter}, not both.`;
  }
  return undefined;
}

function pointsOf(pair: Pair, isOrderKnown: boolean): { points: LatLon[] } | Refusal {
  const error = faultIn(pair);
  if (error) return { error };
  const [first, second] = pair;
  const [north, east] = isLongitude(first) || isLatitude(second) ? [second, first] : pair;
  const point = { lat: valueOf(north), lon: valueOf(east) };
  if (Math.abs(point.lat) > 90)
    return { error: 'The latitude is out of range: −90 to 90. It comes first.' };
  if (Math.abs(point.lon) > 180) return { error: 'The longitude is out of range: −180 to 180.' };

  // O is east in German and west in French.
  if (east.letter === 'O') return { points: [point, { lat: point.lat, lon: 0 - point.lon }] };
  const swapped = { lat: point.lon, lon: point.lat };
  const isLabelled = pair.some((angle) => isLatitude(angle) || isLongitude(angle));
  return { points: !isOrderKnown && !isLabelled && toLv95(swapped) ? [point, swapped] : [point] };
}

/** Decimal degrees, degrees and minutes, or degrees, minutes and seconds. */
export function readDegrees(
  whole: string,
  cutGroups: Cut[][],
  isOrderKnown: boolean,
): ParsedPosition {
  const single = readAngle(whole);
  const oneNumber = {
    error: 'This is one number only. A position needs a latitude and a longitude.',
  };
  // Only bare "47 8" is both one angle and two.
  if (single && (single.isMarked || single.parts.length !== 2 || whole.includes(',')))
    return oneNumber;

  const pairsAt = (cuts: Cut[], group: number) =>
    cuts.flatMap(({ left, right, atBareComma }): Pair[] => {
      const first = readAngle(left);
      const second = readAngle(right);
      if (!first || !second) return [];
      const isClear = group === 0 || (first.isMarked && second.isMarked && !atBareComma);
      return isClear || first.parts.length === second.parts.length ? [[first, second]] : [];
    });
  const pairs = cutGroups.map(pairsAt).find((group) => group.length > 0) ?? [];
  const results = pairs.map((pair) => ({ pair, ...pointsOf(pair, isOrderKnown) }));
  const valid = results.filter((result) => 'points' in result);
  const points = new Map(
    valid.flatMap((result) => result.points).map((point) => [`${point.lat} ${point.lon}`, point]),
  );
  const [value, alternative, third] = points.values();

  if (!value || !valid[0]) {
    const refused = results.find((result) => 'error' in result);
    if (refused) return { error: refused.error };
    const malformed = /\d+\.\d+\.[\d.]*/.exec(whole);
    if (malformed) return { error: `“${malformed[0].slice(0, 20)}” is not a number.` };
    return {
      error: 'This is not a latitude and a longitude. Type two numbers, such as 46.948, 7.4474.',
    };
  }
  if (third)
    return {
      error: 'This can be read in several ways. Write N or S and E or W before the numbers.',
    };
  // The finer of the two counts, because programs drop trailing zeros.
  const precisionM = (Math.min(...valid[0].pair.map(stepOf)) * METRES_PER_DEGREE) / 2;
  return { value, ...(alternative && { alternative }), system: 'wgs84', precisionM };
}
