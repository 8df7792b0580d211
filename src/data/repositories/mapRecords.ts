import type { LatLon } from '@/domain/geo';
import { boundsOf, cornersOf } from '@/domain/map/camera';
import type { Viewport } from '@/domain/map/map.types';
import { GLYPH_PX } from '@/domain/map/markerLayout';
import { DETAIL_UP_TO, SPOT_PX, type RecordPoint, type Spot } from '@/domain/map/recordShapes';
import { NO_FILTER, type DateRange } from '@/domain/observation/observation.types';

import { selectAll } from '../connection';
import { selectArray, where } from './listing';

const inRange = (range: DateRange) => where({ ...NO_FILTER, ...range });

/** SQL for one table's coordinates in a view. Only the camera's numbers are written into it. */
function viewSql(view: Viewport, table: 'target' | 'observer') {
  const { west, east, south, north } = boundsOf(view, GLYPH_PX / 2);
  const [lat, stored] = [`${table}Lat`, `${table}Lon`];
  // Longitudes run on past ±180° where the view does.
  const lon =
    west < -180 || east > 180
      ? `(${stored} + 360 * round(((${view.lon}) - ${stored}) / 360))`
      : stored;
  const cell = (value: string, from: number, to: number, px: number) =>
    `CAST((${value} - (${from})) * ${px / SPOT_PX / (to - from)} AS INTEGER)`;
  return {
    lon,
    isInView: `${lat} BETWEEN ${south} AND ${north} AND ${lon} BETWEEN ${west} AND ${east}`,
    cell: `${cell(lon, west, east, view.width)} * 1000 + ${cell(lat, south, north, view.height)}`,
  };
}

type PointRow = [seq: number, id: string, subject: string, lat: number, lon: number, LatLon[]];

/** The records with the rows that `seqsSql` selects, or null if they are too many to draw in detail. */
async function selectPoints(seqsSql: string, params: (string | number)[]) {
  const [row] = await selectAll<{ json: string | null }>(
    `WITH wanted AS MATERIALIZED (SELECT DISTINCT seq FROM (${seqsSql}) LIMIT ${DETAIL_UP_TO + 1})
     SELECT CASE WHEN (SELECT count(*) FROM wanted) <= ${DETAIL_UP_TO} THEN (
       SELECT json_group_array(json_array(seq, id, subject, targetLat, targetLon, json((
         SELECT json_group_array(json_object('lat', observerLat, 'lon', observerLon))
         FROM bearings WHERE observationId = o.id
       )))) FROM observations o WHERE seq IN wanted
     ) END AS json`,
    params,
  );
  if (!row?.json) return null;
  return (JSON.parse(row.json) as PointRow[]).map(
    ([seq, id, subject, lat, lon, observers]): RecordPoint => ({
      seq,
      id,
      subject,
      lat,
      lon,
      observers,
    }),
  );
}

export const readPoint = async (seq: number) => (await selectPoints('SELECT ? AS seq', [seq]))?.[0];

/** The records whose target or observer is in view, or null if they are too many. */
export function readPointsInView(range: DateRange, view: Viewport) {
  const { sql, params } = inRange(range);
  return selectPoints(
    `SELECT seq FROM observations ${sql} AND ${viewSql(view, 'target').isInView}
     UNION ALL
     SELECT seq FROM bearings b CROSS JOIN observations o ON o.id = b.observationId
     ${sql} AND ${viewSql(view, 'observer').isInView}`,
    [...params, ...params],
  );
}

/** SQLite gathers the targets in view into small squares, much faster than JavaScript could. */
export async function readSpots(
  range: DateRange,
  view: Viewport,
  exceptId: string,
): Promise<Spot[]> {
  const { sql, params } = inRange(range);
  const { lon, isInView, cell } = viewSql(view, 'target');
  const rows = await selectArray<[number[], number, number, number, number, Spot['record']]>(
    `SELECT json_group_array(json_array(json(seqs), south, west, north, east, json((
       SELECT json_object('id', id, 'subject', subject) FROM observations WHERE seq = alone
     )))) AS json
     FROM (
       SELECT json_group_array(seq) AS seqs, CASE count(*) WHEN 1 THEN seq END AS alone,
              min(targetLat) AS south, min(${lon}) AS west, max(targetLat) AS north, max(${lon}) AS east
       FROM observations ${sql} AND ${isInView}
       AND seq IS NOT (SELECT seq FROM observations WHERE id = ?) GROUP BY ${cell}
     )`,
    [...params, exceptId],
  );
  return rows.map(([seqs, south, west, north, east, record]) => ({
    lat: (south + north) / 2,
    lon: (west + east) / 2,
    corners: [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ],
    seqs,
    record,
  }));
}

type Box = { count: number; south: number; north: number; west: number; east: number };

/** How many records there are, and points that frame them. If they are few, also the records. */
export async function readOverview(range: DateRange) {
  const { sql, params } = inRange(range);
  const selectBox = async (lon: string) =>
    (
      await selectAll<Box>(
        `SELECT count(*) AS count, min(targetLat) AS south, max(targetLat) AS north,
                min(${lon}) AS west, max(${lon}) AS east FROM observations ${sql}`,
        params,
      )
    )[0] as Box;

  const few = await selectPoints(`SELECT seq FROM observations ${sql}`, params);
  if (few) {
    const extent = cornersOf(few.flatMap((record) => [record, ...record.observers]));
    return { count: few.length, extent, few };
  }
  let box = await selectBox('targetLon');
  if (box.east - box.west > 180) {
    const overPacific = await selectBox('targetLon + 360 * (targetLon < 0)');
    if (overPacific.east - overPacific.west < box.east - box.west) box = overPacific;
  }
  const { count, south, north, west, east } = box;
  const extent = [
    { lat: south, lon: (west + east) / 2 },
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
  return { count, extent, few: null };
}
