import type { ExportTotals } from '@/domain/export/exportSize';

import { IN_LIST, selectAll } from '../connection';

export async function readExportTotals(ids: string[]): Promise<ExportTotals> {
  const list = JSON.stringify(ids);
  const [totals] = await selectAll<ExportTotals>(
    `SELECT * FROM
       (SELECT count(*) AS records,
               total(octet_length(subject) + octet_length(notes)) + total(octet_length(behaviour)) AS textBytes
        FROM observations WHERE id ${IN_LIST}),
       (SELECT count(*) AS bearings FROM bearings WHERE observationId ${IN_LIST}),
       (SELECT count(*) AS mediaItems, total(sizeBytes) AS mediaBytes
        FROM media WHERE observationId ${IN_LIST})`,
    [list, list, list],
  );
  return totals ?? { records: 0, bearings: 0, textBytes: 0, mediaItems: 0, mediaBytes: 0 };
}

export async function countRecords(): Promise<number> {
  const [row] = await selectAll<{ total: number }>('SELECT count(*) AS total FROM observations');
  return row?.total ?? 0;
}
