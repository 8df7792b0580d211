import { clamp, METRES_PER_DEGREE, toDeg, toRad, wrap180, type LatLon } from '../geo';
import type { Camera, Pixel, Size, Viewport } from './map.types';

const MIN_ZOOM = 0;
export const MAX_ZOOM = 20;
const CLOSE_ZOOM = 17;
const MAX_LAT = 89.9;
/** Keeps what is framed clear of the map's buttons. */
const FRAME_MARGIN_PX = 72;
/** The corner that the map's buttons can take, at the bottom right. */
export const BUTTONS_PX: Size = { width: 56, height: 280 };
const CLEARANCE_PX = 24;
const SWITZERLAND: Camera = { lat: 46.8, lon: 8.23, zoom: 6.7 };

/** Mercator's northing, scaled like degrees of longitude. */
const stretch = (lat: number) => toDeg(Math.asinh(Math.tan(toRad(clamp(lat, -MAX_LAT, MAX_LAT)))));
const unstretch = (y: number) => clamp(toDeg(Math.atan(Math.sinh(toRad(y)))), -MAX_LAT, MAX_LAT);
/** Halfway on the map, which is nearer the pole than halfway in degrees. */
export const middleLatitude = (south: number, north: number) =>
  unstretch((stretch(north) + stretch(south)) / 2);
export const pxPerDegree = (zoom: number) => (256 * 2 ** zoom) / 360;
export const zoomFor = (px: number, degrees: number) => Math.log2(px / degrees / pxPerDegree(0));

export const metresPerPx = ({ lat, zoom }: Camera) =>
  (METRES_PER_DEGREE * Math.cos(toRad(lat))) / pxPerDegree(zoom);

/** `toPixel` for many points. */
export function pixelsIn(view: Viewport): (point: LatLon) => Pixel {
  const scale = pxPerDegree(view.zoom);
  const middle = stretch(view.lat);
  return ({ lat, lon }) => ({
    x: view.width / 2 + wrap180(lon - view.lon) * scale,
    y: view.height / 2 - (stretch(lat) - middle) * scale,
  });
}

export const toPixel = (view: Viewport, point: LatLon) => pixelsIn(view)(point);

/** Each point goes the short way from the first, so a line never wraps round the world. */
export function pathsIn(view: Viewport): (points: LatLon[]) => Pixel[] {
  const pixelOf = pixelsIn(view);
  const scale = pxPerDegree(view.zoom);
  return (points) => {
    const [start] = points;
    if (!start) return [];
    const { x } = pixelOf(start);
    return points.map((point) => ({
      x: x + wrap180(point.lon - start.lon) * scale,
      y: pixelOf(point).y,
    }));
  };
}

export function toPoint(view: Viewport, { x, y }: Pixel): LatLon {
  const scale = pxPerDegree(view.zoom);
  return {
    lat: unstretch(stretch(view.lat) - (y - view.height / 2) / scale),
    lon: wrap180(view.lon + (x - view.width / 2) / scale),
  };
}

export const panned = (view: Viewport, dx: number, dy: number): Camera => ({
  ...toPoint(view, { x: view.width / 2 - dx, y: view.height / 2 - dy }),
  zoom: view.zoom,
});

/** Keeps the ground under `focus` where it is. */
export function zoomed(
  view: Viewport,
  levels: number,
  focus: Pixel = { x: view.width / 2, y: view.height / 2 },
): Camera {
  const centred = {
    ...view,
    ...toPoint(view, focus),
    zoom: clamp(view.zoom + levels, MIN_ZOOM, MAX_ZOOM),
  };
  return panned(centred, focus.x - view.width / 2, focus.y - view.height / 2);
}

/** The smallest pan that brings the point clear of the edges and the buttons. */
export function keptClear(view: Viewport, point: LatLon): Viewport {
  const { x, y } = toPixel(view, point);
  const dx = clamp(x, CLEARANCE_PX, view.width - BUTTONS_PX.width - CLEARANCE_PX) - x;
  const dy = clamp(y, CLEARANCE_PX, view.height - CLEARANCE_PX) - y;
  return dx || dy ? { ...view, ...panned(view, dx, dy) } : view;
}

/** West and east are measured from the first point, so that a box can span the antimeridian. */
function boxAround(first: LatLon, points: LatLon[]) {
  let [west, east, south, north] = [0, 0, first.lat, first.lat];
  for (const { lat, lon } of points) {
    const offset = wrap180(lon - first.lon);
    west = Math.min(west, offset);
    east = Math.max(east, offset);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  return { west, east, south, north };
}

/** Three points that `fitted` frames as it would all. */
export function cornersOf(points: LatLon[]): LatLon[] {
  const [first] = points;
  if (!first) return [];
  const { west, east, south, north } = boxAround(first, points);
  return [first, { lat: south, lon: first.lon + west }, { lat: north, lon: first.lon + east }];
}

/** The camera that shows all the points. */
export function fitted(points: LatLon[], size: Size): Camera {
  const [first] = points;
  if (!first) return SWITZERLAND;
  const { west, east, south, north } = boxAround(first, points);
  const room = (px: number) => Math.max(0.65 * px, px - 2 * FRAME_MARGIN_PX);
  const zoom = Math.min(
    zoomFor(room(size.width), east - west),
    zoomFor(room(size.height), stretch(north) - stretch(south)),
  );
  return {
    lat: middleLatitude(south, north),
    lon: wrap180(first.lon + (west + east) / 2),
    zoom: Number.isFinite(zoom) ? clamp(zoom, MIN_ZOOM, MAX_ZOOM - 1) : CLOSE_ZOOM,
  };
}

/** West and east are not wrapped, so east is always the larger. */
export function boundsOf(view: Viewport, marginPx = 0) {
  const halfSpan = (view.width / 2 + marginPx) / pxPerDegree(view.zoom);
  return {
    west: view.lon - halfSpan,
    east: view.lon + halfSpan,
    north: toPoint(view, { x: 0, y: -marginPx }).lat,
    south: toPoint(view, { x: 0, y: view.height + marginPx }).lat,
  };
}

export function isInView(view: Viewport, point: LatLon, marginPx = 0) {
  const { x, y } = toPixel(view, point);
  return Math.min(x, y, view.width - x, view.height - y) >= -marginPx;
}
