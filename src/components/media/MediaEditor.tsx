import { Notice, RoundButton, Row, Stack } from '@/components/ui';
import type { Draft } from '@/domain/draft/draft.types';
import { removeMedia, restoreMedia } from '@/jobs/media';
import { useMediaWork, usesMicrophone } from '@/store/mediaStore';

import { AddButtons } from './AddButtons';
import { OpeningTile } from './MediaGallery';
import { MediaNotices } from './MediaStatus';
import { mediaName, MediaTile } from './MediaTile';

export function MediaEditor({
  draft: { id, media, removedMedia, mediaNotices },
}: {
  draft: Draft;
}) {
  const work = useMediaWork(id);
  const doing = work?.doing;
  // A removed item keeps its place, so that no other bin moves under the finger.
  const all = [...media, ...removedMedia].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  return (
    <Stack aria-label="Media" gap="sm" role="group">
      <AddButtons draftId={id} isBusy={doing !== undefined} />
      <MediaNotices notices={mediaNotices} />
      {all.length > 0 && (
        <Row wraps>
          {all.map((item, index) => {
            const name = mediaName(item, index);
            const isRemoved = removedMedia.includes(item);
            return (
              <Stack gap="xs" key={item.id}>
                {isRemoved ? (
                  <MediaTile isRemoved item={item} />
                ) : (
                  // A player would end the recording, and hide that the microphone is on.
                  <OpeningTile disabled={usesMicrophone(work)} item={item} name={name} />
                )}
                {isRemoved ? (
                  // Media that is still being added may need the last free slot.
                  <RoundButton
                    disabled={doing !== undefined}
                    icon="arrow-undo"
                    name={`Put back ${name}`}
                    onPress={() => restoreMedia(id, item.id)}
                    undoes
                  />
                ) : (
                  <RoundButton
                    disabled={doing === 'saving'}
                    icon="trash-outline"
                    name={`Remove ${name}`}
                    onPress={() => removeMedia(id, item.id)}
                    undoes
                  />
                )}
              </Stack>
            );
          })}
        </Row>
      )}
      {doing === 'adding' && <Notice title="Adding media…" tone="blue" />}
    </Stack>
  );
}
