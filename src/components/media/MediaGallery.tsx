import { useState, type ReactNode } from 'react';

import { Panel, Row, Sheet, Stack, Touch } from '@/components/ui';
import type { MediaItem } from '@/domain/media/media.types';

import { mediaName, MediaTile } from './MediaTile';
import { MediaViewer } from './MediaViewer';

type MediaTilesProps = {
  items: MediaItem[];
  disabled?: boolean;
  below?(item: MediaItem, name: string): ReactNode;
};

/** One item opens at a time, so there is never more than one player. */
export function MediaTiles({ items, disabled, below }: MediaTilesProps) {
  const [openId, setOpenId] = useState<string | null>(null);
  const open = items.find((item) => item.id === openId);
  return (
    <>
      <Row wraps>
        {items.map((item, index) => (
          <Stack gap="xs" key={item.id}>
            <Touch
              disabled={disabled}
              name={mediaName(item, index)}
              onPress={() => setOpenId(item.id)}
            >
              <MediaTile item={item} />
            </Touch>
            {below?.(item, mediaName(item, index))}
          </Stack>
        ))}
      </Row>
      {open && (
        <Sheet onClose={() => setOpenId(null)} title={mediaName(open, items.indexOf(open))}>
          <MediaViewer item={open} />
        </Sheet>
      )}
    </>
  );
}

export function MediaGallery({ items }: { items: MediaItem[] }) {
  return (
    <Panel title="Media">
      <MediaTiles items={items} />
    </Panel>
  );
}
