import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui';
import type { MapLabel, MapMarker } from '@/domain/map/map.types';
import { LABEL_HEIGHT_PX } from '@/domain/map/markerLayout';
import { corner, usePalette } from '@/theme';

import { figureOf, glyphOf } from './inks';

/** A marker as views, for Google's map to take a picture of. */
export function MarkerGlyph({ marker }: { marker: MapMarker }) {
  const { size, fill, rim, rimWidth } = glyphOf(marker, usePalette());
  const look = {
    backgroundColor: fill,
    borderColor: rim,
    borderWidth: rimWidth,
    height: size,
    minWidth: size,
  };
  return (
    <View style={[styles.glyph, look, marker.kind === 'target' && styles.diamond]}>
      {figureOf(marker) !== '' && (
        <Txt allowFontScaling={false} style={[styles.count, { color: rim }]} variant="label">
          {figureOf(marker)}
        </Txt>
      )}
    </View>
  );
}

type MarkerLabelProps = { name: string; label: MapLabel };

/** For the eye only: the marker itself has the name for a screen reader. */
export function MarkerLabel({ name, label: { dx, width } }: MarkerLabelProps) {
  const alignItems = dx > 0 ? 'flex-start' : dx < 0 ? 'flex-end' : 'center';
  return (
    <View aria-hidden style={[styles.label, { alignItems, width }]}>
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
  glyph: { alignItems: 'center', borderRadius: corner.round, justifyContent: 'center' },
  diamond: { borderRadius: 3, transform: [{ rotate: '45deg' }] },
  count: { paddingHorizontal: 3 },
  label: { height: LABEL_HEIGHT_PX, justifyContent: 'center' },
  plate: { borderRadius: 4, maxWidth: '100%', overflow: 'hidden', paddingHorizontal: 4 },
});
