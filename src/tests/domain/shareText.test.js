import { LIMITS } from '@/config/limits';
import { courseBetween, parsePosition, projectTarget } from '@/domain/geo';
import { positionOf } from '@/domain/observation/record';
import { shareText } from '@/domain/observation/shareText';

import { aRecord, BERN } from '../support/factories';
import { anyPoint, holds, spread } from '../support/random';

/** As a one-line field leaves pasted text. */
const inOneLine = (text) => text.replace(/\n/g, ' ');
const shownRadius = (record) => Math.round(record.uncertaintyRadiusM.toPrecision(2));
const apartM = (a, b) => courseBetween(a, b).distanceM;

test('a cliff nest is shared with all that a colleague needs', () => {
  const range = { source: 'measured', isLineOfSight: true, angleText: '18' };
  const record = aRecord(
    { subject: 'Peregrine', count: 2, notes: 'Ledge left of the pine' },
    { azimuth: '86.6', north: 'magnetic', distance: '420', range },
  );
  const radiusM = shownRadius(record);
  expect(shareText(record)).toBe(`Peregrine × 2
6 Jan 2027, 09:00 (UTC+01:00)
Target WGS84: 46.948000, 7.452662
Target LV95: 2'601'068.0, 1'199'657.4
Uncertainty: ± ${radiusM} m
geo:46.948000,7.452662;u=${radiusM}

Observer: 46.948000, 7.447400 ± 5 m
Azimuth: 90.0° true
Distance: 399.4 m
Line of sight: 420 m, 18° up
Hand compass: 86.6° magnetic, declination +3.41°
Good to: ± 5° and ± 4.2 m
Taken: 6 Jan 2027, 09:30 (UTC+01:00)

Notes: Ledge left of the pine`);
});

test('a true azimuth gets its magnetic one too', () => {
  expect(shareText(aRecord({}, { azimuth: '1' }))).toMatch(/357\.6° magnetic, declination \+3\.4/);
});

describe.each([
  ['as it was written', (text) => text],
  ['in one line', inOneLine],
])('pasted %s', (_, paste) => {
  test('the longest text offers the target and each observer, by name and with its ±', () => {
    const nest = projectTarget(BERN, 90, 1000);
    const [lead, ...more] = Array.from({ length: LIMITS.bearings }, (_, index) => ({
      at: projectTarget(nest, index * 17, 600),
      azimuth: String((index * 17 + 180) % 360),
      distance: index % 2 ? '' : '600',
      range: { source: 'measured', isLineOfSight: true, angleText: '-2.25' },
    }));
    const notes = 'Seen 6.1.2027 at 07.15, 3 birds ± 90 m. '
      .repeat(200)
      .slice(0, LIMITS.notesChars);
    const record = aRecord({ subject: 'x'.repeat(LIMITS.subjectChars), notes }, { ...lead, more });
    record.bearings[1].place.accuracyM = 35;
    record.bearings[2].place.accuracyM = null;

    const { choices } = parsePosition(paste(shareText(record)));
    const [target, ...observers] = choices;
    expect(target).toMatchObject({
      label: 'Target',
      precisionM: shownRadius(record),
    });
    expect(apartM(target.value, positionOf(record))).toBeLessThan(0.1);
    expect(
      observers.map(({ label, isAccuracyUnknown, precisionM, value }, index) => [
        label,
        isAccuracyUnknown ? null : precisionM,
        apartM(value, record.bearings[index].place) < 0.1,
      ]),
    ).toEqual(
      record.bearings.map(({ place }, index) => [`Observer ${index + 1}`, place.accuracyM, true]),
    );
  });

  test('the observer and the target stay apart, however near and wherever they are', () => {
    holds(anyPoint, spread(1, 50_000), (at, metres) => {
      const record = aRecord({}, { at, distance: metres.toFixed(1) });
      const { choices } = parsePosition(paste(shareText(record)));
      const offers = (name, point) =>
        choices.some(({ label, value }) => label === name && apartM(value, point) < 0.1);
      return offers('Target', positionOf(record)) && offers('Observer', at);
    });
  });

  test('a quick capture is one place', () => {
    const record = aRecord({ subject: 'Hide 2, 46 geese' }, { type: 'quick' });
    expect(parsePosition(paste(shareText(record))).choices).toMatchObject([
      { value: BERN, precisionM: 10 },
    ]);
  });
});
