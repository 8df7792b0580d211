import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings.types';

import { selectAll, upsert, inTransaction } from '../connection';

export async function readSettings(): Promise<Settings> {
  const [settings] = await selectAll<Settings>(
    `SELECT ${Object.keys(DEFAULT_SETTINGS).join()} FROM settings`,
  );
  return settings ?? DEFAULT_SETTINGS;
}

export const writeSettings = (settings: Settings) =>
  inTransaction((db) => upsert(db, 'settings', { id: 1, ...settings }));
