import { LIMITS } from '@/config/limits';

import {
  distanceDigits,
  formatMetres,
  parseAngle,
  parseDistance,
  roundTo,
  toRad,
  type Refusal,
} from '../geo';
import { ASSUMED } from './assumptions';
import type { Distance, DistanceSource } from './bearing.types';

/** What the distance's fields hold. */
export type DistanceText = {
  source: DistanceSource;
  text: string;
  isLineOfSight: boolean;
  angleText: string;
};

export function defaultErrorM({ metres, source, slope }: Omit<Distance, 'errorM'>): number {
  const fraction = source === 'measured' ? ASSUMED.measuredFraction : ASSUMED.estimateFraction;
  return Math.max(ASSUMED.minDistanceErrorM, roundTo((slope?.metres ?? metres) * fraction, 1));
}

export const distanceText = ({ metres, source, slope }: Distance): DistanceText => ({
  source,
  text: distanceDigits(slope?.metres ?? metres),
  isLineOfSight: slope !== null,
  angleText: String(slope?.angleDeg ?? ''),
});

/** Refuses text with two readings, by naming both. */
export function parseOneDistance(text: string, leastM?: number): { value: number } | Refusal {
  const parsed = parseDistance(text, leastM);
  return 'value' in parsed && parsed.alternative !== undefined
    ? { error: `Is that ${formatMetres(parsed.value)} or ${formatMetres(parsed.alternative)}?` }
    : parsed;
}

type DistanceFault = Refusal & { field: 'distance' | 'angle' };

function readMetres(typed: DistanceText): Pick<Distance, 'metres' | 'slope'> | DistanceFault {
  const length = parseOneDistance(typed.text);
  if ('error' in length) return { field: 'distance', error: length.error };
  if (typed.source !== 'measured' || !typed.isLineOfSight)
    return { metres: length.value, slope: null };

  if (!typed.angleText.trim())
    return { field: 'angle', error: 'Type the angle up or down, or choose Horizontal.' };
  const angle = parseAngle(typed.angleText, LIMITS.maxSlopeDeg, { up: 1, down: -1 });
  if ('error' in angle) return { field: 'angle', error: angle.error };
  const metres = roundTo(length.value * Math.cos(toRad(angle.value)), 1);
  if (metres < LIMITS.minDistanceM) {
    return {
      field: 'angle',
      error: `At this angle the horizontal distance is under ${formatMetres(LIMITS.minDistanceM)}.`,
    };
  }
  return { metres, slope: { metres: length.value, angleDeg: angle.value } };
}

/** Null for an empty field. A ± that the user gave `before` stays; a default one follows the value. */
export function readDistance(
  typed: DistanceText,
  before: Distance | null,
): Distance | DistanceFault | null {
  if (!typed.text.trim()) return null;
  const read = readMetres(typed);
  if ('error' in read) return read;
  const distance = { ...read, source: typed.source };
  const keepsError = before?.source === typed.source && before.errorM !== defaultErrorM(before);
  return { ...distance, errorM: keepsError ? before.errorM : defaultErrorM(distance) };
}
