import { METRES_PER_DEGREE } from '../../sphere';
import { readDigits } from '../parseDistance';
import { LETTERS } from '../words';

export type Accuracy = number | 'unknown';

const NOUN =
  'accuracy|uncertainty|radius|(?:un)?genauigkeit|unsicherheit|umkreis|pr[eé]cisione?|incertitude|incertezza|rayon|raggio';
const WORD_BEFORE = String.raw`\b(?:${NOUN}|accurate to(?: within)?|acc\.?|genau auf|pr[eé]cise? [àa])`;
const PLUS_MINUS = String.raw`(?:±|\+ ?/ ?-|\+-|\bplus(?: or |[ /-])?(?:minus|moins)|\bgive or take)`;
/** `: ca. `, ` of about `, ` von ` */
const FILLER = String.raw`"? ?[:=]? ?(?:(?:of|is|von|de|di|about|approx\.?|ca\.?|circa|etwa|env\.?|environ|~) ?){0,2}`;
/** A noun with a number of its own is not the last length's: `560 m accuracy 15 m` */
const WORD_AFTER = `(?:un)?genau|pr[èe]s(?! d)|(?:de |di |of )?(?:${NOUN})(?!${FILLER}(?:${PLUS_MINUS}|\\d|unknown))`;
const INTRODUCTION = `(?:${WORD_BEFORE}(?:${FILLER}${PLUS_MINUS})?|${PLUS_MINUS})${FILLER}`;

/** `250 m`, `1.2km`, `0.001°`, and the larger end of `50-100 m`. `3°` is an azimuth's error. */
const LENGTH = String.raw`(?:\d{1,4} ?- ?)?(?:\d[\d.,']{0,12}(?: \d{3})? ?(?:km|m(?:et(?:er|re|r)[sni]?|ètres?)?|ft|feet|yds?|yards?|miles?)|0[.,]0\d{1,6} ?°)`;
/** `250`, in metres, unless it is `5 min`, `10 %` or a coordinate */
const BARE_NUMBER = String.raw`\d{1,5}(?:'\d{3}|[.,]\d\d?|[.,]\d00)?(?![.,':]?\d| ?(?:[°%'"]|(?:[cm]m|k?g|h|s|min\w*|se[ck]\w*|deg\w*|grad)\b))`;

const FORMS = [
  // ± 250 m, +/- 250, Genauigkeit: 15 m, accuracy unknown
  `${INTRODUCTION}(?:${LENGTH}|${BARE_NUMBER}|unknown)`,
  // auf 100 m genau, à 50 m près, 20 m accuracy
  String.raw`(?:(?:\bauf|à)${FILLER})?(?<![\d.,'])${LENGTH} (?:${WORD_AFTER})`,
  // within 50 m of here, but not `do not go within 300 m` or `within 20 m of the path`
  String.raw`(?<!\b(?:go|get|come|stay|keep|walk|approach|not|never)(?: it)? )\bwithin${FILLER}${LENGTH}` +
    String.raw`(?! (?:of|from) (?!(?:it|t?here|this|that)\b)[a-z]{2})`,
];
export const ACCURACY = new RegExp(`(?:${FORMS.join('|')})(?![${LETTERS}])`, 'gi');

/** `Distance: 500 m ± 125 m`, `± 3° and ± 125 m`: the error of a reading taken from the place. */
const READING_ERROR =
  /(?:\b(?:dist(?:ance|anza?)|entfernung|line of sight):? ?[\d.,']+ ?k?m[ (]*|± ?[\d.]+° and )± ?[\d.,']+ ?k?m\b/gi;
/** `Taken: … Notes: …` ends the app's shared text. The notes are the target's, not the last observer's. */
const SHARED_NOTES = /\bTaken: .{10,60}\s+Notes: [^]*/;
/** The last number of a statement: `1'200 m` */
const AMOUNT = /(?<digits>\d(?:[\d.,']| \d)*) ?(?<unit>km|mi|f|y|°)?\D*$/i;
const METRES_PER_UNIT: Record<string, number> = {
  km: 1000,
  mi: 1609.344,
  f: 0.3048,
  y: 0.9144,
  '°': METRES_PER_DEGREE,
};

function readAccuracy(statement: string): Accuracy {
  const { digits = '', unit = '' } = AMOUNT.exec(statement)?.groups ?? {};
  const metresPerUnit = METRES_PER_UNIT[unit.toLowerCase()] ?? 1;
  // `1,200` is likelier to be thousands in metres, and decimals in kilometres.
  const number = readDigits(digits).at(metresPerUnit >= 1000 ? -1 : 0);
  return number === undefined ? 'unknown' : Number(number) * metresPerUnit;
}

/**
 * Every accuracy in `text` that may be a position's, in metres. A height's is among them: it cannot
 * be told from the position's, and a ± that is too large is more honest than one that is too small.
 */
export const statedAccuracies = (text: string): Accuracy[] =>
  (text.replace(SHARED_NOTES, '').replace(READING_ERROR, ' ').match(ACCURACY) ?? []).map(
    readAccuracy,
  );

/** `nest (± 250 m) `, `nest within 50 m of `, or a new paragraph, just before a place */
const LEAD_IN = new RegExp(
  String.raw`(?<=[a-z]{2}[ (]{1,2}|[\n,.;] ?)${ACCURACY.source}(?:\):?|:| of) ?$|\n\n(?:.+\n)*.*$`,
  'i',
);

/** The end of the text between two places that speaks of the second. */
export const leadInOf = (between: string) => LEAD_IN.exec(between)?.[0] ?? '';
