import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Details, type Region } from 'react-native-maps';

import { wrap360 } from '@/domain/geo';
import { MAX_ZOOM, middleLatitude, zoomFor } from '@/domain/map/camera';
import type { Camera } from '@/domain/map/map.types';
import { useSettings } from '@/store/settingsStore';
import { PaletteContext, palettes, useSystemScheme } from '@/theme';

import type { TileMap, TileMapProps } from './map.types';
import { TileShapes, toLatLng, toLatLon } from './TileShapes';

const READY_TIMEOUT_MS = 3000;

const toGoogleCamera = (camera: Camera) => ({
  center: toLatLng(camera),
  zoom: camera.zoom,
  heading: 0,
  pitch: 0,
});

function GoogleMap(props: TileMapProps & { scheme: 'light' | 'dark' }) {
  const { view, isInteractive, scheme, onMove, onPick } = props;
  const layer = useSettings((settings) => settings.mapLayer);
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
    if (!isReady || isThere) return;
    shown.current = { lat, lon, zoom };
    map.current?.setCamera(toGoogleCamera(shown.current));
  }, [isReady, lat, lon, zoom]);

  function onRegionChangeComplete(region: Region, { isGesture }: Details) {
    // Google also reports the app's own moves, which must not make the camera the user's.
    if (!isGesture) return;
    const { latitude, latitudeDelta } = region;
    const camera = {
      lat: middleLatitude(latitude - latitudeDelta / 2, latitude + latitudeDelta / 2),
      lon: region.longitude,
      zoom: zoomFor(view.width, wrap360(region.longitudeDelta) || 360),
    };
    shown.current = camera;
    onMove(() => camera);
  }

  return (
    <MapView
      initialCamera={initialCamera}
      mapType={layer}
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
      userInterfaceStyle={scheme}
      zoomEnabled={isInteractive}
    >
      <TileShapes {...props} />
    </MapView>
  );
}

function Renderer(props: TileMapProps) {
  const systemScheme = useSystemScheme();
  // Aerial pictures are dark by day too, and need the bright inks.
  const scheme = useSettings(({ mapLayer }) => mapLayer === 'satellite') ? 'dark' : systemScheme;
  return (
    <PaletteContext value={palettes[scheme]}>
      {/* Android takes its scheme only at the start, and markers keep the colours they began with. */}
      <GoogleMap {...props} key={scheme} scheme={scheme} />
    </PaletteContext>
  );
}

export const tileMap: TileMap = {
  // Google's view crashes without a key.
  isAvailable: () => Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true,
  Renderer,
};
