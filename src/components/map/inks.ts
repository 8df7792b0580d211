import type { MapLine, MapMarker } from '@/domain/map/map.types';
import { GLYPH_PX } from '@/domain/map/markerLayout';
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

/** How both renderers draw a marker. A target is a square of this size on its corner, the rest are discs. */
export function glyphOf(
  { kind, isSelected, numeral }: MapMarker,
  { blue, card, coral, text }: Palette,
) {
  if (isSelected) return { size: 26, fill: coral, rim: text, rimWidth: 3 };
  if (kind === 'me') return { size: 26, fill: card, rim: blue, rimWidth: 5 };
  if (kind === 'cluster') return { size: GLYPH_PX, fill: text, rim: card, rimWidth: 1 };
  return {
    size: numeral ? 24 : 18,
    fill: kind === 'target' ? coral : blue,
    rim: card,
    rimWidth: 2,
  };
}

/** What is written on a marker: a group's count, an observer's number or nothing. */
export function figureOf({ kind, numeral, seqs = [] }: MapMarker) {
  if (kind !== 'cluster') return String(numeral ?? '');
  return seqs.length < 1000 ? String(seqs.length) : `${Math.round(seqs.length / 1000)}k`;
}
