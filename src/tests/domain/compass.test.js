import { dialAzimuth } from '@/domain/bearing/azimuth';
import { declinationFor, earthField } from '@/domain/bearing/declination';
import { describeDeclination } from '@/domain/bearing/describe';
import { addSample, filteredHeading } from '@/domain/bearing/headingFilter';
import { wrap180, wrap360 } from '@/domain/geo';

import { BERN, NOW } from '../support/factories';
import { normals } from '../support/random';

const lockAt = (readings, nowMs) => filteredHeading(readings.reduce(addSample, []), nowMs);
const rms = (errors) =>
  Math.sqrt(errors.reduce((sum, error) => sum + error ** 2, 0) / errors.length);

test('Lock at least halves the noise of a still hand, over 1,000 traces', () => {
  const noise = normals(1, 40_000);
  const traces = Array.from({ length: 1000 }, (_, trace) => {
    const truth = trace * 0.36;
    const readings = Array.from({ length: 40 }, (__, index) => ({
      deg: wrap360(truth + 3 * noise()),
      atMs: index * 50,
    }));
    return {
      raw: wrap180(readings[39].deg - truth),
      locked: wrap180(lockAt(readings, 1950 + (trace % 50)) - truth),
    };
  });
  expect(rms(traces.map((trace) => trace.locked))).toBeLessThan(
    rms(traces.map((trace) => trace.raw)) / 2,
  );
});

test.each([
  ['20 Hz', 50, 0],
  ['5 Hz behind Android’s 2° gate', 200, 2],
])('0.6 s after a 90° swing it is within 2.5°, at %s', (_, periodMs, gateDeg) => {
  for (const swingMs of [1, 300, 1000, 4000]) {
    for (let phaseMs = 0; phaseMs < periodMs; phaseMs += 10) {
      const readings = [{ deg: 315, atMs: -1000 }];
      for (let atMs = phaseMs; atMs <= swingMs + 600; atMs += periodMs) {
        const deg = wrap360(315 + 90 * Math.min(1, atMs / swingMs));
        if (Math.abs(wrap180(deg - readings.at(-1).deg)) >= gateDeg) readings.push({ deg, atMs });
      }
      expect(Math.abs(lockAt(readings, swingMs + 600) - 45)).toBeLessThan(2.5);
    }
  }
});

test('readings around north average to north', () => {
  const readings = Array.from({ length: 20 }, (_, index) => ({
    deg: index % 2 ? 358 : 2,
    atMs: index * 25,
  }));
  expect(wrap180(lockAt(readings, 500))).toBeCloseTo(0, 6);
});

test.each([0, 1, 60_000])('one reading and %d ms of silence lock to that reading', (silenceMs) => {
  expect(lockAt([{ deg: 123.4, atMs: 5 }], 5 + silenceMs)).toBeCloseTo(123.4, 9);
});

test.each([
  [80, 0, 2.59],
  [0, 120, -0.24],
  [-80, -120, 68.49],
])('the model gives NOAA’s WMM2025 value for 2027.5 at %d, %d', (lat, lon, declinationDeg) => {
  expect(earthField({ lat, lon }, new Date('2027-07-02T12:00Z')).declinationDeg).toBe(
    declinationDeg,
  );
});

test('past its last year the model still answers, and says that it is out of date', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const later = new Date('2031-03-01');
  const declination = declinationFor({ declinationMode: 'auto' }, null, BERN, later);
  expect(declination.deg).toBeGreaterThan(3.4);
  expect(describeDeclination(declination, later)).toMatch(/out of date/);
  expect(describeDeclination(declination, NOW)).not.toMatch(/out of date/);
});

test('the manual value wins, then the device’s, then the model’s; with none the azimuth stays magnetic', () => {
  const shown = (declinationMode, deviceDeg, place) =>
    dialAzimuth(
      358,
      declinationFor({ declinationMode, manualDeclinationDeg: -5 }, deviceDeg, place, NOW),
    );
  expect([
    shown('manual', 1, BERN),
    shown('auto', 1, BERN),
    shown('auto', null, BERN),
    shown('auto', null, null),
  ]).toEqual([
    { deg: 353, north: 'true' },
    { deg: 359, north: 'true' },
    { deg: 1.4, north: 'true' },
    { deg: 358, north: 'magnetic' },
  ]);
});
