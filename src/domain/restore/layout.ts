import { z } from 'zod';

import { LIMITS } from '@/config/limits';

import { EXPORT_VERSION, JSON_NAME } from '../export/exportFiles';
import { groupDigits } from '../geo';

type Entry = { name: string; sizeBytes: number; isEncrypted: boolean };

const stepsOf = (name: string) => name.split(/[/\\]/).filter((step) => step !== '.');

/** Not macOS's shadow copies, and nothing that points outside the archive. */
const isPlain = (steps: string[]) =>
  steps.every((step) => step !== '' && step !== '..' && step !== '__MACOSX');

/**
 * An export's entries by the names that it gave them, whichever folder a second zipping has put
 * around them. Throws the cause if the file is no export.
 */
export function exportEntriesOf<E extends Entry>(entries: E[] | null, signature: string) {
  if (!entries) {
    throw new Error(
      signature === 'PK'
        ? 'The ZIP is cut off or damaged. Copy or download it again.'
        : 'This is not a ZIP file. Choose the one that “Create ZIP” made.',
    );
  }
  const plain = entries
    .map((entry) => ({ entry, steps: stepsOf(entry.name) }))
    .filter(({ steps }) => isPlain(steps));
  const [records, another] = plain.filter(({ steps }) => steps.at(-1) === JSON_NAME);
  if (!records) throw new Error(`This ZIP is not an export of this app: it has no ${JSON_NAME}.`);
  if (another) throw new Error('This ZIP holds several exports. Restore each from its own ZIP.');
  if (records.entry.isEncrypted) throw new Error('This ZIP has a password. Zip it without one.');

  const top = records.steps.slice(0, -1);
  const inside = plain.filter(({ steps }) => top.every((step, index) => steps[index] === step));
  return {
    records: records.entry,
    byName: new Map(inside.map(({ entry, steps }) => [steps.slice(top.length).join('/'), entry])),
  };
}

export function ensureRestorableCount(recordCount: number) {
  if (recordCount > LIMITS.restoreRecords) {
    throw new Error(
      `It holds over ${groupDigits(LIMITS.restoreRecords)} observations. Export them in parts, by date.`,
    );
  }
}

const manifestSchema = z.object({ version: z.int().min(1), records: z.int().catch(0) });

/** Throws the cause if this version of the app cannot restore what the manifest announces. */
export function checkManifest(text: string) {
  let manifest;
  try {
    manifest = manifestSchema.parse(JSON.parse(text.trim()));
  } catch {
    throw new Error('Its manifest.json is damaged, or from another app.');
  }
  if (manifest.version > EXPORT_VERSION)
    throw new Error('It was made by a newer version of this app. Update the app to restore it.');
  ensureRestorableCount(manifest.records);
}
