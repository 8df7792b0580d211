import type { Refusal } from '../../geo.types';
import type { AxisOrder, Reading } from '../parse.types';
import { cutsOf, trimSymbols } from './cuts';
import { readDegrees } from './degrees';
import { readGrid } from './grid';
import { toSymbols } from './symbols';

/** No notation needs more, and every cut of a longer text would take long to try. */
const MAX_CHARS = 200;

/** Reads text that holds one position and nothing else. Null where it holds other words. */
export function readPosition(text: string, order: AxisOrder): Reading | Refusal | null {
  const line = text.replace(/\s+/g, ' ');
  const result = line.length > MAX_CHARS ? null : toSymbols(line);
  if (!result || 'error' in result) return result;
  const symbols = trimSymbols(result.symbols);
  const cuts = cutsOf(symbols);
  return readGrid(symbols, cuts.flat()) ?? readDegrees(symbols, cuts, order);
}
