import { G, Path, Text } from 'react-native-svg';

import { pixelsIn } from '@/domain/map/camera';
import type { MapMarker, Pixel, Viewport } from '@/domain/map/map.types';
import { SVG_FONT, usePalette } from '@/theme';

import { figureOf, glyphOf } from './inks';

/** A square on its corner, or a disc that is stretched to hold its count. */
function outlineOf(marker: MapMarker, { x, y }: Pixel, size: number) {
  const radius = size / 2;
  if (marker.kind === 'target') {
    const reach = radius * Math.SQRT2;
    return `M${x} ${y - reach}l${reach} ${reach}l${-reach} ${reach}l${-reach} ${-reach}z`;
  }
  const stretch = figureOf(marker).length > 2 ? 6 : 0;
  const turn = `a${radius} ${radius} 0 0 1 0`;
  return `M${x - stretch / 2} ${y - radius}h${stretch}${turn} ${size}h${-stretch}${turn} ${-size}z`;
}

/** From the bottom up. */
const LAYERS = ['me', 'observer', 'numbered', 'target', 'cluster', 'selected'];
const layerOf = ({ kind, isSelected, numeral }: MapMarker) =>
  isSelected ? 'selected' : numeral ? 'numbered' : kind;

type GridGlyphsProps = { view: Viewport; markers: MapMarker[] };

/** Markers that look alike share one path, since a view for each would make every drag slow. */
export function GridGlyphs({ view, markers }: GridGlyphsProps) {
  const palette = usePalette();
  const pixelOf = pixelsIn(view);
  return LAYERS.map((layer) => {
    const alike = markers.filter((marker) => layerOf(marker) === layer);
    if (!alike[0]) return null;
    const { size, fill, rim, rimWidth } = glyphOf(alike[0], palette);
    return (
      <G key={layer}>
        <Path
          d={alike.map((marker) => outlineOf(marker, pixelOf(marker.at), size - rimWidth)).join('')}
          fill={fill}
          stroke={rim}
          strokeLinejoin="round"
          strokeWidth={rimWidth}
        />
        {figureOf(alike[0]) !== '' && (
          <G fill={rim} fontFamily={SVG_FONT} fontSize={12} fontWeight="700" textAnchor="middle">
            {alike.map((marker) => {
              const { x, y } = pixelOf(marker.at);
              return (
                <Text key={marker.id} x={x} y={y + 4}>
                  {figureOf(marker)}
                </Text>
              );
            })}
          </G>
        )}
      </G>
    );
  });
}
