import type { Refusal } from '../../geo.types';
import type { AxisOrder, Candidate, Lookalike, Reading, Span, Unreadable } from '../parse.types';
import { distinctPoints } from '../read/degrees';
import { readPosition } from '../read/readPosition';
import { HEMISPHERE, NOTATIONS, type Notation } from './notations';
import { surroundingsOf } from './surroundings';

/** A stretch that has a position's shape. Of two that share a number, the lower `doubt` wins. */
type Match = Span & {
  result: Reading | Refusal;
  doubt: number;
  namesAxes: boolean;
  isPosition: boolean;
};

/** The `S` of `S 33.9249, 18.4241` */
const LETTER_BEFORE = /(?<![^\s(:])[NSEW] ?$/;
const SIDES = 'side|shore|bank|face|slope|wall|cliff|ridge|edge|end|wand|ufer|hang|seite|grat|rand';
/** The `W` of `33.9249, 70.6000 W`, but not of `7.62815 west of the lake` or `7.62815 W shore` */
const HEMISPHERE_AFTER = new RegExp(
  `^ ?${HEMISPHERE}(?![ -]?(?:\\d|of|vo[nm]|d[eiu']|${SIDES}|${HEMISPHERE}))`,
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
  const surroundings = surroundingsOf(text, span);
  const { before, after } = surroundings;
  const result = readPosition(pair, order);
  if (!result || (surroundings.isMoney && !notation.namesAxes)) return [];
  const reading = 'points' in result ? result : null;
  const decimals = [...pair.matchAll(/\d[\d']*(?:(?:\. ?|,)(?<decimals>\d+))?/g)].map(
    ({ groups }) => groups?.decimals?.length ?? 0,
  );

  const { namesAxes } = notation;
  const isBareDegrees = reading?.system === 'wgs84' && !namesAxes;
  return [
    {
      ...span,
      result: isBareDegrees ? withLoneHemisphere(reading, before, pair, after) : result,
      doubt: doubtOf(pair, decimals, namesAxes),
      namesAxes,
      isPosition: notation.isPosition({ ...surroundings, text: pair, decimals, reading }),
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

const readingsOf = (matches: Match[]) =>
  matches.flatMap(({ start, end, result }) =>
    'points' in result ? [{ start, end, ...result }] : [],
  );
const refusalsOf = (matches: Match[]) =>
  matches.flatMap(({ start, end, result }) =>
    'error' in result ? [{ start, end, ...result }] : [],
  );

/**
 * The positions that stand among other words. `faults` are those that name their axes and still
 * cannot be read.
 */
export function findInRunningText(
  text: string,
  order: AxisOrder,
): {
  candidates: Candidate[];
  refusals: Unreadable[];
  faults: Unreadable[];
  lookalikes: Lookalike[];
} {
  const shapes = NOTATIONS.flatMap((notation) =>
    allMatches(text, notation.pattern).flatMap((span) => examine(text, span, notation, order)),
  );
  const matches = shapes.filter(({ isPosition }) => isPosition);
  const readable = withoutOverlaps(matches.filter(({ result }) => 'points' in result));
  const isLeftOver = (match: Match) => !readable.some((other) => overlaps(other, match));
  const unreadable = matches.filter(isLeftOver);
  return {
    candidates: readingsOf(readable),
    lookalikes: readingsOf(shapes.filter(({ isPosition }) => !isPosition).filter(isLeftOver)),
    refusals: refusalsOf(unreadable.filter(({ doubt, namesAxes }) => !namesAxes || doubt > 0)),
    faults: refusalsOf(unreadable.filter(({ doubt, namesAxes }) => namesAxes && doubt === 0)),
  };
}
