import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import * as fc from 'fast-check';
import Papa from 'papaparse';

import { trueAzimuth } from '@/domain/bearing/azimuth';
import { bearingsCsvRows, csvRows } from '@/domain/export/csv';
import { GPX_END, GPX_START, gpxTracks, gpxWaypoints } from '@/domain/export/gpx';
import { courseBetween, projectTarget } from '@/domain/geo';
import { positionOf } from '@/domain/observation/record';
import { MalformedJson, readJsonArray } from '@/domain/restore/jsonArray';

import { aRecord } from '../support/factories';
import { anyRecord } from '../support/logbooks';
import { holds } from '../support/random';

function readBack(record) {
  const text = GPX_START + gpxWaypoints([record]) + gpxTracks([record]) + GPX_END;
  const errorHandler = (level, message) => {
    throw new Error(message);
  };
  const document = new DOMParser({ errorHandler }).parseFromString(text, 'text/xml');
  const { features } = gpx(document);
  const ofType = (type) => features.filter(({ geometry }) => geometry.type === type);
  return { text, document, points: ofType('Point'), lines: ofType('LineString') };
}

describe('GPX, read by another library', () => {
  test('has the target with its facts, and the line to it', () => {
    const notes = '</desc><name>&amp; "nest" ]]>\nzwei 🦉';
    const record = aRecord({ subject: 'Kite <b>', count: 3, notes: `${notes}\x07` });
    const { document, points, lines } = readBack({ ...record, uncertaintyRadiusM: 250 });
    const target = [expect.closeTo(7.460574, 6), expect.closeTo(46.947999, 6)];
    expect(points).toMatchObject([
      {
        geometry: { coordinates: target },
        properties: {
          name: 'Kite <b>',
          time: '2027-01-06T08:00:00.000Z',
          desc: `Count: 3\nUncertainty: ± 250 m\nLV95: 2'601'670.4, 1'199'657.4\n${notes}`,
        },
      },
    ]);
    expect(lines).toMatchObject([{ geometry: { coordinates: [[7.4474, 46.948], target] } }]);
    expect(document.getElementsByTagName('bob:radiusM')[0].textContent).toBe('250');
  });

  test('has a point for any record, and a line along each of its bearings', () => {
    const pointOf = ([lon, lat]) => ({ lat, lon });
    const apartM = (a, b) => courseBetween(a, b).distanceM;
    holds(anyRecord, (record) => {
      const { text, points, lines } = readBack(record);
      expect(text).not.toMatch(/[\0-\x08\v\f\x0e-\x1f]|lon="180|(lat|lon)="[^"]*e/);
      expect([points.length, lines.length]).toEqual([1, record.bearings.length]);
      expect(apartM(pointOf(points[0].geometry.coordinates), positionOf(record))).toBeLessThan(
        0.01,
      );
      record.bearings.forEach(({ place, azimuth }, index) => {
        const end = projectTarget(place, trueAzimuth(azimuth), apartM(place, positionOf(record)));
        expect(apartM(pointOf(lines[index].geometry.coordinates[1]), end)).toBeLessThan(0.01);
      });
    });
  });
});

test('no cell of a CSV is a formula, wherever a spreadsheet splits it', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a1 ;,"\t\n\r=+-@') });
  const record = aRecord();
  holds(text, text, (subject, notes) => {
    const records = [{ ...record, subject, notes }];
    const csv = csvRows(records, new Set()) + bearingsCsvRows(records);
    const cells = [...Papa.parse(csv, { delimiter: ',' }).data.flat(), ...csv.split(/[;\t\r\n]"*/)];
    expect(cells.filter((cell) => /^ *[=+\-@]/.test(cell))).toEqual([]);
  });
  expect(csvRows([{ ...record, notes: 'a;=1+1, 3-4 m' }], new Set())).toContain(`"a;'=1+1, 3-4 m"`);
});

describe('reading a JSON array in pieces', () => {
  async function read(bytes, size) {
    async function* chunks() {
      for (let at = 0; at < bytes.length; at += size) yield bytes.subarray(at, at + size);
    }
    const items = [];
    await readJsonArray(chunks(), async (some) => void items.push(...structuredClone(some)));
    return items;
  }
  const values = fc.array(fc.jsonValue({ stringUnit: 'binary', maxDepth: 3 }));
  const holdsLater = (...args) =>
    fc.assert(fc.asyncProperty(...args), { seed: 2027, numRuns: 500 });
  const sizes = fc.integer({ min: 1, max: 90 });

  test('gives what JSON.parse gives, wherever the pieces end', () =>
    holdsLater(values, sizes, fc.nat(2), async (items, size, indent) => {
      const text = JSON.stringify(items, null, indent);
      expect(JSON.stringify(await read(Buffer.from(`\ufeff${text}`), size))).toBe(
        JSON.stringify(items),
      );
    }));

  test('notices a cut at any place', () =>
    holdsLater(values, sizes, fc.nat(), async (items, size, cut) => {
      const bytes = Buffer.from(JSON.stringify(items));
      await expect(read(bytes.subarray(0, cut % bytes.length), size)).rejects.toThrow(
        MalformedJson,
      );
    }));

  test('refuses another encoding rather than garble it', () =>
    expect(read(Buffer.from('["Möwe"]', 'latin1'), 99)).rejects.toThrow('UTF-8'));
});
