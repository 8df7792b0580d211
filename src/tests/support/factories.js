import { placeFromText } from '../../domain/bearing/place';
import { newDraft } from '../../domain/draft/draft';
import { nextDraft } from '../../domain/draft/nextDraft';
import { recordOfDraft } from '../../domain/draft/toRecord';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings.types';

export const BERN = { lat: 46.948, lon: 7.4474 };
export const NOW = new Date('2027-01-06T09:30:00+01:00');
export const WORLD = { nowMs: NOW.getTime(), fix: null, settings: DEFAULT_SETTINGS };

let made = 0;
const makeId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

export const after = (draft, events, world = WORLD) =>
  events.reduce((latest, event) => nextDraft(latest, event, world), draft);

export const typedPlace = (point) => ({ type: 'choosePlace', place: placeFromText(point, 0) });

/** With `compass`, an accuracy, the azimuth is a locked magnetic heading. */
function bearingEvents({ at, azimuth, north = 'true', compass, errorDeg, distance = '', range }) {
  const lock = { magneticDeg: Number(azimuth), accuracy: compass, declination: null, pitchDeg: 0 };
  return [
    typedPlace(at),
    ...(compass
      ? [{ type: 'lock', lock }]
      : [
          { type: 'typeAzimuth', text: azimuth },
          { type: 'chooseNorth', north },
        ]),
    ...(errorDeg ? [{ type: 'chooseAzimuthError', deg: errorDeg }] : []),
    { type: 'typeDistance', change: { text: distance, ...range } },
  ];
}

/** A draft at its form. `more` are further bearings, each given like the first. */
export function aDraft({ type = 'bearing', more = [], ...given } = {}) {
  const lead = { at: BERN, azimuth: '90', distance: '1000', ...given };
  return after(newDraft(type, WORLD, makeId), [
    ...(type === 'quick' ? [typedPlace(lead.at)] : bearingEvents(lead)),
    ...more.flatMap((other) => [
      { type: 'addBearing', entryId: makeId() },
      ...bearingEvents(other),
    ]),
    { type: 'enterAt', step: 'form' },
  ]);
}

export const someValues = (values) => ({
  subject: 'Kestrel',
  count: 1,
  behaviour: '',
  notes: '',
  observedAt: '2027-01-06T09:00:00+01:00',
  ...values,
});

export const aRecord = (values, draft) =>
  recordOfDraft(aDraft(draft), someValues(values), null, NOW);
