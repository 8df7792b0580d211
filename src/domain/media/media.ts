import { LIMITS } from '@/config/limits';

import type { CapturedMedia, MediaKind } from './media.types';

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

export function lengthFault({ kind, durationS }: CapturedMedia): string | null {
  const minutes = kind === 'video' ? LIMITS.videoMinutes : LIMITS.audioMinutes;
  // A camera that stops at the limit overshoots it by a few frames.
  return durationS !== null && durationS > minutes * 60 + 1
    ? `${KIND_NAMES[kind]} can be at most ${minutes} minutes long; this one is ${formatDuration(durationS)}.`
    : null;
}

export function formatDuration(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function formatBytes(bytes: number): string {
  if (bytes < MEGABYTE) return `${Math.ceil(bytes / 1000)} kB`;
  return bytes < 1000 * MEGABYTE
    ? `${(bytes / MEGABYTE).toFixed(1)} MB`
    : `${(bytes / MEGABYTE / 1000).toFixed(2)} GB`;
}
