import { withDb, type Db } from '../connection';

/** Notes, in the transaction that deletes, that a scrub is due. So it happens even after a crash. */
export const oweScrub = (db: Db) => db.execAsync('INSERT OR IGNORE INTO pendingScrub VALUES (1)');

/**
 * Rewrites the file if records were deleted, unless it is larger than `maxBytes`. `secure_delete`
 * blanks their rows at once, but misses the copies that page splits left behind, and those in the
 * write-ahead log.
 */
export const scrubDatabase = (maxBytes = Number.MAX_SAFE_INTEGER) =>
  withDb(async (db) => {
    const isDue = await db.getFirstAsync(
      'SELECT 1 FROM pendingScrub, pragma_page_count, pragma_page_size WHERE page_count * page_size <= ?',
      maxBytes,
    );
    if (isDue) await db.execAsync('VACUUM; DELETE FROM pendingScrub');
    await db.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
  });
