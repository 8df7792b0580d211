import { toLv95 } from '../../lv95';
import type { Reading } from '../parse.types';
import { WHOLE_METRES } from '../read/grid';
import { EAST, LATITUDE, LETTERS, LONGITUDE, NORTH, SOUTH, WEST } from '../words';
import type { Surroundings } from './surroundings';

/** A stretch of running text that has a notation's shape, and what speaks for it. */
export type Evidence = Surroundings & {
  text: string;
  /** How many decimals each of its numbers has. */
  decimals: number[];
  reading: Reading | null;
};

export type Notation = {
  pattern: RegExp;
  /** Whether it is unmistakably a position, and no date, time, count or measurement. */
  isPosition(evidence: Evidence): boolean;
  /** Letters or labels show that a position is meant, even where it cannot be read. */
  namesAxes: boolean;
};

const word = (words: string) =>
  `(?<![${LETTERS}]|[${LETTERS}]')(?:${words})(?![${LETTERS}]|'[${LETTERS}])`;
/** `N`, `Süd`, but not the start of `S-Wand` */
export const HEMISPHERE = `${word(`${NORTH}|${SOUTH}|${EAST}|${WEST}|o`)}(?!-[${LETTERS}]{2})`;
/** `lat `, `Long.: `, `"lng": "` */
export const AXIS_LABEL = String.raw`${word(`${LATITUDE}|${LONGITUDE}`)}[."]? ?[:=]? ?"?`;
const GRID_LETTER = word(`${NORTH}|${EAST}|[oxy]`);

/** `.948`, `,948` or `. 948`, and not the middle of `6.1.2027` */
const FRACTION = String.raw`(?:\.\d+(?!\.?\d)|,\d+(?![.,]?\d)|\. \d{3,}(?![.,]?\d)|\. \d+(?=['"]))`;
const LAST_PART = String.raw`\d{1,2}(?:${FRACTION}|(?![.,]?\d))`;
const DEGREES = String.raw`\d{1,3} ?(?:[°*]|deg|d) ?`;
const SIGN = `(?:(?<![${LETTERS}\\d])[+-])?`;

/** `46.948`, `46,948°` */
const DECIMAL = String.raw`\d{1,3}${FRACTION}(?: ?°)?`;
/** `46°56'52.8"`, `46° 56.880` */
const WITH_SIGNS = [
  String.raw`${DEGREES}\d{1,2} ?['m ] ?${LAST_PART}(?: ?["']|s)?`,
  `${DEGREES}${LAST_PART}(?: ?')?`,
];
/** `46 56 52.8`, `46:56:52`, `46 56.880` */
const WITHOUT_SIGNS = [
  String.raw`\d{1,3}(?: \d{1,2} |:\d{1,2}:|-\d{1,2}-)${LAST_PART}`,
  String.raw`\d{1,3}[ -]\d{1,2}${FRACTION}'?`,
];
const ANY_SHAPE = [...WITH_SIGNS, ...WITHOUT_SIGNS, DECIMAL];
/** `46°57'` or `7°26'50"`, for pairs in which one half leaves its seconds out */
const SECONDS_OPTIONAL = String.raw`${DEGREES}\d{1,2}'(?: ?${LAST_PART}")?`;
const METRES = String.raw`(?:${WHOLE_METRES})(?:[.,]\d{1,4})?(?!\d)(?: ?m(?![a-df-mo-z]))?`;

/** `, ` or ` / ` or a line break */
const GAP = String.raw`(?: ?[,;/|·•]\s?|\s)`;
/** ` - `, `-` */
const DASH = '(?: - |- ?)';
const GAP_OR_DASH = `(?:${GAP}|${DASH})`;
/** Letters keep the halves apart by themselves, and a dash beside them is no minus. */
const WIDE_GAP = String.raw`"?(?:\s?[,;/|·•&-]\s?"?| (?:and|und|et) |\s)?`;

/** Not in the middle of a word, a number, a date or an angle, nor just after a number's sign. */
const START = String.raw`(?<![${LETTERS}\d]|\d[.:']|\d° ?|(?<![${LETTERS}\d])-(?=\d))`;
/** Nor before the seconds that belong to its minutes. */
const END = String.raw`(?![${LETTERS}\d]|[.:']\d|'? ?\d{1,2}(?:[.,]\d+)?")`;

/** Two halves of the same shape, so that a count or a time beside one is not taken for its end. */
function pairOf(halves: string[], gap: string): RegExp {
  const pairs = halves.map((half) => half + gap + half);
  return new RegExp(`${START}(?:${pairs.join('|')})${END}`, 'gi');
}

const isInLv95Area = ({ reading }: Evidence) => reading?.points.slice(0, 1).some(toLv95) ?? false;
const hasDecimals = ({ decimals }: Evidence, least: number) =>
  decimals.every((count) => count >= least);

/** `0.1234, 0.5678 kg`. Nothing is measured to five decimals, or to four that fit Switzerland. */
const isMeasurement = (evidence: Evidence) =>
  evidence.hasUnit && (evidence.decimals.at(-1) ?? 0) < (isInLv95Area(evidence) ? 4 : 5);

