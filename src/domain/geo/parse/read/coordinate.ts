/** One half of a position in degrees. */
export type Coordinate = {
  /** Degrees, then minutes and seconds if it has them. */
  parts: string[];
  hasMinus: boolean;
  /** N, S, E, W, O or nothing. */
  hemisphere: string;
  /** φ, λ, X, Y or nothing. */
  label: string;
  /** It has more than digits and a sign. */
  isMarked: boolean;
};

const number = (name: string) => String.raw`(?<${name}>\d+(?:[.,]\d+)?)`;
const SECONDS = `(?: ?' ?|[ :-])${number('seconds')}(?: ?["'])?`;
const MINUTES = `(?: ?° ?|[ :-])${number('minutes')}(?: ?'|${SECONDS})?`;
/** `φ -46.948°`, `N 46° 56.880`, `46:56:52.8 N` */
const COORDINATE = new RegExp(
  '^(?<labelBefore>[φλXY])? ?(?<before>[NSEWO])? ?(?<sign>[+-])? ?' +
    `${number('degrees')}(?: ?°|${MINUTES})?` +
    ' ?(?<after>[NSEWO])? ?(?<labelAfter>[φλ])?$',
);
/** `07:15`, `07:15 46.758` */
const CLOCK_TIME = /^\d+:\d+(?: [\d.,]+)?$/;

export function readCoordinate(symbols: string): Coordinate | null {
  const groups = COORDINATE.exec(symbols)?.groups;
  if (!groups || CLOCK_TIME.test(symbols)) return null;
  const { labelBefore, before, sign, degrees, minutes, seconds, after, labelAfter } = groups;
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const hasInnerDecimals = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  if (hasInnerDecimals || (before && after) || (labelBefore && labelAfter)) return null;
  return {
    parts: parts.map((part) => part.replace(',', '.')),
    hasMinus: sign === '-',
    hemisphere: before ?? after ?? '',
    label: labelBefore ?? labelAfter ?? '',
    isMarked: /[^\d., +-]/.test(symbols),
  };
}

export const isLatitude = ({ hemisphere, label }: Coordinate) => /[NSφY]/.test(hemisphere + label);
export const isLongitude = ({ hemisphere, label }: Coordinate) =>
  /[EWOλX]/.test(hemisphere + label);

export function degreesOf({ parts, hasMinus, hemisphere }: Coordinate): number {
  const size = parts.reduce((sum, part, index) => sum + Number(part) / 60 ** index, 0);
  return hasMinus || /[SW]/.test(hemisphere) ? 0 - size : size;
}

/** What one step of its last digit is worth, in degrees. */
export function stepOf({ parts }: Coordinate): number {
  const decimals = parts.at(-1)?.split('.')[1]?.length ?? 0;
  return 10 ** -decimals / 60 ** (parts.length - 1);
}

export function faultIn(coordinate: Coordinate): string | undefined {
  const { parts, hasMinus, hemisphere } = coordinate;
  if (isLatitude(coordinate) && isLongitude(coordinate))
    return 'A label contradicts its hemisphere letter.';
  if (Number(parts[1]) >= 60) return 'Minutes must be under 60.';
  if (Number(parts[2]) >= 60) return 'Seconds must be under 60.';
  if (hasMinus && /[SWO]/.test(hemisphere)) return `Use a minus sign or ${hemisphere}, not both.`;
  return undefined;
}
