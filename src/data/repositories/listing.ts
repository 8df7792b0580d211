import {
  NO_FILTER,
  type DateRange,
  type ObservationFilter,
} from '@/domain/observation/observation.types';
import { searchKey } from '@/domain/observation/subject';
import type { ObservationSummary } from '@/domain/observation/summary';

import { IN_LIST, selectAll } from '../connection';

const SUMMARY = `
  SELECT seq, o.id, type, subject, count, observedAt, observedMs, targetLat, targetLon,
         uncertaintyRadiusM, observerLat, observerLon,
         (SELECT count(*) FROM media WHERE observationId = o.id) AS mediaCount
  FROM observations o LEFT JOIN bearings b ON b.id = bearingId`;
const NEWEST_FIRST = 'ORDER BY observedMs DESC, seq DESC';
// Walking this index stops after one page; the planner would rather sort a whole date range.
const BY_TIME = 'observations INDEXED BY observations_by_time';

type Condition = [sql: string, ...params: (string | number)[]];

export function where(filter: ObservationFilter, after?: ObservationSummary) {
  const conditions: Condition[] = [['TRUE']];
  // instr() has no wildcards, so % and _ are plain text.
  const search = searchKey(filter.search);
  if (search) conditions.push(['instr(searchKey, ?) > 0', search]);
  if (filter.type !== 'all') conditions.push(['type = ?', filter.type]);
  if (filter.from) conditions.push(['localDate >= ?', filter.from]);
  if (filter.to) conditions.push(['localDate <= ?', filter.to]);
  if (filter.seqs) conditions.push([`seq ${IN_LIST}`, JSON.stringify(filter.seqs)]);
  if (after) conditions.push(['(observedMs, seq) < (?, ?)', after.observedMs, after.seq]);
  return {
    sql: `WHERE ${conditions.map(([sql]) => sql).join(' AND ')}`,
    params: conditions.flatMap(([, ...params]) => params),
  };
}

/** Paged by key, so a deep page costs what the first does. */
export function readPage(filter: ObservationFilter, limit: number, after?: ObservationSummary) {
  const { sql, params } = where(filter, after);
  return selectAll<ObservationSummary>(
    `${SUMMARY} WHERE seq IN (SELECT seq FROM ${BY_TIME} ${sql} ${NEWEST_FIRST} LIMIT ?) ${NEWEST_FIRST}`,
    [...params, limit],
  );
}

/** Undefined if the record is gone or its date is outside the range. */
export async function readSummary(id: string, range: DateRange) {
  const { sql, params } = where({ ...NO_FILTER, ...range });
  const [row] = await selectAll<ObservationSummary>(`${SUMMARY} ${sql} AND o.id = ?`, [
    ...params,
    id,
  ]);
  return row;
}

export async function readMatchCount(filter: ObservationFilter) {
  const { sql, params } = where(filter);
  const [row] = await selectAll<{ count: number }>(
    `SELECT count(*) AS count FROM ${BY_TIME} ${sql}`,
    params,
  );
  return row?.count ?? 0;
}

/** Many values as one JSON array, which crosses from SQLite several times faster than rows do. */
export async function selectArray<T>(sql: string, params: (string | number)[]) {
  const [row] = await selectAll<{ json: string }>(sql, params);
  return JSON.parse(row?.json ?? '[]') as T[];
}

export function readIds(filter: ObservationFilter) {
  const { sql, params } = where(filter);
  return selectArray<string>(
    `SELECT json_group_array(id) AS json FROM (SELECT id FROM observations ${sql} ${NEWEST_FIRST})`,
    params,
  );
}

export const hasRecords = async () =>
  (await selectAll('SELECT 1 FROM observations LIMIT 1')).length > 0;

export async function readRecentSubjects(): Promise<string[]> {
  const rows = await selectAll<{ subject: string }>(
    `SELECT subject, max(seq) AS latest
     FROM (SELECT seq, subject, subjectKey FROM observations ORDER BY seq DESC LIMIT 500)
     GROUP BY subjectKey ORDER BY latest DESC`,
  );
  return rows.map((row) => row.subject);
}
