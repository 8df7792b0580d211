import type { Fix } from '@/domain/bearing/bearing.types';
import { roundTo } from '@/domain/geo';

type Position = {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
};

export const fixOf = ({ coords, timestamp }: Position, sinceWake: boolean): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM:
    coords.accuracy && coords.accuracy > 0 ? Math.max(0.1, roundTo(coords.accuracy, 1)) : null,
  // The satellites' clock may run ahead of the phone's.
  atMs: Math.min(timestamp, Date.now()),
  sinceWake,
});
