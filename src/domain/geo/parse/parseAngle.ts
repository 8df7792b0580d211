import { roundTo, wrap180 } from '../angles';
import type { Parsed, Refusal } from '../geo.types';
import { readCompassPoint } from './compassPoints';
import { NOT_A_NUMBER, normaliseMeasure } from './normalise';

const DEGREE_SIGN = String.raw`(?:°|\*|deg(?:rees?|rés?)?|grad[io]?)`;
const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
/** `-12.5`, `123°30'15"`, `245° sw`, `w 3°` */
const ANGLE = new RegExp(
  String.raw`^(?<before>[a-zü][a-zü .-]*?)?? ?(?<sign>[+-])? ?(?<degrees>\d+[.,]?\d*|[.,]\d+)` +
    `(?: ?${DEGREE_SIGN}(?: ?(?<minutes>${DECIMAL})(?: ?'(?: ?(?<seconds>${DECIMAL}) ?"?)?)?)?)?` +
    String.raw`[ ,(]*(?<after>[^\d()]*)\)?$`,
);

/** The angle, and the word that stands before or after it. */
function readAngle(typed: string): { deg: number; word: string } | Refusal {
  const clean = normaliseMeasure(typed);
  if ('error' in clean) return clean;
  const { before, sign, degrees, minutes, seconds, after } = ANGLE.exec(clean.text)?.groups ?? {};
  // In `9o` the letter is a slip for a zero, not the German east.
  if (degrees === undefined || /\do$/.test(clean.text)) return NOT_A_NUMBER;
  if (/^(gon|mils?|‰)$/.test(after ?? '')) return { error: 'Use degrees only.' };
  if (before && after) {
    return readCompassPoint(before + after)
      ? { error: 'Type the angle from north, 0° to 360°: S 30° W is 210°.' }
      : NOT_A_NUMBER;
  }

  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  if (parts.slice(0, -1).some((part) => /[.,]/.test(part))) return NOT_A_NUMBER;
  const [whole = 0, minute = 0, second = 0] = parts.map((part) => Number(part.replace(',', '.')));
  if (minute >= 60) return { error: 'Minutes must be under 60.' };
  if (second >= 60) return { error: 'Seconds must be under 60.' };
  // A third of a degree has no last digit, and every digit is shown again.
  const size = minutes === undefined ? whole : roundTo(whole + minute / 60 + second / 3600, 6);
  return { deg: sign === '-' ? 0 - size : size, word: before ?? after ?? '' };
}

export function parseAzimuth(typed: string): Parsed<number> {
  const angle = readAngle(typed);
  if ('error' in angle) return angle;
  const { deg, word } = angle;
  if (/true|mag/.test(word))
    return { error: 'Type the number alone, and choose True or Magnetic beside it.' };
  const point = readCompassPoint(word);
  if (word && !point) return NOT_A_NUMBER;
  if (deg < 0) return { error: 'The azimuth is under 0°.' };
  if (deg >= 360) return { error: 'The azimuth must be under 360°; north is 0°.' };
  if (point?.azimuthsDeg.every((pointDeg) => Math.abs(wrap180(deg - pointDeg)) > point.reachDeg))
    return { error: `${deg}° is not ${word.toUpperCase()}. Check the number and the direction.` };
  return { value: deg };
}

const withinLimit = (deg: number, limitDeg: number): { value: number } | Refusal =>
  Math.abs(deg) > limitDeg ? { error: `The angle is over ${limitDeg}°.` } : { value: deg };

/** A signed angle of at most `limitDeg` either way. One of `signWords` may stand for the sign. */
export function parseAngle(
  typed: string,
  limitDeg: number,
  signWords: Record<string, 1 | -1> = {},
): { value: number } | Refusal {
  const angle = readAngle(typed);
  if ('error' in angle) return angle;
  if (!angle.word) return withinLimit(angle.deg, limitDeg);
  const sign = Object.entries(signWords).find(([word]) => word === angle.word)?.[1];
  return sign && angle.deg >= 0 ? withinLimit(angle.deg * sign + 0, limitDeg) : NOT_A_NUMBER;
}

/** East is positive: `3.4`, `3°24′ E`, `12°30′ W`. */
export function parseDeclination(typed: string): { value: number } | Refusal {
  const angle = readAngle(typed);
  if ('error' in angle) return angle;
  if (!angle.word) return withinLimit(angle.deg, 180);
  const [side, otherSide] = readCompassPoint(angle.word)?.azimuthsDeg ?? [];
  if (side !== 90 && side !== 270) return NOT_A_NUMBER;
  if (otherSide) return { error: 'O is east in German and west in French. Write E or W.' };
  if (angle.deg < 0) return { error: 'Use a minus sign or E and W, not both.' };
  return withinLimit(side === 90 ? angle.deg : 0 - angle.deg, 180);
}
