import { shareAsync } from 'expo-sharing';
import { BEST_SPEED, cancel, listContents, subscribe, zip } from 'react-native-zip-archive';

import { cacheFile, cacheFolder, documentFile, removeIfPresent, withFolder } from './disk';
import type { ArchiveRequest, Archives, ArchiveWriter } from './files.types';

const EXPORTS = 'exports';

const plainPath = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/\//, '')).replace(/\/$/, '');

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

/** The library keeps folders only when it zips a folder, so the tree is laid out first. */
function begin(request: ArchiveRequest): ArchiveWriter {
  const { folder, signal, onProgress } = request;
  const stage = cacheFolder(EXPORTS, folder, 'stage');
  const staged = (name: string) => withFolder(cacheFile(EXPORTS, folder, 'stage', name));
  const sizes = new Map<string, number>();

  return {
    append(name, text) {
      const file = staged(name);
      if (!sizes.has(name)) file.create();
      file.write(text, { append: true });
      sizes.set(name, file.size);
    },

    async finish(files) {
      for (const [index, { name, path, sizeBytes }] of files.entries()) {
        if (signal.aborted) throw new Error('Cancelled');
        await documentFile(path).copy(staged(name));
        sizes.set(name, sizeBytes);
        onProgress((index + 1) / files.length / 2);
      }
      const target = plainPath(cacheFile(EXPORTS, folder, request.name).uri);
      await zipFolder(plainPath(stage.uri), target, request);

      // iOS can report success on a full disk.
      const written = new Map((await listContents(target)).map(({ path, size }) => [path, size]));
      if ([...sizes].some(([name, size]) => written.get(name) !== size))
        throw new Error('The archive came out incomplete.');
      removeIfPresent(stage);
    },
  };
}

export const archives: Archives = {
  spaceFactor: 2,
  begin,

  share: (folder, name) =>
    shareAsync(cacheFile(EXPORTS, folder, name).uri, {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
    }),

  remove: async (folder) =>
    removeIfPresent(folder ? cacheFolder(EXPORTS, folder) : cacheFolder(EXPORTS)),
};
