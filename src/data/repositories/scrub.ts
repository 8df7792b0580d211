import { withDb, type Db } from '../connection';

/** Notes, in the transaction that deletes, that a scrub is due. So it happens even after a crash. */
export const oweScrub = (db: Db) => db.execAsync('INSERT OR IGNORE INTO pendingScrub VALUES (1)');

/**
 * Rewrites the file if records were deleted. `secure_delete` blanks their rows at once, but misses
 * the copies that page splits left behind, and those in the write-ahead log.
 */
export const scrubDatabase = () =>
  withDb(async (db) => {
    const isOwed = await db.getFirstAsync('SELECT 1 FROM pendingScrub');
    if (isOwed) await db.execAsync('VACUUM; DELETE FROM pendingScrub');
    await db.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
  });
