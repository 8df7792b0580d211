import { quickPlaceOf } from '../observation/record';
import type { ObservationRecord, ObservationType } from '../observation/observation.types';
import { stampOf, wallTimeOf } from '../observation/time';
import type { Draft, Entry, World } from './draft.types';
import { blankEntry, entryOfBearing } from './entry';
import { PROVISIONAL_MS, withFrozenPlace } from './nextEntry';

/** A quick capture takes its place at once, and needs the position step only if there is no fix. */
export function newDraft(type: ObservationType, world: World, makeId: () => string): Draft {
  const observedAt = stampOf(world.nowMs);
  const id = makeId();
  const entry = blankEntry(makeId());
  const isPlaced = type === 'quick' && world.fix !== null;
  return {
    id,
    type,
    createdAt: null,
    observedAt,
    entries: [isPlaced ? withFrozenPlace(entry, world) : entry],
    form: { subject: '', count: '1', behaviour: '', notes: '', ...wallTimeOf(observedAt) },
    media: [],
    removedMedia: [],
    mediaNotices: [],
    awaitsShot: false,
    step: isPlaced ? 'form' : 'observer',
    entryId: entry.id,
    trail: [],
    isTouched: false,
  };
}

export function draftOfRecord(record: ObservationRecord): Draft {
  const { id, type, createdAt, observedAt, media, bearings } = record;
  const quickEntry: Entry = { ...blankEntry(id), place: quickPlaceOf(record), placeRule: 'chosen' };
  return {
    id,
    type,
    createdAt,
    observedAt,
    entries: type === 'quick' ? [quickEntry] : bearings.map(entryOfBearing),
    form: {
      subject: record.subject,
      count: String(record.count),
      behaviour: record.behaviour ?? '',
      notes: record.notes,
      ...wallTimeOf(observedAt),
    },
    media,
    removedMedia: [],
    mediaNotices: [],
    awaitsShot: false,
    step: 'form',
    entryId: record.bearingId ?? id,
    trail: [],
    isTouched: false,
  };
}

/** Something was locked, typed or recorded, so leaving asks first. */
export const hasWork = (draft: Draft) =>
  draft.isTouched || draft.entries.some((entry) => entry.isTouched);

/** The draft is stored, and listed on Capture. A new quick capture always is: it holds a place and a time. */
export const isOpen = (draft: Draft) =>
  hasWork(draft) ||
  draft.awaitsShot ||
  draft.mediaNotices.length > 0 ||
  (draft.step === 'form' && !draft.createdAt);

/** When the wait for a fresh fix ends; 0 if there is none. */
export const fixWantedUntilMs = ({ entries }: Draft) =>
  Math.max(
    ...entries.map(({ provisionalUntilMs, walk }) =>
      Math.max(provisionalUntilMs ?? 0, walk && !walk.fix ? walk.atMs + PROVISIONAL_MS : 0),
    ),
  );
