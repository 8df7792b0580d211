import { roundAzimuth, roundTo } from './angles';
import type { CoordinateSystem, LatLon } from './geo.types';
import { toLv95 } from './lv95';

export const SYSTEM_NAMES = { wgs84: 'WGS84', lv95: 'LV95' } as const;
export const OUTSIDE_LV95 = 'Outside LV95 area';

const fixed = (value: number, decimals: number) => roundTo(value, decimals).toFixed(decimals);

/** Swiss apostrophes, which no locale mistakes for a decimal mark. */
export const groupDigits = (value: number | string) =>
  String(value).replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, "'"));

export const formatWgs84 = ({ lat, lon }: LatLon) => `${fixed(lat, 6)}, ${fixed(lon, 6)}`;

/** Spelled out, for choosing between two readings of typed text. */
export function describeHemispheres(point: LatLon): string {
  const axis = (deg: number, letters: string) =>
    `${roundTo(Math.abs(deg), 6)}° ${letters[deg < 0 ? 1 : 0]}`;
  return `${axis(point.lat, 'NS')}, ${axis(point.lon, 'EW')}${toLv95(point) ? ' (in the LV95 area)' : ''}`;
}

export function formatLv95(point: LatLon): string {
  const grid = toLv95(point);
  return grid ? `${groupDigits(fixed(grid.e, 1))}, ${groupDigits(fixed(grid.n, 1))}` : OUTSIDE_LV95;
}

export const formatPosition = (point: LatLon, system: CoordinateSystem) =>
  system === 'lv95' ? formatLv95(point) : formatWgs84(point);

/** The geocachers' form: `N 46° 56.880 E 007° 27.634`. */
export function formatDegreesMinutes({ lat, lon }: LatLon): string {
  const axis = (deg: number, letters: string, width: number) => {
    const thousandths = Math.round(Math.abs(deg) * 60_000);
    const degrees = String(Math.floor(thousandths / 60_000)).padStart(width, '0');
    const minutes = ((thousandths % 60_000) / 1000).toFixed(3).padStart(6, '0');
    return `${letters[deg < 0 && thousandths > 0 ? 1 : 0]} ${degrees}° ${minutes}`;
  };
  return `${axis(lat, 'NS', 2)} ${axis(lon, 'EW', 3)}`;
}

export const formatGeoUri = (point: LatLon, radiusM: number | null) =>
  `geo:${formatWgs84(point).replace(' ', '')}${radiusM === null ? '' : `;u=${roundRadius(radiusM)}`}`;

export const formatAzimuth = (deg: number) => `${roundAzimuth(deg).toFixed(1)}°`;

/** Every digit of a stored number, never as an exponent. */
function plainDigits(value: number): string {
  const text = String(value);
  return text.includes('e') ? value.toFixed(20).replace(/0+$/, '') : text;
}

/** An azimuth as it is typed back in: all its digits, and at least one decimal. */
export const azimuthDigits = (deg: number) =>
  Number.isInteger(deg) ? deg.toFixed(1) : plainDigits(deg);

/** A distance as it is typed back in. Three decimals get a fourth, or they would read as thousands. */
export const distanceDigits = (metres: number) => plainDigits(metres).replace(/\.\d{3}$/, '$&0');

export const formatMetres = (metres: number) => `${groupDigits(distanceDigits(metres))} m`;

/** Two significant digits: a ± is never known better. */
const roundRadius = (metres: number) => Math.max(1, Math.round(Number(metres.toPrecision(2))));

export const formatRoughMetres = (metres: number) => formatMetres(roundRadius(metres));
export const formatRadius = (metres: number) => `± ${formatRoughMetres(metres)}`;

export const formatDeclination = (deg: number) =>
  `${deg < 0 ? '−' : '+'}${Math.abs(roundTo(deg, 2))}°`;

const WINDS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];
export const formatWind = (deg: number) => WINDS[Math.round(roundAzimuth(deg) / 45) % 8] ?? '';
