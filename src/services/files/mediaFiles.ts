import {
  cacheFolder,
  documentFile,
  fileAt,
  freeDiskBytes,
  removeIfPresent,
  withFolder,
} from './disk';
import type { MediaFiles } from './files.types';

/** Where the picker and, on Android and iOS, the recorder leave their output. */
const CAPTURE_FOLDERS = ['ImagePicker', 'Audio', 'ExpoAudio'];

export const mediaFiles: MediaFiles = {
  async adopt(capturedUri, path) {
    const file = withFolder(documentFile(path));
    await fileAt(capturedUri).move(file);
    return file.size;
  },
  dropCaptured: async (capturedUri) => removeIfPresent(fileAt(capturedUri)),
  dropAllCaptured: async () =>
    CAPTURE_FOLDERS.forEach((name) => removeIfPresent(cacheFolder(name))),
  remove: async (path) => removeIfPresent(documentFile(path)),
  async sizeOf(path) {
    const file = documentFile(path);
    return file.exists ? file.size : null;
  },
  async open(path) {
    const file = documentFile(path);
    return file.exists ? { uri: file.uri, close: () => undefined } : null;
  },
  freeBytes: async () => freeDiskBytes(),
};
