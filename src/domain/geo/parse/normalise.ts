import { LIMITS } from '@/config/limits';

import { groupDigits } from '../format';
import type { Refusal } from '../geo.types';

/** One spelling for each space, dash, quote and degree sign that keyboards and documents produce. */
export function normalise(typed: string): { text: string } | Refusal {
  if (typed.length > LIMITS.typedChars) {
    return { error: `The text is too long: at most ${groupDigits(LIMITS.typedChars)} characters.` };
  }
  const text = typed
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[º˚⁰ᵒ∘]/g, '°')
    .replace(/[’‘‛′‵`´ʼʹ]/g, "'")
    .replace(/[”“„‟″‶ʺ˝]|''/g, '"')
    .normalize('NFKC')
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
  return text ? { text } : { error: 'Nothing entered.' };
}
