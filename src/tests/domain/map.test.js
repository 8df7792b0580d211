import * as fc from 'fast-check';

import { courseBetween, projectTarget } from '@/domain/geo';
import { fitted, toPixel, toPoint, zoomed } from '@/domain/map/camera';
import { indexRecords } from '@/domain/map/clusters';
import { gridLines, scaleBar } from '@/domain/map/graticule';

import { BERN } from '../support/factories';
import { anyPoint, holds, normals, spread } from '../support/random';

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

test('of 10,000 records few are mounted at any zoom, and those at one spot can all be reached', () => {
  const noise = normals(3, 20_000);
  const points = Array.from({ length: 10_000 }, (_, seq) =>
    seq < 30
      ? { seq, ...BERN }
      : { seq, lat: BERN.lat + 0.05 * noise(), lon: BERN.lon + 0.05 * noise() },
  );
  const index = indexRecords(points, []);
  for (let zoom = 0; zoom <= 20; zoom += 0.5) {
    const { clusters, seqs } = index.inView({ ...BERN, zoom, ...SIZE });
    expect(clusters.length + 3 * seqs.length).toBeLessThan(400);
  }
  const view = { ...BERN, zoom: 20, ...SIZE };
  expect(index.open(index.inView(view).clusters[0], view).seqs).toHaveLength(30);
});

test('tapping clusters reaches every record, however close they lie', () => {
  const offset = fc.tuple(spread(0, 360), fc.integer({ min: -3, max: 6 }));
  holds(fc.array(offset, { minLength: 2, maxLength: 12 }), (offsets) => {
    const points = offsets.map(([deg, power], seq) => ({
      seq,
      ...projectTarget(BERN, deg, 10 ** power),
    }));
    const index = indexRecords(points, []);
    const reached = new Set();
    const opened = new Set();
    function explore(view) {
      const { clusters, seqs } = index.inView(view);
      seqs.forEach((seq) => reached.add(seq));
      for (const cluster of clusters.filter(({ id }) => !opened.has(id))) {
        opened.add(cluster.id);
        const next = index.open(cluster, view);
        if (next.seqs) next.seqs.forEach((seq) => reached.add(seq));
        else {
          expect(next.zoom).toBeGreaterThan(view.zoom);
          explore({ ...view, ...fitted(next.points, view), zoom: next.zoom });
        }
      }
    }
    explore({ ...fitted(points, SIZE), ...SIZE });
    expect(reached.size).toBe(points.length);
  });
});
