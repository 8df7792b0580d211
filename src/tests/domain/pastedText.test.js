import * as fc from 'fast-check';

import { LIMITS } from '@/config/limits';
import * as geo from '@/domain/geo';

import vectors from '../fixtures/pasted-text.json';
import { anyLv95, anyPoint, holds } from '../support/random';

const { courseBetween, fromLv95, parsePosition } = geo;

const NEST = { lat: 46.75832, lon: 7.62815 };
const HIDE = { lat: 46.948, lon: 7.4474 };
const GRID_NEST = fromLv95({ e: 2614479, n: 1178588 });
const CHILE = { lat: -33.9249, lon: -70.6125 };

const apartM = (a, b) => courseBetween(a, b).distanceM;
const near = (point, withinM = 2) => ({
  asymmetricMatch: (value) => apartM(value, point) < withinM,
  toAsymmetricMatcher: () => JSON.stringify(point),
});
/** The places on offer, or the refusal, so that a failure shows it. */
function offered(text) {
  const parsed = parsePosition(text);
  return parsed.error ?? parsed.choices.map(({ value }) => value);
}

test.each(vectors.positions)('$text', ({ text, refuse, ask, minPrecisionM = 0, ...point }) => {
  const parsed = parsePosition(text);
  if (refuse !== undefined) return expect(parsed.error).toMatch(new RegExp(refuse, 'i'));
  // Four numbers in a geo URI are not a position.
  if (point.orRefuse && text.startsWith('geo:')) return expect(parsed.error).toMatch(/coordinates/);
  expect(offered(text)).toHaveLength(ask ? 2 : 1);
  expect(offered(text)).toContainEqual(near(point.e ? fromLv95(point) : point));
  return expect(parsed.precisionM).toBeGreaterThanOrEqual(minPrecisionM);
});

test.each([
  ...vectors.distances.map((vector) => [vector.text, geo.parseDistance, vector]),
  ...vectors.azimuths.map((vector) => [vector.text, geo.parseAzimuth, vector]),
])('%s', (text, parse, { value }) => {
  expect(parse(text)).toEqual(value ? { value } : { error: expect.any(String) });
});

const at = (point, texts) => texts.map((text) => [text, point]);

