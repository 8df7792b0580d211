import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Meter, Notice, SideBySide, Txt } from '@/components/ui';
import { formatPlayTime } from '@/domain/media/media';
import type { MediaItem } from '@/domain/media/media.types';
import { useAction } from '@/hooks/useAction';
import { useMediaUri } from '@/hooks/useMediaUri';
import { usePlayback } from '@/services/media/playback';
import { corner, palettes } from '@/theme';

import { Photo } from './MediaTile';

type ViewProps = { uri: string; item: MediaItem };

/** From this length on, winding goes by minutes. */
const LONG_AUDIO_S = 300;

function Unreadable({ title }: { title: string }) {
  return (
    <Notice
      text="The file is damaged, or in a format that this device cannot read. It is kept, and an export includes it."
      title={title}
    />
  );
}

function PhotoView({ uri }: ViewProps) {
  const [isBroken, setBroken] = useState(false);
  if (isBroken) return <Unreadable title="This photo cannot be shown" />;
  return (
    <View style={styles.stage}>
      <Photo fit="contain" onError={() => setBroken(true)} uri={uri} />
    </View>
  );
}

function VideoPlayer({ uri }: ViewProps) {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status === 'error') return <Unreadable title="This video cannot be played" />;
  return <VideoView contentFit="contain" nativeControls player={player} style={styles.stage} />;
}

function AudioPlayer({ uri, item }: ViewProps) {
  const durationS = item.durationS ?? 0;
  const { isPlaying, isBroken, positionS, toggle, wind } = usePlayback(uri, durationS);
  const { run, error } = useAction();
  if (isBroken) return <Unreadable title="This recording cannot be played" />;
  const [stepS, step] = durationS < LONG_AUDIO_S ? [10, '10 s'] : [60, '1 min'];
  return (
    <>
      <Txt isCentred variant="title">
        {`${formatPlayTime(positionS)} / ${formatPlayTime(durationS)}`}
      </Txt>
      <Meter name="Played so far" fraction={Math.min(1, positionS / durationS || 0)} />
      {error && <Notice text={error} title="It cannot be played now" tone="coral" />}
      <SideBySide>
        <Button
          icon="play-back"
          label={`Back ${step}`}
          onPress={() => void run(() => wind(-stepS))}
        />
        <Button
          icon="play-forward"
          label={`Forward ${step}`}
          onPress={() => void run(() => wind(stepS))}
        />
      </SideBySide>
      <Button
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => void run(toggle)}
        variant="primary"
      />
    </>
  );
}

const VIEWS = { photo: PhotoView, video: VideoPlayer, audio: AudioPlayer };

export function MediaViewer({ item }: { item: MediaItem }) {
  const uri = useMediaUri(item.fileUri);
  if (uri === undefined) return null;
  if (uri === null)
    return <Notice text="The rest of the observation is whole." title="This file is missing" />;
  const Content = VIEWS[item.kind];
  return <Content item={item} uri={uri} />;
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
