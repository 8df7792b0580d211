import { IN_LIST, selectAll, withDb } from '../connection';

export const addPendingDeletion = (fileUri: string) =>
  withDb((db) => db.runAsync('INSERT INTO pendingDeletions (fileUri) VALUES (?)', fileUri));

export const readPendingDeletions = async () =>
  (await selectAll<{ fileUri: string }>('SELECT fileUri FROM pendingDeletions')).map(
    (row) => row.fileUri,
  );

export const logFailedDeletion = (fileUri: string, message: string) =>
  withDb((db) =>
    db.runAsync('UPDATE pendingDeletions SET lastError = ? WHERE fileUri = ?', message, fileUri),
  );

export const clearPendingDeletions = (fileUris: string[]) =>
  withDb((db) =>
    db.runAsync(`DELETE FROM pendingDeletions WHERE fileUri ${IN_LIST}`, JSON.stringify(fileUris)),
  );
