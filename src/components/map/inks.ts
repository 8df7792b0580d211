import type { MapLine } from '@/domain/map/map.types';
import type { Palette } from '@/theme';

const DASHES_PX = [6, 6];

/** How both renderers draw a line. */
export function strokeOf({ kind, isThin }: MapLine, palette: Palette) {
  if (kind === 'leftOut') return { color: palette.outline, width: 1.5, dashes: DASHES_PX };
  if (kind === 'ray') return { color: palette.blue, width: 1.5 };
  return { color: palette.coral, width: isThin ? 1.25 : 3 };
}

/** See-through, by the last two digits. */
export const areaFill = (palette: Palette) => `${palette.coral}29`;
