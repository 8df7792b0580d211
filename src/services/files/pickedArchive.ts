import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import { listContents, unzip } from 'react-native-zip-archive';

import { messageOf } from '@/domain/errors';

import {
  WORK_ROOT,
  type ArchiveFile,
  type OpenArchive,
  type PickedArchive,
} from './archives.types';
import { cacheFile, cacheFolder, removeIfPresent, withFolder } from './disk';
import { cancellable, plainPath } from './zipLibrary';

/** What mail and chat apps call a ZIP. */
const MIME_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

/** The library has one error code for a damaged entry and a full disk, so only its words tell. */
const DAMAGE = /crc verification|corrupt|invalid|zlib|failed to read zip entry/i;

function signatureOf(file: File) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return String.fromCharCode(...handle.readBytes(2));
  } finally {
    handle.close();
  }
}

async function openCopy(copy: File, workFolder: string): Promise<OpenArchive> {
  const outbox = cacheFolder(WORK_ROOT, workFolder, 'unpacked');

  /** The library writes an entry under its own name, so each is moved out from under it at once. */
  async function unpackTogether(files: ArchiveFile[], signal: AbortSignal) {
    removeIfPresent(outbox);
    const names = files.map((file) => file.name);
    await cancellable(signal, () => unzip(plainPath(copy), plainPath(outbox), 'UTF-8', names));
    const damaged: string[] = [];
    for (const { name, path, sizeBytes } of files) {
      // Only Android takes the backslashes of a ZIP from Windows for folders.
      const file = new File(outbox, Platform.OS === 'android' ? name.replace(/\\/g, '/') : name);
      if (file.exists && file.size === sizeBytes) await file.move(cacheFile(WORK_ROOT, path));
      else damaged.push(name);
    }
    return damaged;
  }

  /** Each call reads the whole table of contents, and one damaged entry fails it for all. */
  async function unpack(files: ArchiveFile[], signal: AbortSignal): Promise<string[]> {
    try {
      return await unpackTogether(files, signal);
    } catch (error) {
      if (!DAMAGE.test(messageOf(error))) throw error;
      if (files.length === 1) return files.map((file) => file.name);
      const damaged: string[] = [];
      for (const file of files) damaged.push(...(await unpack([file], signal)));
      return damaged;
    }
  }

  const listed = await listContents(plainPath(copy)).catch(() => null);
  return {
    signature: signatureOf(copy),
    entries:
      listed &&
      listed
        .filter((entry) => !entry.isDirectory)
        .map(({ path, size, isEncrypted }) => ({ name: path, sizeBytes: size, isEncrypted })),
    unpack,
  };
}

/**
 * iOS hands over a copy in the app's temporary folder. Android hands over the user's own file, by
 * an address that the ZIP library cannot open.
 */
export async function pickArchive(): Promise<PickedArchive | null> {
  const { result: picked } = await File.pickFileAsync({ mimeTypes: MIME_TYPES });
  if (!picked) return null;
  const isOwnCopy = Platform.OS === 'ios';
  return {
    copyBytes: isOwnCopy ? 0 : picked.size,
    async open(workFolder) {
      const copy = withFolder(cacheFile(WORK_ROOT, workFolder, 'picked.zip'));
      await (isOwnCopy ? picked.move(copy) : picked.copy(copy));
      return openCopy(copy, workFolder);
    },
  };
}
