import type { Refusal } from '../../geo.types';
import type { Unreadable } from '../parse.types';

const ZONE = String.raw`\b\d{1,2} ?[C-HJ-NP-X]`;
const CODE_DIGIT = '[2-9cfghjmpqrvwx]';

/** Notations that are recognised only so that the refusal can name them. */
const UNSUPPORTED: { name: string; pattern: RegExp }[] = [
  {
    name: 'UTM is',
    // 32T 395224 5179219, 32 T E 0395224 N 5179219, 32T 395224mE 5179219mN
    pattern: new RegExp(
      String.raw`${ZONE}[ ,:]*(?:e:? ?)?0?\d{6}(?:\.\d+)? ?m? ?e?[ ,/]+(?:n:? ?)?\d{7}(?!\d)|\b\d\d[c-x] \d{6} \d{6}\b`,
      'gi',
    ),
  },
  {
    name: 'UTM is',
    // 395'224, 5'179'219: no Swiss northing is that large.
    pattern: /(?<![\d.'])[1-8]\d\d'?\d{3}(?:\.\d+)?[ ,/]+[3-9]'?\d{3}'?\d{3}(?!\d)/g,
  },
  {
    name: 'MGRS (UTM squares) is',
    // 32TLS9522479219, 32T LS 95224 79219. With spaces only in capitals: `6 Jan 2027` is alike.
    pattern: new RegExp(
      String.raw`${ZONE} ?[A-Z]{2} ?(?:\d{3,5} \d{3,5}|\d{4,10})\b|\b\d\d[a-z]{3}\d{6,10}\b`,
      'g',
    ),
  },
  {
    name: 'A plus code is',
    // 8FR9QJ5H+87, QJ5H+87 Thun
    pattern: new RegExp(String.raw`\b(?!\d+\+\d+\b)${CODE_DIGIT}{4,8}\+${CODE_DIGIT}{2,3}\b`, 'gi'),
  },
];

/** `UTM`, `MGRS` */
const SYSTEM_WORD = /\b(?:utm|mgrs)\b/i;
/** `614/178`, `2614 / 1178`, `2'614.5, 1'178.5` */
const KILOMETRE_SQUARE =
  /(?<![\d.,'] ?)(?:2'?)?[4-8]\d\d(?:\.\d\d?)?(?: ?[/,;] ?| )(?:1'?[0-2]\d\d|[0-2]\d\d|[7-9]\d)(?:\.\d\d?)?(?![.,' ]?\d)/g;

const notSupported = (name: string): Refusal => ({
  error: `${name} not supported. Use WGS84 or LV95.`,
});

const SQUARE_IS_TOO_ROUGH = {
  error: 'This looks like a Swiss kilometre square. Give the metres too, such as 614479/178588.',
};

const findEach = (text: string, pattern: RegExp, refusal: Refusal): Unreadable[] =>
  [...text.matchAll(pattern)].map(({ 0: match, index }) => ({
    start: index,
    end: index + match.length,
    ...refusal,
  }));

export const findUnsupported = (text: string) =>
  UNSUPPORTED.flatMap(({ name, pattern }) => findEach(text, pattern, notSupported(name)));

/** `26009760, 1199830`: LV95 with a digit too many */
const MISCOUNTED_GRID = /\b2'?[4-8][\d']{5,7}(?: ?[/,;] ?| )1'?[0-3][\d']{5,7}\b/g;

/** Worth a word beside a position that was read. Only its slash tells a square from two counts. */
export const findLikelyUnsupported = (text: string) => [
  ...findEach(text, KILOMETRE_SQUARE, SQUARE_IS_TOO_ROUGH).filter(({ start, end }) =>
    text.slice(start, end).includes('/'),
  ),
  ...findEach(text, MISCOUNTED_GRID, { error: 'LV95 has seven digits in both numbers.' }),
];

/** Signs that are too weak to hide anything else in the text, but explain why nothing was found. */
export function guessUnsupported(text: string): Refusal | undefined {
  const [word] = SYSTEM_WORD.exec(text) ?? [];
  if (word) return notSupported(`${word.toUpperCase()} is`);
  return findEach(text, KILOMETRE_SQUARE, SQUARE_IS_TOO_ROUGH)[0];
}
