import { format } from 'date-fns/format';

import { flatten } from '../bearing/flat';
import type { MediaItem } from '../media/media.types';
import type { ObservationRecord } from '../observation/observation.types';

/** A record's JSON and CSV, typically. */
const BYTES_PER_RECORD = 1_600;

export const estimateBytes = (recordCount: number, mediaBytes: number) =>
  recordCount * BYTES_PER_RECORD + mediaBytes;

export const EXPORT_VERSION = 2;

export const manifestJson = () => JSON.stringify({ version: EXPORT_VERSION });

export const archiveName = (now: Date) => `observations-${format(now, 'yyyyMMdd-HHmm')}.zip`;

const fileNameOf = (item: MediaItem) => item.fileUri.slice(item.fileUri.lastIndexOf('/') + 1);

export const entryNameOf = (item: MediaItem) => `media/${item.observationId}/${fileNameOf(item)}`;

/** Every stored field, with the media's place in the archive where the device's path was. */
export function recordJson(
  record: ObservationRecord,
  missing: { has(mediaId: string): boolean },
): string {
  const media = record.media.map((item) => ({
    ...item,
    fileUri: entryNameOf(item),
    fileName: fileNameOf(item),
    missing: missing.has(item.id),
  }));
  const { bearings, ...observation } = record;
  const [bearing = null, ...moreBearings] = bearings.map(flatten);
  return JSON.stringify({ ...observation, bearing, moreBearings, media });
}
