import { LIMITS } from '@/config/limits';
import { lengthFault, longShotNotice, obstacleToAdding } from '@/domain/media/media';
import type { CapturedMedia } from '@/domain/media/media.types';
import { mediaFiles } from '@/services/files/mediaFiles';
import { askForMicrophone } from '@/services/media/audio';
import {
  askForCamera,
  openCamera,
  openGallery,
  takePendingShots,
  videoNeedsMicrophone,
} from '@/services/media/picker';
import { allDrafts } from '@/store/draftStore';

import { addMedia, attach, itemCount, notify, setNotices } from './attachMedia';
import { dispatch } from './dispatch';
import { mirrorDrafts } from './draftMirror';
import { workOn, type DraftWork } from './draftWork';
import { ignoreFailure } from './locks';

const CUT_SHORT = 'The app was closed while media was being added. Check that all of it is here.';
const ADDING = { doing: 'adding' } as const;

const stopAwaiting = ({ draftId, gone }: DraftWork) =>
  gone.aborted || dispatch(draftId, { type: 'awaitShot', isAwaited: false });

/** The system may end the app before the last item is in, so the draft is stored as the one that waits. */
async function whileAwaiting(work: DraftWork, pickAndAttach: () => Promise<unknown>) {
  for (const { id, awaitsShot } of allDrafts())
    if (awaitsShot !== (id === work.draftId))
      dispatch(id, { type: 'awaitShot', isAwaited: !awaitsShot });
  await mirrorDrafts();
  if (!work.gone.aborted) await pickAndAttach().finally(() => stopAwaiting(work));
}

/** A shot cannot be taken again, so neither its length nor the free space refuses it. */
async function attachShots(work: DraftWork, shots: CapturedMedia[]) {
  for (const shot of shots) {
    const notice = longShotNotice(shot);
    if ((await attach(work, [shot])) && notice) notify(work, notice, false);
  }
}

export const addFromCamera = (draftId: string, kind: 'photo' | 'video') =>
  addMedia(draftId, ADDING, async (work) => {
    if (!(await askForCamera())) return 'camera';
    if (kind === 'video' && videoNeedsMicrophone() && !(await askForMicrophone()))
      return 'microphone';
    return whileAwaiting(work, async () => attachShots(work, await openCamera(kind)));
  });

export const addFromGallery = (draftId: string) =>
  addMedia(draftId, ADDING, (work) =>
    whileAwaiting(work, async () => {
      const picked = await openGallery(LIMITS.mediaItems - itemCount(draftId));
      const shortage = obstacleToAdding(0, await mediaFiles.freeBytes());
      await attach(work, picked, (item) => shortage ?? lengthFault(item));
    }),
  );

/** For launch, and again for resuming a draft, since Android may deliver the shot a moment late. */
export function recoverShots() {
  const draftId = allDrafts().find((draft) => draft.awaitsShot)?.id ?? '';
  return ignoreFailure(
    workOn(draftId, ADDING, async (work) => {
      const shots = await takePendingShots();
      if (shots.length === 0) return notify(work, CUT_SHORT, true);
      setNotices(draftId, []);
      await attachShots(work, shots);
      stopAwaiting(work);
    }),
  );
}

/** The file stays until the draft is saved, so it can be put back. */
export function removeMedia(draftId: string, mediaId: string) {
  setNotices(draftId, []);
  dispatch(draftId, { type: 'removeMedia', mediaId });
}

export function restoreMedia(draftId: string, mediaId: string) {
  const obstacle = obstacleToAdding(itemCount(draftId), null);
  if (obstacle) setNotices(draftId, [{ text: obstacle, isLoss: true }]);
  else dispatch(draftId, { type: 'restoreMedia', mediaId });
}
