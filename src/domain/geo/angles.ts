export const toRad = (deg: number) => (deg * Math.PI) / 180;
export const toDeg = (rad: number) => (rad * 180) / Math.PI;

/** Into 0 ≤ x < 360. A value already there keeps its exact digits. */
export const wrap360 = (deg: number) => (deg >= 0 && deg < 360 ? deg : ((deg % 360) + 360) % 360);

/** Into −180 … 180: a longitude, or the short way round between two azimuths. */
export const wrap180 = (deg: number) => (Math.abs(deg) <= 180 ? deg : wrap360(deg + 180) - 180);

/** Adding zero turns −0 into 0. */
export const roundTo = (value: number, decimals: number) => Number(value.toFixed(decimals)) + 0;

/** To 0.1°, wrapped after rounding so that 359.96° is 0.0°. */
export const roundAzimuth = (deg: number) => roundTo(wrap360(deg), 1) % 360;

export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));