test.each([
  ...at(NEST, [
    'Le nid est 46.75832, 7.62815 e poi',
    "It's 46.75832, 7.62815 west of the lake",
    '46.75832, 7.62815 W of the hide, 3 birds',
    'Bittern - 46.75832, 7.62815!',
    '1. 46.75832, 7.62815',
    '07:15 46.75832, 7.62815',
    '07.15, 46.75832 7.62815 08.30',
    '07.15 N 46.75832 E 7.62815',
    '06.01.27, 07:15 - Anna: Rohrdommel bei 46,75832 7,62815 👍',
    '*46.75832, 7.62815*',
    '_46.75832, 7.62815_',
    '«46.75832/7.62815»',
    'Nest\n46.75832\n7.62815',
    'Bittern,2,46.75832,7.62815,560',
    'Bittern\t46.75832\t7.62815\t6.1.2027',
    'Nest 46. 75832, 7. 62815',
    '46.75832, 7.62815, 560',
    '46.75832 N 7.62815',
    'Rohrdommel bei 46.75832, 7.62815 s. Karte',
    '46° 45′ 30″ N, 7° 37′ 41″ O; CH1903: 614479 / 178588',
    'Nest: N 46 45.499 / 7.62815 E',
    'Nest lat: 46.75832 lon: 7.62815',
    'https://share.here.com/l/46.75832,7.62815,Nest',
    "Seen at N 46° 45.499' E 7° 37.689' 3 times",
    'Seen 3 times, 46°45\'30"N 7°37\'41.3"E, at dawn',
    'Horst: 46° 45′ 30″ Nord, 7° 37′ 41,3″ Ost.',
    'Nest 46°45\'30.0" 7°37\'41.3" today',
    'Hide 2: 46 45 30.0 7 37 41.3',
    'Hide 3 N46 45.499 E7 37.689 (560 m)',
    'Name: Nest\nLatitude: 46.75832\nLongitude: 7.62815\nAltitude: 560 m',
    '{"name": "Nest", "lng": 7.62815, "lat": 46.75832}',
    '<wpt lat="46.75832" lon="7.62815">',
    'Lat 46.75832° N, Long 7.62815° E, photo',
    'POINT(7.62815 46.75832)',
    '{"type": "Point", "coordinates": [7.62815, 46.75832]}',
    'Nest (lon, lat): 7.62815, 46.75832',
    "46.75832, 7.62815 = 2'614'479, 1'178'588 = 32T 395224 5179219 = 8FR9QJ5H+87",
    'Nest\nhttps://maps.google.com/?q=46.75832,7.62815\n46.75832, 7.62815',
    '46.75832, 7.62815 https://www.openstreetmap.org/#map=15/46.759/7.629',
    '[Nest](https://osm.org/?mlat=46.75832&amp;mlon=7.62815), 3 birds',
    '<https://maps.apple.com/?q=46.75832,7.62815>🦉',
    'https://maps.google.com/?q=46.75832,7.62815🦉',
    'https://maps.google.com/?q=loc:46.75832+7.62815+(Nest)',
    'https://maps.google.com/maps?q=Nest@46.75832,7.62815&ll=46.9,7.4',
    'https://maps.google.com/maps?saddr=46.948,7.4474&daddr=Thun+to:46.75832,7.62815',
    'https://www.google.ch/maps/dir//46.75832,7.62815/',
    'https://www.google.com/maps/dir/Bern/46.75832,+7.62815/@46.85,7.53,11z/data=!4m8!1m5!2m2!1d7.4474!2d46.948!1m0',
    'https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=46.75832,7.62815',
    'https://www.google.com/maps/search/?api=1&query=46.75832%2C7.62815&x=%E0%A',
    'https://maps.apple.com/directions?source=46.948,7.4474&destination=46.75832,7.62815',
    'https://www.openstreetmap.org/directions?from=46.948,7.4474&to=46.75832,7.62815',
    'https://osmand.net/map?start=46.948,7.4474&finish=46.75832,7.62815#11/46.85/7.53',
    'https://www.bing.com/maps?rtp=pos.46.948_7.4474~pos.46.75832_7.62815_Nest&cp=46.85~7.53',
    'https://ul.waze.com/ul?ll=46.75832%2C7.62815&navigate=yes',
    'https://opentopomap.org/#marker=15/46.75832/7.62815',
    'geo:0,0?z=15&q=46.75832, 7.62815 (Nest)',
    'geo:46.75832,7.62815?q=46.75832,7.62815(Nest)',
  ]),
  ...at(GRID_NEST, [
    'Horst 2 614 479 / 1 178 588, 3 Junge',
    'Nest at 614479, 178588.',
    'Koord. 614.479/178.588 (560 m)',
    'Nest E 2614479 N 1178588 on 6 Jan 2027',
    'Hide 2 E 614479 N 178588',
    'Ost: 2614479 m\nNord: 1178588 m\nHöhe: 560 m',
    '2614479 1178588 560',
    '614 479 178 588 560 m',
    "CH1903+ / LV95 2'614'479.0, 1'178'588.0\nHöhe 560.3 m",
    'https://map.geo.admin.ch/?swisssearch=2614479,1178588',
    'https://map.geo.admin.ch/?E=2614479&N=1178588&zoom=10&crosshair=marker',
  ]),
  ...at(CHILE, [
    'Condor at -33.9249, -70.6125.',
    'Condor at 33.9249°S 70.6125°W today',
    'Condor, S 33° 55.494 W 070° 36.750',
  ]),
  ...at({ lat: 46.9, lon: 7.4 }, ['Nest: 46.9, 7.4 (far)', '46.9, 7.4, 560 m', '📍46.9 7.4']),
  ...at({ lat: 48.857, lon: 2.352 }, ['Paris: 48.857, 2.352']),
])('%j is one marked place', (text, point) => {
  expect(offered(text)).toEqual([near(point)]);
  // A one-line field turns line breaks into spaces.
  expect(offered(text.replace(/\n/g, ' '))).toEqual([near(point)]);
  expect(parsePosition(text).isMapCentre).toBe(false);
});

