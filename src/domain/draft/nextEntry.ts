import { LIMITS } from '@/config/limits';

import { ASSUMED, mapDistanceErrorM } from '../bearing/assumptions';
import { trueAzimuth } from '../bearing/azimuth';
import type { CompassLock } from '../bearing/bearing.types';
import { declinationFor } from '../bearing/declination';
import { defaultErrorM } from '../bearing/distance';
import { areApart, isStale, placeFromFix } from '../bearing/place';
import { clamp, distanceAlong, roundAzimuth } from '../geo';
import { stampOf } from '../observation/time';
import type { Entry, EntryEvent, Reading, World } from './draft.types';
import {
  aimOf,
  azimuthFieldOf,
  distanceFieldOf,
  readingOf,
  withoutTyping,
  withReadingShown,
} from './entry';

type EventOf<Type> = Extract<EntryEvent, { type: Type }>;

/** How long after a capture the GPS may take to wake. */
export const PROVISIONAL_MS = 15_000;

/** Takes the fix of this moment, however weak, unless the user has chosen the place. */
export function withFrozenPlace(entry: Entry, { fix, nowMs }: World): Entry {
  if (entry.placeRule === 'chosen') return entry;
  return {
    ...entry,
    place: fix && placeFromFix(fix, nowMs),
    placeRule: 'frozen',
    provisionalUntilMs: fix?.sinceWake ? null : nowMs + PROVISIONAL_MS,
  };
}

/** An azimuth changed far from its place may be a correction or a new aim, so the user is asked. */
function walkOf(entry: Entry, atMs: number, { fix, nowMs }: World): Entry['walk'] {
  const { place, walk } = entry;
  if (entry.isSaved || entry.placeRule !== 'frozen' || !place) return null;
  if (!fix || isStale(fix, nowMs))
    return walk?.fix && !walk.isAnswered ? walk : { fix: null, atMs, isAnswered: false };
  if (!areApart(place, fix)) return null;
  return walk?.fix && !areApart(walk.fix, fix) ? walk : { fix, atMs, isAnswered: false };
}

/** Settles what had to wait for the GPS: a provisional place, and whether the user had walked on. */
export function withFreshFix(entry: Entry, world: World): Entry {
  const leftMs = (entry.provisionalUntilMs ?? -Infinity) - world.nowMs;
  const isDue = leftMs >= 0 && leftMs <= PROVISIONAL_MS && world.fix?.sinceWake;
  const placed = isDue ? { ...withFrozenPlace(entry, world), hasMoved: true } : entry;
  const { walk } = placed;
  return walk && !walk.fix ? { ...placed, walk: walkOf(placed, walk.atMs, world) } : placed;
}

/** The direction, the time and the place of one moment. With no `lock`, the direction is being typed. */
function withNewReading(entry: Entry, lock: CompassLock | null, world: World): Entry {
  const { nowMs, settings } = world;
  const placed = withFrozenPlace(entry, world);
  // A distance belongs to the place that it was judged from.
  const hasWalked = entry.place && placed.place && areApart(entry.place, placed.place);
  const ownErrorDeg = lock ? ASSUMED.compassErrorDeg[lock.isDisturbed ? 'low' : lock.accuracy] : 0;
  const reading: Reading = {
    takenAt: stampOf(nowMs),
    deg: lock && roundAzimuth(lock.magneticDeg),
    north: lock ? 'magnetic' : settings.typedNorth,
    source: lock ? 'compass' : 'manual',
    compassAccuracy: lock?.accuracy ?? 'unknown',
    declination: lock?.declination ?? declinationFor(settings, null, placed.place, new Date(nowMs)),
    errorDeg: Math.max(ownErrorDeg, settings.azimuthErrorDeg),
  };
  return {
    ...placed,
    reading,
    lock: lock && { errorDeg: ownErrorDeg, pitchDeg: lock.pitchDeg },
    distance: hasWalked ? null : entry.distance,
    typing: {
      ...entry.typing,
      azimuth: lock ? undefined : entry.typing.azimuth,
      distance: hasWalked ? undefined : entry.typing.distance,
    },
    hasMoved: false,
    walk: null,
    isSaved: false,
  };
}

function typeAzimuth(entry: Entry, text: string, world: World): Entry {
  const azimuth = { north: azimuthFieldOf(entry, world.settings).north, text };
  const typed = { ...entry, typing: { ...entry.typing, azimuth } };
  if (!text.trim()) return entry.reading ? typed : entry;
  return entry.reading
    ? { ...typed, walk: walkOf(entry, world.nowMs, world) }
    : withNewReading(typed, null, world);
}

/** The reading stays under the empty field until a new Lock replaces it. */
function unlock(entry: Entry, { settings }: World): Entry {
  const corrected = readingOf(entry);
  const azimuth = { text: '', north: settings.typedNorth, isAiming: true };
  const reading = 'error' in corrected ? entry.reading : corrected;
  return { ...entry, reading, typing: { ...entry.typing, azimuth } };
}

