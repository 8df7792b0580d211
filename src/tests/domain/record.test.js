import * as fc from 'fast-check';
import Papa from 'papaparse';

import { flatten, unflatten } from '@/domain/bearing/flat';
import { placeFromText } from '@/domain/bearing/place';
import { draftOfRecord } from '@/domain/draft/draft';
import { recordOfDraft } from '@/domain/draft/toRecord';
import { csvHeader, csvRows } from '@/domain/export/csv';
import { courseBetween, parsePosition, projectTarget } from '@/domain/geo';
import { observationSchema } from '@/domain/observation/observation.validation';
import { positionOf } from '@/domain/observation/record';
import { shareText } from '@/domain/observation/shareText';
import { searchKey, subjectKey } from '@/domain/observation/subject';
import { withWallTime } from '@/domain/observation/time';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings.types';

import {
  aDraft,
  after,
  aRecord,
  BERN,
  NOW,
  someValues,
  typedPlace,
  WORLD,
} from '../support/factories';
import { anyPoint, holds, spread } from '../support/random';

beforeAll(() => jest.useFakeTimers({ now: NOW.getTime() }));

const typed = (min, max) =>
  fc
    .tuple(spread(min, max), fc.constantFrom(0, 1, 2, 4))
    .map(([value, digits]) => value.toFixed(digits));
const anyBearing = fc.record({
  at: anyPoint.map(({ lat, lon }) => ({ lat: lat * 0.9, lon })),
  azimuth: typed(0, 359),
  distance: typed(20, 49_000),
  north: fc.constantFrom('true', 'magnetic'),
  compass: fc.constantFrom(null, 'high', 'low'),
  range: fc.record({
    source: fc.constantFrom('estimate', 'measured'),
    isLineOfSight: fc.boolean(),
    angleText: typed(-80, 80),
  }),
});
const EAST = { at: { lat: 46.948, lon: 7.4524 }, azimuth: '315' };
const CROSS = { azimuth: '0', distance: '', more: [EAST] };
const flatOf = (record) => flatten(record.bearings[0]);

describe('a bearing', () => {
  test('opened, stepped through and saved under other settings, changes nothing', () => {
    const settings = { ...DEFAULT_SETTINGS, declinationMode: 'manual', manualDeclinationDeg: 12 };
    const steps = [{ type: 'revise', step: 'observer' }, ...Array(3).fill({ type: 'next' })];
    holds(fc.oneof(anyBearing, fc.constant(CROSS)), (input) => {
      const record = aRecord({}, input);
      const draft = after(draftOfRecord(record), steps, { ...WORLD, settings });
      expect(recordOfDraft(draft, someValues(), record, new Date(2030, 1))).toBe(record);
    });
  });

  test('is the same after being flattened for a row or the export', () => {
    holds(fc.oneof(anyBearing, fc.constant(CROSS)), (input) => {
      const { bearings } = aRecord({}, input);
      expect(bearings.map(flatten).map(unflatten)).toEqual(bearings);
    });
  });

  test('typed in again from its shared text, lands within 0.2 m', () => {
    holds(anyBearing, (input) => {
      const record = aRecord({}, input);
      const [, observer, azimuth, distance] =
        /Observer: (.*)\nAzimuth: (.*) true\nDistance: (.*)\n/.exec(shareText(record));
      const again = aRecord({}, { at: parsePosition(observer).value, azimuth, distance });
      return courseBetween(positionOf(record), positionOf(again)).distanceM < 0.2;
    });
  });

  test('with a magnetic azimuth keeps both values, and follows a corrected place', () => {
    const record = aRecord({}, { azimuth: '358.25', north: 'magnetic' });
    expect(flatOf(record)).toMatchObject({
      magneticAzimuthDeg: 358.25,
      azimuthDeg: 1.7,
      declinationSource: 'model',
    });
    const draft = after(draftOfRecord(record), [typedPlace({ lat: 44.3, lon: -69.8 })]);
    const moved = recordOfDraft(draft, someValues(), record, NOW);
    expect(flatOf(moved).declinationDeg).toBeLessThan(-14);
  });

  test.each([
    [{ distance: '400' }, { distanceM: 400, distanceErrorM: 100, azimuthErrorDeg: 5 }],
    [{ distance: '40', range: { source: 'measured' } }, { distanceErrorM: 1 }],
    [
      { distance: '400', range: { source: 'measured', isLineOfSight: true, angleText: '30' } },
      { distanceM: 346.4, slopeDistanceM: 400, slopeAngleDeg: 30 },
    ],
    [{ compass: 'medium' }, { azimuthErrorDeg: 20, azimuthSource: 'compass' }],
    [CROSS, { distanceM: 379.5, distanceSource: 'cross' }],
  ])('from %j', (input, bearing) => {
    expect(flatOf(aRecord({}, input))).toMatchObject(bearing);
  });

  test.each([
    [{ ...EAST, azimuth: '45' }, /behind|ahead/],
    [{ ...EAST, azimuth: '354' }, /too flatly/],
    [{ at: BERN, azimuth: '20' }, /same (place|spot)/],
  ])('crossed from %j alone gives no record', (other, cause) => {
    expect(aRecord({}, { ...CROSS, more: [other] }).error).toMatch(cause);
  });
});

