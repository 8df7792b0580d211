import {
  formatDegrees,
  formatMetres,
  fromLv95,
  groupDigits,
  roundTo,
  toLv95,
  wrap180,
  type Lv95,
} from '../geo';
import { LV95_AREA } from '../geo/lv95';
import { boundsOf, metresPerPx, pxPerDegree, toPixel } from './camera';
import type { Pixel, Viewport } from './map.types';

export type GridLine = { label: string; axis: 'vertical' | 'horizontal'; path: Pixel[] };

const MIN_GAP_PX = 84;
const MAX_LV95_STEP_M = 100_000;

/** The smallest of 1, 2, 5, 10 … that is at least `size`. */
function roundStep(size: number): number {
  const power = 10 ** Math.floor(Math.log10(size));
  return ([1, 2, 5].find((factor) => factor * power >= size) ?? 10) * power;
}

function multiples(from: number, to: number, step: number): number[] {
  const first = Math.ceil(from / step);
  return Array.from(
    { length: Math.max(0, Math.floor(to / step) - first + 1) },
    (_, index) => (first + index) * step,
  );
}

function lv95Lines(view: Viewport, centre: Lv95, step: number): GridLine[] {
  // A little beyond the view, because the grid is turned by up to 2° against north.
  const reach = (px: number) =>
    (px / 2 + 0.04 * Math.max(view.width, view.height)) * metresPerPx(view);
  const minE = Math.max(LV95_AREA.minE, centre.e - reach(view.width));
  const maxE = Math.min(LV95_AREA.maxE, centre.e + reach(view.width));
  const minN = Math.max(LV95_AREA.minN, centre.n - reach(view.height));
  const maxN = Math.min(LV95_AREA.maxN, centre.n + reach(view.height));
  const path = (at: (fraction: number) => Lv95) =>
    [0, 0.25, 0.5, 0.75, 1].map((fraction) => toPixel(view, fromLv95(at(fraction))));
  return [
    ...multiples(minE, maxE, step).map((e): GridLine => ({
      label: groupDigits(e),
      axis: 'vertical',
      path: path((fraction) => ({ e, n: maxN - fraction * (maxN - minN) })),
    })),
    ...multiples(minN, maxN, step).map((n): GridLine => ({
      label: groupDigits(n),
      axis: 'horizontal',
      path: path((fraction) => ({ e: minE + fraction * (maxE - minE), n })),
    })),
  ];
}

function degreeLines(view: Viewport): GridLine[] {
  const { west, east, south, north } = boundsOf(view);
  const scale = pxPerDegree(view.zoom);
  return [
    ...multiples(west, east, Math.min(90, roundStep(MIN_GAP_PX / scale))).map((lon): GridLine => {
      const x = view.width / 2 + (lon - view.lon) * scale;
      return {
        label: formatDegrees(wrap180(lon), 'lon', 7),
        axis: 'vertical',
        path: [
          { x, y: 0 },
          { x, y: view.height },
        ],
      };
    }),
    ...multiples(south, north, roundStep((MIN_GAP_PX * (north - south)) / view.height || 1)).map(
      (lat): GridLine => {
        const { y } = toPixel(view, { lat, lon: view.lon });
        return {
          label: formatDegrees(lat, 'lat', 7),
          axis: 'horizontal',
          path: [
            { x: 0, y },
            { x: view.width, y },
          ],
        };
      },
    ),
  ];
}

/** LV95 lines inside its area, degrees outside it and from afar. */
export function gridLines(view: Viewport): GridLine[] {
  const centre = toLv95(view);
  const step = roundStep(MIN_GAP_PX * metresPerPx(view));
  return centre && step <= MAX_LV95_STEP_M ? lv95Lines(view, centre, step) : degreeLines(view);
}

export function scaleBar(view: Viewport) {
  const metres = roundStep(40 * metresPerPx(view));
  return {
    widthPx: metres / metresPerPx(view),
    label: metres < 1000 ? formatMetres(roundTo(metres, 2)) : `${groupDigits(metres / 1000)} km`,
  };
}
