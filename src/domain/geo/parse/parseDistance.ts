import { LIMITS } from '@/config/limits';

import { formatMetres } from '../format';
import type { Parsed, Refusal } from '../geo.types';
import { NOT_A_NUMBER, normaliseMeasure } from './normalise';

/** `1'200`, `1.200,5` */
const GROUPED =
  /^[1-9]\d{0,2}(?<mark>[' .,])\d{3}(?:\k<mark>\d{3})*(?:(?!\k<mark>)[.,](?<decimals>\d+))?$/;

/** Every way to read the digits: `1,200` is 1200 to some and 1.2 to others. */
export function readDigits(digits: string): string[] {
  const grouped = GROUPED.exec(digits);
  const found = [];
  if (grouped) {
    const decimals = grouped.groups?.decimals ?? '';
    const all = digits.replace(/\D/g, '');
    found.push(`${all.slice(0, all.length - decimals.length)}.${decimals}`);
  }
  if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(digits)) found.push(digits.replace(',', '.'));
  return found;
}

/** `1'200 m` */
const LENGTH = /^(?<sign>[+-]?) ?(?<digits>[\d.,' ]*)(?<unit>.*)$/;

function split(typed: string): { numbers: string[]; unit: string } | Refusal {
  const clean = normaliseMeasure(typed);
  if ('error' in clean) return clean;
  const { sign = '', digits = '', unit = '' } = LENGTH.exec(clean.text)?.groups ?? {};
  const numbers = readDigits(digits.trim()).map((number) => sign + number);
  return numbers.length > 0 ? { numbers, unit } : NOT_A_NUMBER;
}

const METRES = /^(m|met(er|re)[sn]?|mètres?|metr[io]|mt)?\.?$/;
const KILOMETRES = /^(km|kilom(et(er|re)|ètre)[sn]?|(ch|k)ilometr[io])\.?$/;
const OTHER_LENGTHS = /^(ft|feet|foot|yds?|yards?|mi|miles?|nmi?|[cm]m|in)\.?$/;

export function parseDistance(typed: string, leastM: number = LIMITS.minDistanceM): Parsed<number> {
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
  if (value < leastM) return { error: `The distance is under ${formatMetres(leastM)}.` };
  if (value > LIMITS.maxDistanceM)
    return { error: `The distance is over ${formatMetres(LIMITS.maxDistanceM)}.` };
  return second === undefined || isDecimal ? { value } : { value, alternative: second };
}
