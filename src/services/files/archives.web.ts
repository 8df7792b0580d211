import { BlobReader, ZipReader, type FileEntry } from '@zip.js/zip.js/lib/zip-core-custom.js';
import { makeZip } from 'client-zip';

import { WORK_ROOT, type Archives, type OpenArchive, type PackRequest } from './archives.types';
import { existingFile, openForWriting, removeEntry, writeFile } from './opfs.web';

async function pack({ stage, texts, files, target, signal, onProgress }: PackRequest) {
  /** Hands over one file at a time, as a stream. */
  async function* inputs() {
    for (const name of texts)
      yield { name, input: await existingFile(`${WORK_ROOT}/${stage}/${name}`) };
    for (const [index, { name, path }] of files.entries()) {
      onProgress(index / files.length);
      yield { name, input: await existingFile(path) };
    }
  }
  await writeFile(`${WORK_ROOT}/${target}`, makeZip(inputs()), signal);
  await removeEntry(`${WORK_ROOT}/${stage}`);
}

/** False for a damaged entry. A failure of the storage is a `DOMException`, and so is cancelling. */
async function unpackEntry(entry: FileEntry | undefined, path: string, signal: AbortSignal) {
  if (!entry) return false;
  const file = await openForWriting(`${WORK_ROOT}/${path}`);
  try {
    await entry.getData(file, { signal, checkCrc32: true, useWebWorkers: false });
    return true;
  } catch (error) {
    // An open file would keep its folder from being removed.
    await file.abort().catch(() => undefined);
    if (error instanceof DOMException) throw error;
    return false;
  }
}

async function open(file: File): Promise<OpenArchive> {
  const reader = new ZipReader(new BlobReader(file), { filenameValidation: 'tolerant' });
  const listed = await reader.getEntries().catch(() => null);
  const contents = new Map(
    listed?.flatMap((entry) => (entry.directory ? [] : [[entry.filename, entry]])),
  );
  return {
    signature: await file.slice(0, 2).text(),
    entries:
      listed &&
      [...contents].map(([name, { uncompressedSize, encrypted }]) => ({
        name,
        sizeBytes: uncompressedSize,
        isEncrypted: encrypted,
      })),
    async unpack(files, signal) {
      const damaged: string[] = [];
      for (const { name, path } of files)
        if (!(await unpackEntry(contents.get(name), path, signal))) damaged.push(name);
      return damaged;
    },
  };
}

export const archives: Archives = {
  mediaCopies: 1,
  pack,

  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.zip,application/zip';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { copyBytes: 0, open: () => open(file) } : null);
      };
      input.click();
    }),

  remove: (folder) => removeEntry(folder ? `${WORK_ROOT}/${folder}` : WORK_ROOT),
};
