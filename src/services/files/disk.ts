import { Directory, File, Paths } from 'expo-file-system';

export const documentFile = (path: string) => new File(Paths.document, path);
export const cacheFile = (...path: string[]) => new File(Paths.cache, ...path);
export const cacheFolder = (...path: string[]) => new Directory(Paths.cache, ...path);
export const fileAt = (uri: string) => new File(uri);

export const freeDiskBytes = (): number | null => Paths.availableDiskSpace;

export function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** `delete` throws on what is not there. */
export function removeIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}
