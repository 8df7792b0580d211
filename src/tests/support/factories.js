import { withPlace } from '../../domain/bearing/inputs';
import { placeFromText } from '../../domain/bearing/place';
import { blankDraft, recordOfDraft } from '../../domain/draft/draft';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings.types';

export const BERN = { lat: 46.948, lon: 7.4474 };
export const NOW = new Date('2027-01-06T09:30:00+01:00');

let made = 0;
const makeId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

export function aDraft({
  type = 'bearing',
  at = BERN,
  azimuth = '90',
  distance = '1000',
  first,
  second,
  range,
} = {}) {
  const blank = blankDraft(type, DEFAULT_SETTINGS, NOW.getTime(), makeId);
  const station = (point, azimuthText) => ({
    ...withPlace(blank.first, placeFromText(point, 0), 'off'),
    azimuthText,
  });
  return {
    ...blank,
    first: { ...station(at, azimuth), ...first },
    second: second ? station(second.at, second.azimuth) : blank.second,
    range: { ...blank.range, text: distance, ...range },
  };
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
  recordOfDraft(aDraft(draft), someValues(values), DEFAULT_SETTINGS, NOW);
