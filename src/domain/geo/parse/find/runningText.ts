import type { Refusal } from '../../geo.types';
import type { AxisOrder, Candidate, Findings, Reading, Span } from '../parse.types';
import { distinctPoints } from '../read/degrees';
import { readPosition } from '../read/readPosition';
import { HEMISPHERE, NOTATIONS, type Notation } from './notations';

/** A stretch that is meant as a position. Of two that share a number, the lower `doubt` wins. */
type Match = Span & { result: Reading | Refusal; doubt: number; namesAxes: boolean };

/** How far to either side of a match its surroundings are looked at. */
const NEARBY_CHARS = 30;
/** `Nest: `, `📍 ` or the start of a line */
const CAPTION_END = /(?:^|[\n:])[^\da-z\n]*$/i;
/** `.`, ` (Nest)`, ` ± 50 m` or the end of a line */
const REMARK_START = /^[^\da-z\n]*(?:$|[\n(±])/i;
/** The `S` of `S 33.9249, 18.4241` */
const LETTER_BEFORE = /(?<![^\s(:])[NSEW] ?$/;
/** The `W` of `33.9249, 70.6000 W`, but not of `7.62815 west of the lake` */
const HEMISPHERE_AFTER = new RegExp(
  `^ ?${HEMISPHERE}(?![ -]?(?:\\d|of|vo[nm]|d[eiu']|side|shore|bank|${HEMISPHERE}))`,
  'i',
);

/** Every match, also those that overlap. */
function allMatches(text: string, pattern: RegExp): Span[] {
  const spans: Span[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    spans.push({ start: match.index, end: match.index + match[0].length });
    pattern.lastIndex = match.index + 1;
  }
  return spans;
}

/** A lone hemisphere beside a pair may belong to it or to the sentence, so both are offered. */
function withLoneHemisphere(reading: Reading, before: string, pair: string, after: string) {
  const [letter = ''] = LETTER_BEFORE.exec(before) ?? [];
  const [hemisphere = ''] = HEMISPHERE_AFTER.exec(after) ?? [];
  // In lower case, `e`, `o`, `est` and `s.` are words of their own.
  const suffix = /^ ?(?:[nseo]|est)$/.test(hemisphere) ? '' : hemisphere;
  const lettered = letter || suffix ? readPosition(letter + pair + suffix, 'unknown') : null;
  return lettered && 'points' in lettered
    ? { ...reading, points: distinctPoints([...reading.points, ...lettered.points]) }
    : reading;
}

function doubtOf(pair: string, decimals: number[], namesAxes: boolean): number {
  const isCoarse = decimals.length === 2 && decimals.some((count) => count < (namesAxes ? 3 : 4));
  const hasSeparator = namesAxes || /[;/|·•]|, |\.\d+,/.test(pair);
  const crossesLines = !namesAxes && pair.includes('\n');
  return (isCoarse ? 2 : 0) + (hasSeparator ? 0 : 1) + (crossesLines ? 2 : 0);
}

function examine(text: string, span: Span, notation: Notation, order: AxisOrder): Match[] {
  const pair = text.slice(span.start, span.end);
  const before = text.slice(Math.max(0, span.start - NEARBY_CHARS), span.start);
  const after = text.slice(span.end, span.end + NEARBY_CHARS);
  const result = readPosition(pair, order);
  const reading = result && 'points' in result ? result : null;
  const decimals = [...pair.matchAll(/\d[\d']*(?:(?:\. ?|,)(?<decimals>\d+))?/g)].map(
    ({ groups }) => groups?.decimals?.length ?? 0,
  );
  const standsAlone = CAPTION_END.test(before) && REMARK_START.test(after);
  if (!result || !notation.isPosition({ text: pair, decimals, reading, standsAlone })) return [];

  const { namesAxes } = notation;
  const isBareDegrees = reading?.system === 'wgs84' && !namesAxes;
  return [
    {
      ...span,
      result: isBareDegrees ? withLoneHemisphere(reading, before, pair, after) : result,
      doubt: doubtOf(pair, decimals, namesAxes),
      namesAxes,
    },
  ];
}

const overlaps = (a: Span, b: Span) => a.start < b.end && b.start < a.end;

/**
 * Gives each number to one match: the least doubtful, then the leftmost. A match that is as good
 * as its rival and ends in a number that nothing else explains is kept too, so the user is asked.
 */
function withoutOverlaps(matches: Match[]): Match[] {
  const winners: Match[] = [];
  const ranked = [...matches].sort(
    (a, b) => a.doubt - b.doubt || a.start - b.start || b.end - a.end,
  );
  for (const match of ranked) {
    if (!winners.some((winner) => overlaps(winner, match))) winners.push(match);
  }
  const rivals = ranked.filter((match) => {
    const [rival, another] = winners.filter((winner) => overlaps(winner, match));
    return rival && !another && rival.doubt === match.doubt && match.end > rival.end;
  });
  return [...winners, ...rivals];
}

/**
 * The positions that stand among other words. `faults` are those that name their axes and still
 * cannot be read.
 */
export function findInRunningText(
  text: string,
  order: AxisOrder,
): Findings & { faults: Refusal[] } {
  const matches = NOTATIONS.flatMap((notation) =>
    allMatches(text, notation.pattern).flatMap((span) => examine(text, span, notation, order)),
  );
  const readable = withoutOverlaps(matches.filter(({ result }) => 'points' in result));
  const unreadable = matches.filter((match) => !readable.some((other) => overlaps(other, match)));
  const refusalsOf = (list: Match[]) =>
    list.map(({ result }) => result).filter((result) => 'error' in result);
  return {
    candidates: readable.flatMap(({ start, end, result }): Candidate[] =>
      'points' in result ? [{ start, end, ...result }] : [],
    ),
    refusals: refusalsOf(unreadable.filter(({ doubt, namesAxes }) => !namesAxes || doubt > 0)),
    faults: refusalsOf(unreadable.filter(({ doubt, namesAxes }) => namesAxes && doubt === 0)),
  };
}
