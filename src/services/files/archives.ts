import { shareAsync } from 'expo-sharing';
import { BEST_SPEED, cancel, listContents, subscribe, zip } from 'react-native-zip-archive';

import { cacheFile, cacheFolder, documentFile, removeIfPresent, withFolder } from './disk';
import type { ArchiveRequest, Archives } from './files.types';

const EXPORTS = 'exports';

const plainPath = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/\//, '')).replace(/\/$/, '');

/** The library keeps folders only when it zips a folder, so the tree is laid out first. Resolves to each file's size. */
async function stage({ folder, entries, signal, onProgress }: ArchiveRequest) {
  const sizes = new Map<string, number>();
  for (const entry of entries) {
    if (signal.aborted) throw new Error('Cancelled');
    const file = withFolder(cacheFile(EXPORTS, folder, 'stage', entry.name));
    if ('text' in entry) {
      file.create();
      for (const part of entry.text) file.write(part, { append: true });
    } else {
      await documentFile(entry.path).copy(file);
    }
    sizes.set(entry.name, 'text' in entry ? file.size : entry.sizeBytes);
    onProgress(sizes.size / entries.length / 2);
  }
  return sizes;
}

async function zipFolder(source: string, target: string, { signal, onProgress }: ArchiveRequest) {
  if (signal.aborted) throw new Error('Cancelled');
  // Not the library's own signal option, which rejects while the native side is still writing.
  const onAbort = () => void cancel().catch(() => undefined);
  signal.addEventListener('abort', onAbort);
  const progress = subscribe((event) => onProgress(0.5 + event.progress * 0.45));
  try {
    await zip(source, target, BEST_SPEED);
  } finally {
    progress.remove();
    signal.removeEventListener('abort', onAbort);
  }
}

export const archives: Archives = {
  spaceFactor: 2,

  async create(request) {
    const sizes = await stage(request);
    const staged = cacheFolder(EXPORTS, request.folder, 'stage');
    const target = plainPath(cacheFile(EXPORTS, request.folder, request.name).uri);
    await zipFolder(plainPath(staged.uri), target, request);

    // iOS can report success on a full disk.
    const written = new Map((await listContents(target)).map((entry) => [entry.path, entry.size]));
    if ([...sizes].some(([name, size]) => written.get(name) !== size))
      throw new Error('The archive came out incomplete.');
    removeIfPresent(staged);
  },

  share: (folder, name) =>
    shareAsync(cacheFile(EXPORTS, folder, name).uri, {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
    }),

  remove: async (folder) =>
    removeIfPresent(folder ? cacheFolder(EXPORTS, folder) : cacheFolder(EXPORTS)),
};
