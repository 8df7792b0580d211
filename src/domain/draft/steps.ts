import type { Bearing } from '../bearing/bearing.types';
import { locate } from '../bearing/locate';
import type { LocatedTarget } from '../geo';
import type { Draft, Entry, Fault, Step, Visit } from './draft.types';
import { bearingOf, blankEntry, isAimed, NO_PLACE, withoutTyping, withReadingShown } from './entry';

const NO_DISTANCE: Fault = {
  field: 'distance',
  error: 'Type a distance in metres, or tap a preset.',
};

export const entryOf = ({ entries, entryId }: Draft): Entry =>
  entries.find(({ id }) => id === entryId) ?? blankEntry(entryId);

/** The bearings that can be read, and their target or why there is none. */
export type Outcome = { bearings: Bearing[]; located: LocatedTarget | Fault };

export function outcomeOf({ entries }: Draft): Outcome {
  const results = entries.filter(isAimed).map(bearingOf);
  const bearings = results.filter((result): result is Bearing => !('error' in result));
  const located = results.find((result) => 'error' in result) ?? locate(bearings);
  return { bearings, located: 'error' in located ? { field: 'bearings', ...located } : located };
}

/** What keeps the user on this step. A place that follows the GPS needs a fix. */
export function obstacleOf(draft: Draft, hasFix: boolean): Fault | null {
  const entry = entryOf(draft);
  if (draft.step === 'observer')
    return (entry.placeRule === 'followsGps' ? hasFix : entry.place) ? null : NO_PLACE;
  if (draft.step === 'result') {
    const { located } = outcomeOf(draft);
    return 'error' in located ? located : null;
  }
  const bearing = bearingOf(entry);
  if ('error' in bearing) return bearing;
  const needsDistance = draft.step === 'mapDistance' || draft.entries.length === 1;
  return needsDistance && !bearing.distance ? NO_DISTANCE : null;
}

const isAboutAll = (step: Step) => step === 'result' || step === 'form';

/** A bearing that was begun but never aimed goes when the user turns to something else. */
export function arrive(draft: Draft, step: Step, entryId: string, trail: Visit[]): Draft {
  const stays = (entry: Entry) => isAimed(entry) || (entry.id === entryId && !isAboutAll(step));
  const all = draft.entries.map(withReadingShown);
  const entries = all.some(stays) ? all.filter(stays) : all;
  const exists = (id: string) => entries.some((entry) => entry.id === id);
  return {
    ...draft,
    step,
    entryId: exists(entryId) ? entryId : (entries[0]?.id ?? entryId),
    entries: isAboutAll(step) ? entries.map(withoutTyping) : entries,
    trail: trail.filter((visit) => isAboutAll(visit.step) || exists(visit.entryId)),
  };
}

const visitOf = ({ step, entryId }: Draft, undo: Visit['undo']): Visit => ({ step, entryId, undo });

/** Reaching a step that is on the trail unwinds to it, so Back never goes in circles. */
export function goOn(draft: Draft, step: Step, entryId = draft.entryId): Draft {
  const path = [...draft.trail, visitOf(draft, null)];
  // Within a change begun by `revise`, earlier visits to the same step do not count: Back must still undo it.
  const changeStart = isAboutAll(step) ? 0 : path.findLastIndex((visit) => visit.undo);
  const index = path.findLastIndex(
    (visit, at) =>
      at >= changeStart && visit.step === step && (isAboutAll(step) || visit.entryId === entryId),
  );
  return arrive(draft, step, entryId, index < 0 ? path : path.slice(0, index));
}

export const revise = (draft: Draft, step: Step, entryId = draft.entryId) =>
  arrive(draft, step, entryId, [...draft.trail, visitOf(draft, draft.entries)]);

/** Makes the changes under way final, so that Back no longer undoes them. */
export const withoutUndo = (draft: Draft): Draft => ({
  ...draft,
  trail: draft.trail.map((visit) => ({ ...visit, undo: null })),
});

export function goBack(draft: Draft): Draft {
  const visit = draft.trail.at(-1);
  if (!visit) return draft;
  const entries = visit.undo ?? draft.entries;
  return arrive({ ...draft, entries }, visit.step, visit.entryId, draft.trail.slice(0, -1));
}
