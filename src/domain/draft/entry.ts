import { dialAzimuth } from '../bearing/azimuth';
import type { Azimuth, Bearing, Declination, Distance } from '../bearing/bearing.types';
import { declinationAfterMove, modelDeclination } from '../bearing/declination';
import { distanceText, readDistance, type DistanceText } from '../bearing/distance';
import { ownDistance } from '../bearing/locate';
import { azimuthDigits, parseAzimuth, roundAzimuth } from '../geo';
import type { Settings } from '../settings/settings.types';
import type { Entry, Fault, Reading } from './draft.types';

export const NO_PLACE: Fault = {
  field: 'position',
  error: 'There is no position yet. Pin one on the map or type it.',
};
const NO_AZIMUTH: Fault = { field: 'azimuth', error: 'Lock the compass or type an azimuth.' };
const UNANSWERED: Fault = { field: 'question', error: 'Say where this azimuth was taken.' };

export const blankEntry = (id: string): Entry => ({
  id,
  place: null,
  placeRule: 'followsGps',
  provisionalUntilMs: null,
  hasMoved: false,
  reading: null,
  lock: null,
  distance: null,
  typing: {},
  walk: null,
  isSaved: false,
  isTouched: false,
});

export const entryOfBearing = (bearing: Bearing): Entry => ({
  ...blankEntry(bearing.id),
  place: bearing.place,
  placeRule: bearing.place.source === 'gps' ? 'frozen' : 'chosen',
  reading: { ...bearing.azimuth, takenAt: bearing.takenAt },
  distance: ownDistance(bearing),
  isSaved: true,
});

function declinationOf({ place, hasMoved }: Entry, reading: Reading): Declination | null {
  const { declination } = reading;
  const when = new Date(reading.takenAt);
  if (!place) return declination;
  if (!declination) return modelDeclination(place, when);
  return hasMoved ? declinationAfterMove(declination, place, when) : declination;
}

/** The reading with the declination that fits the entry's place. */
function placedReading(entry: Entry, reading: Reading): Reading {
  const { deg, north, source, declination: used } = reading;
  const declination = declinationOf(entry, reading);
  // Release 0.1.0 stored a lock as true. A new declination needs its magnetic value back.
  const hidesMagnetic = source === 'compass' && north === 'true' && deg !== null && used;
  return hidesMagnetic && declination !== used
    ? { ...reading, declination, north: 'magnetic', deg: roundAzimuth(deg - used.deg) }
    : { ...reading, declination };
}

/** A lock is shown as the dial showed it, and a typed azimuth as it was typed. */
function shownAzimuth(entry: Entry, reading: Reading) {
  const { deg, north, source, declination } = placedReading(entry, reading);
  return source === 'compass' && north === 'magnetic' && deg !== null
    ? dialAzimuth(deg, declination)
    : { deg, north };
}

export function azimuthFieldOf(entry: Entry, settings: Pick<Settings, 'typedNorth'>) {
  if (entry.typing.azimuth) return entry.typing.azimuth;
  if (!entry.reading) return { text: '', north: settings.typedNorth };
  const { deg, north } = shownAzimuth(entry, entry.reading);
  return { text: deg === null ? '' : azimuthDigits(deg), north };
}

export function distanceFieldOf(entry: Entry, settings: Settings): DistanceText {
  if (entry.typing.distance) return entry.typing.distance;
  if (entry.distance) return distanceText(entry.distance);
  return { source: settings.typedDistanceSource, text: '', isLineOfSight: false, angleText: '' };
}

/** The reading with the typed correction, if there is one. The same value typed again is none. */
export function readingOf(entry: Entry): Reading | Fault {
  const { reading } = entry;
  const typed = entry.typing.azimuth;
  if (!reading || typed?.text.trim() === '') return NO_AZIMUTH;
  if (!typed) return reading;
  const parsed = parseAzimuth(typed.text);
  if ('error' in parsed) return { field: 'azimuth', error: parsed.error };
  const shown = shownAzimuth(entry, reading);
  return parsed.value === shown.deg && typed.north === shown.north
    ? reading
    : { ...reading, deg: parsed.value, north: typed.north, source: 'manual' };
}

export const distanceOf = ({ typing, distance }: Entry): Distance | Fault | null =>
  typing.distance ? readDistance(typing.distance, distance) : distance;

/** The entry as a bearing without its distance: enough to draw its ray. */
export function aimOf(entry: Entry): Bearing | Fault {
  const reading = readingOf(entry);
  if ('error' in reading) return reading;
  const { takenAt, deg, declination, ...rest } = placedReading(entry, reading);
  if (!entry.place || !declination) return NO_PLACE;
  if (deg === null) return NO_AZIMUTH;
  if (entry.walk?.fix && !entry.walk.isAnswered) return UNANSWERED;
  const azimuth: Azimuth = { ...rest, deg, declination };
  return { id: entry.id, takenAt, place: entry.place, azimuth, distance: null };
}

export function bearingOf(entry: Entry): Bearing | Fault {
  const aim = aimOf(entry);
  if ('error' in aim) return aim;
  const distance = distanceOf(entry);
  return distance && 'error' in distance ? distance : { ...aim, distance };
}

/** The two values, where a corrected position has changed the declination and so the direction. */
export function declinationChange(entry: Entry) {
  const aim = aimOf(entry);
  const from = entry.reading?.declination;
  if ('error' in aim || !from || aim.azimuth.north === 'true') return null;
  const to = aim.azimuth.declination;
  return to === from ? null : { from, to };
}

/** An azimuth field that was only emptied shows its reading again. */
export function withReadingShown(entry: Entry): Entry {
  const isHidden = entry.typing.azimuth?.text.trim() === '' && entry.reading?.deg !== null;
  return isHidden ? { ...entry, typing: { ...entry.typing, azimuth: undefined } } : entry;
}

/** Something was locked or typed as its azimuth. */
export const isAimed = ({ reading, typing }: Entry) =>
  reading !== null && (reading.deg !== null || Boolean(typing.azimuth?.text.trim()));

/** Turns the typed text into values, once all of it can be read. */
export function withoutTyping(entry: Entry): Entry {
  const reading = readingOf(entry);
  const bearing = bearingOf(entry);
  if ('error' in reading || 'error' in bearing) return entry;
  const declination = reading.declination ?? bearing.azimuth.declination;
  return { ...entry, reading: { ...reading, declination }, distance: bearing.distance, typing: {} };
}
