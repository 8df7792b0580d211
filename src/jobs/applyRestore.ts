import { addPendingDeletions } from '@/data/repositories/pendingDeletions';
import { writeRecords } from '@/data/repositories/records';
import { readUpdateTimes } from '@/data/repositories/restore';
import { throwIfCancelled } from '@/domain/errors';
import { describeRecord } from '@/domain/export/naming';
import type { RecordChange, WantedFile } from '@/domain/restore/merge';
import { addToTally, type RestoreTally } from '@/domain/restore/tally';
import type { Progress } from '@/services/files/archives.types';
import { workFiles } from '@/services/files/workFiles';

import { BEING_EDITED, isBeingEdited, type RestorePlan } from './inspectArchive';
import { withRecordsLock } from './locks';

/** A group's files are unpacked together and moved in under the records' lock, which a Save may wait for. */
const GROUP_FILES = 16;
const GROUP_BYTES = 64_000_000;
/** For the progress bar: a byte of records takes as long as this many of media. */
const TEXT_WEIGHT = 10;

const bytesOf = (files: WantedFile[]) => files.reduce((sum, file) => sum + file.sizeBytes, 0);

function* groupsOf(changes: RecordChange[]) {
  let group: RecordChange[] = [];
  let files: WantedFile[] = [];
  for (const change of changes) {
    group.push(change);
    files.push(...change.files);
    if (files.length < GROUP_FILES && bytesOf(files) < GROUP_BYTES) continue;
    yield group;
    [group, files] = [[], []];
  }
  if (group.length > 0) yield group;
}

/** Those that nobody has touched since the plan was made. */
async function stillDue(changes: RecordChange[], tally: RestoreTally) {
  const updateTimes = await readUpdateTimes(changes.map(({ record }) => record.id));
  return changes.filter(({ record, verdict, heldAt }) => {
    const obstacle =
      (updateTimes.get(record.id) ?? null) !== heldAt
        ? 'it was changed here meanwhile'
        : verdict !== 'present' && isBeingEdited(record.id) && BEING_EDITED;
    if (obstacle) tally.refused.push(`${describeRecord(record)}: ${obstacle}`);
    return !obstacle;
  });
}

async function restoreGroup(
  group: RecordChange[],
  { archive, folder }: RestorePlan,
  tally: RestoreTally,
  signal: AbortSignal,
) {
  const pathOf = (file: WantedFile) => `${folder}/${file.fileUri.replace('/', '-')}`;
  const wanted = group
    .flatMap((change) => change.files)
    .map((file) => ({ ...file, path: pathOf(file) }));
  const damaged = new Set(wanted.length > 0 ? await archive.unpack(wanted, signal) : []);

  await withRecordsLock(async () => {
    throwIfCancelled(signal);
    const due = await stillDue(group, tally);
    const isSound = (file: WantedFile) => !damaged.has(file.name);
    const files = due.flatMap((change) => change.files);
    const arriving = files.filter(isSound);
    // Listed first: until their records are written, the sweep takes them for strays.
    await addPendingDeletions(arriving.filter((file) => file.isNew).map((file) => file.fileUri));
    for (const file of arriving) await workFiles.keep(pathOf(file), file.fileUri);
    await writeRecords(
      due.filter((change) => change.verdict !== 'present').map((change) => change.record),
    );

    for (const change of due) addToTally(tally, { ...change, files: change.files.filter(isSound) });
    for (const file of files)
      if (!isSound(file)) tally.missing.push(`${file.description} (damaged)`);
  });
}

/** Counts in `tally` what has arrived, so that it holds however this ends. */
export async function applyRestore(
  plan: RestorePlan,
  tally: RestoreTally,
  { signal, onProgress }: Progress,
) {
  const total = plan.mediaBytes + TEXT_WEIGHT * plan.textBytes;
  let done = 0;
  // An export starts with the newest record, and the logbook's rows with the oldest.
  for (const path of [...plan.batches].reverse()) {
    const text = await workFiles.readText(path);
    const changes = (JSON.parse(text) as RecordChange[]).reverse();
    for (const group of groupsOf(changes)) {
      await restoreGroup(group, plan, tally, signal);
      done += bytesOf(group.flatMap((change) => change.files));
      done += (TEXT_WEIGHT * text.length * group.length) / changes.length;
      onProgress(done / total);
    }
  }
}
