import type { Bearing } from '@/domain/bearing/bearing.types';
import { flatten, unflatten } from '@/domain/bearing/flat';
import type { Observation } from '@/domain/observation/observation.types';
import { searchSpellings, subjectKey } from '@/domain/observation/subject';
import { wallTimeOf } from '@/domain/observation/time';

/** SQLite folds only ASCII and knows no zones, so the keys for sorting and searching are made here. */
export const observationRow = (observation: Observation) => ({
  ...observation,
  fixStale: Number(observation.fixStale),
  observedMs: Date.parse(observation.observedAt),
  localDate: wallTimeOf(observation.observedAt).date,
  subjectKey: subjectKey(observation.subject),
  searchKey: searchSpellings(observation.subject),
});

export type ObservationRow = ReturnType<typeof observationRow> & { seq: number };

export function observationOfRow(row: ObservationRow): Observation {
  const { seq, observedMs, localDate, subjectKey, searchKey, ...observation } = row;
  return { ...observation, fixStale: Boolean(row.fixStale) };
}

export function bearingRow(bearing: Bearing, observationId: string, ordinal: number) {
  const flat = flatten(bearing);
  return { ...flat, observerFixStale: Number(flat.observerFixStale), observationId, ordinal };
}

export type BearingRow = ReturnType<typeof bearingRow>;

export const bearingOfRow = (row: BearingRow): Bearing =>
  unflatten({ ...row, observerFixStale: Boolean(row.observerFixStale) });
