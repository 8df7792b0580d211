import { LIMITS } from '@/config/limits';

import { formatMetres } from '../format';
import type { Parsed, Refusal } from '../geo.types';
import { normalise } from './normalise';

const NOT_A_NUMBER = { error: 'This is not a number.' };

/** Every way to read the digits: `1,200` is 1200 to some and 1.2 to others. */
function readings(digits: string): string[] {
  const grouped = /^[1-9]\d{0,2}([' .,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,](\d+))?$/.exec(digits);
  const found = [];
  if (grouped) {
    const decimals = grouped[2] ?? '';
    const all = digits.replace(/\D/g, '');
    found.push(`${all.slice(0, all.length - decimals.length)}.${decimals}`);
  }
  if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(digits)) found.push(digits.replace(',', '.'));
  return found;
}

function split(typed: string): { numbers: string[]; unit: string } | Refusal {
  const clean = normalise(typed);
  if ('error' in clean) return clean;
  const [, sign, digits = '', unit = ''] =
    /^(?:[~≈±]|ca\.?|about)? ?([+-]?) ?([\d.,' ]*)(.*)$/.exec(clean.text.toLowerCase()) ?? [];
  const numbers = readings(digits.trim()).map((number) => sign + number);
  return numbers.length > 0 ? { numbers, unit } : NOT_A_NUMBER;
}

const METRES = /^(m|met(er|re)[sn]?|mètres?|metri)?\.?$/;
const KILOMETRES = /^(km|kilom(et(er|re)|ètre)s?)\.?$/;
const OTHER_LENGTHS = /^(ft|feet|foot|yds?|yards?|mi|miles?|nmi?|[cm]m|in)\.?$/;

export function parseDistance(typed: string): Parsed<number> {
  const parts = split(typed);
  if ('error' in parts) return parts;
  if (OTHER_LENGTHS.test(parts.unit) || /^\d+'$/.test(typed.trim())) {
    return { error: 'Use metres (or km) only.' };
  }
  const inKilometres = KILOMETRES.test(parts.unit);
  if (!inKilometres && !METRES.test(parts.unit)) return NOT_A_NUMBER;

  // Shifting the exponent keeps 1.001 km exact, where multiplying would not.
  const [first = NaN, second] = parts.numbers.map((number) =>
    Number(`${number}e${inKilometres ? 3 : 0}`),
  );
  // 187.441 can only be decimals, but 60,000 and 100,000 are likelier to be too far than near.
  const isDecimal = second !== undefined && (inKilometres || (first > 100_000 && first % 1000 > 0));
  const value = isDecimal ? second : first;
  if (value < LIMITS.minDistanceM)
    return { error: `The distance is under ${formatMetres(LIMITS.minDistanceM)}.` };
  if (value > LIMITS.maxDistanceM)
    return { error: `The distance is over ${formatMetres(LIMITS.maxDistanceM)}.` };
  return second === undefined || isDecimal ? { value } : { value, alternative: second };
}

/** An angle followed by a degree sign or nothing, and then by one of `suffixes`' words. */
function readAngle(
  typed: string,
  suffixes: Record<string, 1 | -1> = {},
): { value: number } | Refusal {
  const parts = split(typed);
  if ('error' in parts) return parts;
  const word = parts.unit.replace(/^(°|deg(rees?)?|grad) ?/, '');
  if (/^(gon|mils?|‰)$/.test(word)) return { error: 'Use degrees only.' };
  const value = Number(parts.numbers.at(-1));
  if (word === '') return { value: value + 0 };
  const direction = Object.entries(suffixes).find(([suffix]) => suffix === word)?.[1];
  return direction && value >= 0 ? { value: value * direction + 0 } : NOT_A_NUMBER;
}

export function parseAzimuth(typed: string): Parsed<number> {
  const angle = readAngle(typed);
  if ('error' in angle) {
    return /\d.*(true|mag)/i.test(typed.slice(0, 40))
      ? { error: 'Type the number alone, and choose True or Magnetic beside it.' }
      : angle;
  }
  if (angle.value < 0) return { error: 'The azimuth is under 0°.' };
  if (angle.value >= 360) return { error: 'The azimuth must be under 360°; north is 0°.' };
  return angle;
}

export const parseDeclination = (typed: string) =>
  parseAngle(typed, 180, { e: 1, east: 1, w: -1, west: -1 });

/** A signed angle of at most `limitDeg` either way. */
export function parseAngle(typed: string, limitDeg: number, suffixes?: Record<string, 1 | -1>) {
  const angle = readAngle(typed, suffixes);
  return 'value' in angle && Math.abs(angle.value) > limitDeg
    ? { error: `The angle is over ${limitDeg}°.` }
    : angle;
}
