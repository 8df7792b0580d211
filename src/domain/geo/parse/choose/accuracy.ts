import { readDigits } from '../parseDistance';

const ACCURACY_WORD =
  'accuracy|accurate to|acc\\.?|uncertainty|radius|within|genauigkeit|unsicherheit|pr[eé]cisione?|incertitude|incertezza|rayon|raggio';
const PLUS_MINUS = String.raw`(?:±|\+ ?/ ?-|\+-)`;
const UNIT = String.raw`km|m(?:et(?:er|re|r)[sni]?|ètres?)?|ft|feet`;

/** `± 250 m`, `+/-1.2km`, `Genauigkeit: 15 m`, `accuracy unknown` */
export const ACCURACY = new RegExp(
  String.raw`(?:\b(?<word>${ACCURACY_WORD}) ?[:=]? ?(?:of |ca\. ?|~)?${PLUS_MINUS}?|${PLUS_MINUS}) ?` +
    String.raw`(?:(?<digits>\d[\d.,']{0,12}(?: \d{3})?) ?(?<unit>${UNIT})|unknown)(?![a-z])`,
  'gi',
);

/** `Distance: 500 m `, `Alt 560 m `: a ± after this is that length's own. */
const OTHER_LENGTH = /[a-z][^\n]{0,40}\d ?k?m\b[^\n]{0,20}$/i;
const METRES_PER_UNIT: Record<string, number> = { km: 1000, ft: 0.3048, feet: 0.3048 };

/** The first accuracy in metres that `text` states for a position. */
export function statedAccuracy(text: string): number | 'unknown' | undefined {
  const { groups } =
    [...text.matchAll(ACCURACY)].find(
      ({ groups, index }) =>
        groups?.word || !OTHER_LENGTH.test(text.slice(Math.max(0, index - 80), index)),
    ) ?? {};
  if (!groups) return undefined;
  const { digits, unit = '' } = groups;
  if (!digits) return 'unknown';
  const metresPerUnit = METRES_PER_UNIT[unit.toLowerCase()] ?? 1;
  // `1,200` is likelier to be thousands in metres, and decimals in kilometres.
  const number = readDigits(digits).at(metresPerUnit === 1000 ? -1 : 0);
  return number === undefined ? undefined : Number(number) * metresPerUnit;
}
