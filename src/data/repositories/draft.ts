import type { Draft } from '@/domain/draft/draft.types';

import { selectAll, upsert, withDb } from '../connection';

export async function readDraft(): Promise<Draft | null> {
  const [row] = await selectAll<{ json: string }>('SELECT json FROM draft');
  return row ? (JSON.parse(row.json) as Draft) : null;
}

/** Asks for the draft when its turn comes, so it never writes an outdated one. */
export const writeDraft = (latest: () => Draft | null) =>
  withDb((db) => {
    const draft = latest();
    return draft
      ? upsert(db, 'draft', { id: 1, json: JSON.stringify(draft) })
      : db.runAsync('DELETE FROM draft');
  });
