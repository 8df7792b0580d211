import type { SQLiteDatabase } from 'expo-sqlite';

/** `convert` runs after `schema`, in the same transaction, for what SQL cannot compute. */
export type VersionUpgrade = { schema: string; convert?(db: SQLiteDatabase): Promise<void> };
