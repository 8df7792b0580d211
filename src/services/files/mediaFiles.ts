import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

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

/** iOS's camera leaves its own copy of each video in `tmp`, where other files may be in use. */
function dropVideosIn(folder: Directory) {
  for (const entry of folder.exists ? folder.list() : []) {
    if (entry instanceof Directory) dropVideosIn(entry);
    else if (/\.(mov|mp4)$/i.test(entry.uri)) entry.delete();
  }
}

export const mediaFiles: MediaFiles = {
  async adopt(capturedUri, path) {
    const file = withFolder(documentFile(path));
    await fileAt(capturedUri).move(file);
    return file.size;
  },
  dropCaptured: async (capturedUri) => removeIfPresent(fileAt(capturedUri)),
  async dropAllCaptured() {
    CAPTURE_FOLDERS.forEach((name) => removeIfPresent(cacheFolder(name)));
    if (Platform.OS === 'ios') dropVideosIn(new Directory(Paths.document.parentDirectory, 'tmp'));
  },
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
