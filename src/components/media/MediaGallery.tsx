import { useState } from 'react';

import { Panel, Row, Sheet, Touch } from '@/components/ui';
import type { MediaItem } from '@/domain/media/media.types';

import { mediaName, MediaTile } from './MediaTile';
import { MediaViewer } from './MediaViewer';

type OpeningTileProps = { item: MediaItem; name: string; disabled?: boolean };

/** Its sheet covers the other tiles, so there is never more than one player. */
export function OpeningTile({ item, name, disabled }: OpeningTileProps) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touch disabled={disabled} name={name} onPress={() => setOpen(true)}>
        <MediaTile item={item} />
      </Touch>
      {isOpen && (
        <Sheet onClose={() => setOpen(false)} title={name}>
          <MediaViewer item={item} />
        </Sheet>
      )}
    </>
  );
}

export function MediaGallery({ items }: { items: MediaItem[] }) {
  return (
    <Panel title="Media">
      <Row wraps>
        {items.map((item, index) => (
          <OpeningTile item={item} key={item.id} name={mediaName(item, index)} />
        ))}
      </Row>
    </Panel>
  );
}
