import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touch } from '@/components/ui';
import { panned, toPixel, toPoint, zoomed } from '@/domain/map/camera';
import type { Pixel } from '@/domain/map/map.types';
import { TOUCH_PX } from '@/theme';

import { GridDrawing } from './GridDrawing';
import type { RendererProps } from './map.types';
import { MarkerGlyph } from './MarkerGlyph';

function Markers({ view, markers, onMarkerPress }: RendererProps) {
  return markers.map((marker) => {
    const { x, y } = toPixel(view, marker.at);
    if (x < -TOUCH_PX || y < -TOUCH_PX || x > view.width + TOUCH_PX || y > view.height + TOUCH_PX)
      return null;
    const spot = { position: 'absolute', left: x - TOUCH_PX / 2, top: y - TOUCH_PX / 2 } as const;
    const glyph = <MarkerGlyph {...marker} />;
    return onMarkerPress && (marker.kind === 'target' || marker.kind === 'cluster') ? (
      <Touch key={marker.id} name={marker.name} onPress={() => onMarkerPress(marker)} style={spot}>
        {glyph}
      </Touch>
    ) : (
      <View
        accessible
        aria-label={marker.name}
        key={marker.id}
        role="img"
        style={[spot, styles.untouchable]}
      >
        {glyph}
      </View>
    );
  });
}

/** The app's own map, which needs no key and no network. */
export function GridMap(props: RendererProps) {
  const { view, markers, lines, areas, isInteractive, draggableId, onMove, onGesture, onPick } =
    props;
  const [isDragging, setDragging] = useState(false);
  const drawing = <GridDrawing areas={areas} lines={lines} view={view} />;
  if (!isInteractive) {
    return (
      <>
        {drawing}
        <Markers {...props} />
      </>
    );
  }

  function isOnDraggable({ x, y }: Pixel) {
    const marker = markers.find(({ id }) => id === draggableId);
    const spot = marker && toPixel(view, marker.at);
    return spot !== undefined && Math.hypot(spot.x - x, spot.y - y) <= TOUCH_PX * 0.75;
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    // Sooner than a surrounding scroll view would claim the touch.
    .minDistance(5)
    .averageTouches(true)
    .onBegin((event) => setDragging(isOnDraggable(event)))
    .onStart(() => onGesture(true))
    .onChange((event) =>
      isDragging
        ? onPick?.(toPoint(view, event))
        : onMove((from) => panned(from, event.changeX, event.changeY)),
    )
    .onEnd(() => onGesture(false));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => onGesture(true))
    .onChange(({ scaleChange, focalX, focalY }) =>
      onMove((from) => zoomed(from, Math.log2(scaleChange), { x: focalX, y: focalY })),
    )
    .onEnd(() => onGesture(false));
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(5)
    .onStart((event) => onPick?.(toPoint(view, event)));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={tap}>
          <View collapsable={false}>{drawing}</View>
        </GestureDetector>
        <Markers {...props} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
