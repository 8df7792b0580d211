import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon, Txt } from '@/components/ui';
import { formatDuration, KIND_NAMES } from '@/domain/media/media';
import type { MediaItem } from '@/domain/media/media.types';
import { useMediaUri } from '@/hooks/useMediaUri';
import { corner, palettes } from '@/theme';

const ICONS = { photo: 'image-outline', video: 'videocam-outline', audio: 'mic-outline' } as const;

export const mediaName = ({ kind, durationS }: MediaItem, index: number) =>
  `${KIND_NAMES[kind]} ${index + 1}${durationS === null ? '' : `, ${formatDuration(durationS)}`}`;

type PhotoProps = { uri: string; fit: 'cover' | 'contain' };

/** The disk cache would keep copies of deleted photos. */
export function Photo({ uri, fit }: PhotoProps) {
  return (
    <Image
      accessibilityLabel="Photo"
      cachePolicy="memory"
      contentFit={fit}
      source={{ uri }}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function MediaTile({ item }: { item: MediaItem }) {
  const uri = useMediaUri(item.fileUri);
  const isMissing = uri === null;
  return (
    <View style={styles.tile}>
      {item.kind === 'photo' && uri ? (
        <Photo fit="cover" uri={uri} />
      ) : (
        <>
          <Icon
            name={isMissing ? 'alert-circle-outline' : ICONS[item.kind]}
            size={28}
            tone={isMissing ? 'amber' : 'blue'}
          />
          <Txt variant="label">
            {isMissing
              ? 'Missing'
              : item.durationS === null
                ? KIND_NAMES[item.kind]
                : formatDuration(item.durationS)}
          </Txt>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    backgroundColor: palettes.light.well,
    borderRadius: corner.md,
    height: 88,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 88,
  },
});
