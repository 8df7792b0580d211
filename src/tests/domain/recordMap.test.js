import * as fc from 'fast-check';

import { projectTarget } from '@/domain/geo';
import { cornersOf, fitted, keptClear, showsLineIn, toPixel, toPoint } from '@/domain/map/camera';
import { GLYPH_PX, LABEL_HEIGHT_PX } from '@/domain/map/markerLayout';
import { indexRecords } from '@/domain/map/recordIndex';
import { recordShapes, seqsToName } from '@/domain/map/recordShapes';
import { formatDateRange } from '@/domain/observation/dateRange';

import { BERN } from '../support/factories';
import { anyPoint, holds, normals, spread } from '../support/random';

const SIZE = { width: 328, height: 490 };
const framing = ({ points, zoom }) => {
  const camera = fitted(points, SIZE);
  return { ...camera, zoom: zoom ?? camera.zoom, ...SIZE };
};

/** From `[observer, azimuth, metres]`. */
const indexOf = (bearings) =>
  indexRecords(
    bearings.map(([observer, deg, metres], seq) => ({
      seq,
      ...projectTarget(observer, deg, metres),
      observers: [observer],
    })),
  );

function draw(index, { view = framing({ points: index.extent }), selectedSeq } = {}) {
  const arrangement = index.arrange(view, selectedSeq);
  const names = new Map(
    seqsToName(arrangement).map((seq) => [seq, { id: String(seq), subject: `Bird ${seq}` }]),
  );
  const { markers, lines } = recordShapes(arrangement, names, view);
  const placed = markers.map((marker) => ({ ...marker, ...toPixel(view, marker.at) }));
  const of = (...kinds) => placed.filter(({ kind }) => kinds.includes(kind));
  return { markers: placed, lines, of };
}

const pairsOf = (list) => list.flatMap((a, index) => list.slice(index + 1).map((b) => [a, b]));
const HIDES = [0, 120, 240].map((deg) => projectTarget(BERN, deg, 400));
const aMorning = fc.array(fc.tuple(fc.constantFrom(...HIDES), spread(0, 359), spread(20, 900)), {
  minLength: 2,
  maxLength: 30,
});

test('two bearings 8° apart from one hide are two named targets, two lines and one observer', () => {
  const { of, lines } = draw(indexOf([90, 98].map((deg) => [BERN, deg, 500])));
  expect(of('target').map(({ label }) => Boolean(label))).toEqual([true, true]);
  expect(of('observer')).toMatchObject([{ name: 'Observer of 2 observations', seqs: [0, 1] }]);
  expect(lines).toHaveLength(2);
});

test('every line is drawn, every record is behind one marker, and no target covers another', () => {
  holds(aMorning, (bearings) => {
    const { of, lines } = draw(indexOf(bearings));
    const targets = of('target', 'cluster');
    const all = bearings.map((_, seq) => seq);
    const seqsOf = (markers) =>
      markers.flatMap(({ id, seqs }) => seqs ?? Number(id)).sort((a, b) => a - b);
    expect([lines.length, seqsOf(targets), seqsOf(of('observer'))]).toEqual([all.length, all, all]);
    return pairsOf(targets).every(([a, b]) => Math.hypot(a.x - b.x, a.y - b.y) >= GLYPH_PX);
  });
});

test('a name covers no marker and no other name, and a touch area no other target’s centre', () => {
  holds(aMorning, (bearings) => {
    const { markers, of } = draw(indexOf(bearings));
    const labels = markers.flatMap(({ x, y, label }) =>
      label ? { x: x + label.dx, y: y + label.dy, w: label.width, h: LABEL_HEIGHT_PX } : [],
    );
    const glyphs = markers.map(({ x, y }) => ({ x, y, w: GLYPH_PX, h: GLYPH_PX }));
    const apart = (a, b) =>
      Math.abs(a.x - b.x) >= (a.w + b.w) / 2 || Math.abs(a.y - b.y) >= (a.h + b.h) / 2;
    const areas = of('target', 'cluster').map(({ x, y, touchPx }) => ({
      x,
      y,
      w: touchPx,
      h: touchPx,
    }));
    return (
      pairsOf(labels).every(([a, b]) => apart(a, b)) &&
      labels.every((label) => glyphs.every((glyph) => apart(label, glyph))) &&
      pairsOf(areas).every(([a, b]) => apart(a, { ...b, w: 0, h: 0 }))
    );
  });
});

test('the selected target joins no group and lies on top', () => {
  const { markers } = draw(indexOf(Array(3).fill([BERN, 90, 500])), { selectedSeq: 0 });
  expect(markers.map(({ name }) => name)).toEqual([
    'Observer of 3 observations',
    '2 observations',
    'Bird 0',
  ]);
});

