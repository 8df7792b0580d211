import { LIMITS } from '@/config/limits';

import { groupDigits } from '../format';
import type { Refusal } from '../geo.types';

/** One spelling for each space, dash, quote and degree sign that keyboards and documents produce. */
export function normalise(typed: string, maxChars: number): { text: string } | Refusal {
  if (typed.length > maxChars) {
    return { error: `The text is too long: at most ${groupDigits(maxChars)} characters.` };
  }
  const text = typed
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[º˚⁰ᵒ∘]/g, '°')
    .replace(/[’‘‛′‵`´ʼʹ]/g, "'")
    .replace(/[”“„‟″‶ʺ˝]|''/g, '"')
    .normalize('NFKC')
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim();
  return text ? { text } : { error: 'Nothing entered.' };
}

export const NOT_A_NUMBER: Refusal = { error: 'This is not a number.' };

/** "About" in English, German, French and Italian. */
const ABOUT = [
  'about|approx(?:imately)?|around|roughly|or so|-?ish',
  'ca?|[cz]ir[ck]a|etwa|ungef(?:ä|ae?)hr|rund',
  'env(?:iron)?|[àa] peu pr[èe]s|approximativement|vers',
  "all'incirca|pressappoco|più o meno",
].join('|');
/** `env. 300 m`, `± 300` */
const ABOUT_BEFORE = new RegExp(String.raw`^(?:[~≈±]|(?:${ABOUT})(?![a-z])\.?)`);
/** `300 m circa` */
const ABOUT_AFTER = new RegExp(String.raw`(?<=[\d °]) ?(?:${ABOUT})\.?$`);

/** A distance or an angle, in lower case and without its "about". */
export function normaliseMeasure(typed: string): { text: string } | Refusal {
  const clean = normalise(typed, LIMITS.typedChars);
  if ('error' in clean) return clean;
  return {
    text: clean.text.toLowerCase().replace(ABOUT_BEFORE, '').replace(ABOUT_AFTER, '').trim(),
  };
}
