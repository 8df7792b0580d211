import Svg, { G, Path, Text } from 'react-native-svg';

import { pathsIn } from '@/domain/map/camera';
import { gridLines, scaleBar, type GridLine } from '@/domain/map/graticule';
import type { MapShapes, Pixel, Viewport } from '@/domain/map/map.types';
import { SVG_FONT, usePalette } from '@/theme';

import { GridGlyphs } from './GridGlyphs';
import { areaFill, strokeOf } from './inks';

const pathOf = (pixels: Pixel[]) =>
  `M${pixels.map(({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`).join('L')}`;

/** Along the top and the left edge, clear of the corners. */
function labelSpot({ axis, path: [start] }: GridLine, view: Viewport): Pixel | null {
  if (!start) return null;
  if (axis === 'vertical')
    return start.x > 0 && start.x < view.width - 64
      ? { x: start.x + 3, y: Math.max(0, start.y) + 14 }
      : null;
  return start.y > 36 && start.y < view.height - 44
    ? { x: Math.max(0, start.x) + 4, y: start.y - 4 }
    : null;
}

type GridDrawingProps = Required<MapShapes> & { view: Viewport };

export function GridDrawing({ view, markers, lines, areas }: GridDrawingProps) {
  const palette = usePalette();
  const pixelsOf = pathsIn(view);
  const grid = gridLines(view);
  const scale = scaleBar(view);
  // The thin lines can be thousands, and all look alike: they share one path.
  const thin = lines.filter(({ isThin }) => isThin);
  const strokes = [thin, ...lines.filter(({ isThin }) => !isThin).map((line) => [line])];
  return (
    <Svg aria-hidden height={view.height} width={view.width}>
      <Path
        d={grid.map((line) => pathOf(line.path)).join('')}
        fill="none"
        stroke={palette.outline}
        strokeOpacity={0.4}
      />
      {areas.map(({ id, points }) => (
        <Path
          d={`${pathOf(pixelsOf(points))}Z`}
          fill={areaFill(palette)}
          key={id}
          stroke={palette.coral}
          strokeWidth={0.75}
          testID="map-area"
        />
      ))}
      {strokes.map((alike) => {
        const [line] = alike;
        if (!line) return null;
        const { color, width, dashes } = strokeOf(line, palette);
        return (
          <Path
            d={alike.map(({ points }) => pathOf(pixelsOf(points))).join('')}
            fill="none"
            key={line.id}
            stroke={color}
            strokeDasharray={dashes}
            strokeWidth={width}
            testID={`map-${line.kind}`}
          />
        );
      })}
      <G fill={palette.muted} fontFamily={SVG_FONT} fontSize={12}>
        {grid.map((line, index) => {
          const spot = labelSpot(line, view);
          return (
            spot && (
              <Text key={index} {...spot}>
                {line.label}
              </Text>
            )
          );
        })}
      </G>
      <G fill={palette.text} fontFamily={SVG_FONT} fontSize={12} fontWeight="700">
        <Path
          d={`M12 ${view.height - 18}v6h${scale.widthPx}v-6`}
          fill="none"
          stroke={palette.text}
          strokeWidth={2}
        />
        <Text x={16} y={view.height - 18}>
          {scale.label}
        </Text>
        <Path d={`M${view.width - 20} 22l7 18l-7 -5l-7 5z`} />
        <Text textAnchor="middle" x={view.width - 20} y={54}>
          N
        </Text>
      </G>
      <GridGlyphs markers={markers} view={view} />
    </Svg>
  );
}
