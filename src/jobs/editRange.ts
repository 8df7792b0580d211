import { mapDistanceErrorM, type MapScale } from '@/domain/bearing/assumptions';
import type { DistanceSource, RangeInput, Station } from '@/domain/bearing/bearing.types';
import { observerOf } from '@/domain/bearing/place';
import { LIMITS } from '@/config/limits';
import { withRange } from '@/domain/draft/draft';
import { clamp, distanceAlong, distanceDigits, type LatLon } from '@/domain/geo';
import { currentDraft, editDraft } from '@/store/draftStore';
import { useSettings } from '@/store/settingsStore';

import { rememberChoice } from './settings';

export const editRange = (change: Partial<RangeInput>) =>
  editDraft((draft) => withRange(draft, change));

/** Typing over a distance from the map makes it a typed one. A preset is always an estimate. */
export function typeDistance(text: string, source = currentDraft()?.range.source) {
  const isTyped = source === 'estimate' || source === 'measured';
  editRange({ text, source: isTyped ? source : useSettings.getState().typedDistanceSource });
}

/** `presentM` is the horizontal distance so far, which the new way starts from. */
export function chooseDistanceSource(source: DistanceSource, presentM: number | null) {
  const range = currentDraft()?.range;
  if (source === 'estimate' || source === 'measured')
    rememberChoice({ typedDistanceSource: source });
  if (!range || range.source === source) return;
  editRange({
    source,
    isLineOfSight: false,
    text: presentM === null ? range.text : distanceDigits(presentM),
  });
}

/** Slides the target along the ray to where it passes `point`. */
export function pickDistance(station: Station, point: LatLon, scale: MapScale) {
  const alongM = Math.round(distanceAlong(observerOf(station), station.azimuthDeg, point));
  const distanceM = clamp(alongM, LIMITS.minDistanceM, LIMITS.maxDistanceM);
  editRange({ source: 'map', text: distanceDigits(distanceM), errorM: mapDistanceErrorM(scale) });
}
