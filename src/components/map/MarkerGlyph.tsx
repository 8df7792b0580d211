import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui';
import type { MapMarker } from '@/domain/map/map.types';
import { corner, space, TOUCH_PX } from '@/theme';

import { INKS } from './inks';

type MarkerGlyphProps = Pick<MapMarker, 'kind' | 'count' | 'isSelected'>;

/** Centred in a square the size of a fingertip. Target and observer differ in shape as well as colour. */
export function MarkerGlyph({ kind, count = 0, isSelected }: MarkerGlyphProps) {
  return (
    <View collapsable={false} style={styles.box}>
      <View style={[styles.glyph, styles[kind], isSelected && styles.selected]}>
        {kind === 'cluster' && (
          <Txt allowFontScaling={false} testID="fixed-size" tone="onAction" variant="label">
            {count < 1000 ? count : `${Math.round(count / 1000)}k`}
          </Txt>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', height: TOUCH_PX, justifyContent: 'center', width: TOUCH_PX },
  glyph: {
    alignItems: 'center',
    borderColor: INKS.rim,
    borderRadius: corner.round,
    borderWidth: 2,
    height: 18,
    justifyContent: 'center',
    minWidth: 18,
  },
  target: { backgroundColor: INKS.target, borderRadius: 3, transform: [{ rotate: '45deg' }] },
  selected: { borderColor: INKS.cluster, borderWidth: 3, height: 26, minWidth: 26 },
  observer: { backgroundColor: INKS.observer },
  me: {
    backgroundColor: INKS.rim,
    borderColor: INKS.observer,
    borderWidth: 5,
    height: 22,
    minWidth: 22,
  },
  cluster: { backgroundColor: INKS.cluster, height: 34, minWidth: 34, paddingHorizontal: space.xs },
});
