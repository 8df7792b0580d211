import { LIMITS } from '@/config/limits';

import { describeMediaOf } from '../export/naming';
import type { Refusal } from '../geo';
import { formatOf } from '../media/media';
import type { MediaItem } from '../media/media.types';
import type { ObservationRecord } from '../observation/observation.types';

/** What the logbook has under an id. `isLost` marks an item whose file is gone. */
export type HeldRecord = { updatedAt: string; media: (MediaItem & { isLost: boolean })[] };

export type Entry = { name: string; sizeBytes: number };

/** An entry to unpack. `isNew` is false where it takes the place of a lost file. */
export type WantedFile = Entry & { fileUri: string; isNew: boolean; description: string };

export type RecordChange = {
  verdict: 'new' | 'newer' | 'present';
  /** As it is to be stored, unless it is `present`. */
  record: ObservationRecord;
  /** The logbook's `updatedAt` that the verdict rests on. */
  heldAt: string | null;
  files: WantedFile[];
  /** Words for the files that neither the logbook nor the archive has. */
  missing: string[];
};

type MergeContext = { entries: ReadonlyMap<string, Entry>; makeId(): string };

function verdictOf(incoming: ObservationRecord, held?: HeldRecord): RecordChange['verdict'] {
  if (!held) return 'new';
  return Date.parse(incoming.updatedAt) > Date.parse(held.updatedAt) ? 'newer' : 'present';
}

/**
 * The later version of a record wins, but no media is ever dropped. In `incoming`, a `fileUri` is
 * only a key to the archive's entries: each file gets a new name.
 */
export function mergeRecord(
  incoming: ObservationRecord,
  held: HeldRecord | undefined,
  { entries, makeId }: MergeContext,
): RecordChange | Refusal {
  const verdict = verdictOf(incoming, held);
  const heldOnly = new Map(held?.media.map((item) => [item.id, item]));
  const media: MediaItem[] = [];
  const files: WantedFile[] = [];
  const missing: string[] = [];

  for (const item of incoming.media) {
    const own = heldOnly.get(item.id);
    heldOnly.delete(item.id);
    if (!own && verdict === 'present') continue;
    const fileUri =
      own?.fileUri ?? `media/${makeId()}.${formatOf({ ...item, uri: item.fileUri }).extension}`;
    const entry = entries.get(item.fileUri);
    if (!own || own.isLost) {
      const description = describeMediaOf(incoming, item);
      if (!entry?.sizeBytes) missing.push(description);
      else
        files.push({
          name: entry.name,
          sizeBytes: entry.sizeBytes,
          fileUri,
          isNew: !own,
          description,
        });
    }
    media.push({
      ...item,
      fileUri,
      sizeBytes: own?.sizeBytes ?? (entry?.sizeBytes || item.sizeBytes),
    });
  }
  for (const { isLost, ...item } of heldOnly.values()) media.push(item);

  if (media.length > LIMITS.mediaItems)
    return { error: `with its media here it would have over ${LIMITS.mediaItems} items` };
  return {
    verdict,
    record: { ...incoming, media },
    heldAt: held?.updatedAt ?? null,
    files,
    missing,
  };
}
