import { LIMITS } from '@/config/limits';

import type { CapturedMedia, MediaKind, RecordingEnding } from './media.types';

export const KIND_NAMES: Record<MediaKind, string> = {
  photo: 'Photo',
  video: 'Video',
  audio: 'Audio',
};

const MEGABYTE = 1_000_000;

const FORMATS: Record<MediaKind, [extension: string, mimeType: string][]> = {
  photo: [
    ['jpg', 'image/jpeg'],
    ['jpeg', 'image/jpeg'],
    ['png', 'image/png'],
    ['heic', 'image/heic'],
    ['heif', 'image/heif'],
    ['webp', 'image/webp'],
    ['gif', 'image/gif'],
    ['avif', 'image/avif'],
    ['tiff', 'image/tiff'],
    ['bmp', 'image/bmp'],
  ],
  video: [
    ['mp4', 'video/mp4'],
    ['mov', 'video/quicktime'],
    ['webm', 'video/webm'],
    ['3gp', 'video/3gpp'],
    ['m4v', 'video/x-m4v'],
    ['mkv', 'video/x-matroska'],
    ['avi', 'video/x-msvideo'],
    ['avi', 'video/avi'],
  ],
  audio: [
    ['m4a', 'audio/mp4'],
    ['webm', 'audio/webm'],
    ['ogg', 'audio/ogg'],
  ],
};

/** The file's own ending wins, because a picker's MIME type may describe the source it converted. */
export function formatOf({ kind, uri, mimeType }: Omit<CapturedMedia, 'durationS'>) {
  const [extension, type] = FORMATS[kind].find(([ending]) =>
    uri.toLowerCase().endsWith(`.${ending}`),
  ) ??
    FORMATS[kind].find(([, known]) => mimeType?.startsWith(known)) ?? [
      'bin',
      mimeType ?? 'application/octet-stream',
    ];
  return { extension, mimeType: type };
}

/** Why nothing more can be added, if so. Unknown free space does not block. */
export function obstacleToAdding(itemCount: number, freeBytes: number | null): string | null {
  if (itemCount >= LIMITS.mediaItems)
    return `An observation holds at most ${LIMITS.mediaItems} media items.`;
  if (freeBytes !== null && freeBytes < LIMITS.freeMegabytes * MEGABYTE) {
    return `Less than ${LIMITS.freeMegabytes} MB of storage is free. Make room, then try again.`;
  }
  return null;
}

/** A camera that stops at the limit overshoots it by a few frames. */
const overlength = ({ kind, durationS }: CapturedMedia) =>
  kind === 'video' && durationS !== null && durationS > LIMITS.videoMinutes * 60 + 1
    ? formatPlayTime(durationS)
    : null;

/** For a gallery pick, which is still in the gallery after its refusal. */
export function lengthFault(picked: CapturedMedia): string | null {
  const length = overlength(picked);
  return (
    length && `Video can be at most ${LIMITS.videoMinutes} minutes long; this one is ${length}.`
  );
}

/** For a camera that did not stop at the limit, as on Android. */
export function longShotNotice(shot: CapturedMedia): string | null {
  const length = overlength(shot);
  return (
    length &&
    `This video is ${length} long, over the limit of ${LIMITS.videoMinutes} minutes. It is kept, since it cannot be taken again.`
  );
}

const ENDINGS = {
  limit: `The recording stopped at the limit of ${LIMITS.audioMinutes} minutes.`,
  left: 'The recording stopped when you left the app.',
  interrupted: 'The recording was stopped by a call or another app.',
  error: 'The recording was stopped by an error of the recorder.',
};

export const describeEnding = (ending: Exclude<RecordingEnding, 'stopped'>, isKept: boolean) =>
  `${ENDINGS[ending]} ${isKept ? 'What it holds is kept.' : 'Nothing was kept.'}`;

export function formatPlayTime(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function formatBytes(bytes: number): string {
  if (bytes < MEGABYTE) return `${Math.ceil(bytes / 1000)} kB`;
  return bytes < 1000 * MEGABYTE
    ? `${(bytes / MEGABYTE).toFixed(1)} MB`
    : `${(bytes / MEGABYTE / 1000).toFixed(2)} GB`;
}
