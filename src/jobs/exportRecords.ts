import { readIds } from '@/data/repositories/listing';
import { readRecords } from '@/data/repositories/records';
import { countRecords, readExportTotals } from '@/data/repositories/transfer';
import { throwIfCancelled } from '@/domain/errors';
import { archiveName, entryNameOf } from '@/domain/export/exportFiles';
import { exportSizeOf } from '@/domain/export/exportSize';
import { ARCHIVE_TEXTS, GPX_TEXT } from '@/domain/export/exportTexts';
import { describeMediaOf } from '@/domain/export/naming';
import { NO_FILTER } from '@/domain/observation/observation.types';
import { stampOf } from '@/domain/observation/time';
import { archives } from '@/services/files/archives';
import type { ArchiveFile, Progress } from '@/services/files/archives.types';
import { mediaFiles } from '@/services/files/mediaFiles';
import { workFiles } from '@/services/files/workFiles';
import { newUuid } from '@/services/ids';

import { rememberChoice } from './settings';
import { ensureSpace, partOf, withTransferLock } from './transfer';
import { ignoreFailure, withRecordsLock } from './locks';
import { writeTexts, type Batch } from './writeTexts';

const BATCH_SIZE = 250;
/** Of the progress bar, what reading the records takes. */
const READING_FRACTION = 0.2;

const ZIP_TYPE = { mimeType: 'application/zip', UTI: 'public.zip-archive' };
const GPX_TYPE = { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' };

export type ExportResult = { name: string; missing: string[]; share(): Promise<void> };

export const allRecordIds = () => readIds(NO_FILTER);

const sizeOf = async (ids: string[]) => exportSizeOf(await readExportTotals(ids));

export async function estimateExport(ids: string[]) {
  const { textBytes, mediaBytes } = await sizeOf(ids);
  return textBytes + mediaBytes;
}

async function* batchesOf(ids: string[], { signal, onProgress }: Progress): AsyncIterable<Batch> {
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    onProgress(start / ids.length);
    throwIfCancelled(signal);
    yield { records: await readRecords(ids.slice(start, start + BATCH_SIZE)), missing: new Set() };
  }
}

async function makeZip(ids: string[], folder: string, progress: Progress): Promise<ExportResult> {
  const { textBytes, mediaBytes } = await sizeOf(ids);
  await ensureSpace(2 * textBytes + archives.mediaCopies * mediaBytes);
  const files: ArchiveFile[] = [];
  const missing: string[] = [];

  async function* withMediaLookedUp() {
    for await (const batch of batchesOf(ids, partOf(progress, 0, READING_FRACTION))) {
      for (const record of batch.records) {
        for (const item of record.media) {
          const sizeBytes = await mediaFiles.sizeOf(item.fileUri);
          if (sizeBytes === null) {
            batch.missing.add(item.id);
            missing.push(describeMediaOf(record, item));
          } else files.push({ name: entryNameOf(item), path: item.fileUri, sizeBytes });
        }
      }
      yield batch;
    }
  }

  const stage = `${folder}/stage`;
  const count = await writeTexts(ARCHIVE_TEXTS, withMediaLookedUp(), stage);
  const name = archiveName(new Date());
  const target = `${folder}/${name}`;
  const texts = ARCHIVE_TEXTS.map((text) => text.name);
  await archives.pack({ stage, texts, files, target, ...partOf(progress, READING_FRACTION, 1) });

  const isWholeLogbook = count === (await countRecords());
  async function share() {
    await workFiles.share(target, ZIP_TYPE);
    if (isWholeLogbook) rememberChoice({ lastExportAt: stampOf(Date.now()) });
  }
  return { name, missing, share };
}

async function makeGpx(ids: string[], folder: string, progress: Progress): Promise<ExportResult> {
  await ensureSpace((await sizeOf(ids)).textBytes);
  const name = archiveName(new Date()).replace(/zip$/, 'gpx');
  await writeTexts([{ ...GPX_TEXT, name }], batchesOf(ids, progress), folder);
  return { name, missing: [], share: () => workFiles.share(`${folder}/${name}`, GPX_TYPE) };
}

const MAKERS = { zip: makeZip, gpx: makeGpx };
export type ExportKind = keyof typeof MAKERS;

/**
 * Resolves to null if it was cancelled. It takes the place of the export before it, and whatever
 * stops it, no partial file stays.
 */
export const exportRecords = (ids: string[], progress: Progress, kind: ExportKind = 'zip') =>
  withTransferLock(async (): Promise<ExportResult | null> => {
    try {
      // Under the lock, so that the launch's own clean-up has finished first.
      await withRecordsLock(() => archives.remove());
      const result = await MAKERS[kind](ids, newUuid(), progress);
      throwIfCancelled(progress.signal);
      return result;
    } catch (error) {
      await ignoreFailure(archives.remove());
      if (progress.signal.aborted) return null;
      throw error;
    }
  });
