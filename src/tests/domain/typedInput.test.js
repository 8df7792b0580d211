import * as fc from 'fast-check';

import * as geo from '@/domain/geo';
import { shareText } from '@/domain/observation/shareText';

import vectors from '../fixtures/typed-input.json';
import { aRecord, BERN } from '../support/factories';
import { anyLv95, anyPoint, holds, spread } from '../support/random';

const { courseBetween, fromLv95, parseAzimuth, parseDistance, parsePosition } = geo;

const readingsOf = ({ value, alternative }) => [value, alternative].filter(Boolean);
const missBy = (parsed, point) =>
  Math.min(...readingsOf(parsed).map((reading) => courseBetween(reading, point).distanceM));

/** The words by which each refusal names its cause. */
const CAUSES = {
  'nothing entered': /nothing entered/i,
  'one number only': /one number only/,
  'latitude out of range': /latitude is out of range/,
  'longitude out of range': /longitude is out of range/,
  'minutes of 60 or more': /Minutes must be under 60/,
  'two latitudes': /two latitudes/,
  'not a number': /not a number/,
  'letters in a number': /letters in a number/,
  'outside the LV95 area': /outside the LV95 area/,
  'a digit is missing': /digit is missing/,
  'UTM is not supported': /UTM/,
  'a short link holds no coordinates': /holds no coordinates/,
  'under 1 m': /under 1 m/,
  'over 50,000 m': /over 50'000 m/,
  'metres only': /metres/,
  'must be under 360; north is 0': /under 360.*north is 0/,
  'under 0': /under 0/,
};

const at = (point, texts, ask) => texts.map((text) => ({ text, ...point, ask }));
const refused = (refuse, texts) => texts.map((text) => ({ text, refuse }));

