import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { panned, toPixel, toPoint, zoomed } from '@/domain/map/camera';
import type { Pixel } from '@/domain/map/map.types';
import { TOUCH_PX } from '@/theme';

import { GridDrawing } from './GridDrawing';
import { GridMarkers } from './GridMarkers';
import type { RendererProps } from './map.types';

/** The app's own map, which needs no key and no network. */
export function GridMap(props: RendererProps) {
  const { view, markers, lines, areas, isInteractive, draggableId, onMove, onGesture, onPick } =
    props;
  const [isDragging, setDragging] = useState(false);
  const drawing = <GridDrawing areas={areas} lines={lines} markers={markers} view={view} />;
  if (!isInteractive) {
    return (
      <>
        {drawing}
        <GridMarkers {...props} />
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
        <GridMarkers {...props} />
      </View>
    </GestureDetector>
  );
}