test.each([
  ['Condor at -33.9249, 70.6125 W.', [{ ...CHILE, lon: 70.6125 }]],
  ['Condor at S 33.9249, 70.6125 West.', [{ lat: 33.9249, lon: 70.6125 }, CHILE]],
  ['- 46.75832, 7.62815', [NEST, { ...NEST, lat: -NEST.lat }]],
  ['3 46.75832, 7.62815', [NEST, { ...NEST, lat: 3 + NEST.lat / 60 }]],
  ['Nest at 7.62815, 46.75832', [NEST, { lat: NEST.lon, lon: NEST.lat }]],
  [
    '70.6125 W 33.9249',
    [
      { lat: 33.9249, lon: -70.6125 },
      { lat: 70.6125, lon: -33.9249 },
    ],
  ],
  ['46.94800 7.44740 46.75832 7.62815', [HIDE, NEST]],
  ['46.948 N 7.4474 E 46.75832 N 7.62815 E', [HIDE, NEST]],
  [
    '46.948, 7.447 and 46.9483, 7.4474',
    [
      { ...HIDE, lon: 7.447 },
      { ...HIDE, lat: 46.9483 },
    ],
  ],
  ['geo:46.948,7.4474?q=46.75832,7.62815', [HIDE, NEST]],
  ['614479/178588 https://maps.google.com/?q=46.948,7.4474', [GRID_NEST, HIDE]],
])('%j leaves the choice to the user', (text, points) => {
  expect(offered(text)).toHaveLength(2);
  expect(offered(text)).toEqual(expect.arrayContaining(points.map((point) => near(point))));
});

test.each([
  ['Stood at A, nest at B', ['Stood at', 'nest at']],
  ['[07:15, 6.1.2027] Hide: A ± 5 m\n[07:20, 6.1.2027] Nest WGS84: B', ['Hide', 'Nest']],
  ['Hide\nA\n\nNest\nB', ['Hide', 'Nest']],
  ['Today:\nA hide\nB nest', ['hide', 'nest']],
  ['A is the hide, B the nest', ['is the hide', 'the nest']],
  ['See A (hide), B (nest)', ['hide', 'nest']],
  ['A\nHide\nB\nNest', [null, null]],
  ['geo:0,0?q=A(Hide) geo:0,0?q=B(Nest)', ['Hide', 'Nest']],
  [`${'🦉'.repeat(150)}x A, B`, [`…${'🦉'.repeat(39)}x`, null]],
])('the places of %j are named', (text, labels) => {
  const filled = text.replace(/\bA\b/, '46.9480,7.4474').replace(/\bB\b/, '46.75832,7.62815');
  expect(parsePosition(filled).choices.map(({ label }) => label)).toEqual(labels);
});

test.each([
  ['P +/- 1.2 km', [1200]],
  ['P (±30m)', [30]],
  ["Nest at P by the reeds, ± 1'200 m", [1200]],
  ['P, 560 m ± 250 m', [250]],
  ['P\nHöhe: 560 m ± 3 m\nGenauigkeit: 15 m', [15]],
  ['Accuracy 100 ft: P', [30.48]],
  ['614479 m E, 178588 m N ± 50 m', [50]],
  ['P\ngeo:46.75832,7.62815;u=280', [280]],
  ['Hide 46.9480, 7.4474 ± 8 m, nest P ± 250 m', [8, 250]],
  ['Hide 46.94800, 7.44740\nDistance: 500 m ± 125 m\nNest P\nUncertainty: ± 280 m', [0.56, 280]],
  ['46.9, 7.4 ± 10 m', [5559.75]],
])('%j says how good it is', (text, precisionsM) => {
  const { choices } = parsePosition(text.replace('P', '46.75832, 7.62815'));
  expect(choices.map(({ precisionM }) => geo.roundTo(precisionM, 2))).toEqual(precisionsM);
});