describe('bearings repeated from one spot', () => {
  const radiusOf = (input) => aRecord({}, input).uncertaintyRadiusM;
  const again = (count, reading) =>
    Array.from({ length: count }, (_, index) => ({
      at: projectTarget(BERN, 70 * index, 3),
      ...reading,
    }));

  test('shrink the radius no further than the best of them does', () => {
    const reading = fc.record({
      azimuth: typed(0, 359),
      distance: typed(200, 5000),
      compass: fc.constantFrom(null, 'high'),
    });
    holds(fc.tuple(reading, fc.integer({ min: 1, max: 6 })), ([first, count]) => {
      expect(radiusOf({ ...first, more: again(count, first) }) / radiusOf(first)).toBeGreaterThan(
        0.95,
      );
    });
  });

  test('do not sharpen a crossing', () => {
    const more = [EAST, ...again(3, { azimuth: '0' })];
    expect(radiusOf({ ...CROSS, more }) / radiusOf(CROSS)).toBeGreaterThan(0.95);
  });

  test('are averaged, and a better reading among them counts in full', () => {
    const mean = aRecord({}, { azimuth: '88', more: again(1, { azimuth: '92' }) });
    expect(courseBetween(BERN, positionOf(mean)).azimuthDeg).toBeCloseTo(90, 0);
    const sharp = { azimuth: '90', errorDeg: 2, distance: '1000', range: { source: 'measured' } };
    expect(radiusOf({ more: again(1, sharp) }) / radiusOf(sharp)).toBeCloseTo(1, 1);
  });
});

describe('a target that is sent on as a quick capture', () => {
  function keptFrom(record) {
    const { value, precisionM } = parsePosition(shareText(record).split('\n\n')[0]);
    const place = placeFromText(value, precisionM);
    const draft = after(aDraft({ type: 'quick' }), [{ type: 'choosePlace', place }]);
    return recordOfDraft(draft, someValues(), null, NOW);
  }

  test('keeps its ±, however often', () => {
    const once = keptFrom({ ...aRecord(), uncertaintyRadiusM: 340 });
    expect([once, keptFrom(once)].map((kept) => kept.uncertaintyRadiusM)).toEqual([340, 340]);
  });

  test('keeps the ± that an earlier release gave it, through an edit of its notes', () => {
    const saved = { ...keptFrom(aRecord()), uncertaintyRadiusM: 540 };
    const edited = recordOfDraft(draftOfRecord(saved), someValues({ notes: 'Ledge' }), saved, NOW);
    expect(edited).toMatchObject({ notes: 'Ledge', uncertaintyRadiusM: 540 });
  });
});

