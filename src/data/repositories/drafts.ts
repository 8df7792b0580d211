import { isOpen } from '@/domain/draft/draft';
import type { Draft } from '@/domain/draft/draft.types';
import { DRAFT_VERSION, draftSchema } from '@/domain/draft/draft.validation';

import { IN_LIST, inTransaction, selectAll, upsert } from '../connection';

type DraftRow = { id: string; version: number; json: string | null };

/** One that cannot be read is set aside: it stays in the file, with its media, under another id. */
export async function readDrafts() {
  const rows = await selectAll<DraftRow>(
    'SELECT id, version, iif(json_valid(json), json, NULL) AS json FROM drafts WHERE NOT isSetAside',
  );
  const drafts: Record<string, Draft> = {};
  const unreadable: string[] = [];
  for (const { id, version, json } of rows) {
    const isKnown = version === DRAFT_VERSION && json;
    const draft = isKnown ? draftSchema.safeParse(JSON.parse(json)).data : undefined;
    if (draft?.id === id) drafts[id] = draft;
    else unreadable.push(id);
  }
  if (unreadable.length > 0) await setAside(unreadable).catch(console.warn);
  return { drafts, setAsideCount: unreadable.length };
}

const setAside = (ids: string[]) =>
  inTransaction((db) =>
    db.runAsync(
      `UPDATE drafts SET isSetAside = 1, id = 'set aside ' || rowid WHERE id ${IN_LIST}`,
      JSON.stringify(ids),
    ),
  );

/** Asks for the draft when its turn comes, so it never writes an outdated one. */
export const writeDraft = (id: string, latest: () => Draft | undefined) =>
  inTransaction((db) => {
    const draft = latest();
    return draft && isOpen(draft)
      ? upsert(db, 'drafts', { id, version: DRAFT_VERSION, json: JSON.stringify(draft) })
      : db.runAsync('DELETE FROM drafts WHERE id = ?', id);
  });
