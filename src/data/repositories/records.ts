import type { Bearing } from '@/domain/bearing/bearing.types';
import type { MediaItem } from '@/domain/media/media.types';
import type { ObservationRecord } from '@/domain/observation/observation.types';

import { IN_LIST, inTransaction, selectAll, upsertAll, withDb, type Db } from '../connection';
import {
  bearingOfRow,
  bearingRow,
  observationOfRow,
  observationRow,
  type BearingRow,
  type ObservationRow,
} from '../rows';
import { oweScrub } from './scrub';

/** Newest first. Ids that no longer exist are left out. */
export function readRecords(ids: string[]): Promise<ObservationRecord[]> {
  return withDb(async (db) => {
    const list = JSON.stringify(ids);
    const rows = await db.getAllAsync<ObservationRow>(
      `SELECT * FROM observations WHERE id ${IN_LIST} ORDER BY observedMs DESC, seq DESC`,
      list,
    );
    const bearingRows = await db.getAllAsync<BearingRow>(
      `SELECT * FROM bearings WHERE observationId ${IN_LIST} ORDER BY observationId, ordinal`,
      list,
    );
    const media = await db.getAllAsync<MediaItem>(
      `SELECT * FROM media WHERE observationId ${IN_LIST} ORDER BY rowid`,
      list,
    );

    return rows.map((row) => ({
      ...observationOfRow(row),
      bearings: bearingRows.filter((item) => item.observationId === row.id).map(bearingOfRow),
      media: media.filter((item) => item.observationId === row.id),
    }));
  });
}

export const readRecord = async (id: string) => (await readRecords([id]))[0] ?? null;

export async function readLastBearing(): Promise<Bearing | null> {
  const [row] = await selectAll<BearingRow>(`SELECT * FROM bearings
     WHERE observationId = (SELECT id FROM observations WHERE type = 'bearing' ORDER BY seq DESC LIMIT 1)
     ORDER BY ordinal DESC LIMIT 1`);
  return row ? bearingOfRow(row) : null;
}

/** A file's row goes in the same transaction that lists the file for deletion, so none is ever lost track of. */
async function dropMedia(db: Db, condition: string, ...params: string[]) {
  await db.runAsync(
    `INSERT OR IGNORE INTO pendingDeletions (fileUri) SELECT fileUri FROM media WHERE ${condition}`,
    params,
  );
  await db.runAsync(`DELETE FROM media WHERE ${condition}`, params);
}

async function putRecords(db: Db, records: ObservationRecord[]) {
  const ids = JSON.stringify(records.map((record) => record.id));
  const observations = records.map(({ bearings, media, ...rest }) => observationRow(rest));
  const bearings = records.flatMap((record) =>
    record.bearings.map((bearing, ordinal) => bearingRow(bearing, record.id, ordinal)),
  );
  const media = records.flatMap((record) => record.media);
  // A record and its first bearing point at each other.
  await db.execAsync('PRAGMA defer_foreign_keys = ON');
  await upsertAll(db, 'observations', observations);
  await db.runAsync(`DELETE FROM bearings WHERE observationId ${IN_LIST}`, ids);
  await upsertAll(db, 'bearings', bearings);
  await dropMedia(db, `observationId ${IN_LIST}`, ids);
  await upsertAll(db, 'media', media);
  await db.runAsync(
    `DELETE FROM pendingDeletions WHERE fileUri ${IN_LIST}`,
    JSON.stringify(media.map((item) => item.fileUri)),
  );
}

/** Writes the whole record and ends its draft, or changes nothing. */
export const writeRecord = (record: ObservationRecord) =>
  inTransaction(async (db) => {
    await putRecords(db, [record]);
    await db.runAsync('DELETE FROM drafts WHERE id = ?', record.id);
  });

/** Writes all the records or none, and leaves the drafts alone. */
export const writeRecords = (records: ObservationRecord[]) =>
  inTransaction((db) => putRecords(db, records));

/** Its bearings go with it, and so does an edit of it that was left open. */
export function eraseRecord(id: string) {
  return inTransaction(async (db) => {
    await dropMedia(db, 'observationId = ?', id);
    await db.runAsync('DELETE FROM observations WHERE id = ?', id);
    await db.runAsync('DELETE FROM drafts WHERE id = ?', id);
    await oweScrub(db);
  });
}

export function eraseEverything() {
  return inTransaction(async (db) => {
    await dropMedia(db, 'TRUE');
    await db.execAsync('DELETE FROM observations; DELETE FROM drafts; DELETE FROM settings');
    await oweScrub(db);
  });
}
