import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

import { MIGRATIONS } from './migrations';
import { breaksConnection, inPlainWords, keepFirstErrors } from './storageFaults';

export type Db = SQLiteDatabase;

const DATABASE_FILE = 'observations.db';

// Statements on one connection join whichever transaction is open, so all work takes turns.
const queue = pLimit(1);
let connection: Db | null = null;

/** In place of expo-sqlite's helper: on a full disk SQLite rolls back by itself, and the helper's failing ROLLBACK hides the cause. */
async function transact<T>(db: Db, work: (db: Db) => Promise<T>): Promise<T> {
  await db.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work(db);
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function prepare(db: Db) {
  const version =
    (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error('They were saved by a newer version of this app. Update the app to open them.');
  }
  await db.execAsync(
    `PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON;
     PRAGMA temp_store = MEMORY; PRAGMA cache_size = -32000`,
  );
  for (const [index, { schema, convert }] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await transact(db, async () => {
      await db.execAsync(`${schema} PRAGMA user_version = ${index + 1}`);
      await convert?.(db);
    });
  }
  // After the migrations, since SQLite can rebuild a table only with foreign keys off.
  await db.execAsync('PRAGMA foreign_keys = ON');
}

/** A broken connection refuses to close, and is given up all the same. */
const close = async (db: Db | null) => db?.closeAsync().catch(() => undefined);

async function connect(): Promise<Db> {
  const db = await openDatabaseAsync(DATABASE_FILE);
  keepFirstErrors(db);
  try {
    await prepare(db);
    return db;
  } catch (error) {
    await close(db);
    throw error;
  }
}

/** For reading. A write belongs in a transaction, or one that is broken off could stay half done. */
export const withDb = <T>(work: (db: Db) => Promise<T>): Promise<T> =>
  queue(async () => {
    try {
      return await work((connection ??= await connect()));
    } catch (error) {
      // Other errors keep the connection: with a full disk, a new one might not even open.
      if (breaksConnection(error)) {
        await close(connection);
        connection = null;
      }
      throw inPlainWords(error);
    }
  });

export const inTransaction = <T>(work: (db: Db) => Promise<T>) =>
  withDb((db) => transact(db, work));

export const selectAll = <Row>(sql: string, params: SQLiteBindValue[] = []) =>
  withDb((db) => db.getAllAsync<Row>(sql, params));

type Row = Record<string, SQLiteBindValue>;

/**
 * Inserts each row, or updates the one with its id. Column names come from the code, never from
 * users. Values are bound, since SQLite's own reading of JSON may change a number's last digit.
 */
export function upsert(db: Db, table: string, ...rows: Row[]) {
  const columns = Object.keys(rows[0] ?? {});
  const slots = `(${columns.map(() => '?').join()})`;
  return db.runAsync(
    `INSERT INTO ${table} (${columns.join()}) VALUES ${rows.map(() => slots).join()}
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
    rows.flatMap((row) => columns.map((column) => row[column] ?? null)),
  );
}

/** SQLite binds at most 32,766 values to a statement. */
const ROWS_PER_STATEMENT = 500;

export async function upsertAll(db: Db, table: string, rows: Row[]) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT)
    await upsert(db, table, ...rows.slice(start, start + ROWS_PER_STATEMENT));
}

/** For `WHERE id ${IN_LIST}`: takes a list of any length as one JSON parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';
