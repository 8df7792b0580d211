import { readMediaOf, readPartOwners, readUpdateTimes } from '@/data/repositories/restore';
import { isOpen } from '@/domain/draft/draft';
import { throwIfCancelled } from '@/domain/errors';
import { JSON_NAME, MANIFEST_NAME } from '@/domain/export/exportFiles';
import { describeRecord } from '@/domain/export/naming';
import type { ObservationRecord } from '@/domain/observation/observation.types';
import { parseExported } from '@/domain/restore/exported.validation';
import { MalformedJson, readJsonArray } from '@/domain/restore/jsonArray';
import { checkManifest, ensureRestorableCount, exportEntriesOf } from '@/domain/restore/layout';
import {
  mergeRecord,
  type Entry,
  type HeldRecord,
  type RecordChange,
} from '@/domain/restore/merge';
import { addToTally, emptyTally, type RestoreTally } from '@/domain/restore/tally';
import type { OpenArchive, PickedArchive, Progress } from '@/services/files/archives.types';
import { mediaFiles } from '@/services/files/mediaFiles';
import { workFiles } from '@/services/files/workFiles';
import { newUuid } from '@/services/ids';
import { draftOf } from '@/store/draftStore';

import { ensureSpace } from './transfer';

const MAX_MANIFEST_BYTES = 100_000;
/** Rows, indexes and the log take about this many times the records' JSON. */
const DATABASE_FACTOR = 1.5;

/** What a restore would do. The changes wait in work files, so that memory holds one batch at a time. */
export type RestorePlan = {
  archive: OpenArchive;
  folder: string;
  batches: string[];
  tally: RestoreTally;
  mediaBytes: number;
  textBytes: number;
};

/** Saving the edit would overwrite what was restored, and drop its media. */
export const BEING_EDITED = 'it is being edited here; save or discard that, then restore again';

export function isBeingEdited(id: string) {
  const draft = draftOf(id);
  return draft !== undefined && isOpen(draft);
}

async function unpackText(archive: OpenArchive, entry: Entry, path: string, signal: AbortSignal) {
  const damaged = await archive.unpack([{ ...entry, path }], signal);
  if (damaged.length > 0) throw new Error('The ZIP is damaged. Copy or download it again.');
  return path;
}

async function heldRecordsOf(ids: string[]) {
  const held = new Map<string, HeldRecord>();
  for (const [id, updatedAt] of await readUpdateTimes(ids)) held.set(id, { updatedAt, media: [] });
  for (const item of await readMediaOf([...held.keys()])) {
    const isLost = (await mediaFiles.sizeOf(item.fileUri)) === null;
    held.get(item.observationId)?.media.push({ ...item, isLost });
  }
  return held;
}

const partIdsOf = (record: ObservationRecord) =>
  [...record.bearings, ...record.media].map((part) => part.id);

/** Gives a function that takes the archive's items a batch at a time, and adds them to the plan. */
function plannerFor(plan: RestorePlan, entries: ReadonlyMap<string, Entry>) {
  const { tally } = plan;
  const seenIds = new Set<string>();
  const isFirstUse = (id: string) => !seenIds.has(id) && Boolean(seenIds.add(id));
  let count = 0;

  function changeFor(
    record: ObservationRecord,
    held: Map<string, HeldRecord>,
    owners: Map<string, string>,
  ) {
    if (!isFirstUse(record.id)) return { error: 'it stands in the ZIP twice' };
    const change = mergeRecord(record, held.get(record.id), { entries, makeId: newUuid });
    if ('error' in change || change.verdict === 'present') return change;
    if (isBeingEdited(record.id)) return { error: BEING_EDITED };
    const isOwn = (id: string) => (owners.get(id) ?? record.id) === record.id && isFirstUse(id);
    return partIdsOf(record).every(isOwn)
      ? change
      : { error: 'the id of one of its bearings or media is taken' };
  }

  return async (items: unknown[]) => {
    ensureRestorableCount(count + items.length);
    const records: ObservationRecord[] = [];
    for (const item of items) {
      const parsed = parseExported(item, ++count);
      if ('error' in parsed) tally.refused.push(parsed.error);
      else records.push(parsed);
    }
    const held = await heldRecordsOf(records.map((record) => record.id));
    const owners = await readPartOwners(records.flatMap(partIdsOf));

    const changes: RecordChange[] = [];
    for (const record of records) {
      const change = changeFor(record, held, owners);
      if ('error' in change) {
        tally.refused.push(`${describeRecord(record)}: ${change.error}`);
        continue;
      }
      addToTally(tally, change);
      tally.missing.push(...change.missing);
      for (const file of change.files) plan.mediaBytes += file.sizeBytes;
      if (change.verdict !== 'present' || change.files.length > 0) changes.push(change);
    }
    if (changes.length === 0) return;

    const path = `${plan.folder}/batch-${plan.batches.length}.json`;
    const text = JSON.stringify(changes);
    const file = await workFiles.create(path);
    await file.append(text).finally(() => file.close());
    plan.batches.push(path);
    plan.textBytes += text.length;
  };
}

/** Reads and checks the whole archive, and changes nothing outside `folder`. Throws the cause of a refusal. */
export async function inspectArchive(
  picked: PickedArchive,
  folder: string,
  { signal, onProgress }: Progress,
): Promise<RestorePlan> {
  await ensureSpace(picked.copyBytes);
  const archive = await picked.open(folder);
  const { records, byName } = exportEntriesOf(archive.entries, archive.signature);

  const manifest = byName.get(MANIFEST_NAME);
  if (manifest) {
    const isSmall = manifest.sizeBytes <= MAX_MANIFEST_BYTES;
    const path = isSmall && (await unpackText(archive, manifest, `${folder}/manifest`, signal));
    checkManifest(path ? await workFiles.readText(path) : '');
  }

  // Once unpacked, and once in the plan.
  await ensureSpace(2 * records.sizeBytes);
  const path = await unpackText(archive, records, `${folder}/records`, signal);
  const tally = emptyTally();
  const plan: RestorePlan = { archive, folder, batches: [], tally, mediaBytes: 0, textBytes: 0 };
  const addToPlan = plannerFor(plan, byName);
  await readJsonArray(workFiles.read(path), async (items, bytesRead) => {
    throwIfCancelled(signal);
    await addToPlan(items);
    onProgress(bytesRead / records.sizeBytes);
  }).catch((error: unknown) => {
    throw error instanceof MalformedJson ? new Error(`Its ${JSON_NAME} ${error.message}.`) : error;
  });

  await ensureSpace(plan.mediaBytes + DATABASE_FACTOR * plan.textBytes);
  return plan;
}
