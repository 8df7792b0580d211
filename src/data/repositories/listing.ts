import type { RecordPoint } from '@/domain/map/clusters';
import {
  NO_FILTER,
  type DateRange,
  type ObservationFilter,
  type ObservationSummary,
} from '@/domain/observation/observation.types';
import { searchKey } from '@/domain/observation/subject';

import { IN_LIST, selectAll } from '../connection';

const SUMMARY = `
  SELECT seq, o.id, type, subject, count, observedAt, observedMs, targetLat, targetLon, observerLat, observerLon,
         (SELECT count(*) FROM media WHERE observationId = o.id) AS mediaCount
  FROM observations o LEFT JOIN bearings b ON b.id = bearingId`;
const NEWEST_FIRST = 'ORDER BY observedMs DESC, seq DESC';
// Walking this index stops after one page; the planner would rather sort a whole date range.
const BY_TIME = 'observations INDEXED BY observations_by_time';

type Condition = [sql: string, ...params: (string | number)[]];

function where(filter: ObservationFilter, after?: ObservationSummary) {
  const conditions: Condition[] = [['TRUE']];
  // instr() has no wildcards, so % and _ are plain text.
  const search = searchKey(filter.search);
  if (search) conditions.push(['instr(searchKey, ?) > 0', search]);
  if (filter.type !== 'all') conditions.push(['type = ?', filter.type]);
  if (filter.from) conditions.push(['localDate >= ?', filter.from]);
  if (filter.to) conditions.push(['localDate <= ?', filter.to]);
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

export const readSummaries = (seqs: number[]) =>
  selectAll<ObservationSummary>(`${SUMMARY} WHERE seq ${IN_LIST} ${NEWEST_FIRST}`, [
    JSON.stringify(seqs),
  ]);

export async function readIds(filter: ObservationFilter): Promise<string[]> {
  const { sql, params } = where(filter);
  const rows = await selectAll<{ id: string }>(
    `SELECT id FROM observations ${sql} ${NEWEST_FIRST}`,
    params,
  );
  return rows.map((row) => row.id);
}

export const hasRecords = async () =>
  (await selectAll('SELECT 1 FROM observations LIMIT 1')).length > 0;

/** As one JSON text of whole numbers, which crosses from SQLite several times faster than rows do. */
export async function readPoints(range: DateRange): Promise<RecordPoint[]> {
  const { sql, params } = where({ ...NO_FILTER, ...range });
  const [row] = await selectAll<{ json: string }>(
    `SELECT json_group_array(json_array(seq, CAST(targetLat * 1e7 AS INTEGER), CAST(targetLon * 1e7 AS INTEGER))) AS json
     FROM observations ${sql}`,
    params,
  );
  const triples = JSON.parse(row?.json ?? '[]') as [number, number, number][];
  return triples.map(([seq, lat, lon]) => ({ seq, lat: lat / 1e7, lon: lon / 1e7 }));
}

export async function readRecentSubjects(): Promise<string[]> {
  const rows = await selectAll<{ subject: string }>(
    `SELECT subject, max(seq) AS latest
     FROM (SELECT seq, subject, subjectKey FROM observations ORDER BY seq DESC LIMIT 500)
     GROUP BY subjectKey ORDER BY latest DESC`,
  );
  return rows.map((row) => row.subject);
}
