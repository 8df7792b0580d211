import { parseAngle, parseAzimuth, parseDeclination, parseDistance } from '@/domain/geo';

const parseSlope = (text) => parseAngle(text, 89, { up: 1, down: -1 });

/** A number is the reading; a pattern is the cause that the refusal must name. */
function reads(parse, cases) {
  test.each(Object.entries(cases))('%s', (text, expected) => {
    expect(parse(text)).toEqual(
      expected instanceof RegExp ? { error: expect.stringMatching(expected) } : { value: expected },
    );
  });
}

describe('a distance', () =>
  reads(parseDistance, {
    'About 300 m': 300,
    'approx. 1.5 km': 1500,
    'approximately 300 metres': 300,
    '300ish': 300,
    '300 m or so': 300,
    'ca.300m': 300,
    'etwa 2 Kilometer': 2000,
    'ungefähr 300 Meter': 300,
    'zirka 300': 300,
    'environ 300 mètres': 300,
    'à peu près 1,5 km': 1500,
    '300 m env.': 300,
    '300 metri circa': 300,
    'all’incirca 1 chilometro': 1000,
    '~.5 km': 500,
    'about 300 ft': /metres/,
    '300 cm': /metres/,
    about: /not a number/,
    'over 300': /not a number/,
  }));

describe('an azimuth', () =>
  reads(parseAzimuth, {
    '123° 30’': 123.5,
    '123°30': 123.5,
    '123°30′36″': 123.51,
    '123° 7,5′': 123.125,
    '123°20′': 123.333333,
    '245 WSW': 245,
    'SW 245°': 245,
    '245° (south-west)': 245,
    '245°30′ Südwest': 245.5,
    '350° N': 350,
    '135° SO': 135,
    '225° SO': 225,
    '67 gradi est-nord-est': 67,
    'ca. 90 Grad': 90,
    '65° SW': /65° is not SW/,
    '180° SO ': 180,
    '10° O': /is not O/,
    'S 30° W': /from north/,
    '123°60′': /Minutes must be under 60/,
    '123°10′60″': /Seconds must be under 60/,
    '123.5°30′': /not a number/,
    '123 30': /not a number/,
    '245° true': /True or Magnetic/,
    '100 gon': /degrees only/,
  }));

describe('a declination', () =>
  reads(parseDeclination, {
    '12°30′ W': -12.5,
    'W 12.5': -12.5,
    '3°24′ Ost': 3.4,
    '3,4° ouest': -3.4,
    '−0°30′': -0.5,
    '0 W': 0,
    '3° O': /Write E or W/,
    '-3° W': /not both/,
    '3° N': /not a number/,
    '181 E': /over 180°/,
  }));

describe('a slope', () =>
  reads(parseSlope, {
    '-12°30′': -12.5,
    '8° down': -8,
    '89°30′': /over 89°/,
    '12 W': /not a number/,
  }));
