import type { Span } from '../parse.types';
import { SYSTEM_NAME } from '../words';
import { ACCURACY } from './accuracy';

const MAX_LABEL_CHARS = 40;
/** `[07:15, 6.1.2027]` */
const TIME_STAMP = /\[[\d\s.,:/apm-]{4,30}\]/gi;
/** ` (nest)` */
const REMARK = /^ ?\((?<remark>[^()\n]*[a-z]{2}[^()\n]*)\)/i;
/**
 * All up to the last sentence, bracket, caption, time or length that words still follow. A
 * one-line field turns line breaks into spaces, so these are all that is left of them.
 */
const EARLIER_CLAUSES = /^.*(?:[a-z]{4}[.!?]|[:;)\]]|\d:\d\d|\d k?m\b) (?=.*[a-z]{2})/i;
const PUNCTUATION = String.raw`[\s.,;:!?=/|·•()[\]<>"'°&*-]`;
const LOOSE_ENDS = new RegExp(`^${PUNCTUATION}+|${PUNCTUATION}+$`, 'g');

/** The words of `text` that can name a place, cut to those nearest to it. */
export function toLabel(text: string, keep: 'first' | 'last'): string | null {
  const near = keep === 'first' ? text.slice(0, 200) : text.slice(-200);
  const line = [TIME_STAMP, ACCURACY, SYSTEM_NAME]
    .reduce((rest, noise) => rest.replace(noise, ' '), near)
    .replace(/\s+/g, ' ');
  const words = (keep === 'last' ? line.replace(EARLIER_CLAUSES, '') : line).replace(
    LOOSE_ENDS,
    '',
  );
  if (!/\D\D/.test(words) && /\d/.test(words)) return null;
  // By code points, so that no emoji is halved.
  const characters = [...words];
  if (characters.length <= MAX_LABEL_CHARS) return words || null;
  return keep === 'first'
    ? `${characters.slice(0, MAX_LABEL_CHARS).join('')}…`
    : `…${characters.slice(-MAX_LABEL_CHARS).join('')}`;
}

/**
 * What the text calls each place: a remark in brackets, else the words on its line, else the line
 * above. Where a line or the text begins with a place, names follow their places.
 */
export function labelsOf(text: string, spans: Span[]): (string | null)[] {
  const gapBefore = (index: number) =>
    text.slice(spans[index - 1]?.end ?? 0, spans[index]?.start ?? text.length);
  const startsWithPlace = !toLabel(gapBefore(0), 'last');
  let namesFollow = false;

  return spans.map((_, index) => {
    const isFirst = index === 0;
    const linesBefore = (isFirst ? gapBefore(0) : gapBefore(index).replace(REMARK, '')).split('\n');
    const after = gapBefore(index + 1);
    const wordsBefore = toLabel(linesBefore.at(-1) ?? '', 'last');
    if (isFirst || linesBefore.length > 1) namesFollow = !wordsBefore;

    const remark = toLabel(REMARK.exec(after)?.groups?.remark ?? '', 'first');
    const onItsLine = namesFollow ? toLabel(after.split('\n')[0] ?? '', 'first') : wordsBefore;
    // The first of these lines is the rest of the last place's.
    const lineAbove = startsWithPlace ? '' : linesBefore.slice(isFirst ? 0 : 1, -1).at(-1);
    return remark ?? onItsLine ?? toLabel(lineAbove ?? '', 'last');
  });
}