const MORE_POSITIONS = [
  ...at(BERN, [
    '46.948N 7.4474E',
    '46.948N7.4474E',
    'N46.948,E7.4474',
    '7.4474 E, 46.948 N',
    '46,948,7,4474',
    '+46.948 +7.4474',
    '46.948° 7.4474°',
    '46.948/7.4474',
    '46.948 | 7.4474',
    '[46.948, 7.4474]',
    '"46.948, 7.4474"',
    '46.948, 7.4474.',
    '46.948\u00a07.4474\u200e',
    '４６.９４８，７.４４７４',
    'Latitude: 46.948\nLongitude: 7.4474',
    'lng=7.4474 lat=46.948',
    '{"lat": 46.948, "lng": 7.4474}',
    'Breite 46,948 Länge 7,4474',
    '46.948 Nord 7.4474 Ost',
    'WGS84 46.948000, 7.447400',
    'WGS 84 (lat/lon) 46.948, 7.4474',
    'Target WGS84: 46.948000, 7.447400',
    'Observer: 46.948000, 7.447400 ± 120 m',
    'Nest: 46.948, 7.4474 (Nest)',
    "46º56'52.8''N 7º26'50.64''E",
    '46° 56′ 52,8″ N 7° 26′ 50,64″ E',
    '46:56:52.8 7:26:50.64',
    '46-56-52.8N 007-26-50.64E',
    '46d 56m 52.8s N 7d 26m 50.64s E',
    '46 56.88 7 26.844',
    '46 56,88 7 26,844',
    "46°56.88' 7°26.844'",
    'N 46° 56.880′, E 7° 26.844′',
    'N 46.948 - E 7.4474',
    'Look: https://maps.google.com/?q=46.948,7.4474.',
    'maps.google.com/?q=46.948,+7.4474',
    "https://www.google.com/maps/place/46%C2%B056'52.8%22N+7%C2%B026'50.64%22E/@46.9,7.4,17z",
    'https://www.google.com/maps/search/46.948,+7.4474?entry=tts',
    'https://www.google.com/maps/dir/?api=1&origin=47,8&destination=46.948,7.4474',
    'https://www.openstreetmap.org/#map=17/46.948/7.4474',
    'https://maps.apple.com/place?coordinate=46.948%2C7.4474&name=Nest',
    'https://maps.apple.com/?q=Nest&ll=46.948,7.4474',
    'https://www.bing.com/maps?cp=46.948~7.4474&lvl=16',
    'GEO:46.948,7.4474,540',
    'geo:46.948, 7.4474',
  ]),
  ...at({ lat: -33.9, lon: -70.6 }, [
    '33.9 S 70.6 W',
    'S33.9 W70.6',
    '–33.9 –70.6',
    '-33.9,-70.6',
    '70.6 West, 33.9 South',
    '33°54\'0"S 70°36\'0"W',
    '-33,9 -70,6',
  ]),
  ...at({ lat: 2.57015, lon: 1.20342 }, ['2.570150, 1.203420', '2,570150 1,203420']),
  ...at({ lat: 46.948, lon: 120.5 }, ['46.948, 120.500']),
  ...at({ lat: 7.4474, lon: 46.948 }, ['geo:7.4474,46.948', '7.4474 N 46.948 E']),
  ...at(BERN, ['46.948 - 7.4474', '46.948-7.4474', '7,4474 46,948', '46.948 N 7.4474 O'], true),
  ...at({ e: 2570150, n: 1203420 }, [
    '2570150,1203420',
    '2.570.150 / 1.203.420',
    '2570.150 1203.420',
    '570.150/203.420',
    '2\u202f570\u202f150, 1\u202f203\u202f420',
    '2`570`150 1`203`420',
    '2570150 m E, 1203420 m N',
    'N: 1203420 E: 2570150',
    'Y 570150 X 203420',
    '2570150-1203420',
    "CH1903+ / LV95 2'570'150.00, 1'203'420.00",
    'https://map.geo.admin.ch/?E=2570150&N=1203420',
    'https://map.geo.admin.ch/#/map?center=2600000,1200000&crosshair=marker,2570150,1203420',
  ]),
  ...refused('one number only', [
    'N 46° 56.880',
    'N 46° 56,88',
    '46°56\'52.8"',
    '2600000',
    '46 56 52.8',
  ]),
  ...refused('a digit is missing', ['2600000 120000', '26000000 1200000']),
  ...refused('UTM is not supported', ['32 T 381850 5200600', '32TLT8185000600']),
  ...refused('a short link holds no coordinates', [
    'https://maps.app.goo.gl/Xy12',
    'geo:0,0?q=Bern',
    'https://www.google.com/maps/search/12+Main+Street',
  ]),
];

test.each([...vectors.positions, ...MORE_POSITIONS])(
  'position $text',
  ({ text, refuse, ask, ...point }) => {
    const parsed = parsePosition(text);
    if (refuse) return expect(parsed.error).toMatch(CAUSES[refuse]);
    expect(parsed.error).toBeUndefined();
    expect(readingsOf(parsed)).toHaveLength(ask ? 2 : 1);
    return expect(missBy(parsed, point.e ? fromLv95(point) : point)).toBeLessThan(0.01);
  },
);

test.each([
  '47 8 30',
  '46.9 7.4 47.1 8.2',
  '-33.9 S 18.4 E',
  '1e5, 7',
  'Nest (lon, lat): 20.1, 30.2',
  'N 2570150 E 1203420',
  '-2570150 1203420',
  'https://yandex.com/maps/?ll=37.6,55.7',
])('position %j is refused rather than guessed', (text) => {
  expect(parsePosition(text)).toEqual({ error: expect.any(String) });
});

test('a position says its system and how fine its digits are', () => {
  expect(parsePosition('570150/203420')).toMatchObject({ system: 'lv03', precisionM: 2 });
  expect(parsePosition('46.95 7.45').precisionM).toBeCloseTo(556, 0);
  expect(parsePosition('46°56\'52"N 7°26\'50"E').precisionM).toBeCloseTo(15.4, 1);
});

