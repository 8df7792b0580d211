import { useIsFocused } from 'expo-router';
import { useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Badge, RoundButton, Stack } from '@/components/ui';
import type { MapScale } from '@/domain/bearing/assumptions';
import type { LatLon } from '@/domain/geo';
import { fitted, metresPerPx, zoomed } from '@/domain/map/camera';
import type { Framing, MapMarker, MapShapes, Size, Viewport } from '@/domain/map/map.types';
import { extentOf } from '@/domain/map/shapes';
import { useOffline } from '@/hooks/useOffline';
import { corner, PaletteContext, palettes, space } from '@/theme';

import { GridMap } from './GridMap';
import { INKS } from './inks';
import type { RendererProps } from './map.types';
import { tileMap } from './tileMap';

/** The camera fits the points whenever the key changes, and is the user's in between. */
export type Frame = Framing & { key: string };

type MapCanvasProps = MapShapes & {
  /** By default, all the shapes. While it is null, the map waits. */
  frame?: Frame | null;
  /** By default it fills its parent. */
  height?: number;
  isInteractive?: boolean;
  draggableId?: string;
  buttons?: ReactNode;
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
    onPick,
    onMarkerPress,
  } = props;
  const isFocused = useIsFocused();
  const isOffline = useOffline();
  const [usesTiles, setUsesTiles] = useState(tileMap.isAvailable);
  const [isMoving, setMoving] = useState(false);
  const [size, setSize] = useState<Size | null>(null);
  const [framed, setFramed] = useState<{ key: string; view: Viewport } | null>(null);

  const frame: Frame | null =
    props.frame === undefined
      ? {
          key: JSON.stringify([markers, areas, size]),
          points: extentOf(props),
        }
      : props.frame;
  if (size && frame && framed?.key !== frame.key) {
    const camera = fitted(frame.points, size);
    setFramed({ key: frame.key, view: { ...camera, zoom: frame.zoom ?? camera.zoom, ...size } });
  }
  const view = framed?.view;
  const onMove: RendererProps['onMove'] = (change) =>
    setFramed((from) => from && { ...from, view: { ...from.view, ...change(from.view) } });

  const reportView = useEffectEvent((settled: Viewport) => props.onViewChange?.(settled));
  // Before the paint, so that no frame shows the shapes of the view before.
  useLayoutEffect(() => {
    if (view && !isMoving) reportView(view);
  }, [view, isMoving]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden page reports no size.
    if (
      !layout.width ||
      !layout.height ||
      (layout.width === size?.width && layout.height === size.height)
    )
      return;
    const next = { width: layout.width, height: layout.height };
    setSize(next);
    onMove((from) => ({ ...from, ...next }));
  }

  const renderer: RendererProps | undefined = view && {
    ...{ view, markers, lines, areas, isInteractive, draggableId, onMove, onMarkerPress },
    onGesture: setMoving,
    onPick: (point) =>
      onPick?.(point, { metresPerPx: metresPerPx(view), hasTiles: usesTiles && !isOffline }),
  };

  return (
    <PaletteContext value={palettes.light}>
      <View
        onLayout={onLayout}
        style={[styles.canvas, height ? { height } : styles.filling]}
        testID="map"
      >
        {renderer &&
          (usesTiles ? (
            // Google hears from its map for as long as it is mounted.
            isFocused && <tileMap.Renderer {...renderer} onGiveUp={() => setUsesTiles(false)} />
          ) : (
            <GridMap {...renderer} />
          ))}
        {isOffline && isFocused && (
          <View role="alert" style={styles.banner}>
            <Badge label="Map offline" tone="amber" />
          </View>
        )}
        {isInteractive && (
          <Stack gap="sm" style={styles.buttons}>
            {buttons}
            <RoundButton
              icon="add"
              name="Zoom in"
              onPress={() => onMove((from) => zoomed(from, 1))}
            />
            <RoundButton
              icon="remove"
              name="Zoom out"
              onPress={() => onMove((from) => zoomed(from, -1))}
            />
          </Stack>
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  canvas: { backgroundColor: INKS.ground, borderRadius: corner.lg, overflow: 'hidden' },
  filling: { flex: 1, minHeight: 180 },
  banner: { alignSelf: 'center', pointerEvents: 'none', position: 'absolute', top: space.xl },
  buttons: { bottom: space.sm, position: 'absolute', right: space.sm },
});
