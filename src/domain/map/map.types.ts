import type { LatLon } from '../geo';

export type MapMarker = {
  id: string;
  at: LatLon;
  kind: 'target' | 'observer' | 'cluster' | 'me';
  /** Read by screen readers. */
  name: string;
  count?: number;
  isSelected?: boolean;
};
/** `leftOut` is the ray of a bearing that the fit did not use. */
export type MapLine = { id: string; points: LatLon[]; kind: 'measure' | 'ray' | 'leftOut' };
export type MapArea = { id: string; points: LatLon[] };
export type MapShapes = { markers: MapMarker[]; lines?: MapLine[]; areas?: MapArea[] };

export type Size = { width: number; height: number };
export type Pixel = { x: number; y: number };
/** Web Mercator; at zoom 0 the world is 256 px wide, as on Google's map. */
export type Camera = LatLon & { zoom: number };
export type Viewport = Camera & Size;
/** What a camera is to show; without a zoom, as closely as the points fit. */
export type Framing = { points: LatLon[]; zoom?: number };
