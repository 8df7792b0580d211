import { LIMITS } from '@/config/limits';

import type { ParsedPosition, Refusal, UnreadPosition } from '../geo.types';
import { placesOf } from './choose/places';
import { unreadOf } from './choose/unread';
import { findLinks } from './find/links';
import { findInRunningText } from './find/runningText';
import { findLikelyUnsupported, findUnsupported, guessUnsupported } from './find/unsupported';
import { findAsWholeText } from './find/wholeText';
import { normalise } from './normalise';
import type { AxisOrder, Span } from './parse.types';

const noPosition = (unread: UnreadPosition | null) =>
  `No position was found in this text. ${
    unread
      ? `If “${unread.text}” is one, enter it alone.`
      : 'Enter the coordinates alone, such as 46.948, 7.4474.'
  }`;
const TOO_MANY: Refusal = {
  error: `This text holds over ${LIMITS.pastedPlaces} positions. Paste only the one you mean.`,
};

/** `lon, lat`, `POINT(…)` and GeoJSON's `"coordinates": […]`, before the first coordinate */
const LONGITUDE_FIRST =
  /\b(?:long?|lng|longitude) ?[,/;] ?lat(?:itude)?\b|\bPOINT\(|"coordinates" ?: ?\[/i;

/** Overwrites the spans with spaces, so that all else stays where it is. */
const blankOut = (text: string, spans: Span[]) =>
  spans.reduce(
    (rest, { start, end }) => rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end),
    text,
  );

/** Finds and reads the candidates. The refusals come most telling first. */
function findAll(text: string) {
  const links = findLinks(text);
  const withoutLinks = blankOut(text, links.spans);
  const unsupported = findUnsupported(withoutLinks);
  const rest = blankOut(withoutLinks, unsupported);
  const [heading = ''] = rest.split(/\d[.,]\d{3}/);
  const order: AxisOrder = LONGITUDE_FIRST.test(heading) ? 'longitudeFirst' : 'unknown';

  // Beside a link's place, loose numbers are part of the message.
  const whole = findAsWholeText(links.candidates.length > 0 ? '' : rest, order);
  const isSettled = whole.candidates.some(({ isDoubtful }) => !isDoubtful);
  const running = findInRunningText(isSettled ? '' : rest, order);
  const candidates = [...links.candidates, ...running.candidates, ...whole.candidates];
  return {
    candidates,
    faults: running.faults,
    lookalikes: running.lookalikes,
    unreadable: [
      ...unsupported,
      ...running.faults,
      ...running.refusals,
      ...findLikelyUnsupported(blankOut(rest, candidates)),
      ...links.unreadable,
    ],
    refusals: [
      ...unsupported,
      ...running.faults,
      ...running.refusals,
      guessUnsupported(rest),
      ...links.refusals,
      ...whole.refusals,
    ].filter((refusal) => refusal !== undefined),
  };
}

/**
 * Reads WGS84, LV95 or LV03 as people type or paste it, in three stages: `find/` the candidates,
 * `read/` each, and `choose/` the places that they mean. It never guesses, and looks nothing up.
 */
export function parsePosition(typed: string): ParsedPosition {
  const clean = normalise(typed, LIMITS.pastedChars);
  if ('error' in clean) return clean;
  const { candidates, refusals, faults, unreadable, lookalikes } = findAll(clean.text);
  if (candidates.length > 3 * LIMITS.pastedPlaces) return TOO_MANY;

  const choices = placesOf(clean.text, candidates);
  const [first, second] = choices;
  const unread = unreadOf(clean.text, choices, unreadable, lookalikes);
  if (!first) return { error: refusals[0]?.error ?? noPosition(unread) };
  if (choices.length > LIMITS.pastedPlaces) return TOO_MANY;
  // Taking the only good position unasked would be wrong if the faulty one is meant.
  if (!second && faults[0]) return { error: faults[0].error };
  return { ...first, ...(second && { alternative: second.value }), choices, unread };
}