describe('the form', () => {
  const parse = (change) =>
    observationSchema('2027-01-06T09:30:00+01:00').safeParse({
      subject: 'Wren',
      count: '1',
      behaviour: '',
      notes: '',
      date: '2027-01-06',
      time: '09:30',
      ...change,
    });

  test.each([
    { subject: '🦅'.repeat(120) },
    { count: ' 9999 ' },
    { count: "1'200" },
    { notes: 'n'.repeat(5000) },
    { time: '09:35' },
  ])('accepts case %#', (change) => {
    expect(parse(change).success).toBe(true);
  });

  test.each([
    { subject: '  ' },
    { subject: 's'.repeat(121) },
    { count: '0' },
    { count: '10000' },
    { count: '1.5' },
    { notes: 'n'.repeat(5001) },
    { date: '2026-02-30' },
    { date: '' },
    { time: '' },
  ])('refuses case %# at its field', (change) => {
    expect(parse(change).error.issues[0].path).toEqual(Object.keys(change));
  });

  test('refuses a time six minutes ahead', () => {
    expect(parse({ time: '09:36' }).error.issues[0].message).toMatch(/future/);
  });
});

test('an edited time keeps a trip’s offset, and follows daylight saving at home', () => {
  expect(withWallTime('2026-12-31T06:10:42+13:00', { date: '2026-12-31', time: '06:15' })).toBe(
    '2026-12-31T06:15:00+13:00',
  );
  expect(withWallTime('2027-01-06T06:10:42+01:00', { date: '2026-07-01', time: '05:00' })).toBe(
    '2026-07-01T05:00:00+02:00',
  );
  expect(withWallTime('2027-01-06T06:10:42+01:00', { date: '2027-01-06', time: '06:10' })).toBe(
    '2027-01-06T06:10:42+01:00',
  );
});

test.each([
  ['2026-10-25T02:40:00+01:00', '2026-10-25', '02:35', '2026-10-25T02:35:00+01:00'],
  ['2026-10-25T02:40:00+02:00', '2026-10-25', '02:35', '2026-10-25T02:35:00+02:00'],
  ['2026-10-25T03:10:00+01:00', '2026-10-25', '02:55', '2026-10-25T02:55:00+01:00'],
  ['2026-03-29T01:30:00+01:00', '2026-03-29', '02:30', null],
])('around a clock change, %s edited to %s %s is %s', (stamp, date, time, edited) => {
  expect(withWallTime(stamp, { date, time })).toBe(edited);
});

test('subjects fold case and spacing beyond ASCII, and search folds accents too', () => {
  expect(subjectKey(' MÄUSE  bussard ')).toBe(subjectKey('ma\u0308use bussard'));
  expect(subjectKey('WEISSSTORCH')).toBe(subjectKey('Weißstorch'));
  expect(subjectKey('Mause')).not.toBe(subjectKey('Mäuse'));
  expect(searchKey('Montagu’s Havørn Épervier')).toBe('montagushavornepervier');
});

test('CSV keeps text as text and numbers as numbers', () => {
  const record = aRecord(
    { subject: '=1+1', behaviour: '@home', notes: '-2\n"+3", ü' },
    { type: 'quick', at: { lat: -33.9, lon: -70.6 } },
  );
  const csv = csvHeader() + csvRows([record, aRecord()], new Set());
  expect(csv).toMatch(/^\ufeffid,type,.*\r\n/);
  expect(csv).toContain(',-33.9,-70.6,,,10,');
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    {
      subject: "'=1+1",
      behaviour: "'@home",
      notes: `'-2\n"'+3", ü`,
      localDate: '2027-01-06',
      localTime: '09:00',
      azimuthDeg: '',
    },
    {
      targetE: '2601670.38',
      observerLat: '46.948',
      distanceM: '1000',
      uncertaintyRadiusM: '265',
    },
  ]);
});
