import { makeZip } from 'client-zip';

import type { ArchiveFile, ArchiveRequest, Archives, ArchiveWriter } from './files.types';
import { readFile, removeEntry, writeFile } from './opfs.web';

const EXPORTS = 'exports';

async function existingFile(path: string) {
  const file = await readFile(path);
  if (!file) throw new Error('A file has disappeared.');
  return file;
}

function begin({ folder, name, signal, onProgress }: ArchiveRequest): ArchiveWriter {
  // The browser holds blobs outside the page's memory.
  const texts: Record<string, Blob[]> = {};

  /** Hands over one file at a time, as a stream. */
  async function* inputs(files: ArchiveFile[]) {
    for (const [entry, parts] of Object.entries(texts))
      yield { name: entry, input: new Blob(parts) };
    for (const [index, file] of files.entries()) {
      onProgress(index / files.length);
      yield { name: file.name, input: await existingFile(file.path) };
    }
  }

  return {
    append: (entry, text) => void (texts[entry] ??= []).push(new Blob([text])),
    finish: (files) => writeFile(`${EXPORTS}/${folder}/${name}`, makeZip(inputs(files)), signal),
  };
}

export const archives: Archives = {
  spaceFactor: 1,
  begin,

  async share(folder, name) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await existingFile(`${EXPORTS}/${folder}/${name}`));
    link.download = name;
    link.click();
  },

  remove: (folder) => removeEntry(folder ? `${EXPORTS}/${folder}` : EXPORTS),
};
