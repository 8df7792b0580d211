import { IN_LIST, selectAll, inTransaction } from '../connection';

export const addPendingDeletions = (fileUris: string[]) =>
  inTransaction((db) =>
    db.runAsync(
      'INSERT INTO pendingDeletions (fileUri) SELECT value FROM json_each(?)',
      JSON.stringify(fileUris),
    ),
  );

export const addPendingDeletion = (fileUri: string) => addPendingDeletions([fileUri]);

/** Without the files that a stored draft names, even one that cannot be read. */
export async function readPendingDeletions() {
  const rows = await selectAll<{ fileUri: string }>(
    `SELECT fileUri FROM pendingDeletions
     WHERE NOT EXISTS (SELECT 1 FROM drafts WHERE instr(json, fileUri))`,
  );
  return rows.map((row) => row.fileUri);
}

export const logFailedDeletion = (fileUri: string, message: string) =>
  inTransaction((db) =>
    db.runAsync('UPDATE pendingDeletions SET lastError = ? WHERE fileUri = ?', message, fileUri),
  );

export const clearPendingDeletions = (fileUris: string[]) =>
  inTransaction((db) =>
    db.runAsync(`DELETE FROM pendingDeletions WHERE fileUri ${IN_LIST}`, JSON.stringify(fileUris)),
  );
