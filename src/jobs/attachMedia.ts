import { addPendingDeletion } from '@/data/repositories/pendingDeletions';
import { messageOf } from '@/domain/errors';
import { formatOf, KIND_NAMES, obstacleToAdding } from '@/domain/media/media';
import type { CapturedMedia, MediaNotice } from '@/domain/media/media.types';
import { mediaFiles } from '@/services/files/mediaFiles';
import { newUuid } from '@/services/ids';
import { draftOf } from '@/store/draftStore';
import type { MediaWork } from '@/store/mediaStore';

import { dispatch } from './dispatch';
import { mirrorDrafts } from './draftMirror';
import { workOn, type DraftWork } from './draftWork';
import { sparing } from './sweep';

export type MediaPermission = 'camera' | 'microphone';

export const itemCount = (draftId: string) => draftOf(draftId)?.media.length ?? 0;

export const setNotices = (draftId: string, notices: MediaNotice[]) =>
  dispatch(draftId, { type: 'noteMedia', notices });

export function notify({ draftId, gone }: DraftWork, text: string, isLoss: boolean) {
  const notices = draftOf(draftId)?.mediaNotices ?? [];
  if (!gone.aborted && !notices.some((notice) => notice.text === text))
    setNotices(draftId, [...notices, { text, isLoss }]);
}

/** Items are ordered by it, so no two of a draft may share one. */
function nextStamp(draftId: string) {
  const { media = [], removedMedia = [] } = draftOf(draftId) ?? {};
  const after = [...media, ...removedMedia].map((item) => Date.parse(item.createdAt) + 1);
  return new Date(Math.max(Date.now(), ...after)).toISOString();
}

async function moveIn({ draftId, gone }: DraftWork, captured: CapturedMedia) {
  const id = newUuid();
  const { extension, mimeType } = formatOf(captured);
  const fileUri = `media/${id}.${extension}`;
  await sparing(fileUri, async () => {
    // Listed first: until a save takes it off the list, the file goes when its draft does.
    await addPendingDeletion(fileUri);
    const sizeBytes = await mediaFiles.adopt(captured.uri, fileUri);
    if (!sizeBytes) throw new Error('The file is empty.');
    if (gone.aborted) return;
    const { kind, durationS } = captured;
    const file = { fileUri, mimeType, sizeBytes, createdAt: nextStamp(draftId) };
    const item = { id, observationId: draftId, kind, durationS, ...file };
    dispatch(draftId, { type: 'addMedia', item });
  });
  await mirrorDrafts();
}

/** Each item ends on the work's draft, or the draft says why not. Resolves to whether all did. */
export async function attach(
  work: DraftWork,
  items: CapturedMedia[],
  refusalOf: (item: CapturedMedia) => string | null = () => null,
): Promise<boolean> {
  let added = 0;
  for (const item of items) {
    const refusal = obstacleToAdding(itemCount(work.draftId), null) ?? refusalOf(item);
    if (refusal) notify(work, refusal, true);
    try {
      if (refusal || work.gone.aborted) await mediaFiles.dropCaptured(item.uri);
      else await moveIn(work, item).then(() => added++);
    } catch (error) {
      notify(work, `${KIND_NAMES[item.kind]} could not be added. ${messageOf(error)}`, true);
    }
  }
  return added === items.length;
}

/** Runs a way of adding media if there is room. Resolves to the permission that was denied, if any. */
export const addMedia = (
  draftId: string,
  first: MediaWork,
  add: (work: DraftWork) => Promise<MediaPermission | void>,
) =>
  workOn(draftId, first, async (work) => {
    setNotices(draftId, []);
    try {
      const obstacle = obstacleToAdding(itemCount(draftId), await mediaFiles.freeBytes());
      return obstacle ? notify(work, obstacle, true) : await add(work);
    } catch (error) {
      return notify(work, `Nothing was added. ${messageOf(error)}`, true);
    }
  });
