import { LIMITS } from '@/config/limits';
import { addPendingDeletion } from '@/data/repositories/pendingDeletions';
import { messageOf } from '@/domain/errors';
import { formatOf, KIND_NAMES, lengthFault, obstacleToAdding } from '@/domain/media/media';
import type { CapturedMedia } from '@/domain/media/media.types';
import { mediaFiles } from '@/services/files/mediaFiles';
import { newUuid } from '@/services/ids';
import { askForMicrophone } from '@/services/media/audio';
import {
  askForCamera,
  openCamera,
  openGallery,
  takePendingShots,
  videoNeedsMicrophone,
} from '@/services/media/picker';
import { currentDraft, editDraft, useDraftStore } from '@/store/draftStore';

import { mirrorDraft } from './draftMirror';
import { inTurn, tidy } from './turns';

export type MediaPermission = 'camera' | 'microphone';

export const reportMediaFault = (fault: string) =>
  useDraftStore.setState(({ mediaFaults }) => ({
    mediaFaults: [...new Set([...mediaFaults, fault])],
  }));

const itemCount = () => currentDraft()?.media.length ?? 0;

async function attachOne(captured: CapturedMedia, freeBytes: number | null) {
  const draft = currentDraft();
  const fault = obstacleToAdding(itemCount(), freeBytes) ?? lengthFault(captured);
  if (fault) reportMediaFault(fault);
  if (fault || !draft) return mediaFiles.dropCaptured(captured.uri);

  const id = newUuid();
  const { extension, mimeType } = formatOf(captured);
  const fileUri = `media/${id}.${extension}`;
  // Listed first: until a save takes it off the list, the file goes when its draft does.
  await addPendingDeletion(fileUri);
  const sizeBytes = await mediaFiles.adopt(captured.uri, fileUri);
  if (!sizeBytes) throw new Error('The file is empty.');

  const { kind, durationS } = captured;
  const item = {
    id,
    observationId: draft.id,
    kind,
    fileUri,
    mimeType,
    durationS,
    sizeBytes,
    createdAt: new Date().toISOString(),
  };
  editDraft((latest) => ({ ...latest, media: [...latest.media, item] }));
  await mirrorDraft();
}

/** `freeBytes` is given only for what can be picked again: a shot once taken is kept. */
export const attachMedia = (items: CapturedMedia[], freeBytes: number | null = null) =>
  inTurn(async () => {
    for (const captured of items) {
      await attachOne(captured, freeBytes).catch((error: unknown) =>
        reportMediaFault(`${KIND_NAMES[captured.kind]} could not be added. ${messageOf(error)}`),
      );
    }
  });

/** Runs a way of adding media if there is room. Resolves to the permission that was denied, if any. */
export async function withRoom(
  add: () => Promise<MediaPermission | void>,
): Promise<MediaPermission | void> {
  useDraftStore.setState({ mediaFaults: [] });
  try {
    const obstacle = obstacleToAdding(itemCount(), await mediaFiles.freeBytes());
    return obstacle ? reportMediaFault(obstacle) : await add();
  } catch (error) {
    reportMediaFault(`Nothing was added. ${messageOf(error)}`);
  }
}

export const addFromCamera = (kind: 'photo' | 'video') =>
  withRoom(async () => {
    if (!(await askForCamera())) return 'camera';
    if (kind === 'video' && videoNeedsMicrophone() && !(await askForMicrophone()))
      return 'microphone';
    // Android may end the app while the camera is open.
    await mirrorDraft();
    return attachMedia(await openCamera(kind));
  });

export const addFromGallery = () =>
  withRoom(async () =>
    attachMedia(await openGallery(LIMITS.mediaItems - itemCount()), await mediaFiles.freeBytes()),
  );

/** For launch, and again for resuming a draft, since Android may deliver the shot a moment late. */
export const recoverShots = () => tidy(takePendingShots().then(attachMedia));

/** The file stays until the draft is saved, so cancelling brings it back. */
export const removeMedia = (id: string) =>
  editDraft((draft) => ({ ...draft, media: draft.media.filter((item) => item.id !== id) }));
