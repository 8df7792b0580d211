import type { MediaFiles } from './files.types';
import { readFile, removeEntry, writeFile } from './opfs.web';

export const mediaFiles: MediaFiles = {
  async adopt(capturedUri, path) {
    const blob = await (await fetch(capturedUri)).blob();
    await writeFile(path, blob.stream());
    URL.revokeObjectURL(capturedUri);
    return blob.size;
  },
  dropCaptured: async (capturedUri) => URL.revokeObjectURL(capturedUri),
  // Captures are object URLs here, and end with the page.
  dropAllCaptured: async () => undefined,
  remove: removeEntry,
  sizeOf: async (path) => (await readFile(path))?.size ?? null,
  async open(path) {
    const file = await readFile(path);
    if (!file) return null;
    const uri = URL.createObjectURL(file);
    return { uri, close: () => URL.revokeObjectURL(uri) };
  },
  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
};
