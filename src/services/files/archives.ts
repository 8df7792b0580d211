import { BEST_SPEED, listContents, subscribe, zip } from 'react-native-zip-archive';

import { throwIfCancelled } from '@/domain/errors';

import { WORK_ROOT, type Archives, type PackRequest } from './archives.types';
import { cacheFile, cacheFolder, documentFile, removeIfPresent, withFolder } from './disk';
import { pickArchive } from './pickedArchive';
import { cancellable, plainPath } from './zipLibrary';

/** The library keeps folders only when it zips a folder, so the tree is laid out first. */
async function pack({ stage, texts, files, target, signal, onProgress }: PackRequest) {
  const stageFolder = cacheFolder(WORK_ROOT, stage);
  const staged = (name: string) => cacheFile(WORK_ROOT, stage, name);
  const sizes = new Map(texts.map((name) => [name, staged(name).size]));
  for (const [index, { name, path, sizeBytes }] of files.entries()) {
    throwIfCancelled(signal);
    await documentFile(path).copy(withFolder(staged(name)));
    sizes.set(name, sizeBytes);
    onProgress((index + 1) / files.length / 2);
  }

  const zipPath = plainPath(cacheFile(WORK_ROOT, target));
  const progress = subscribe((event) => onProgress(0.5 + event.progress * 0.45));
  await cancellable(
    signal,
    // iOS checks for a cancel between files only if the source is given as a list.
    () => zip([plainPath(stageFolder)], zipPath, BEST_SPEED),
    // Android checks for a cancel only after the whole media folder, but a missing file stops it.
    () => removeIfPresent(stageFolder),
  ).finally(() => progress.remove());

  // iOS can report success on a full disk.
  const written = new Map((await listContents(zipPath)).map(({ path, size }) => [path, size]));
  if ([...sizes].some(([name, size]) => written.get(name) !== size))
    throw new Error('The archive came out incomplete.');
  removeIfPresent(stageFolder);
}

export const archives: Archives = {
  mediaCopies: 2,
  pack,
  pick: pickArchive,
  remove: async (folder) =>
    removeIfPresent(folder ? cacheFolder(WORK_ROOT, folder) : cacheFolder(WORK_ROOT)),
};