test('each bearing of a record has its observer and line', () => {
  const observers = Array.from({ length: 20 }, (_, turn) => projectTarget(BERN, turn * 18, 600));
  const { of, lines } = draw(indexRecords([{ seq: 0, ...BERN, observers }]));
  expect([of('observer').length, lines.length, of('target').length]).toEqual([20, 20, 1]);
});

test('lines are drawn for 200 records in view, also if only their hide is; for 201 only the selected one’s', () => {
  const elsewhere = Array(500).fill([{ lat: 47.5, lon: 8.5 }, 0, 100]);
  const fan = (count) => Array.from({ length: count }, (_, deg) => [BERN, deg, 5000]);
  const view = { ...BERN, zoom: 17, ...SIZE };
  expect(draw(indexOf([...fan(200), ...elsewhere]), { view }).lines).toHaveLength(200);
  expect(draw(indexOf(fan(201)), { view, selectedSeq: 7 }).lines).toHaveLength(1);
});

test('a line is in view where some point of it is, also across the antimeridian', () => {
  const pixel = fc.record({ x: spread(-900, 1200), y: spread(-900, 1400) });
  holds(fc.constantFrom(7.4, 180), pixel, pixel, (lon, from, to) => {
    const view = { lat: 47, lon, zoom: 15, ...SIZE };
    const reaches = (margin) =>
      Array.from({ length: 1001 }, (_, step) => step / 1000).some(
        (part) =>
          Math.abs(from.x + part * (to.x - from.x) - SIZE.width / 2) < SIZE.width / 2 + margin &&
          Math.abs(from.y + part * (to.y - from.y) - SIZE.height / 2) < SIZE.height / 2 + margin,
      );
    return showsLineIn(view)(toPoint(view, from), toPoint(view, to)) ? reaches(3) : !reaches(-3);
  });
});

test('the corners of some points are framed as the points are', () => {
  holds(fc.array(anyPoint, { minLength: 1 }), (points) => {
    expect(fitted(cornersOf(points), SIZE).zoom).toBeCloseTo(fitted(points, SIZE).zoom, 6);
  });
});

test('a point under the buttons is brought clear, and one in the open stays', () => {
  const view = { ...BERN, zoom: 15, ...SIZE };
  const after = (pixel) => {
    const point = toPoint(view, pixel);
    const { x, y } = toPixel(keptClear(view, point), point);
    return [x, y].map(Math.round);
  };
  expect(after({ x: 300, y: 520 })).toEqual([248, 466]);
  expect(after({ x: 100, y: 100 })).toEqual([100, 100]);
});

test('of 10,000 records few are mounted at any zoom', () => {
  const noise = normals(3, 20_000);
  const index = indexOf(
    Array.from({ length: 10_000 }, (_, seq) => [
      { lat: BERN.lat + 0.05 * noise(), lon: BERN.lon + 0.05 * noise() },
      seq % 360,
      200,
    ]),
  );
  for (let zoom = 0; zoom <= 20; zoom += 0.5) {
    const { markers, lines } = draw(index, { view: { ...BERN, zoom, ...SIZE } });
    expect(markers.length + lines.length).toBeLessThanOrEqual(600);
  }
});

test('tapping groups reaches every record, however close they lie', () => {
  const offset = fc.tuple(spread(0, 360), fc.integer({ min: -3, max: 6 }));
  holds(fc.array(offset, { minLength: 2, maxLength: 12 }), (offsets) => {
    const index = indexOf(offsets.map(([deg, power]) => [BERN, deg, 10 ** power]));
    const reached = new Set();
    function explore(view, wanted) {
      for (const { members } of index.arrange(view).targets) {
        const seqs = members.map(({ seq }) => seq);
        if (!seqs.some((seq) => wanted.includes(seq) && !reached.has(seq))) continue;
        const closer = seqs.length > 1 && index.closerView(seqs, view);
        if (closer) {
          expect(closer.zoom).toBeGreaterThan(view.zoom);
          explore(framing(closer), seqs);
        } else seqs.forEach((seq) => reached.add(seq));
      }
    }
    explore(framing({ points: index.extent }), [...offsets.keys()]);
    expect(reached.size).toBe(offsets.length);
  });
});

test.each([
  ['', '', ''],
  ['2027-01-04', '', 'From 4 Jan 2027'],
  ['', '2027-01-06', 'Until 6 Jan 2027'],
  ['2027-01-06', '2027-01-06', '6 Jan 2027'],
  ['2027-01-04', '2027-01-06', '4 – 6 Jan 2027'],
  ['2027-01-04', '2027-02-06', '4 Jan – 6 Feb 2027'],
  ['2026-01-04', '2027-01-06', '4 Jan 2026 – 6 Jan 2027'],
])('the dates %s to %s read “%s”', (from, to, text) => {
  expect(formatDateRange({ from, to })).toBe(text);
});
