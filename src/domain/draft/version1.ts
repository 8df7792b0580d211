import { ASSUMED } from '../bearing/assumptions';
import type { CompassAccuracy, Declination, North, Place } from '../bearing/bearing.types';
import { declinationFor, type DeclinationSettings } from '../bearing/declination';
import { readDistance, type DistanceText } from '../bearing/distance';
import { secondStationId, secondStationTime } from '../bearing/version1';
import type { Draft, Entry, Step } from './draft.types';
import { blankEntry } from './entry';

const TYPED_ERROR_DEG = 2;

type Station = {
  place: Place | null;
  placeText: string;
  gps: 'live' | 'held' | 'off';
  azimuthText: string;
  north: North;
  compass: CompassAccuracy | null;
  declination: Declination | null;
  azimuthErrorDeg: number | null;
};

type OldStep = Step | 'crossObserver' | 'crossBearing';

/** The one draft of database 1. */
export type Version1Draft = Pick<
  Draft,
  'id' | 'type' | 'createdAt' | 'observedAt' | 'form' | 'media'
> & {
  bearingId: string;
  first: Station;
  second: Station;
  range: DistanceText & { errorM: number | null };
  trail: OldStep[];
  step: OldStep;
  hasWork: boolean;
};

function entryOf(
  id: string,
  station: Station,
  takenAt: string,
  settings: DeclinationSettings,
): Entry {
  const { azimuthText: text, north, compass, gps } = station;
  // A lock on a poor fix kept no place, so the user is asked for it.
  const place = gps === 'live' ? null : station.place;
  const placeRule = gps === 'off' ? 'chosen' : text || place ? 'frozen' : 'followsGps';
  const entry: Entry = {
    ...blankEntry(id),
    place,
    placeRule,
    typing: { place: station.placeText },
  };
  if (!text) return entry;
  return {
    ...entry,
    reading: {
      takenAt,
      deg: compass ? Number(text) : null,
      north,
      source: compass ? 'compass' : 'manual',
      compassAccuracy: compass ?? 'unknown',
      declination: station.declination ?? declinationFor(settings, null, place, new Date(takenAt)),
      errorDeg:
        station.azimuthErrorDeg ?? (compass ? ASSUMED.compassErrorDeg[compass] : TYPED_ERROR_DEG),
    },
    typing: { ...entry.typing, azimuth: compass ? undefined : { text, north } },
  };
}

function withRange(entry: Entry, { errorM, ...typed }: Version1Draft['range']): Entry {
  const distance = readDistance(typed, null);
  return distance && 'metres' in distance
    ? { ...entry, distance: { ...distance, errorM: errorM ?? distance.errorM } }
    : { ...entry, typing: { ...entry.typing, distance: typed } };
}

export function draftOfVersion1(old: Version1Draft, settings: DeclinationSettings): Draft {
  const { id, type, createdAt, observedAt, form, media, bearingId, second } = old;
  const secondId = secondStationId(bearingId);
  const secondTime = second.place ? secondStationTime(second.place, observedAt) : observedAt;
  const first = entryOf(bearingId, old.first, observedAt, settings);
  const entries =
    old.range.source === 'cross'
      ? [first, entryOf(secondId, second, secondTime, settings)]
      : [withRange(first, old.range)];
  const visitOf = (step: OldStep): Pick<Draft, 'step' | 'entryId'> =>
    step === 'crossObserver' || step === 'crossBearing'
      ? { step: step === 'crossObserver' ? 'observer' : 'bearing', entryId: secondId }
      : { step, entryId: bearingId };
  return {
    ...{ id, type, createdAt, observedAt, form, media },
    entries: entries.map((entry) => ({ ...entry, isSaved: createdAt !== null })),
    removedMedia: [],
    mediaNotices: [],
    awaitsShot: false,
    ...visitOf(old.step),
    trail: old.trail.map((step) => ({ ...visitOf(step), undo: null })),
    isTouched: old.hasWork,
  };
}