test.each([
  ['https://www.openstreetmap.org/#map=11/46.75832/7.62815', 5200],
  ['https://www.openstreetmap.org/#map=19/46.75832/7.62815', 20],
  ['https://www.google.com/maps/@46.75832,7.62815,17z', 82],
  ['https://www.google.com/maps/@46.75832,7.62815,800m/data=!3m1!1e3', 100],
  ['https://www.google.com/maps/place/Thun/@46.75832,7.62815,13z', 1300],
  ['https://maps.google.com/?q=3,4&ll=46.75832,7.62815', 500],
  ['https://maps.apple.com/frame?center=46.75832,7.62815&span=0.01,0.02', 140],
  ['https://www.bing.com/maps?cp=46.75832~7.62815&lvl=16', 160],
  ['https://map.geo.admin.ch/#/map?center=2614479,1178588&z=5.4', 2000],
  ['https://map.schweizmobil.ch/?resolution=2.5&E=2614479&N=1178588', 250],
])('%s is the middle of a map, ± %d m', (text, radiusM) => {
  const { value, isMapCentre, precisionM } = parsePosition(text);
  expect([value, isMapCentre]).toEqual([near(NEST), true]);
  expect(Number(precisionM.toPrecision(2))).toBe(radiusM);
});

test.each([
  ['https://www.google.com/maps/dir/46.948,7.4474/Thun/@46.85,7.53,11z', /route/],
  ['https://www.google.com/maps/dir/46.948,7.4474//@46.85,7.53,11z', /route/],
  ['https://www.google.com/maps/dir/46.948,7.4474/@46.85,7.53,11z', /route/],
  [
    'https://www.google.com/maps/dir/Bern/Thun/data=!1m5!2m2!1d7.4474!2d46.948!1m2!1m1!1s0x3',
    /route/,
  ],
  ['https://www.openstreetmap.org/directions?route=46.948,7.4474;#map=11/46.85/7.53', /route/],
  ['https://maps.apple.com/?saddr=46.948,7.4474&daddr=Thun&ll=46.85,7.53', /route/],
  ['https://maps.apple.com/?q=Pizza&sll=46.85,7.53', /holds no coordinates/],
  ['geo:95,7', /latitude is out of range/],
  ["395'224, 5'179'219 (zone 32T)", /UTM/],
  ['32tls9522479219', /MGRS/],
  ['geo:0,0', /holds no coordinates/],
  ['Nest: 32T E 395224 N 5179219', /UTM/],
  ['32T 395224mE 5179219mN', /UTM/],
  ['Nest at 32T LS 95224 79219', /MGRS/],
  ['QJ5H+87 Thun', /plus code/],
  ["Atlas square 2'614 / 1'178", /kilometre square/],
  ['614.4/178.5', /kilometre square/],
  ['2614479, 560 m', /one number only/],
  ['2900000 1200000 560', /outside the LV95 area/],
  ['Nest 2614479, 178588', /digit is missing/],
  ['Hide 46.9480, 7.4474, nest N 46° 61.0 E 7° 10.0', /Minutes must be under 60/],
  ['Nest N 46° 45\' 30" E 7° 37\' 4l"', /No position/],
  ['🦉', /^No position[ -~]*$/],
  ['07:15 08:30', /not a latitude/],
  ['Time: 07.15, 08.30', /No position/],
  ['From 12.2026, 01.2027', /No position/],
  ['Migration: 20 N, 30 W', /No position/],
  ['Seen at N 46°45′ E 7°37′ 41.3″ today', /No position/],
  ['Starlings: 1.200, 2.300', /No position/],
  ["Roost of 500'000, 200'000 birds", /No position/],
  ['Call 079 614 479 178 588 or +41 31 350 12 34', /No position/],
  ['Eggs weighed 0.1234, 0.5678 kg', /No position/],
  ['Ei: Breite 12.5, Länge 30.2', /No position/],
  ['Wing 46.5, 7.2 cm', /No position/],
  ["Azimuths were 45°30', 12°30' today", /No position/],
  ['1.2345, 2.3456\n'.repeat(200), /over 40 positions/],
  ['x'.repeat(LIMITS.pastedChars + 1), /too long/],
])('%j is refused with its cause', (text, cause) => {
  expect(offered(text)).toMatch(cause);
});