const MORE_DISTANCES = [
  { text: '1,234.5', value: 1234.5 },
  { text: '1.234,5 m', value: 1234.5 },
  { text: '1’200 Meter', value: 1200 },
  { text: '1,001km', value: 1001 },
  { text: '.5 km', value: 500 },
  { text: 'ca. 300', value: 300 },
  { text: '187.441', value: 187.441 },
  ...refused('over 50,000 m', ['60,000', '100.000', '51 km']),
  ...refused('not a number', ['1e3', '0x10', '200-300', '1.2.3', '12 34']),
];

test.each([
  ...[...vectors.distances, ...MORE_DISTANCES].map((vector) => [
    'distance',
    vector.text,
    parseDistance,
    vector,
  ]),
  ...[...vectors.azimuths, { text: '12.345', value: 12.345 }, { text: '-0', value: 0 }].map(
    (vector) => ['azimuth', vector.text, parseAzimuth, vector],
  ),
])('%s %j', (_, text, parse, { refuse, value, alternative }) => {
  expect(parse(text)).toEqual(
    refuse ? { error: expect.stringMatching(CAUSES[refuse]) } : { value, alternative },
  );
});

describe('what the app writes, it reads', () => {
  test.each([
    ['WGS84', anyPoint, geo.formatWgs84, 0.1],
    ['degrees and minutes', anyPoint, geo.formatDegreesMinutes, 1.4],
    ['a geo URI', anyPoint, (point) => geo.formatGeoUri(point, 120), 0.1],
    ['LV95', anyLv95.map(fromLv95), geo.formatLv95, 0.1],
    [
      'a choice between readings',
      fc.oneof(anyPoint, anyLv95.map(fromLv95)),
      geo.describeHemispheres,
      0.1,
    ],
    [
      'shared text',
      anyPoint,
      (point) => shareText(aRecord({ subject: 'Hide 2, 46 geese' }, { type: 'quick', at: point })),
      0.1,
    ],
  ])('%s', (_, points, format, toleranceM) => {
    holds(points, (point) => missBy(parsePosition(format(point)), point) < toleranceM);
  });

  test('distances and azimuths, to the last digit', () => {
    const decimals = fc.integer({ min: 0, max: 6 });
    holds(spread(1, 50_000), decimals, (metres, digits) => {
      const value = geo.roundTo(metres, digits);
      expect(parseDistance(geo.formatMetres(value))).toEqual({ value });
    });
    holds(spread(0, 359), decimals, (deg, digits) => {
      const value = geo.roundTo(deg, digits);
      expect(parseAzimuth(geo.azimuthDigits(value))).toEqual({ value });
    });
  });
});

test('no text makes a parser throw or leave its range', () => {
  const pieces = fc.constantFrom(
    ...'0123456789.,;:/ -+°\'"NSEWOm%',
    '46',
    '2600000',
    'geo:',
    'https://a.ch/?q=',
    'lat',
    'km',
    'constructor',
  );
  const long = fc
    .tuple(fc.string({ unit: pieces, minLength: 1, maxLength: 3 }), fc.nat(700))
    .map(([piece, times]) => piece.repeat(times));
  const texts = fc.oneof(
    fc.string({ unit: pieces, maxLength: 24 }),
    fc.string({ unit: 'binary' }),
    long,
  );
  const isIn = (parsed, test) =>
    'error' in parsed
      ? parsed.error.length > 0
      : [parsed.value, parsed.alternative ?? parsed.value].every(test);
  fc.assert(
    fc.property(
      texts,
      (text) =>
        isIn(parsePosition(text), ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180) &&
        isIn(parseDistance(text), (metres) => metres >= 1 && metres <= 50_000) &&
        isIn(parseAzimuth(text), (deg) => deg >= 0 && deg < 360),
    ),
    { seed: 2027, numRuns: 5000 },
  );
});
