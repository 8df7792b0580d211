import type { Refusal } from '../../geo.types';
import { EAST, LATITUDE, LETTERS, LONGITUDE, NORTH, SOUTH, SYSTEM_NAME, WEST } from '../words';

/** The symbol for each word that may stand in a position. φ and λ are "latitude" and "longitude". */
const SYMBOLS = Object.entries({
  N: NORTH,
  S: SOUTH,
  E: EAST,
  W: WEST,
  O: 'o',
  φ: LATITUDE,
  λ: LONGITUDE,
  X: 'x',
  Y: 'y',
  '°': 'd|deg|degrees?|grad',
  "'": 'min|minutes?',
  '"': 'sec|seconds?',
  m: 'm',
  ';': 'and|und|et',
  ' ': 'gps|coordinates|koordinaten|coordonnées|coordinate|position|target|observer',
}).map(([symbol, words]) => ({ symbol, pattern: new RegExp(String.raw`^(?:${words})\.?$`) }));

/** `nord`, `lat.` */
const WORD = new RegExp(String.raw`[${LETTERS}]+(?:\.(?!\d))?`, 'g');
/** The `8ab` of `56.8ab` */
const LETTERS_IN_NUMBER = new RegExp(String.raw`\d[.,]\d+(?<letters>[${LETTERS}]{1,20})`);

/** One spelling for each mark, in the order in which they are replaced. */
const MARKS: [pattern: RegExp, symbol: string][] = [
  // {"lat": 46.9}
  [/"?(?<key>[a-z]{3,9})"(?= ?:)/g, '$<key>'],
  // lat="46.9"
  [/(?<=[:=] ?)"(?<number>[\d.-]+)"?/g, '$<number>'],
  // "46.9, 7.4"
  [/^ ?"(?<quoted>.*)" ?$/, '$<quoted>'],
  // 46d 56m 52.8s
  [/(?<minutes>\d) ?m ?(?<seconds>[\d.,]{1,9}) ?s/g, `$<minutes>'$<seconds>"`],
  // 45. 499, where a keyboard has added the space
  [/(?<![\d.,])(?<whole>\d+)\. (?<decimals>\d+)(?![.\d])/g, '$<whole>.$<decimals>'],
  // 46.9 / 7.4
  [/[/|&·•]/g, ';'],
  // (46.9, 7.4) and lat: 46.9, but not 46:56:52
  [/[()[\]{}<>=@]|(?<!\d):/g, ' '],
  // 46* 56.880
  [/\*/g, '°'],
];

const symbolOf = (word: string) => SYMBOLS.find(({ pattern }) => pattern.test(word))?.symbol;

/**
 * The text in digits, marks and one-letter symbols: `Breite 46,9 Nord` is `φ 46,9 N`. Null where it
 * holds anything that is no part of a position.
 */
export function toSymbols(text: string): { symbols: string } | Refusal | null {
  const plain = text.toLowerCase().replace(SYSTEM_NAME, ' ');
  const marked = MARKS.reduce(
    (result, [pattern, symbol]) => result.replace(pattern, symbol),
    plain,
  );
  const symbols = marked.replace(WORD, (word) => symbolOf(word) ?? '#').replace(/ +/g, ' ');
  if (/^[\d.,;°'":+ NSEWOXYφλm-]*$/.test(symbols)) return { symbols };

  const letters = LETTERS_IN_NUMBER.exec(marked)?.groups?.letters;
  const isOnlyStranger = symbols.split('#').length === 2;
  return letters && !symbolOf(letters) && isOnlyStranger
    ? { error: `There are letters in a number: “${letters}”.` }
    : null;
}
