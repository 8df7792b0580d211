import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { Marker, Polygon, Polyline, type LatLng } from 'react-native-maps';

import type { LatLon } from '@/domain/geo';
import { metresPerPx } from '@/domain/map/camera';
import type { MapLabel, Viewport } from '@/domain/map/map.types';
import { LABEL_HEIGHT_PX } from '@/domain/map/markerLayout';
import { TOUCH_PX, usePalette } from '@/theme';

import { areaFill, figureOf, strokeOf } from './inks';
import type { RendererProps } from './map.types';
import { MarkerGlyph, MarkerLabel } from './MarkerGlyph';

const CENTRE = { x: 0.5, y: 0.5 };
/** Shorter dashes would cut a 50 km ray into too many pieces. */
const MIN_DASH_M = 20;

export const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });
export const toLatLon = ({ latitude, longitude }: LatLng): LatLon => ({
  lat: latitude,
  lon: longitude,
});

/** iOS measures dashes in metres on the ground, Android in the screen's own pixels. */
const dashLength = (px: number, view: Viewport) =>
  Platform.OS === 'ios' ? Math.max(MIN_DASH_M, px * metresPerPx(view)) : px * PixelRatio.get();

/** An anchor must lie within the picture, so the picture reaches from the label to its marker. */
function labelFrame({ dx, dy, width }: MapLabel) {
  const sideOf = (offset: number, size: number) => (offset ? Math.abs(offset) + size / 2 : size);
  const anchorOf = (offset: number) => (1 - Math.sign(offset)) / 2;
  return {
    anchor: { x: anchorOf(dx), y: anchorOf(dy) },
    style: {
      width: sideOf(dx, width),
      height: sideOf(dy, LABEL_HEIGHT_PX),
      alignItems: dx > 0 ? 'flex-end' : 'flex-start',
      justifyContent: dy > 0 ? 'flex-end' : 'flex-start',
    } as const,
  };
}

/** Google draws a marker once, as a picture, so a new look needs a new key. */
export function TileShapes(props: RendererProps) {
  const { view, markers, lines, areas, draggableId, onPick, onMarkerPress } = props;
  const palette = usePalette();
  return [
    ...areas.map(({ id, points }) => (
      <Polygon
        coordinates={points.map(toLatLng)}
        fillColor={areaFill(palette)}
        geodesic
        key={id}
        strokeColor={palette.coral}
      />
    )),
    ...lines.map((line) => {
      const { color, width, dashes } = strokeOf(line, palette);
      return (
        <Polyline
          coordinates={line.points.map(toLatLng)}
          geodesic
          // Dashes, once set, cannot be taken off.
          key={`${line.id} ${line.kind}`}
          lineDashPattern={dashes?.map((px) => dashLength(px, view))}
          strokeColor={color}
          strokeWidth={width}
        />
      );
    }),
    ...markers.flatMap((marker) => {
      const { id, at, name, label } = marker;
      if (!label) return [];
      const { anchor, style } = labelFrame(label);
      return (
        <Marker
          anchor={anchor}
          coordinate={toLatLng(at)}
          key={`${id} ${name} ${label.dx} ${label.dy}`}
          onPress={() => onMarkerPress?.(marker)}
          tracksViewChanges={false}
        >
          <View collapsable={false} style={style}>
            <MarkerLabel label={label} name={name} />
          </View>
        </Marker>
      );
    }),
    ...markers.map((marker, index) => {
      const { id, at, kind, name, isSelected, touchPx = TOUCH_PX } = marker;
      // The picture is cut to this box, so it must hold the widest glyph.
      const side = isSelected || kind === 'cluster' ? Math.max(touchPx, 38) : touchPx;
      return (
        <Marker
          accessibilityLabel={name}
          anchor={CENTRE}
          coordinate={toLatLng(at)}
          draggable={id === draggableId}
          key={`${id} ${kind} ${figureOf(marker)} ${isSelected}`}
          onDragEnd={({ nativeEvent }) => onPick?.(toLatLon(nativeEvent.coordinate))}
          onPress={() => onMarkerPress?.(marker)}
          tracksViewChanges={false}
          zIndex={index + 1}
        >
          <View collapsable={false} style={[styles.box, { width: side, height: side }]}>
            <MarkerGlyph marker={marker} />
          </View>
        </Marker>
      );
    }),
  ];
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
