import { useVideoPlayer, VideoView } from 'expo-video';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, Panel, Row, Sheet, Touch, Txt } from '@/components/ui';
import { formatDuration } from '@/domain/media/media';
import type { MediaItem } from '@/domain/media/media.types';
import { useAction } from '@/hooks/useAction';
import { useMediaUri } from '@/hooks/useMediaUri';
import { usePlayback } from '@/services/media/audio';
import { corner, palettes } from '@/theme';

import { mediaName, MediaTile, Photo } from './MediaTile';

type PlayerProps = { uri: string; item: MediaItem };

function VideoPlayer({ uri }: PlayerProps) {
  const player = useVideoPlayer(uri);
  return <VideoView contentFit="contain" nativeControls player={player} style={styles.stage} />;
}

function AudioPlayer({ uri, item }: PlayerProps) {
  const { isPlaying, positionS, toggle } = usePlayback(uri);
  const { run, error } = useAction();
  return (
    <>
      <Txt
        isCentred
        variant="title"
      >{`${formatDuration(positionS)} / ${formatDuration(item.durationS ?? 0)}`}</Txt>
      {error && <Notice text={error} title="It cannot be played" tone="coral" />}
      <Button
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => void run(toggle)}
        variant="primary"
      />
    </>
  );
}

function Viewer({ item }: { item: MediaItem }) {
  const uri = useMediaUri(item.fileUri);
  if (uri === undefined) return null;
  if (uri === null)
    return <Notice text="The rest of the observation is whole." title="This file is missing" />;
  if (item.kind === 'video') return <VideoPlayer item={item} uri={uri} />;
  if (item.kind === 'audio') return <AudioPlayer item={item} uri={uri} />;
  return (
    <View style={styles.stage}>
      <Photo fit="contain" uri={uri} />
    </View>
  );
}

/** One item opens at a time, so there is never more than one player. */
export function MediaGallery({ items }: { items: MediaItem[] }) {
  const [openIndex, setOpenIndex] = useState(-1);
  const open = items[openIndex];
  return (
    <Panel title="Media">
      <Row wraps>
        {items.map((item, index) => (
          <Touch key={item.id} name={mediaName(item, index)} onPress={() => setOpenIndex(index)}>
            <MediaTile item={item} />
          </Touch>
        ))}
      </Row>
      {open && (
        <Sheet onClose={() => setOpenIndex(-1)} title={mediaName(open, openIndex)}>
          <Viewer item={open} />
        </Sheet>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  stage: {
    backgroundColor: palettes.dark.page,
    borderRadius: corner.md,
    height: 400,
    overflow: 'hidden',
    width: '100%',
  },
});
