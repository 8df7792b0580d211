import * as fc from 'fast-check';

import { projectTarget } from '@/domain/geo';
import { cornersOf, fitted, keptClear, toPixel, toPoint } from '@/domain/map/camera';
import { GLYPH_PX, LABEL_HEIGHT_PX } from '@/domain/map/markerLayout';
import { Neighbours } from '@/domain/map/neighbours';
import { closerView, recordShapes } from '@/domain/map/recordShapes';
import { formatDateRange } from '@/domain/observation/dateRange';

import { BERN } from '../support/factories';
import { anyPoint, holds, spread } from '../support/random';

const SIZE = { width: 328, height: 490 };
const framing = ({ points, zoom }) => {
  const camera = fitted(points, SIZE);
  return { ...camera, zoom: zoom ?? camera.zoom, ...SIZE };
};

/** From `[observer, azimuth, metres]`. */
const recordsOf = (bearings) =>
  bearings.map(([observer, deg, metres], seq) => ({
    seq,
    id: String(seq),
    subject: `Bird ${seq}`,
    ...projectTarget(observer, deg, metres),
    observers: [observer],
  }));
const showingAll = (records) =>
  framing({ points: records.flatMap((record) => [record, ...record.observers]) });

function draw(records, { view = showingAll(records), selectedSeq } = {}) {
  const { markers, lines } = recordShapes({ records }, view, records[selectedSeq]);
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
  const { of, lines } = draw(recordsOf([90, 98].map((deg) => [BERN, deg, 500])));
  expect(of('target').map(({ label }) => Boolean(label))).toEqual([true, true]);
  expect(of('observer')).toMatchObject([{ name: 'Observer of 2 observations', seqs: [0, 1] }]);
  expect(lines).toHaveLength(2);
});

test('every line is drawn, every record is behind one marker, and no target covers another', () => {
  holds(aMorning, (bearings) => {
    const { of, lines } = draw(recordsOf(bearings));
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
    const { markers, of } = draw(recordsOf(bearings));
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

test.each([
  ['a group', 2],
  ['a single target', 1],
])('an observer is parted from %s of other records that would cover it', (_, count) => {
  const hide = projectTarget(BERN, 90, 500);
  const { of } = draw(recordsOf([[hide, 0, 400], ...Array(count).fill([BERN, 90, 500])]));
  for (const observer of of('observer'))
    for (const { x, y } of of('target', 'cluster'))
      expect(Math.hypot(observer.x - x, observer.y - y)).toBeGreaterThanOrEqual(22);
});

test('the neighbours of a spot are those that a search of all would find, also after a move', () => {
  const pixel = fc.record({ x: spread(-300, 300), y: spread(-300, 300) });
  const search = fc.tuple(
    fc.array(pixel, { minLength: 1, size: 'large' }),
    pixel,
    spread(1, 200),
    spread(1, 200),
  );
  holds(search, ([pixels, spot, across, down]) => {
    const things = pixels.map((at, index) => ({ ...at, index }));
    const neighbours = new Neighbours(things);
    neighbours.move(things[0], { x: -things[0].y, y: things[0].x });
    expect(neighbours.around(spot, across, down).sort((a, b) => a.index - b.index)).toEqual(
      things.filter(({ x, y }) => Math.abs(x - spot.x) < across && Math.abs(y - spot.y) < down),
    );
  });
});

test('the selected target joins no group and lies on top', () => {
  const { markers } = draw(recordsOf(Array(3).fill([BERN, 90, 500])), { selectedSeq: 0 });
  expect(markers.map(({ name }) => name)).toEqual([
    'Observer of 3 observations',
    '2 observations',
    'Bird 0',
  ]);
});

test('each bearing of a record has its observer and line', () => {
  const observers = Array.from({ length: 20 }, (_, turn) => projectTarget(BERN, turn * 18, 600));
  const { of, lines } = draw([{ ...recordsOf([[BERN, 0, 1]])[0], observers }]);
  expect([of('observer').length, lines.length, of('target').length]).toEqual([20, 20, 1]);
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

test('tapping groups reaches every record, however close they lie', () => {
  const offset = fc.tuple(spread(0, 360), fc.integer({ min: -3, max: 6 }));
  holds(fc.array(offset, { minLength: 2, maxLength: 12 }), (offsets) => {
    const records = recordsOf(offsets.map(([deg, power]) => [BERN, deg, 10 ** power]));
    const reached = new Set();
    function explore(view, wanted) {
      for (const marker of draw(records, { view }).of('target', 'cluster')) {
        const { seqs = [Number(marker.id)] } = marker;
        if (!seqs.some((seq) => wanted.includes(seq) && !reached.has(seq))) continue;
        const closer = closerView(marker, view);
        if (closer) {
          expect(closer.zoom).toBeGreaterThan(view.zoom);
          explore(framing(closer), seqs);
        } else seqs.forEach((seq) => reached.add(seq));
      }
    }
    explore(showingAll(records), [...offsets.keys()]);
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
