import type { LatLon } from '../geo';

/** Where a marker's name stands: its centre, in pixels from the marker's. */
export type MapLabel = { dx: number; dy: number; width: number };

export type MapMarker = {
  id: string;
  at: LatLon;
  kind: 'target' | 'observer' | 'cluster' | 'me';
  /** Read by screen readers, and shown if there is a label. */
  name: string;
  label?: MapLabel;
  /** Written on an observer, to tell a record's bearings apart. */
  numeral?: number;
  /** The rows of the records that a group or an observer stands for. */
  seqs?: number[];
  /** Points that frame a group's records. */
  corners?: LatLon[];
  /** The side of its touch area, where neighbours leave less than a fingertip. */
  touchPx?: number;
  isSelected?: boolean;
};
export type MapLine = {
  id: string;
  points: LatLon[];
  /** `leftOut` is the ray of a bearing that the fit did not use. */
  kind: 'measure' | 'ray' | 'leftOut';
  /** For one among many. */
  isThin?: boolean;
};
export type MapArea = { id: string; points: LatLon[] };
export type MapShapes = { markers: MapMarker[]; lines?: MapLine[]; areas?: MapArea[] };

export type Size = { width: number; height: number };
export type Pixel = { x: number; y: number };
/** Web Mercator; at zoom 0 the world is 256 px wide, as on Google's map. */
export type Camera = LatLon & { zoom: number };
export type Viewport = Camera & Size;
/** What a camera is to show; without a zoom, as closely as the points fit. */
export type Framing = { points: LatLon[]; zoom?: number };
