import type { SQLiteDatabase } from 'expo-sqlite';

import { messageOf } from '@/domain/errors';

/**
 * The library finalizes each statement in a `finally`. For a failed one SQLite then reports the failure
 * again, and in a browser that second error, which names no cause, would replace the first.
 */
export function keepFirstErrors(db: SQLiteDatabase) {
  const prepare = db.prepareAsync.bind(db);
  db.prepareAsync = async (sql) => {
    const statement = await prepare(sql);
    const finalize = statement.finalizeAsync.bind(statement);
    statement.finalizeAsync = () => finalize().catch(() => undefined);
    return statement;
  };
}

/** In a browser this error bypasses SQLite, whose statement then stays open and blocks every commit. */
export const breaksConnection = (error: unknown) => messageOf(error).includes('QuotaExceededError');

const WORDS: [RegExp, string][] = [
  [/QuotaExceededError|disk is full/, 'The storage is full. Make room, then try again.'],
  // A full disk is often reported so, and in a browser's private window always.
  [/disk I\/O error/, 'The storage failed, and is probably full. Make room, then try again.'],
  [/malformed|not a database/, 'The database file is damaged.'],
];

export function inPlainWords(error: unknown): unknown {
  const words = WORDS.find(([pattern]) => pattern.test(messageOf(error)))?.[1];
  return words ? new Error(words, { cause: error }) : error;
}
