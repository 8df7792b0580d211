import type { Place } from '@/domain/bearing/bearing.types';
import { areApart, isStale } from '@/domain/bearing/place';
import { courseBetween, formatRoughMetres } from '@/domain/geo';

import { useNow } from './useNow';
import { useGps } from './useSensors';

/** How far the user is from a place, if that is farther than the fixes explain. */
export function useDistanceFrom(place: Place | null): string | null {
  const { fix } = useGps();
  const now = useNow();
  const isAway = place && fix && !isStale(fix, now) && areApart(place, fix);
  return isAway ? formatRoughMetres(courseBetween(place, fix).distanceM) : null;
}
