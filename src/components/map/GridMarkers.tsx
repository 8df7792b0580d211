import { memo, startTransition, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { isInView, pixelsIn } from '@/domain/map/camera';
import { LABEL_HEIGHT_PX } from '@/domain/map/markerLayout';
import { corner, TOUCH_PX, usePalette } from '@/theme';

import type { RendererProps } from './map.types';
import { MarkerLabel } from './MarkerGlyph';

type MarkersProps = Pick<RendererProps, 'view' | 'markers' | 'onMarkerPress'>;

/** Invisible touch areas over the drawn markers, for fingers and screen readers. */
const TouchAreas = memo(function TouchAreas({ view, markers, onMarkerPress }: MarkersProps) {
  const pressedLook = { backgroundColor: usePalette().outline, opacity: 0.4 };
  const pixelOf = pixelsIn(view);
  return markers.map((marker) => {
    const { id, at, kind, name, touchPx = TOUCH_PX } = marker;
    if (!isInView(view, at, TOUCH_PX)) return null;
    const { x, y } = pixelOf(at);
    const box = { left: x - touchPx / 2, top: y - touchPx / 2, width: touchPx, height: touchPx };
    return onMarkerPress && kind !== 'me' ? (
      // Not the kit's Touch, whose least size would reach over the neighbours.
      <Pressable
        aria-label={name}
        key={id}
        onPress={() => onMarkerPress(marker)}
        role="button"
        style={({ pressed }) => [styles.placed, box, pressed && [styles.round, pressedLook]]}
      />
    ) : (
      <View
        accessible
        aria-label={name}
        key={id}
        role="img"
        style={[styles.placed, box, styles.untouchable]}
      />
    );
  });
});

/** The markers' names and touch areas. The areas can be hundreds, so no frame waits for them. */
export function GridMarkers(props: MarkersProps) {
  const { view, markers, onMarkerPress } = props;
  const [lagging, setLagging] = useState(props);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setLagging(props)));
    return () => cancelAnimationFrame(frame);
  }, [props]);
  const pixelOf = pixelsIn(view);
  return (
    <>
      {markers.map((marker) => {
        const { id, at, name, label } = marker;
        if (!label) return null;
        const { x, y } = pixelOf(at);
        const spot = {
          left: x + label.dx - label.width / 2,
          top: y + label.dy - LABEL_HEIGHT_PX / 2,
        };
        return (
          <Pressable
            accessible={false}
            aria-hidden
            key={id}
            onPress={() => onMarkerPress?.(marker)}
            style={[styles.placed, spot]}
            tabIndex={-1}
          >
            <MarkerLabel label={label} name={name} />
          </Pressable>
        );
      })}
      <TouchAreas {...lagging} />
    </>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  round: { borderRadius: corner.round },
  untouchable: { pointerEvents: 'none' },
});
