import { pixelsIn, toPoint } from './camera';
import type { MapMarker, Pixel, Viewport } from './map.types';
import { GLYPH_PX } from './markerLayout';
import { isNear, Neighbours, squaredGap } from './neighbours';

/** An observer's disc that is closer to a target or a group lies partly under it. */
const CLEAR_PX = 22;
/** Twelve spots around a marker that are just clear of it. */
const RING = Array.from({ length: 12 }, (_, step) => ({
  x: (CLEAR_PX + 1) * Math.cos((step * Math.PI) / 6),
  y: (CLEAR_PX + 1) * Math.sin((step * Math.PI) / 6),
}));

type Placed = Pixel & { marker: MapMarker; isObserver: boolean };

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
  const placed = markers.map((marker): Placed =>
    Object.assign(pixelOf(marker.at), { marker, isObserver: marker.kind === 'observer' }),
  );
  const neighbours = new Neighbours(placed);

  function moveOff(mover: Placed, fixed: Placed) {
    const near = neighbours.around(fixed, 2 * GLYPH_PX).filter((other) => other !== mover);
    const isFree = (spot: Pixel) =>
      !near.some((other) =>
        isNear(other, spot, mover.isObserver || other.isObserver ? CLEAR_PX : GLYPH_PX),
      );
    const [spot] = RING.map(({ x, y }) => ({ x: fixed.x + x, y: fixed.y + y }))
      .filter(isFree)
      .sort((a, b) => squaredGap(a, mover) - squaredGap(b, mover));
    if (!spot) return false;
    neighbours.move(mover, spot);
    mover.marker = { ...mover.marker, at: toPoint(view, spot) };
    return true;
  }

  for (const observer of placed.filter(({ isObserver }) => isObserver))
    for (const cover of neighbours.around(observer, CLEAR_PX)) {
      const isCovered = !cover.isObserver && isNear(observer, cover, CLEAR_PX);
      if (!isCovered || isBehind(observer.marker, cover.marker)) continue;
      if (cover.marker.kind !== 'cluster' || !moveOff(cover, observer)) moveOff(observer, cover);
    }
  return placed.map(({ marker }) => marker);
}
