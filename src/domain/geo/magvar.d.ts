declare module 'magvar' {
  export const MODEL_VALID_UNTIL: number;
  /** Declination in degrees, east positive; total intensity `f` in nT. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date | number,
  ): { declination: number; f: number; decimalYear: number };
}
