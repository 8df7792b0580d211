import type { ParsedPosition } from '../geo.types';
import { cutsOf, joinTokens } from './cuts';
import { readDegrees } from './degrees';
import { readGrid } from './grid';
import { coordinatesInLink } from './links';
import { normalise } from './normalise';
import { tokenize } from './tokenize';

/** Reads WGS84, LV95 or LV03 as people type or paste it. It never guesses, and looks nothing up. */
export function parsePosition(typed: string): ParsedPosition {
  const clean = normalise(typed);
  if ('error' in clean) return clean;
  const link = coordinatesInLink(clean.text);
  if (link && 'error' in link) return link;
  const result = tokenize((link ?? clean).text);
  if ('error' in result) return result;

  const whole = joinTokens(result.tokens);
  const cuts = cutsOf(result.tokens);
  return readGrid(whole, cuts.flat()) ?? readDegrees(whole, cuts, link !== null);
}
