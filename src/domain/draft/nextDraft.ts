import { LIMITS } from '@/config/limits';

import { isSameWallTime, wallTimeOf } from '../observation/time';
import type { Draft, DraftEvent, Entry, World } from './draft.types';
import { blankEntry, isAimed, withReadingShown } from './entry';
import { nextEntry, withFreshFix, withFrozenPlace } from './nextEntry';
import { arrive, entryOf, goBack, goOn, obstacleOf, revise, withoutUndo } from './steps';

const changeEntry = (draft: Draft, id: string, change: (entry: Entry) => Entry): Draft => ({
  ...draft,
  entries: draft.entries.map((entry) => (entry.id === id ? change(entry) : entry)),
});

function next(draft: Draft, world: World): Draft {
  const obstacle = obstacleOf(draft, world.fix !== null);
  // A bearing that was taken with no fix gets its position step afterwards.
  if (draft.step === 'bearing' && obstacle?.field === 'position') return goOn(draft, 'observer');
  if (draft.step === 'form' || obstacle) return draft;
  if (draft.step === 'result') return goOn(draft, 'form');
  // Returning to the bearing step first ends a change made on the map, so Back no longer undoes it.
  if (draft.step !== 'observer') return goOn(goOn(draft, 'bearing'), 'result');

  const { id, placeRule, reading } = entryOf(draft);
  const isQuick = draft.type === 'quick';
  const freezes = placeRule === 'followsGps' && (isQuick || reading);
  const placed = freezes ? changeEntry(draft, id, (entry) => withFrozenPlace(entry, world)) : draft;
  return goOn(placed, isQuick ? 'form' : 'bearing');
}

export const canAddBearing = ({ type, entries }: Draft) =>
  type === 'bearing' && entries.filter(isAimed).length < LIMITS.bearings;

function addBearing(draft: Draft, entryId: string): Draft {
  if (!canAddBearing(draft)) return draft;
  const entries = [...draft.entries, blankEntry(entryId)];
  return goOn({ ...withoutUndo(draft), entries }, 'bearing', entryId);
}

function removeBearing(draft: Draft, entryId: string): Draft {
  const entries = draft.entries.filter(({ id }) => id !== entryId);
  if (entries.length === 0) return draft;
  return arrive({ ...draft, entries, isTouched: true }, draft.step, draft.entryId, draft.trail);
}

function moveMedia(draft: Draft, mediaId: string, isRemoved: boolean): Draft {
  const all = [...draft.media, ...draft.removedMedia];
  const isOut = ({ id }: { id: string }) =>
    id === mediaId ? isRemoved : draft.removedMedia.some((item) => item.id === id);
  return {
    ...draft,
    // What is put back takes its old place.
    media: all
      .filter((item) => !isOut(item))
      .sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
    removedMedia: all.filter(isOut),
    isTouched: true,
  };
}

function apply(draft: Draft, event: DraftEvent, world: World): Draft {
  switch (event.type) {
    case 'freshFix': {
      const renew = (entries: Entry[]) => entries.map((entry) => withFreshFix(entry, world));
      const trail = draft.trail.map((visit) => ({
        ...visit,
        undo: visit.undo && renew(visit.undo),
      }));
      return { ...draft, entries: renew(draft.entries), trail };
    }
    case 'next':
      return next(apply(draft, { type: 'freshFix' }, world), world);
    case 'back':
      return goBack(draft);
    case 'revise':
      return revise(draft, event.step, event.entryId);
    case 'enterAt':
      return arrive(draft, event.step, event.entryId ?? draft.entryId, []);
    case 'addBearing':
      return addBearing(draft, event.entryId);
    case 'removeBearing':
      return removeBearing(draft, event.entryId);
    case 'keep':
      return { ...draft, entries: draft.entries.map(withReadingShown), isTouched: true };
    case 'fillForm':
      return { ...draft, form: { ...draft.form, ...event.change }, isTouched: true };
    case 'addMedia':
      return { ...draft, media: [...draft.media, event.item], isTouched: true };
    case 'removeMedia':
    case 'restoreMedia':
      return moveMedia(draft, event.mediaId, event.type === 'removeMedia');
    case 'noteMedia':
      return { ...draft, mediaNotices: event.notices };
    case 'awaitShot':
      return { ...draft, awaitsShot: event.isAwaited };
    default: {
      // A lock cannot be taken again, so going back must not drop it.
      const base = event.type === 'lock' ? withoutUndo(draft) : draft;
      return changeEntry(base, event.entryId ?? draft.entryId, (entry) => {
        const changed = nextEntry(entry, event, world);
        return changed === entry ? entry : { ...changed, isTouched: true };
      });
    }
  }
}

/** A new record has the time of its first bearing, until the user sets another. */
function withTimeOfReading(draft: Draft): Draft {
  const observedAt = draft.entries[0]?.reading?.takenAt;
  if (!observedAt || draft.createdAt || !isSameWallTime(draft.form, wallTimeOf(draft.observedAt)))
    return draft;
  return { ...draft, observedAt, form: { ...draft.form, ...wallTimeOf(observedAt) } };
}

/** The only way in which a draft changes. */
export const nextDraft = (draft: Draft, event: DraftEvent, world: World): Draft =>
  withTimeOfReading(apply(draft, event, world));
