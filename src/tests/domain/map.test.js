import { courseBetween, projectTarget } from '@/domain/geo';
import { fitted, toPixel, toPoint, zoomed } from '@/domain/map/camera';
import { gridLines, scaleBar } from '@/domain/map/graticule';

import { BERN } from '../support/factories';
import { anyPoint, holds, spread } from '../support/random';

const SIZE = { width: 360, height: 600 };
const mappable = anyPoint.map(({ lat, lon }) => ({ lat: lat * 0.94, lon }));

test('a fitted camera shows both ends of a bearing, also across the antimeridian', () => {
  holds(mappable, spread(0, 359), spread(1, 50_000), (observer, azimuthDeg, distanceM) => {
    const points = [observer, projectTarget(observer, azimuthDeg, distanceM)];
    const view = { ...fitted(points, SIZE), ...SIZE };
    return points
      .map((point) => toPixel(view, point))
      .every(({ x, y }) => x > 40 && x < 320 && y > 40 && y < 560);
  });
});

test('zooming keeps the ground under the fingers', () => {
  holds(mappable, spread(8, 18), spread(-2, 2), (centre, zoom, levels) => {
    const view = { ...centre, zoom, ...SIZE };
    const focus = { x: 50, y: 420 };
    return (
      courseBetween(
        toPoint(view, focus),
        toPoint({ ...view, ...zoomed(view, levels, focus) }, focus),
      ).distanceM < 0.01
    );
  });
});

test('the grid has a few drawable lines anywhere, at any zoom', () => {
  holds(anyPoint, spread(0, 20), (centre, zoom) => {
    const view = { ...fitted([centre], SIZE), zoom, ...SIZE };
    const lines = gridLines(view);
    return (
      lines.length < 30 &&
      lines.flatMap((line) => line.path).every(({ x, y }) => Number.isFinite(x + y)) &&
      scaleBar(view).widthPx <= 101
    );
  });
});

test('its lines are LV95 in Switzerland and degrees elsewhere', () => {
  const labels = (centre) => gridLines({ ...centre, zoom: 14, ...SIZE }).map((line) => line.label);
  expect(labels(BERN)).toEqual(expect.arrayContaining(["2'601'000", "1'200'000"]));
  expect(labels({ lat: -33.9, lon: 18.42 })).toEqual(
    expect.arrayContaining(['18.42° E', '33.9° S']),
  );
});
