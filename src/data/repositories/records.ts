import type { Bearing } from '@/domain/bearing/bearing.types';
import type { MediaItem } from '@/domain/media/media.types';
import type { ObservationRecord } from '@/domain/observation/observation.types';

import { IN_LIST, inTransaction, selectAll, upsert, withDb, type Db } from '../connection';
import {
  bearingOfRow,
  bearingRow,
  observationOfRow,
  observationRow,
  type BearingRow,
  type ObservationRow,
} from '../rows';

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

export async function readMediaBytes(ids: string[]): Promise<number> {
  const [row] = await selectAll<{ bytes: number }>(
    `SELECT total(sizeBytes) AS bytes FROM media WHERE observationId ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
  return row?.bytes ?? 0;
}

/** A file's row goes in the same transaction that lists the file for deletion, so none is ever lost track of. */
async function dropMedia(db: Db, condition: string, ...params: string[]) {
  await db.runAsync(
    `INSERT OR IGNORE INTO pendingDeletions (fileUri) SELECT fileUri FROM media WHERE ${condition}`,
    params,
  );
  await db.runAsync(`DELETE FROM media WHERE ${condition}`, params);
}

/** Writes the whole record and ends its draft, or changes nothing. */
export function writeRecord({ bearings, media, ...observation }: ObservationRecord) {
  return inTransaction(async (db) => {
    // The record and its first bearing point at each other.
    await db.execAsync('PRAGMA defer_foreign_keys = ON');
    await upsert(db, 'observations', observationRow(observation));
    await db.runAsync('DELETE FROM bearings WHERE observationId = ?', observation.id);
    for (const [ordinal, bearing] of bearings.entries())
      await upsert(db, 'bearings', bearingRow(bearing, observation.id, ordinal));
    await dropMedia(db, 'observationId = ?', observation.id);
    for (const item of media) await upsert(db, 'media', item);
    await db.runAsync(
      `DELETE FROM pendingDeletions WHERE fileUri ${IN_LIST}`,
      JSON.stringify(media.map((item) => item.fileUri)),
    );
    await db.runAsync('DELETE FROM drafts WHERE id = ?', observation.id);
  });
}

/** Its bearings go with it, and so does an edit of it that was left open. */
export function eraseRecord(id: string) {
  return inTransaction(async (db) => {
    await dropMedia(db, 'observationId = ?', id);
    await db.runAsync('DELETE FROM observations WHERE id = ?', id);
    await db.runAsync('DELETE FROM drafts WHERE id = ?', id);
  });
}

export function eraseEverything() {
  return inTransaction(async (db) => {
    await dropMedia(db, 'TRUE');
    await db.execAsync('DELETE FROM observations; DELETE FROM drafts; DELETE FROM settings');
  });
}

/** `secure_delete` blanks deleted text in the file, but the write-ahead log keeps older copies. */
export const emptyLog = () => withDb((db) => db.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'));

export const shrinkFile = () => withDb((db) => db.execAsync('VACUUM'));
