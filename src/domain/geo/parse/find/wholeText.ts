import { ACCURACY } from '../choose/accuracy';
import type { AxisOrder, Findings } from '../parse.types';
import { readPosition } from '../read/readPosition';
import { AXIS_LABEL, HEMISPHERE } from './notations';

const HEIGHT_WORD = String.raw`(?:alt(?:itud(?:e|ine))?|elev(?:ation)?|height|h(?:ö|oe)he|quota)\.?`;
const SEA_LEVEL = String.raw`(?:ü\.? ?m|a\.?s\.?l|s\.? ?l?\.? ?m)\.?`;
/** `, 560 m`, `Alt: 560`, `1'560 m ü. M.` at the end of the text */
const HEIGHT = new RegExp(
  String.raw`(?:\b${HEIGHT_WORD}:? ?-?[\d'.]{1,8}(?: ?(?:m|ft))?|(?<=[\s,;/(])-?(?:\d'?)?\d{1,3}(?:\.\d+)? ?(?:m|ft))(?: ?${SEA_LEVEL})?[).\s]*$`,
  'i',
);
/** `- 46.948, 7.4474`: a minus sign or the bullet of a list */
const LOOSE_DASH = /^- (?=\d)/;

/** The `4` of `7.4474 ( ).` */
const LAST_WORD_END = /\w\W*$/;

/** `Hide 2: ` or a name on a line of its own */
const CAPTION = /^[^:\n]{0,80}[a-z][^:\n]{0,80}(?<!\d(?=:\d))[:\n]/i;
/** `Nest lat:` or `N 46.9`: a caption that holds a part of the position */
const PART_OF_POSITION = new RegExp(
  String.raw`(?:${AXIS_LABEL}|${HEMISPHERE}:?)\s?$|\d[.,']\d|\d{5}|°`,
  'i',
);
/** `N`, `Nord`, `lat` */
const NAMED_AXIS = new RegExp(String.raw`\blat|${HEMISPHERE}`, 'i');
/** Whole degrees are this rough. After a caption, `20 N, 30 W` may count birds flying north and west. */
const WHOLE_DEGREES_M = 50_000;

const spaces = (text: string) => ' '.repeat(text.length);

function readAlone(text: string, order: AxisOrder): Findings {
  // The last group of `570 150 203 420 m` is no height, so the text is first tried as it stands.
  const asItStands = readPosition(text, order);
  const position = asItStands && 'points' in asItStands ? text : text.replace(HEIGHT, '');
  const span = { start: position.search(/\S/), end: position.search(LAST_WORD_END) + 1 };
  const results = [...new Set([position.replace(LOOSE_DASH, ''), position])]
    .map((variant) => readPosition(variant, order))
    .filter((result) => result !== null);
  return {
    candidates: results.flatMap((result) => ('points' in result ? [{ ...span, ...result }] : [])),
    refusals: results.filter((result) => 'error' in result),
  };
}

/**
 * Reads the text as one position, with at most a height and a ±. Alone, even `47 8` is one. After a
 * caption it has to name an axis.
 */
export function findAsWholeText(text: string, order: AxisOrder): Findings {
  const bare = text.replace(ACCURACY, spaces);
  const alone = readAlone(bare, order);
  const [caption] = CAPTION.exec(bare) ?? [];
  if (alone.candidates.length > 0 || !caption || PART_OF_POSITION.test(caption)) return alone;

  const rest = bare.replace(CAPTION, spaces);
  const { candidates } = readAlone(NAMED_AXIS.test(rest) ? rest : '', order);
  return {
    ...alone,
    candidates: candidates.filter(({ precisionM }) => precisionM < WHOLE_DEGREES_M),
  };
}
