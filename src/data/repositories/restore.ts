import type { MediaItem } from '@/domain/media/media.types';

import { IN_LIST, selectAll } from '../connection';

/** The `updatedAt` of each of these records that exists. */
export async function readUpdateTimes(ids: string[]) {
  const rows = await selectAll<{ id: string; updatedAt: string }>(
    `SELECT id, updatedAt FROM observations WHERE id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, row.updatedAt]));
}

export const readMediaOf = (recordIds: string[]) =>
  selectAll<MediaItem>(`SELECT * FROM media WHERE observationId ${IN_LIST} ORDER BY rowid`, [
    JSON.stringify(recordIds),
  ]);

/** For each of these ids that a bearing or a media item has, the record that it belongs to. */
export async function readPartOwners(ids: string[]) {
  const list = JSON.stringify(ids);
  const rows = await selectAll<{ id: string; observationId: string }>(
    `SELECT id, observationId FROM bearings WHERE id ${IN_LIST}
     UNION ALL SELECT id, observationId FROM media WHERE id ${IN_LIST}`,
    [list, list],
  );
  return new Map(rows.map((row) => [row.id, row.observationId]));
}
