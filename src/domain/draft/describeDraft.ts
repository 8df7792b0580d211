import { formatMetres } from '../geo';
import { countOf } from '../observation/record';
import { formatStampHere } from '../observation/time';
import type { Draft, Entry } from './draft.types';
import { azimuthFieldOf, distanceOf } from './entry';

function describeEntry(entry: Entry): string {
  // What was read, also while the field is empty for aiming again.
  const shown = entry.typing.azimuth?.text ? entry : { ...entry, typing: {} };
  const { text, north } = azimuthFieldOf(shown, { typedNorth: 'true' });
  const distance = distanceOf(entry);
  const far = distance && 'metres' in distance ? `, ${formatMetres(distance.metres)}` : '';
  return `${text.replace(/°$/, '')}° ${north}${far}`;
}

function describeContent({ type, createdAt, entries }: Draft): string {
  if (createdAt) return 'Unsaved changes; the saved record stays as it is';
  if (type === 'quick') return 'Quick capture';
  const [lead, ...others] = entries.filter((entry) => entry.reading);
  if (!lead) return 'No azimuth yet';
  return `${describeEntry(lead)}${others.length > 0 ? ` and ${countOf(others.length, 'more bearing')}` : ''}`;
}

/** A row in the list of open bearings. */
export const describeDraft = (draft: Draft) => ({
  name: draft.form.subject.trim() || 'Unnamed',
  line: `${formatStampHere(draft.observedAt)} · ${describeContent(draft)}`,
});
