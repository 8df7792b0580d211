import { roundAzimuth, roundTo } from './angles';
import type { CoordinateSystem, LatLon, TextPlace } from './geo.types';
import { toLv95 } from './lv95';

export const SYSTEM_NAMES = { wgs84: 'WGS84', lv95: 'LV95' } as const;
export const OUTSIDE_LV95 = 'Outside LV95 area';

const fixed = (value: number, decimals: number) => roundTo(value, decimals).toFixed(decimals);

/** Swiss apostrophes, which no locale mistakes for a decimal mark. */
export const groupDigits = (value: number | string) =>
  String(value).replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, "'"));

export const formatWgs84 = ({ lat, lon }: LatLon) => `${fixed(lat, 6)}, ${fixed(lon, 6)}`;

type Axis = keyof LatLon;
const HEMISPHERES = { lat: 'NS', lon: 'EW' };

/** `deg` is the value as shown, so that nothing rounded to zero is south or west. */
const hemisphereOf = (deg: number, axis: Axis) => HEMISPHERES[axis].charAt(deg < 0 ? 1 : 0);

/** `46.948° N` */
export function formatDegrees(deg: number, axis: Axis, decimals = 6): string {
  const rounded = roundTo(deg, decimals);
  return `${Math.abs(rounded)}° ${hemisphereOf(rounded, axis)}`;
}

export const describeHemispheres = ({ lat, lon }: LatLon) =>
  `${formatDegrees(lat, 'lat')}, ${formatDegrees(lon, 'lon')}`;

/** Names that tell the places of a text apart. */
export function describeChoices(choices: TextPlace[]) {
  const areAllSwiss = choices.every(({ value }) => toLv95(value));
  return choices.map((choice) => {
    const { label, value, isMapCentre } = choice;
    const caption = label ?? (isMapCentre ? 'Middle of the map' : null);
    const area = !areAllSwiss && toLv95(value) ? ' (in the LV95 area)' : '';
    return { choice, name: `${caption ? `${caption}: ` : ''}${describeHemispheres(value)}${area}` };
  });
}

export function formatLv95(point: LatLon): string {
  const grid = toLv95(point);
  return grid ? `${groupDigits(fixed(grid.e, 1))}, ${groupDigits(fixed(grid.n, 1))}` : OUTSIDE_LV95;
}

export const formatPosition = (point: LatLon, system: CoordinateSystem) =>
  system === 'lv95' ? formatLv95(point) : formatWgs84(point);

/** The geocachers' form: `N 46° 56.880 E 007° 27.634`. */
export function formatDegreesMinutes({ lat, lon }: LatLon): string {
  const half = (deg: number, axis: Axis, width: number) => {
    const thousandths = Math.round(Math.abs(deg) * 60_000);
    const degrees = String(Math.floor(thousandths / 60_000)).padStart(width, '0');
    const minutes = ((thousandths % 60_000) / 1000).toFixed(3).padStart(6, '0');
    return `${hemisphereOf(Math.sign(deg) * thousandths, axis)} ${degrees}° ${minutes}`;
  };
  return `${half(lat, 'lat', 2)} ${half(lon, 'lon', 3)}`;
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

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];
export const formatCompassPoint = (deg: number) =>
  COMPASS_POINTS[Math.round(roundAzimuth(deg) / 45) % 8] ?? '';
