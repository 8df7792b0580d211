import { WORK_ROOT, type WorkFiles } from './archives.types';
import { existingFile, moveFile, openForWriting } from './opfs.web';

const workFile = (path: string) => existingFile(`${WORK_ROOT}/${path}`);

const CHUNK_BYTES = 1024 * 1024;

export const workFiles: WorkFiles = {
  async create(path) {
    const stream = await openForWriting(`${WORK_ROOT}/${path}`);
    return { append: (content) => stream.write(content), close: () => stream.close() };
  },

  async *read(path) {
    const file = await workFile(path);
    for (let start = 0; start < file.size; start += CHUNK_BYTES)
      yield new Uint8Array(await file.slice(start, start + CHUNK_BYTES).arrayBuffer());
  },

  readText: async (path) => (await workFile(path)).text(),
  keep: (path, documentPath) => moveFile(`${WORK_ROOT}/${path}`, documentPath),

  async share(path) {
    const file = await workFile(path);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
  },
};
