import { clamp } from '../geo';
import { BUTTONS_PX, pixelsIn } from './camera';
import type { MapLabel, MapMarker, Pixel, Size, Viewport } from './map.types';
import { Neighbours } from './neighbours';

/** The width of a target's diamond. Targets any closer would cover each other. */
export const GLYPH_PX = 26;
export const LABEL_HEIGHT_PX = 18;
const FINGERTIP_PX = 48;
/** A generous mean for 12 px text, since the domain cannot measure any. */
const LETTER_PX = 7.2;
const MAX_LABEL_PX = 150;
/** The grid's figures run along the top edge. */
const TOP_EDGE_PX = 18;

/** By its centre. */
type Box = Pixel & Size;

const overlap = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** Beside, above or below the marker: the first of these that is in view and covers nothing. */
function labelFor(
  marker: MapMarker,
  { x, y }: Pixel,
  view: Size,
  glyphs: Neighbours<Pixel>,
  taken: Box[],
): MapLabel | undefined {
  const width = Math.min(MAX_LABEL_PX, Math.round(marker.name.length * LETTER_PX) + 12);
  const reach = GLYPH_PX / 2 + (marker.isSelected ? 6 : 1);
  const across = reach + width / 2;
  const down = reach + LABEL_HEIGHT_PX / 2;
  const spots = [
    { dx: across, dy: 0 },
    { dx: 0, dy: -down },
    { dx: 0, dy: down },
    { dx: -across, dy: 0 },
  ];
  for (const { dx, dy } of spots) {
    const box = { x: x + dx, y: y + dy, width, height: LABEL_HEIGHT_PX };
    const isInView =
      Math.abs(box.x - view.width / 2) <= (view.width - width) / 2 &&
      Math.abs(box.y - view.height / 2) <= (view.height - LABEL_HEIGHT_PX) / 2 - TOP_EDGE_PX;
    if (
      !isInView ||
      glyphs.around(box, (width + GLYPH_PX) / 2, (LABEL_HEIGHT_PX + GLYPH_PX) / 2)[0]
    )
      continue;
    if (!taken.some((other) => overlap(box, other))) {
      taken.push(box);
      return { dx, dy, width };
    }
  }
  return undefined;
}

/** Ends halfway to the nearest neighbour, so that a tap on one marker never lands on another. */
function touchSize(spot: Pixel, glyphs: Neighbours<Pixel>) {
  let nearest = FINGERTIP_PX;
  for (const other of glyphs.around(spot, FINGERTIP_PX)) {
    if (other !== spot)
      nearest = Math.min(nearest, Math.max(Math.abs(other.x - spot.x), Math.abs(other.y - spot.y)));
  }
  return clamp(Math.floor(nearest), GLYPH_PX, FINGERTIP_PX);
}

/** Sizes each marker's touch area, and names targets where there is room, the topmost first. */
export function layOutMarkers(markers: MapMarker[], view: Viewport): MapMarker[] {
  const pixelOf = pixelsIn(view);
  const placed = markers.map((marker) => ({ marker, spot: pixelOf(marker.at) }));
  const glyphs = new Neighbours(placed.map(({ spot }) => spot));
  const { width, height } = BUTTONS_PX;
  const buttons = { x: view.width - width / 2, y: view.height - height / 2, width, height };
  const taken = [buttons];
  return placed
    .reverse()
    .map(({ marker, spot }) => ({
      ...marker,
      touchPx: touchSize(spot, glyphs),
      label: marker.kind === 'target' ? labelFor(marker, spot, view, glyphs, taken) : undefined,
    }))
    .reverse();
}
