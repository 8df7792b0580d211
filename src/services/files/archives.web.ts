import { makeZip } from 'client-zip';

import type { ArchiveRequest, Archives } from './files.types';
import { readFile, removeEntry, writeFile } from './opfs.web';

const EXPORTS = 'exports';

async function existingFile(path: string) {
  const file = await readFile(path);
  if (!file) throw new Error('A file has disappeared.');
  return file;
}

/** Hands over one file at a time, as a stream. */
function inputsOf({
  entries,
  onProgress,
}: ArchiveRequest): AsyncIterable<{ name: string; input: Blob }> {
  return (async function* () {
    for (const [index, entry] of entries.entries()) {
      onProgress(index / entries.length);
      yield {
        name: entry.name,
        input: 'text' in entry ? new Blob(entry.text) : await existingFile(entry.path),
      };
    }
  })();
}

export const archives: Archives = {
  spaceFactor: 1,

  create: (request) =>
    writeFile(
      `${EXPORTS}/${request.folder}/${request.name}`,
      makeZip(inputsOf(request)),
      request.signal,
    ),

  async share(folder, name) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await existingFile(`${EXPORTS}/${folder}/${name}`));
    link.download = name;
    link.click();
  },

  remove: (folder) => removeEntry(folder ? `${EXPORTS}/${folder}` : EXPORTS),
};
