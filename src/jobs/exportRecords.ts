import { readMediaBytes, readRecords } from '@/data/repositories/records';
import { csvHeader, csvRows } from '@/domain/export/csv';
import { archiveName, entryNameOf, estimateBytes, recordJson } from '@/domain/export/exportFiles';
import { formatBytes, KIND_NAMES } from '@/domain/media/media';
import { formatStamp } from '@/domain/observation/time';
import { archives } from '@/services/files/archives';
import type { ArchiveFile, ArchiveWriter } from '@/services/files/files.types';
import { mediaFiles } from '@/services/files/mediaFiles';
import { newUuid } from '@/services/ids';

import { inTurn, tidy } from './turns';

const JSON_NAME = 'observations.json';
const CSV_NAME = 'observations.csv';
const BATCH_SIZE = 250;
/** Of the progress bar, what reading the records takes. */
const READING_SHARE = 0.2;

type ExportOptions = { signal: AbortSignal; onProgress(share: number): void };
export type ExportResult = { name: string; missing: string[]; share(): Promise<void> };

export const estimateExport = async (ids: string[]) =>
  estimateBytes(ids.length, await readMediaBytes(ids));

/** Writes the JSON and the CSV. Resolves to the media files that are there, and words for those that are not. */
async function writeRecords(ids: string[], archive: ArchiveWriter, options: ExportOptions) {
  const files: ArchiveFile[] = [];
  const missing = new Map<string, string>();
  let separator = '';
  archive.append(JSON_NAME, '[\n');
  archive.append(CSV_NAME, csvHeader());

  for (let start = 0; start < ids.length && !options.signal.aborted; start += BATCH_SIZE) {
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
    const json = records.map((record) => recordJson(record, missing));
    archive.append(JSON_NAME, separator + json.join(',\n'));
    archive.append(CSV_NAME, csvRows(records));
    separator = ',\n';
    options.onProgress((READING_SHARE * start) / ids.length);
  }

  archive.append(JSON_NAME, '\n]\n');
  return { files, missing: [...missing.values()] };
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
    const folder = newUuid();
    const name = archiveName(new Date());
    const onProgress = (share: number) =>
      options.onProgress(READING_SHARE + share * (1 - READING_SHARE));
    try {
      const archive = archives.begin({ folder, name, signal, onProgress });
      const { files, missing } = await writeRecords(ids, archive, options);
      await archive.finish(files);
      if (signal.aborted) throw new Error('Cancelled');
      return { name, missing, share: () => archives.share(folder, name) };
    } catch (error) {
      await tidy(archives.remove(folder));
      if (signal.aborted) return null;
      throw error;
    }
  });