describe('in random prose', () => {
  const pad = (number) => String(number).padStart(2, '0');
  const upTo = (max, min = 1) => fc.integer({ min, max });
  const word = fc.constantFrom(
    ...`the nest is at by near reeds Bittern it's a in north west long lat and seen
      Horst bei und am Ufer Süd le nid est à et il nido è e o 📍 🦉 👍🏽 (hide) «Nest» - ... ?`.split(
      /\s+/,
    ),
  );
  const noun = fc.constantFrom('birds', 'Junge', 'Bittern', 'today', 'près', 'qui');
  const figure = fc.oneof(
    fc
      .tuple(upTo(28), upTo(12), upTo(2030, 1990), fc.constantFrom('.', '/', '-', '. '))
      .chain(([day, month, year, mark]) =>
        fc.constantFrom(
          [day, month, year].join(mark),
          [pad(day), pad(month), pad(year % 100)].join(mark),
          [year, pad(month), pad(day)].join('-'),
          `${pad(month)}.${year}`,
          `${day} Jan ${year}`,
        ),
      ),
    fc
      .tuple(upTo(23), upTo(59), fc.constantFrom(':', '.', 'h'), fc.constantFrom('', ':30', ' Uhr'))
      .map(([hour, minute, mark, end]) => pad(hour) + mark + pad(minute) + end),
    upTo(2000).map(String),
    fc
      .tuple(upTo(99), upTo(99, 10), fc.constantFrom("'", ',', '.', ' '))
      .map(([thousands, rest, mark]) => `${thousands}${mark}${rest}0`),
    fc
      .tuple(upTo(999), fc.constantFrom(' m', ' km', '°', '°C', ' g', ' %'))
      .map(([tenths, unit]) => tenths / 10 + unit),
    fc
      .tuple(fc.constantFrom('079', '+41 31', '0041 44'), upTo(999, 100), upTo(99), upTo(99))
      .map(([area, ...rest]) => [area, ...rest.map(pad)].join(' ')),
  );
  const prose = fc
    .array(fc.tuple(fc.oneof(word, figure), fc.constantFrom(' ', ' ', ', ', '. ', '\n')))
    .map((pieces) => pieces.flat().join(''));

  const sexagesimal = (deg, letters) => {
    const tenths = Math.round(Math.abs(deg) * 36_000);
    const minutes = Math.floor(tenths / 600);
    return `${Math.floor(minutes / 60)}°${minutes % 60}′${((tenths % 600) / 10).toFixed(1)}″${letters[deg < 0 ? 1 : 0]}`;
  };
  const swiss = anyLv95.map(fromLv95);

  test.each([
    ['decimal degrees', fc.oneof(anyPoint, swiss), geo.formatWgs84],
    ['degrees and minutes', anyPoint, geo.formatDegreesMinutes],
    ['seconds', anyPoint, ({ lat, lon }) => `${sexagesimal(lat, 'NS')} ${sexagesimal(lon, 'EW')}`],
    ['LV95', swiss, geo.formatLv95],
    ['a geo URI', anyPoint, (point) => geo.formatGeoUri(point, 120)],
    [
      'a link',
      anyPoint,
      (point) => `https://maps.google.com/?q=${encodeURIComponent(geo.formatWgs84(point))}`,
    ],
  ])('%s reads as it does alone', (_, points, format) => {
    const end = fc.constantFrom(' ', ', ', '. ', '! ', ') ', '\n');
    holds(points, prose, end, noun, prose, (point, before, mark, next, after) => {
      const alone = offered(format(point));
      expect(alone).toContainEqual(near(point, 2.5));
      expect(offered(`${before}${next} ${format(point)}${mark}${next} ${after}`)).toEqual(alone);
    });
  });

  test('dates, times, counts and measurements are no position', () => {
    holds(prose, noun, prose, (before, middle, after) => {
      expect(offered(`${before}${middle} ${after}`)).toEqual(expect.any(String));
    });
  });
});
