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
import { allDrafts, draftOf, useDraftStore } from '@/store/draftStore';

import { dispatch } from './dispatch';
import { mirrorDrafts } from './draftMirror';
import { inTurn, tidy } from './turns';

export type MediaPermission = 'camera' | 'microphone';

export const reportMediaFault = (fault: string) =>
  useDraftStore.setState(({ mediaFaults }) => ({
    mediaFaults: [...new Set([...mediaFaults, fault])],
  }));

const itemCount = (draftId: string) => draftOf(draftId)?.media.length ?? 0;

async function attachOne(draftId: string, captured: CapturedMedia, freeBytes: number | null) {
  const draft = draftOf(draftId);
  const fault = obstacleToAdding(itemCount(draftId), freeBytes) ?? lengthFault(captured);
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
  dispatch(draftId, { type: 'addMedia', item });
  await mirrorDrafts();
}

/** `freeBytes` is given only for what can be picked again: a shot once taken is kept. */
export const attachMedia = (
  draftId: string,
  items: CapturedMedia[],
  freeBytes: number | null = null,
) =>
  inTurn(async () => {
    for (const captured of items) {
      await attachOne(draftId, captured, freeBytes).catch((error: unknown) =>
        reportMediaFault(`${KIND_NAMES[captured.kind]} could not be added. ${messageOf(error)}`),
      );
    }
  });

/** Runs a way of adding media if there is room. Resolves to the permission that was denied, if any. */
export async function withRoom(
  draftId: string,
  add: () => Promise<MediaPermission | void>,
): Promise<MediaPermission | void> {
  useDraftStore.setState({ mediaFaults: [] });
  try {
    const obstacle = obstacleToAdding(itemCount(draftId), await mediaFiles.freeBytes());
    return obstacle ? reportMediaFault(obstacle) : await add();
  } catch (error) {
    reportMediaFault(`Nothing was added. ${messageOf(error)}`);
  }
}

/** Android may end the app while a picker is open, so the draft is stored as the one that waits. */
async function pickFor(draftId: string, pick: () => Promise<CapturedMedia[]>) {
  for (const { id, awaitsShot } of allDrafts())
    if (awaitsShot !== (id === draftId))
      dispatch(id, { type: 'awaitShot', isAwaited: !awaitsShot });
  await mirrorDrafts();
  return pick().finally(() => dispatch(draftId, { type: 'awaitShot', isAwaited: false }));
}

export const addFromCamera = (draftId: string, kind: 'photo' | 'video') =>
  withRoom(draftId, async () => {
    if (!(await askForCamera())) return 'camera';
    if (kind === 'video' && videoNeedsMicrophone() && !(await askForMicrophone()))
      return 'microphone';
    return attachMedia(draftId, await pickFor(draftId, () => openCamera(kind)));
  });

export const addFromGallery = (draftId: string) =>
  withRoom(draftId, async () => {
    const picked = await pickFor(draftId, () =>
      openGallery(LIMITS.mediaItems - itemCount(draftId)),
    );
    return attachMedia(draftId, picked, await mediaFiles.freeBytes());
  });

/** For launch, and again for resuming a draft, since Android may deliver the shot a moment late. */
export function recoverShots() {
  const draftId = allDrafts().find((draft) => draft.awaitsShot)?.id ?? '';
  return tidy(takePendingShots().then((shots) => attachMedia(draftId, shots)));
}

/** The file stays until the draft is saved, so cancelling brings it back. */
export const removeMedia = (draftId: string, mediaId: string) =>
  dispatch(draftId, { type: 'removeMedia', mediaId });
