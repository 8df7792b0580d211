import type { North } from '../bearing/bearing.types';
import type { CoordinateSystem } from '../geo';

export type Settings = {
  coordDisplay: CoordinateSystem;
  declinationMode: 'auto' | 'manual';
  manualDeclinationDeg: number;
  /** The last choices in the bearing steps. */
  typedNorth: North;
  typedDistanceSource: 'estimate' | 'measured';
  azimuthErrorDeg: number;
  mapLayer: 'terrain' | 'satellite';
  /** When "Export all" last made its ZIP. */
  lastExportAt: string | null;
};

export const DEFAULT_SETTINGS: Settings = {
  coordDisplay: 'wgs84',
  declinationMode: 'auto',
  manualDeclinationDeg: 0,
  typedNorth: 'true',
  typedDistanceSource: 'estimate',
  azimuthErrorDeg: 5,
  mapLayer: 'terrain',
  lastExportAt: null,
};
