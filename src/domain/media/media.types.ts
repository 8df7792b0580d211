export type MediaKind = 'photo' | 'video' | 'audio';

export type MediaItem = {
  id: string;
  observationId: string;
  kind: MediaKind;
  /** Relative to the document directory, which iOS moves when the app is updated. */
  fileUri: string;
  mimeType: string;
  durationS: number | null;
  sizeBytes: number;
  createdAt: string;
};

/** A file that a camera, a picker or the recorder has left in the cache. */
export type CapturedMedia = Pick<MediaItem, 'kind' | 'durationS'> & {
  uri: string;
  mimeType: string | null;
};

/** `isLoss` if something was not added. */
export type MediaNotice = { text: string; isLoss: boolean };

export type RecordingEnding = 'stopped' | 'limit' | 'left' | 'interrupted' | 'error';
