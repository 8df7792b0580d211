import type { TextPlace, UnreadPosition } from '../../geo.types';
import { toLv95 } from '../../lv95';
import { courseBetween } from '../../sphere';
import type { Lookalike, Unreadable } from '../parse.types';

/** The places of one message lie within a day trip of each other. Times and counts seldom do. */
const NEARBY_M = 200_000;
const MAX_QUOTE_CHARS = 50;

function quote(text: string, { start, end }: Unreadable | Lookalike): string {
  const characters = [...text.slice(start, end).replace(/\s+/g, ' ')];
  const isCut = characters.length > MAX_QUOTE_CHARS;
  return characters.slice(0, MAX_QUOTE_CHARS).join('') + (isCut ? '…' : '');
}

const isPlausible = ({ points }: Lookalike, places: TextPlace[]) =>
  points.some(
    (point) =>
      toLv95(point) || places.some(({ value }) => courseBetween(point, value).distanceM < NEARBY_M),
  );

/** What else in the text may be the position that its writer means, beside the `places` read. */
export function unreadOf(
  text: string,
  places: TextPlace[],
  unreadable: Unreadable[],
  lookalikes: Lookalike[],
): UnreadPosition | null {
  const other = unreadable[0] ?? lookalikes.find((lookalike) => isPlausible(lookalike, places));
  if (!other) return null;
  return {
    text: quote(text, other),
    advice: 'error' in other ? other.error : 'If it is a position, enter it alone.',
  };
}
