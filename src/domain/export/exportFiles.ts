import { format } from 'date-fns/format';

import { flatten } from '../bearing/flat';
import { formatOf } from '../media/media';
import type { MediaItem } from '../media/media.types';
import type { ObservationRecord } from '../observation/observation.types';
import { subjectOrUnnamed } from './naming';

export const EXPORT_VERSION = 2;
export const JSON_NAME = 'observations.json';
export const MANIFEST_NAME = 'manifest.json';

/** The number lets a restore refuse too many records without reading them. */
export const manifestJson = (records: number) =>
  JSON.stringify({ version: EXPORT_VERSION, records });

export const archiveName = (now: Date) => `observations-${format(now, 'yyyyMMdd-HHmm')}.zip`;

/** By its id, so that it is the same on every phone that the record is restored to. */
const fileNameOf = (item: MediaItem) =>
  `${item.id}.${formatOf({ ...item, uri: item.fileUri }).extension}`;

export const entryNameOf = (item: MediaItem) => `media/${item.observationId}/${fileNameOf(item)}`;

/** Every stored field, with the media's place in the archive where the device's path was. */
export function recordJson(record: ObservationRecord, missing: ReadonlySet<string>): string {
  const media = record.media.map((item) => ({
    ...item,
    fileUri: entryNameOf(item),
    fileName: fileNameOf(item),
    missing: missing.has(item.id),
  }));
  const { bearings, ...observation } = record;
  const [bearing = null, ...moreBearings] = bearings.map(flatten);
  const subject = subjectOrUnnamed(record.subject);
  return JSON.stringify({ ...observation, subject, bearing, moreBearings, media });
}
