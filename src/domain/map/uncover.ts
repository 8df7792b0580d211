import { pixelsIn, toPoint } from './camera';
import type { MapMarker, Pixel, Viewport } from './map.types';
import { GLYPH_PX } from './markerLayout';

/** An observer's disc that is closer to a target or a group lies partly under it. */
const CLEAR_PX = 22;
const DIRECTIONS = Array.from({ length: 12 }, (_, step) => (step * Math.PI) / 6);

type Placed = Pixel & { marker: MapMarker };

const distance = (a: Pixel, b: Pixel) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

/**
 * Parts each observer from what covers it, where there is room. A group gives way, having no exact
 * place; beside a single target the observer does. One stays covered if `isBehind` says that its
 * records are all behind the marker on top, as when a line is shorter than its diamond.
 */
export function uncoverObservers(
  markers: MapMarker[],
  view: Viewport,
  isBehind: (observer: MapMarker, cover: MapMarker) => boolean,
): MapMarker[] {
  const pixelOf = pixelsIn(view);
  const placed = markers.map((marker): Placed => ({ marker, ...pixelOf(marker.at) }));
  const isObserver = ({ marker }: Placed) => marker.kind === 'observer';
  const covers = placed.filter((one) => !isObserver(one));

  function moveOff(mover: Placed, fixed: Placed) {
    const gapTo = (other: Placed) => (isObserver(mover) || isObserver(other) ? CLEAR_PX : GLYPH_PX);
    const near = placed.filter((other) => other !== mover && distance(other, fixed) < 2 * GLYPH_PX);
    const spot = DIRECTIONS.map((angle) => ({
      x: fixed.x + (CLEAR_PX + 1) * Math.cos(angle),
      y: fixed.y + (CLEAR_PX + 1) * Math.sin(angle),
    }))
      .sort((a, b) => distance(a, mover) - distance(b, mover))
      .find((free) => near.every((other) => distance(other, free) >= gapTo(other)));
    if (spot) Object.assign(mover, spot, { marker: { ...mover.marker, at: toPoint(view, spot) } });
    return spot !== undefined;
  }

  for (const observer of placed.filter(isObserver))
    for (const cover of covers) {
      if (distance(observer, cover) >= CLEAR_PX || isBehind(observer.marker, cover.marker))
        continue;
      if (cover.marker.kind !== 'cluster' || !moveOff(cover, observer)) moveOff(observer, cover);
    }
  return placed.map(({ marker }) => marker);
}
