import { Fragment } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { pixelsIn } from '@/domain/map/camera';
import { LABEL_HEIGHT_PX } from '@/domain/map/markerLayout';
import { TOUCH_PX } from '@/theme';

import type { RendererProps } from './map.types';
import { MarkerGlyph, MarkerLabel } from './MarkerGlyph';

export function GridMarkers({ view, markers, onMarkerPress }: RendererProps) {
  const pixelOf = pixelsIn(view);
  return markers.map((marker) => {
    const { id, kind, name, label, isSelected, touchPx = TOUCH_PX } = marker;
    const { x, y } = pixelOf(marker.at);
    if (x < -TOUCH_PX || y < -TOUCH_PX || x > view.width + TOUCH_PX || y > view.height + TOUCH_PX)
      return null;
    const box = { left: x - touchPx / 2, top: y - touchPx / 2, width: touchPx, height: touchPx };
    const glyph = <MarkerGlyph count={marker.seqs?.length} isSelected={isSelected} kind={kind} />;
    return (
      <Fragment key={id}>
        {label && (
          <MarkerLabel
            label={label}
            name={name}
            style={[
              styles.label,
              { left: x + label.dx - label.width / 2, top: y + label.dy - LABEL_HEIGHT_PX / 2 },
            ]}
          />
        )}
        {onMarkerPress && kind !== 'me' ? (
          // Not the kit's Touch, whose least size would reach over the neighbours.
          <Pressable
            aria-label={name}
            onPress={() => onMarkerPress(marker)}
            role="button"
            style={({ pressed }) => [styles.marker, box, pressed && styles.pressed]}
          >
            {glyph}
          </Pressable>
        ) : (
          <View
            accessible
            aria-label={name}
            role="img"
            style={[styles.marker, box, styles.untouchable]}
          >
            {glyph}
          </View>
        )}
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center', position: 'absolute' },
  label: { position: 'absolute' },
  pressed: { opacity: 0.6 },
  untouchable: { pointerEvents: 'none' },
});
