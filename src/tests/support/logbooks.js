import * as fc from 'fast-check';

import { LIMITS } from '@/config/limits';
import { toLv95 } from '@/domain/geo';

import { spread } from './random';

const maybe = (value) => fc.option(value, { freq: 3 });
const record = (fields) => fc.record(fields, { noNullPrototype: true });
/** JSON has no negative zero. */
const number = (min, max) => spread(min, max).map((value) => value + 0);

const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter((one) => one !== '\0'),
  fc.constantFrom(...'aäö ;,="\'\\<>&]}{[\n\r\t\ufeff\u2028\x01🦉'),
);
export const anyText = (maxLength) => fc.string({ unit: character, maxLength });

const instant = fc
  .date({ min: new Date('1901-01-01'), max: new Date('2027-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const stamp = fc
  .tuple(instant, fc.constantFrom('Z', '+01:00', '-09:30', '+13:45'))
  .map(([utc, offset]) => utc.slice(0, 19) + offset);
const id = fc.noShrink(fc.noBias(fc.uuid({ version: 4 })));
const point = fc.oneof(
  record({ lat: number(-90, 90), lon: number(-180, 180) }),
  record({ lat: number(46, 47.5), lon: number(6.5, 10) }),
);
const fix = {
  source: fc.constantFrom('gps', 'pin', 'manual'),
  accuracyM: maybe(number(0.01, 5000)),
  fixAt: maybe(instant),
  fixStale: fc.boolean(),
};

const distance = record({
  metres: number(LIMITS.minDistanceM, LIMITS.maxDistanceM),
  errorM: number(0.1, 100_000),
  source: fc.constantFrom('estimate', 'measured', 'map', 'cross'),
  slope: maybe(record({ metres: number(1, LIMITS.maxDistanceM), angleDeg: number(-89, 89) })),
});

const bearingWith = (anyDistance) =>
  record({
    id,
    takenAt: stamp,
    place: fc.tuple(point, record(fix)).map(([at, how]) => ({ ...at, ...how })),
    azimuth: record({
      deg: number(0, 359.999),
      north: fc.constantFrom('true', 'magnetic'),
      source: fc.constantFrom('compass', 'manual'),
      compassAccuracy: fc.constantFrom('high', 'medium', 'low', 'unknown'),
      declination: record({
        deg: number(-180, 180),
        source: fc.constantFrom('device', 'model', 'manual'),
      }),
      errorDeg: number(0.01, LIMITS.maxAzimuthErrorDeg),
    }),
    distance: anyDistance,
  });

const mediaItem = record({
  id,
  format: fc.constantFrom(
    ['photo', 'jpeg', 'image/jpeg'],
    ['video', 'mov', 'video/quicktime'],
    ['video', 'bin', 'application/octet-stream'],
    ['audio', 'm4a', 'audio/mp4'],
  ),
  durationS: maybe(number(0, 4000)),
  createdAt: instant,
  bytes: fc.uint8Array({ minLength: 1, maxLength: 40 }),
});

/** Any record that the tables can hold within the app's limits. Its media items carry their `bytes`. */
export const anyRecord = record({
  id,
  subject: anyText(LIMITS.subjectChars - 1).map((text) => `M${text}`),
  count: fc.integer({ min: 1, max: LIMITS.maxCount }),
  behaviour: maybe(anyText(40)),
  notes: fc.oneof(anyText(80), fc.constant('🦉'.repeat(LIMITS.notesChars))),
  // Often equal, since the order among equal times must come back too.
  observedAt: fc.oneof(stamp, fc.constant('2026-05-01T05:30:00+02:00')),
  createdAt: instant,
  updatedAt: instant,
  uncertaintyRadiusM: maybe(number(0, 100_000)),
  target: point,
  quick: record(fix),
  bearings: fc.oneof(
    fc.constant([]),
    fc
      .tuple(bearingWith(distance), fc.array(bearingWith(maybe(distance)), { maxLength: 19 }))
      .map(([first, others]) => [first, ...others]),
  ),
  media: fc.array(mediaItem, { maxLength: 4 }),
}).map(({ target, quick, bearings, media, ...fields }) => {
  const { source, ...rest } = bearings[0]
    ? { source: null, accuracyM: null, fixAt: null, fixStale: false }
    : quick;
  return {
    ...fields,
    ...rest,
    type: bearings[0] ? 'bearing' : 'quick',
    targetLat: target.lat,
    targetLon: target.lon,
    targetE: toLv95(target)?.e ?? null,
    targetN: toLv95(target)?.n ?? null,
    bearingId: bearings[0]?.id ?? null,
    positionSource: source,
    bearings,
    media: media.map(({ format: [kind, ending, mimeType], ...item }) => ({
      ...item,
      observationId: fields.id,
      kind,
      mimeType,
      fileUri: `media/${item.id}.${ending}`,
      sizeBytes: item.bytes.length,
    })),
  };
});
