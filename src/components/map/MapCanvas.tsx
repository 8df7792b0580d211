import { useIsFocused } from 'expo-router';
import { useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, RoundButton, Stack } from '@/components/ui';
import type { MapScale } from '@/domain/bearing/assumptions';
import type { LatLon } from '@/domain/geo';
import { BUTTONS_PX, metresPerPx, zoomed } from '@/domain/map/camera';
import type { MapMarker, MapShapes, Viewport } from '@/domain/map/map.types';
import { extentOf } from '@/domain/map/shapes';
import { useOffline } from '@/hooks/useOffline';
import { corner, PaletteContext, palettes, space, useSystemScheme } from '@/theme';

import { GridMap } from './GridMap';
import { LayerButton } from './LayerButton';
import type { RendererProps } from './map.types';
import { tileMap } from './tileMap';
import { useCamera, type Frame } from './useCamera';

type MapCanvasProps = MapShapes & {
  /** By default, all the shapes. While it is null, the map waits. */
  frame?: Frame | null;
  /** By default it fills its parent. */
  height?: number;
  isInteractive?: boolean;
  draggableId?: string;
  buttons?: ReactNode;
  /** Floats over the top, so that it does not change the view. */
  notice?: ReactNode;
  /** Stands under the map, which shrinks for it. */
  callout?: ReactNode;
  onPick?(point: LatLon, scale: MapScale): void;
  onMarkerPress?(marker: MapMarker): void;
  onViewChange?(view: Viewport): void;
};

/** The one map: Google's where the build has a key and it starts, the app's own grid otherwise. */
export function MapCanvas(props: MapCanvasProps) {
  const {
    markers,
    lines = [],
    areas = [],
    height,
    isInteractive = false,
    draggableId,
    buttons,
    notice,
    callout,
    onPick,
    onMarkerPress,
  } = props;
  // Also inside the dark steps: by day a light map is easier to read.
  const palette = palettes[useSystemScheme()];
  const isFocused = useIsFocused();
  const isOffline = useOffline();
  const [usesTiles, setUsesTiles] = useState(tileMap.isAvailable);
  const [isMoving, setMoving] = useState(false);
  const frame =
    props.frame === undefined
      ? { key: 'shapes', points: extentOf(props), keepsFitting: true }
      : props.frame;
  const { view, move, resize } = useCamera(frame, markers.find(({ isSelected }) => isSelected)?.at);

  // The layout event comes two frames later, and the records would first be read for the old size.
  const canvas = useRef<View>(null);
  const hasCallout = Boolean(callout);
  const measure = useEffectEvent(() => {
    if (canvas.current) resize(canvas.current.getBoundingClientRect());
  });
  useLayoutEffect(() => {
    if (hasCallout) measure();
  }, [hasCallout]);

  const settledView = view && !isMoving && JSON.stringify(view);
  const reportView = useEffectEvent(() => view && props.onViewChange?.(view));
  useLayoutEffect(() => {
    if (settledView) reportView();
  }, [settledView]);

  const renderer: RendererProps | null = view && {
    ...{ view, markers, lines, areas, isInteractive, draggableId, onMarkerPress },
    onMove: move,
    onGesture: setMoving,
    onPick: (point) =>
      onPick?.(point, { metresPerPx: metresPerPx(view), hasTiles: usesTiles && !isOffline }),
  };

  return (
    <PaletteContext value={palette}>
      <View
        onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
        ref={canvas}
        style={[
          styles.canvas,
          height ? { height } : styles.filling,
          { backgroundColor: palette.well },
        ]}
        testID="map"
      >
        {renderer &&
          (usesTiles ? (
            // Google's map sends data for as long as it is mounted, so it is mounted only in front.
            isFocused && <tileMap.Renderer {...renderer} onGiveUp={() => setUsesTiles(false)} />
          ) : (
            <GridMap {...renderer} />
          ))}
        <Stack gap="sm" style={styles.notices}>
          {isOffline && isFocused && (
            <View role="alert" style={styles.banner}>
              <Badge label="Map offline" tone="amber" />
            </View>
          )}
          {notice}
        </Stack>
        {isInteractive && (
          <Stack gap="sm" style={styles.buttons}>
            {usesTiles && <LayerButton />}
            {buttons}
            <RoundButton
              icon="add"
              name="Zoom in"
              onPress={() => move((from) => zoomed(from, 1))}
            />
            <RoundButton
              icon="remove"
              name="Zoom out"
              onPress={() => move((from) => zoomed(from, -1))}
            />
          </Stack>
        )}
      </View>
      {callout}
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  canvas: { borderRadius: corner.lg, overflow: 'hidden' },
  filling: { flex: 1, minHeight: 180 },
  notices: {
    left: space.sm,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: BUTTONS_PX.width + space.sm,
    top: space.xl,
  },
  banner: { alignSelf: 'center', pointerEvents: 'none' },
  buttons: { bottom: space.sm, position: 'absolute', right: space.sm },
});
