import { FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { WORK_ROOT, type WorkFiles } from './archives.types';
import { cacheFile, documentFile, withFolder } from './disk';

const CHUNK_BYTES = 256 * 1024;

export const workFiles: WorkFiles = {
  async create(path) {
    const file = withFolder(cacheFile(WORK_ROOT, path));
    file.create();
    return {
      append: async (content) => file.write(content, { append: true }),
      close: async () => undefined,
    };
  },

  // Not the library's stream, which reads a kilobyte at a time.
  async *read(path) {
    const handle = cacheFile(WORK_ROOT, path).open(FileMode.ReadOnly);
    try {
      for (let chunk; (chunk = handle.readBytes(CHUNK_BYTES)).length > 0;) yield chunk;
    } finally {
      handle.close();
    }
  },

  readText: (path) => cacheFile(WORK_ROOT, path).text(),
  keep: (path, documentPath) =>
    cacheFile(WORK_ROOT, path).move(withFolder(documentFile(documentPath))),
  share: (path, type) => shareAsync(cacheFile(WORK_ROOT, path).uri, type),
};