function answerWalk(entry: Entry, taken: 'here' | 'there', { settings }: World): Entry {
  const { walk } = entry;
  if (!walk?.fix) return entry;
  if (taken === 'there') return { ...entry, walk: { ...walk, isAnswered: true } };
  const typing = { ...entry.typing, azimuth: azimuthFieldOf(entry, settings) };
  return withNewReading({ ...entry, typing }, null, { fix: walk.fix, nowMs: walk.atMs, settings });
}

/** No choice makes a lock better than the compass is. */
function chooseAzimuthError(entry: Entry, deg: number): Entry {
  const { reading, lock } = entry;
  if (!reading) return entry;
  const corrected = readingOf(entry);
  const isLock = 'source' in corrected && corrected.source === 'compass';
  const ownDeg = isLock ? (lock?.errorDeg ?? ASSUMED.compassErrorDeg[reading.compassAccuracy]) : 0;
  return { ...entry, reading: { ...reading, errorDeg: Math.max(ownDeg, deg) } };
}

const withPlace = (entry: Entry, change: Pick<Entry, 'place' | 'placeRule'>): Entry => ({
  ...entry,
  ...change,
  provisionalUntilMs: null,
  hasMoved: true,
  typing: { ...entry.typing, place: undefined, placeBefore: undefined },
  walk: null,
});

function choosePlace(entry: Entry, { place, text }: EventOf<'choosePlace'>): Entry {
  const placeBefore = entry.typing.placeBefore ?? {
    place: entry.place,
    placeRule: entry.placeRule,
  };
  if (text === '') return withPlace(entry, placeBefore);
  const chosen = withPlace(entry, { place, placeRule: 'chosen' });
  return text ? { ...chosen, typing: { ...chosen.typing, place: text, placeBefore } } : chosen;
}

function followGps(entry: Entry, world: World): Entry {
  const following = withPlace(entry, { place: null, placeRule: 'followsGps' });
  // With an azimuth already read, "GPS" means that it was read here, so the fix is frozen at once.
  return entry.reading && world.fix ? withFrozenPlace(following, world) : following;
}

function typeDistance(entry: Entry, { change }: EventOf<'typeDistance'>, world: World): Entry {
  const distance = { ...distanceFieldOf(entry, world.settings), ...change };
  if (distance.source === 'map') distance.source = world.settings.typedDistanceSource;
  return { ...entry, typing: { ...entry.typing, distance } };
}

/** Slides the target along the ray to where it passes `point`. */
function pickDistance(entry: Entry, { point, scale }: EventOf<'pickDistance'>): Entry {
  const aim = aimOf(entry);
  if ('error' in aim) return entry;
  const alongM = Math.round(distanceAlong(aim.place, trueAzimuth(aim.azimuth), point));
  const metres = clamp(alongM, LIMITS.minDistanceM, LIMITS.maxDistanceM);
  const picked = { metres, source: 'map', slope: null } as const;
  return {
    ...entry,
    distance: { ...picked, errorM: mapDistanceErrorM(scale) ?? defaultErrorM(picked) },
    typing: { ...entry.typing, distance: undefined },
  };
}

function setError(entry: Entry, { part, value }: EventOf<'setError'>): Entry {
  const { place, reading, distance } = entry;
  if (part === 'place') return { ...entry, place: place && { ...place, accuracyM: value } };
  if (part === 'azimuth') return { ...entry, reading: reading && { ...reading, errorDeg: value } };
  return { ...entry, distance: distance && { ...distance, errorM: value } };
}

/** The part of `nextDraft` that concerns one entry. */
export function nextEntry(entry: Entry, event: EntryEvent, world: World): Entry {
  switch (event.type) {
    case 'lock':
      return withNewReading(entry, event.lock, world);
    case 'unlock':
      return unlock(entry, world);
    case 'keepAzimuth':
      return withReadingShown(entry);
    case 'typeAzimuth':
      return typeAzimuth(entry, event.text, world);
    case 'chooseNorth': {
      const azimuth = { ...azimuthFieldOf(entry, world.settings), north: event.north };
      return entry.reading ? { ...entry, typing: { ...entry.typing, azimuth } } : entry;
    }
    case 'chooseAzimuthError':
      return chooseAzimuthError(entry, event.deg);
    case 'answerWalk':
      return answerWalk(entry, event.taken, world);
    case 'choosePlace':
      return choosePlace(entry, event);
    case 'useGps':
      return followGps(entry, world);
    case 'typeDistance':
      return typeDistance(entry, event, world);
    case 'pickDistance':
      return pickDistance(entry, event);
    case 'setError':
      return setError(withoutTyping(entry), event);
  }
}