/** `3.5 s, 2.5 w` is no position, and `3.5 S, 2.5 W` is. */
const hasTrueHemispheres = (evidence: Evidence) =>
  !/(?<![a-zA-Z])[nsewo](?![a-zA-Z])/.test(evidence.text) ||
  /°/.test(evidence.text) ||
  evidence.decimals.some((count) => count >= 3);

/** `12.2026` */
const MONTH_AND_YEAR = /(?<!\d)(?:0?\d|1[0-2])\. ?(?:19|20)\d\d(?!\d)/g;

function isDecimalPosition(evidence: Evidence): boolean {
  const { text, standsAlone } = evidence;
  if (isMeasurement(evidence)) return false;
  // Four decimals are more than times, prices and thousands have.
  const isFine = /\d[.,]\d{4}|\. \d{5}/.test(text.replace(MONTH_AND_YEAR, ''));
  if (isInLv95Area(evidence)) return isFine || hasDecimals(evidence, 3) || standsAlone;
  if (isFine) return hasDecimals(evidence, 3) || standsAlone;
  // `Paris: 48.857, 2.352`, but not `Starlings: 1.200, 2.300`
  return standsAlone && hasDecimals(evidence, 3) && /\.\d\d[1-9](?!\d)/.test(text);
}

function isGridPosition(evidence: Evidence): boolean {
  const { text, reading } = evidence;
  if (reading?.system === 'wgs84') return false;
  const hasSevenDigits = reading ? reading.system === 'lv95' : /\d'?\d{3}'?\d{3}/.test(text);
  if (hasSevenDigits || /[a-ln-z]/i.test(text)) return true;
  // Six digits can be a flock, a sum, a ring or a phone number, so more has to speak for them.
  const hasSlash = text.includes('/');
  const isRound = /000\D+\d+\D?000$/.test(text);
  const isGroupedLikeCounts = /\d[ .,]\d{3}(?!\d)/.test(text);
  if (evidence.isCalledNumber || (isGroupedLikeCounts && !hasSlash)) return false;
  if (isRound) return evidence.isCalledPlace && (hasSlash || evidence.endsClause);
  return evidence.isCalledPlace || hasSlash || evidence.standsAlone;
}

/** The shapes that a position has among other words. */
export const NOTATIONS: Notation[] = [
  {
    // N 46° 56.880 E 007° 26.844
    pattern: pairOf(
      ANY_SHAPE.map((angle) => `${HEMISPHERE}:? ?${SIGN}${angle}`),
      WIDE_GAP,
    ),
    isPosition: hasTrueHemispheres,
    namesAxes: true,
  },
  {
    // 46°56'52.8"N 7°26'50.64"E
    pattern: pairOf(
      [...ANY_SHAPE, SECONDS_OPTIONAL].map((angle) => `${SIGN}${angle} ?${HEMISPHERE}`),
      WIDE_GAP,
    ),
    isPosition: hasTrueHemispheres,
    namesAxes: true,
  },
  {
    // Lat: 46.948 N, Lon: 7.4474 E
    pattern: pairOf(
      ANY_SHAPE.flatMap((angle) => [
        `${AXIS_LABEL}${angle} ?${HEMISPHERE}`,
        `${AXIS_LABEL}(?:${HEMISPHERE} ?)?${SIGN}${angle}`,
      ]),
      WIDE_GAP,
    ),
    // `Breite 12.5, Länge 30.2` may be the size of an egg.
    isPosition: (evidence) =>
      !isMeasurement(evidence) &&
      (/lat|φ/i.test(evidence.text) || hasDecimals(evidence, 3) || isInLv95Area(evidence)),
    namesAxes: true,
  },
  {
    // 46°56.88' -7°26.844'
    pattern: pairOf(
      WITH_SIGNS.map((angle) => SIGN + angle),
      GAP_OR_DASH,
    ),
    // `45°30', 12°30'` may be two azimuths.
    isPosition: (evidence) =>
      /["s]|[.,]\d/.test(evidence.text) || evidence.standsAlone || isInLv95Area(evidence),
    namesAxes: false,
  },
  {
    // 46 56.880 7 26.844
    pattern: pairOf(WITHOUT_SIGNS, GAP),
    isPosition: (evidence) => /\d[.,]\d/.test(evidence.text) && isInLv95Area(evidence),
    namesAxes: false,
  },
  {
    // 46.948, -7.4474
    pattern: pairOf([SIGN + DECIMAL], GAP),
    isPosition: isDecimalPosition,
    namesAxes: false,
  },
  {
    // 46.9480 - 7.4474
    pattern: pairOf([SIGN + DECIMAL], DASH),
    // `1.200 - 2.300` is a range.
    isPosition: (evidence) =>
      hasDecimals(evidence, isInLv95Area(evidence) ? 3 : 4) && isDecimalPosition(evidence),
    namesAxes: false,
  },
  {
    // 2'570'150 / 1'203'420, E 2570150 N 1203420
    pattern: pairOf(
      [`${GRID_LETTER} ?[:=]? ?${METRES}`, `${METRES} ?${GRID_LETTER}`, METRES],
      GAP_OR_DASH,
    ),
    isPosition: isGridPosition,
    namesAxes: false,
  },
];
