import { DIRECTION_WORDS } from './compassPoints';

/** The letters of the languages that are read, for use inside a character class. */
export const LETTERS = 'a-zà-öø-ÿφλ';

export const NORTH = `northing|nordwert|${DIRECTION_WORDS.n}|n`;
export const SOUTH = `${DIRECTION_WORDS.s}|s`;
export const EAST = `easting|ostwert|${DIRECTION_WORDS.e}|e`;
export const WEST = `${DIRECTION_WORDS.w}|w`;
export const LATITUDE = 'latitud(?:e|ine)?|lat|breite(?:ngrad)?|φ';
export const LONGITUDE = 'longitud(?:e|ine)?|long?|lng|l(?:ä|ae)nge(?:ngrad)?|λ';

/** `WGS 84`, `CH1903+ /`, `EPSG:2056`, `lat/lon:` */
export const SYSTEM_NAME =
  /\b(?:wgs ?84|(?:lv|mn) ?(?:95|03)|ch ?1903\+?|epsg: ?(?:4326|2056|21781))(?: ?[/:])?|\blat ?[/,] ?(?:long?|lng)\b:?/gi;
