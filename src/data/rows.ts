import type { Bearing, Station } from '@/domain/bearing/bearing.types';
import type { Observation } from '@/domain/observation/observation.types';
import { searchKey, subjectKey } from '@/domain/observation/subject';
import { wallTimeOf } from '@/domain/observation/time';

/** SQLite folds only ASCII and knows no zones, so the keys for sorting and searching are made here. */
export const observationRow = (observation: Observation) => ({
  ...observation,
  fixStale: Number(observation.fixStale),
  observedMs: Date.parse(observation.observedAt),
  localDate: wallTimeOf(observation.observedAt).date,
  subjectKey: subjectKey(observation.subject),
  searchKey: searchKey(observation.subject),
});

export type ObservationRow = ReturnType<typeof observationRow> & { seq: number };

export function observationOfRow(row: ObservationRow): Observation {
  const { seq, observedMs, localDate, subjectKey, searchKey, ...observation } = row;
  return { ...observation, fixStale: Boolean(row.fixStale) };
}

export const bearingRow = (bearing: Bearing) => ({
  ...bearing,
  observerFixStale: Number(bearing.observerFixStale),
  secondStation: bearing.secondStation && JSON.stringify(bearing.secondStation),
});

export type BearingRow = ReturnType<typeof bearingRow>;

export const bearingOfRow = (row: BearingRow): Bearing => ({
  ...row,
  observerFixStale: Boolean(row.observerFixStale),
  secondStation: row.secondStation === null ? null : (JSON.parse(row.secondStation) as Station),
});
