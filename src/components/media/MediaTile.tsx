import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Txt } from '@/components/ui';
import { formatPlayTime, KIND_NAMES } from '@/domain/media/media';
import type { MediaItem } from '@/domain/media/media.types';
import { useMediaUri } from '@/hooks/useMediaUri';
import { corner, usePalette } from '@/theme';

const ICONS = { photo: 'image-outline', video: 'videocam-outline', audio: 'mic-outline' } as const;

export const mediaName = ({ kind, durationS }: MediaItem, index: number) =>
  `${KIND_NAMES[kind]} ${index + 1}${durationS === null ? '' : `, ${formatPlayTime(durationS)}`}`;

type PhotoProps = { uri: string; fit: 'cover' | 'contain'; onError(): void };

/** The disk cache would keep copies of deleted photos. */
export function Photo({ uri, fit, onError }: PhotoProps) {
  return (
    <Image
      accessibilityLabel="Photo"
      cachePolicy="memory"
      contentFit={fit}
      onError={onError}
      source={{ uri }}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function MediaTile({ item, isRemoved }: { item: MediaItem; isRemoved?: boolean }) {
  const uri = useMediaUri(item.fileUri);
  const [isBroken, setBroken] = useState(false);
  const fault = isRemoved ? 'Removed' : uri === null ? 'Missing' : isBroken ? 'No preview' : null;
  const caption = item.durationS === null ? KIND_NAMES[item.kind] : formatPlayTime(item.durationS);
  return (
    <View style={[styles.tile, { backgroundColor: usePalette().well }]}>
      {item.kind === 'photo' && uri && !fault ? (
        <Photo fit="cover" onError={() => setBroken(true)} uri={uri} />
      ) : (
        <>
          <Icon
            name={fault && !isRemoved ? 'alert-circle-outline' : ICONS[item.kind]}
            size={28}
            tone={fault ? 'amber' : 'blue'}
          />
          <Txt isCentred variant="label">
            {fault ?? caption}
          </Txt>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: corner.md,
    height: 88,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 88,
  },
});
