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
      `SELECT * FROM bearings WHERE id ${IN_LIST}`,
      JSON.stringify(rows.map((row) => row.bearingId)),
    );
    const media = await db.getAllAsync<MediaItem>(
      `SELECT * FROM media WHERE observationId ${IN_LIST} ORDER BY rowid`,
      list,
    );

    const bearings = new Map<string | null, Bearing>(
      bearingRows.map((row) => [row.id, bearingOfRow(row)]),
    );
    return rows.map((row) => ({
      ...observationOfRow(row),
      bearing: bearings.get(row.bearingId) ?? null,
      media: media.filter((item) => item.observationId === row.id),
    }));
  });
}

export const readRecord = async (id: string) => (await readRecords([id]))[0] ?? null;

export async function readLastBearing(): Promise<Bearing | null> {
  const [row] = await selectAll<BearingRow>('SELECT * FROM bearings ORDER BY rowid DESC LIMIT 1');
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

/** Writes the whole record and ends the draft, or changes nothing. */
export function writeRecord({ bearing, media, ...observation }: ObservationRecord) {
  return inTransaction(async (db) => {
    if (bearing) await upsert(db, 'bearings', bearingRow(bearing));
    await upsert(db, 'observations', observationRow(observation));
    await dropMedia(db, 'observationId = ?', observation.id);
    for (const item of media) await upsert(db, 'media', item);
    await db.runAsync(
      `DELETE FROM pendingDeletions WHERE fileUri ${IN_LIST}`,
      JSON.stringify(media.map((item) => item.fileUri)),
    );
    await db.execAsync('DELETE FROM draft');
  });
}

export function eraseRecord({ id, bearingId }: Pick<ObservationRecord, 'id' | 'bearingId'>) {
  return inTransaction(async (db) => {
    await dropMedia(db, 'observationId = ?', id);
    await db.runAsync('DELETE FROM observations WHERE id = ?', id);
    await db.runAsync('DELETE FROM bearings WHERE id = ?', [bearingId]);
  });
}

export function eraseEverything() {
  return inTransaction(async (db) => {
    await dropMedia(db, 'TRUE');
    await db.execAsync(
      'DELETE FROM observations; DELETE FROM bearings; DELETE FROM draft; DELETE FROM settings',
    );
  });
}

/** `secure_delete` blanks deleted text in the file, but the write-ahead log keeps older copies. */
export const emptyLog = () => withDb((db) => db.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'));

export const shrinkFile = () => withDb((db) => db.execAsync('VACUUM'));
