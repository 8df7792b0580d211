import { LIMITS } from '@/config/limits';

import { parseAngle, type Refusal } from '../geo';
import { parseOneDistance } from './distance';

/** A survey receiver is good to a centimetre. */
const LEAST_ERROR_M = 0.01;

export const parseErrorM = (text: string) => parseOneDistance(text, LEAST_ERROR_M);

export function parseErrorDeg(text: string): { value: number } | Refusal {
  const angle = parseAngle(text, LIMITS.maxAzimuthErrorDeg);
  return 'value' in angle && angle.value <= 0 ? { error: 'The angle must be over 0°.' } : angle;
}
