import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';

import { wrap360, type LatLon } from '@/domain/geo';
import { MAX_ZOOM, zoomFor } from '@/domain/map/camera';
import type { Camera } from '@/domain/map/map.types';

import { INKS } from './inks';
import type { RendererProps, TileMap } from './map.types';
import { MarkerGlyph } from './MarkerGlyph';

const READY_TIMEOUT_MS = 3000;

const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });
const toLatLon = ({ latitude, longitude }: LatLng): LatLon => ({ lat: latitude, lon: longitude });
const toGoogleCamera = (camera: Camera) => ({
  center: toLatLng(camera),
  zoom: camera.zoom,
  heading: 0,
  pitch: 0,
});

function Renderer(props: RendererProps & { onGiveUp(): void }) {
  const { view, markers, lines, areas, isInteractive, draggableId, onMove, onPick, onMarkerPress } =
    props;
  const { lat, lon, zoom } = view;
  const map = useRef<MapView>(null);
  const shown = useRef<Camera>({ lat, lon, zoom });
  const [initialCamera] = useState(() => toGoogleCamera(view));
  const [isReady, setReady] = useState(false);
  const giveUp = useEffectEvent(props.onGiveUp);

  // Nothing is drawn before the map is ready, and it may never be.
  useEffect(() => {
    const timer = isReady ? undefined : setTimeout(giveUp, READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  useEffect(() => {
    const isThere =
      shown.current.lat === lat && shown.current.lon === lon && shown.current.zoom === zoom;
    if (isReady && !isThere) map.current?.setCamera(toGoogleCamera({ lat, lon, zoom }));
  }, [isReady, lat, lon, zoom]);

  function onRegionChangeComplete(region: Region) {
    if (!isReady) return;
    const camera = {
      ...toLatLon(region),
      zoom: zoomFor(view.width, wrap360(region.longitudeDelta) || 360),
    };
    shown.current = camera;
    onMove(() => camera);
  }

  return (
    <MapView
      initialCamera={initialCamera}
      maxZoomLevel={MAX_ZOOM}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPoiClick={({ nativeEvent }) => onPick?.(toLatLon(nativeEvent.coordinate))}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && onPick?.(toLatLon(nativeEvent.coordinate))
      }
      onRegionChangeComplete={onRegionChangeComplete}
      pitchEnabled={false}
      provider={PROVIDER_GOOGLE}
      ref={map}
      rotateEnabled={false}
      scrollEnabled={isInteractive}
      style={StyleSheet.absoluteFill}
      toolbarEnabled={false}
      zoomEnabled={isInteractive}
    >
      {[
        ...areas.map(({ id, points }) => (
          <Polygon
            coordinates={points.map(toLatLng)}
            fillColor={INKS.wedge}
            geodesic
            key={id}
            strokeColor={INKS.target}
          />
        )),
        ...lines.map(({ id, points, kind }) => (
          <Polyline
            coordinates={points.map(toLatLng)}
            geodesic
            key={id}
            lineDashPattern={INKS.line[kind].dashes}
            strokeColor={INKS.line[kind].color}
            strokeWidth={INKS.line[kind].width}
          />
        )),
        ...markers.map((marker, index) => (
          <Marker
            accessibilityLabel={marker.name}
            anchor={{ x: 0.5, y: 0.5 }}
            coordinate={toLatLng(marker.at)}
            draggable={marker.id === draggableId}
            // The glyph is drawn once, so a new look needs a new marker.
            key={`${marker.id} ${marker.count} ${marker.isSelected}`}
            onDragEnd={({ nativeEvent }) => onPick?.(toLatLon(nativeEvent.coordinate))}
            onPress={() => onMarkerPress?.(marker)}
            tracksViewChanges={false}
            zIndex={index}
          >
            <MarkerGlyph {...marker} />
          </Marker>
        )),
      ]}
    </MapView>
  );
}

export const tileMap: TileMap = {
  // Google's view crashes without a key.
  isAvailable: () => Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true,
  Renderer,
};
