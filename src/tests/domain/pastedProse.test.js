import { courseBetween, fromLv95, parsePosition } from '@/domain/geo';

const HIDE = { lat: 46.948, lon: 7.4474 };
const THUN = fromLv95({ e: 2614479, n: 1178588 });

/** `P` and `Q` stand for two clean positions. */
const parse = (text) =>
  parsePosition(text.replace(/\bP\b/, '46.9480, 7.4474').replace(/\bQ\b/, '46.7583, 7.6281'));
const near = (point) => ({
  asymmetricMatch: (value) => courseBetween(value, point).distanceM < 2,
  toAsymmetricMatcher: () => JSON.stringify(point),
});
const offered = (text) => parse(text).error ?? parse(text).choices.map(({ value }) => value);

test.each([
  ['Nest P Höhe 560 m, ± 250 m', 250],
  ['Nest P altitude 560 m ± 250 m', 250],
  ['Nest P, 300 m from the road, ± 250 m', 250],
  ['Nest P, stay within 20 m of the path. Position ± 250 m', 250],
  ['Nest P. Do not go within 300 m of it', 6],
  ['Nest P, within 20 m of the path', 6],
  ['Nest P, seen within 30 minutes', 6],
  ['Nest within 50 m of P', 50],
  ['P, the nest is within 80 m of this point', 80],
  ['P +/- 250', 250],
  ['Nest P ± 250, 3 young.', 250],
  ['P (auf 100 m genau)', 100],
  ['P à 50 m près', 50],
  ['P, 300 m près de la route', 6],
  ['P, 40 m accuracy', 40],
  ['P Höhe 560 m Genauigkeit 15 m', 15],
  ['P Höhe 560 m Genauigkeit: ca. 15 m', 15],
  ['P Alt 560 m Accuracy ± 15 m', 15],
  ['P, précision de 70 m', 70],
  ['P plus or minus 100 yards', 91],
  ['P ± 2 miles', 3219],
  ['P ± 50-100 m', 100],
  ['P ± 0.001°', 111],
  ['{"lat": 46.9480, "lon": 7.4474, "accuracy": 35}', 35],
  ['P ± 10 m, or rather ± 200 m', 200],
  ['Accuracy 200 m: P ± 10 m', 200],
  ['P\n\nAccuracy: 250 m', 250],
  ['geo:46.948,7.4474;u=10 ± 250 m', 250],
  ['P at 07:15 ± 10 min, azimuth 245° ± 20°', 6],
  ['P Distance: 500 m ± 125 m', 6],
  ['Hide P, nest (± 250 m) Q', 6, 250],
  ['Hide P ± 8 m, nest within 50 m of Q', 8, 50],
  ['Hide P (± 30 m) Q', 30, 6],
])('%j is good to %d m', (text, ...radiiM) => {
  expect(parse(text).choices.map(({ precisionM }) => Math.round(precisionM))).toEqual(radiiM);
});

test.each([
  ['32T 381850 5200550', /UTM/],
  ['32T LS 95224 79219', /MGRS/],
  ['8FR9QJ5H+87', /plus code/],
  ['2600976, 119983', /digit is missing/],
  ['26009760, 1199830', /seven digits/],
  ['614/178', /kilometre square/],
  ['46.95, 7.45', /enter it alone/],
  ['https://maps.app.goo.gl/Ab3dEf6h', /no coordinates/],
])('%j beside a position is named as not read', (other, advice) => {
  const unread = { text: other, advice: expect.stringMatching(advice) };
  for (const text of [
    `Park at P, nest is at ${other}`,
    `Nest is at ${other}, park at P`,
    `Park at geo:46.948,7.4474 and walk to ${other} today`,
  ]) {
    expect(parse(text)).toMatchObject({ value: HIDE, unread });
  }
  expect(parse(`Park at P or Q, nest is at ${other}`)).toMatchObject({ unread });
});

test('a rough position abroad is named beside one that is near it', () => {
  expect(parse('Park at -33.9249, -70.6125, nest at -33.95, -70.65').unread.text).toBe(
    '-33.95, -70.65',
  );
});

test.each([
  'P',
  '[07:15, 6.1.2027] Nest P, 560 m, 3 young, from 07.15 - 08.30',
  "P = 2'600'667.5, 1'199'657.3",
  'P, 450, 120 geese, photos at https://example.org/nest',
])('nothing in %j is left unread', (text) => {
  expect(parse(text).unread).toBeNull();
});

test.each([
  'Ring 612345 198765 read today',
  'Ring: 612345 198765',
  'Rings 612345/198765',
  'Counted 612345, 198765 in all',
  "CHF 600'000 / 200'000 budget",
  "Budget: 600'000 / 200'000",
  "Roost at 600'000, 200'000 birds",
  "Costs 2'600'000 / 1'200'000 CHF",
  'EUR 1.0845, 1.0912',
  'Flocks of 1.200 - 2.300',
  'Calls last 0.1234, 0.5678 s',
])('%j is no place', (text) => {
  expect(offered(text)).toMatch(/^No position/);
});

test('numbers that only look like a position are named in the refusal', () => {
  expect(offered('Bittern 614479 178588 today')).toMatch(/“614479 178588” is one, enter it alone/);
});

test.each([
  ['Thun BE, 614479/178588', THUN],
  ['Horst bei 614479 178588 besetzt', THUN],
  ['Bittern: 614479, 178588', THUN],
  ['Nest 2614479 - 1178588', THUN],
  ['Koord. 600000/200000', fromLv95({ e: 2600000, n: 1200000 })],
  ...['S-Wand', 'W-Wand', 'S shore', 'N face', 'm. Jungen', 'm Jungen', 'H 560', 'FR'].map(
    (words) => [`Nest P ${words}`, HIDE],
  ),
  ['Nest lat 46.9480 lon 7.4474 S-Wand', HIDE],
  ['Nest N 46.9480 E 7.4474 S-Wand', HIDE],
  ['Kite with ring P', HIDE],
  ['Horst 51.1234, 10.1234 m. Jungen', { lat: 51.1234, lon: 10.1234 }],
  ['Nest 51.1234, 10.1234 S shore', { lat: 51.1234, lon: 10.1234 }],
])('%j is one place', (text, point) => {
  expect(offered(text)).toEqual([near(point)]);
});

test.each([
  'Bittern 46.9480 - 7.4474',
  'Bittern 46.9480–7.4474 today',
  `Nest 46°56'52.8" - 7°26'50.6" today`,
])('the dash in %j may be a minus, so the user is asked', (text) => {
  expect(offered(text)).toHaveLength(2);
  expect(offered(text)).toEqual(
    expect.arrayContaining([near(HIDE), near({ ...HIDE, lon: -HIDE.lon })]),
  );
});
