import { formatMetres } from '../geo';
import { countOf } from '../observation/record';
import { formatStampHere } from '../observation/time';
import type { Draft, Entry } from './draft.types';
import { azimuthFieldOf, distanceOf, isAimed, withReadingShown } from './entry';

function describeEntry(entry: Entry): string {
  const { text, north } = azimuthFieldOf(withReadingShown(entry), { typedNorth: 'true' });
  const distance = distanceOf(entry);
  const far = distance && 'metres' in distance ? `, ${formatMetres(distance.metres)}` : '';
  return `${text.replace(/°$/, '')}° ${north}${far}`;
}

function describeContent({ type, createdAt, entries }: Draft): string {
  const added = entries.findLast((entry) => isAimed(entry) && !entry.isSaved);
  if (createdAt)
    return `${added ? `New bearing ${describeEntry(added)}` : 'Unsaved changes'}; the saved record stays as it is`;
  if (type === 'quick') return 'Quick capture';
  const [lead, ...others] = entries.filter(isAimed);
  if (!lead) return 'No azimuth yet';
  return `${describeEntry(lead)}${others.length > 0 ? ` and ${countOf(others.length, 'more bearing')}` : ''}`;
}

/** A row in the list of open bearings. */
export const describeDraft = (draft: Draft) => ({
  name: draft.form.subject.trim() || 'Unnamed',
  line: `${formatStampHere(draft.observedAt)} · ${describeContent(draft)}`,
});

/** Names all that Discard would take. */
export function describeDiscard({ createdAt, entries, form, media }: Draft): string {
  if (createdAt) return 'If you discard the changes, the observation stays as it was saved.';
  const bearings = entries.filter(isAimed).length;
  const parts = [
    bearings > 0 && countOf(bearings, 'bearing'),
    media.length > 0 && countOf(media.length, 'media item'),
  ].filter(Boolean);
  const name = form.subject.trim() ? `“${form.subject.trim()}”` : 'this observation';
  return `Discard deletes ${name}${parts.length > 0 ? `, with its ${parts.join(' and ')}` : ''}.`;
}
