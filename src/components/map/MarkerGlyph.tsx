import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Txt } from '@/components/ui';
import type { MapLabel, MapMarker } from '@/domain/map/map.types';
import { GLYPH_PX, LABEL_HEIGHT_PX } from '@/domain/map/markerLayout';
import { corner, usePalette } from '@/theme';

type MarkerGlyphProps = Pick<MapMarker, 'kind' | 'isSelected'> & { count?: number };

/** Target and observer differ in shape as well as colour. */
export function MarkerGlyph({ kind, count = 0, isSelected }: MarkerGlyphProps) {
  const { blue, card, coral, text } = usePalette();
  const backgroundColor = { target: coral, observer: blue, cluster: text, me: card }[kind];
  const borderColor = isSelected ? text : kind === 'me' ? blue : card;
  return (
    <View
      style={[
        styles.glyph,
        styles[kind],
        isSelected && styles.selected,
        { backgroundColor, borderColor },
      ]}
    >
      {kind === 'cluster' && (
        <Txt allowFontScaling={false} style={{ color: card }} testID="fixed-size" variant="label">
          {count < 1000 ? count : `${Math.round(count / 1000)}k`}
        </Txt>
      )}
    </View>
  );
}

type MarkerLabelProps = { name: string; label: MapLabel; style?: StyleProp<ViewStyle> };

/** For the eye only: the marker itself has the name for a screen reader. */
export function MarkerLabel({ name, label: { dx, width }, style }: MarkerLabelProps) {
  const alignItems = dx > 0 ? 'flex-start' : dx < 0 ? 'flex-end' : 'center';
  return (
    <View aria-hidden style={[styles.label, { alignItems, width }, style]}>
      <Txt
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.plate, { backgroundColor: usePalette().card }]}
        testID="fixed-size"
        variant="label"
      >
        {name}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: {
    alignItems: 'center',
    borderRadius: corner.round,
    borderWidth: 2,
    height: 18,
    justifyContent: 'center',
    minWidth: 18,
  },
  target: { borderRadius: 3, transform: [{ rotate: '45deg' }] },
  selected: { borderWidth: 3, height: 26, minWidth: 26 },
  observer: {},
  me: { borderWidth: 5, height: 22, minWidth: 22 },
  cluster: { borderWidth: 1, height: GLYPH_PX, minWidth: GLYPH_PX, paddingHorizontal: 3 },
  label: { height: LABEL_HEIGHT_PX, justifyContent: 'center', pointerEvents: 'none' },
  plate: { borderRadius: 4, maxWidth: '100%', overflow: 'hidden', paddingHorizontal: 4 },
});
