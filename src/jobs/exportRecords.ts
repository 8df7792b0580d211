import { readMediaBytes, readRecords } from '@/data/repositories/records';
import { csvHeader, csvRows } from '@/domain/export/csv';
import { archiveName, entryNameOf, estimateBytes, recordJson } from '@/domain/export/exportFiles';
import { formatBytes, KIND_NAMES } from '@/domain/media/media';
import { formatStamp } from '@/domain/observation/time';
import { archives } from '@/services/files/archives';
import type { ArchiveEntry } from '@/services/files/files.types';
import { mediaFiles } from '@/services/files/mediaFiles';
import { newUuid } from '@/services/ids';

import { inTurn, tidy } from './turns';

const BATCH_SIZE = 250;
/** Of the progress bar, what reading the records takes. */
const READING_SHARE = 0.2;

export type ExportOptions = { signal: AbortSignal; onProgress(share: number): void };
export type ExportResult = { name: string; missing: string[]; share(): Promise<void> };

export const estimateExport = async (ids: string[]) =>
  estimateBytes(ids.length, await readMediaBytes(ids));

async function collectEntries(ids: string[], { signal, onProgress }: ExportOptions) {
  const json: string[] = [];
  const csv = [csvHeader()];
  const files: ArchiveEntry[] = [];
  const missing = new Map<string, string>();

  for (let start = 0; start < ids.length && !signal.aborted; start += BATCH_SIZE) {
    const records = await readRecords(ids.slice(start, start + BATCH_SIZE));
    if (records.length === 0) continue;
    for (const { subject, observedAt, media } of records) {
      for (const item of media) {
        const sizeBytes = await mediaFiles.sizeOf(item.fileUri);
        if (sizeBytes === null)
          missing.set(
            item.id,
            `${KIND_NAMES[item.kind]} of ${subject}, ${formatStamp(observedAt)}`,
          );
        else files.push({ name: entryNameOf(item), path: item.fileUri, sizeBytes });
      }
    }
    json.push(
      (json.length > 0 ? ',\n' : '') +
        records.map((record) => recordJson(record, missing)).join(',\n'),
    );
    csv.push(csvRows(records));
    onProgress((READING_SHARE * start) / ids.length);
  }

  const texts = [
    { name: 'observations.json', text: ['[\n', ...json, '\n]\n'] },
    { name: 'observations.csv', text: csv },
  ];
  return { entries: [...texts, ...files], missing: [...missing.values()] };
}

async function ensureSpace(neededBytes: number) {
  const freeBytes = await mediaFiles.freeBytes();
  if (freeBytes !== null && freeBytes < neededBytes) {
    throw new Error(
      `There is not enough free space: it needs ${formatBytes(neededBytes)}, and ${formatBytes(freeBytes)} is free.`,
    );
  }
}

/** Resolves to null if it was cancelled. Whatever stops it, no partial file stays. */
export const exportRecords = (ids: string[], options: ExportOptions) =>
  inTurn(async (): Promise<ExportResult | null> => {
    const { signal } = options;
    await ensureSpace((await estimateExport(ids)) * archives.spaceFactor);
    const { entries, missing } = await collectEntries(ids, options);
    const folder = newUuid();
    const name = archiveName(new Date());
    const onProgress = (share: number) =>
      options.onProgress(READING_SHARE + share * (1 - READING_SHARE));
    try {
      await archives.create({ folder, name, entries, signal, onProgress });
      if (signal.aborted) throw new Error('Cancelled');
      return { name, missing, share: () => archives.share(folder, name) };
    } catch (error) {
      await tidy(archives.remove(folder));
      if (signal.aborted) return null;
      throw error;
    }
  });
