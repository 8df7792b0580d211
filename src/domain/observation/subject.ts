/** Equal for subjects that differ only in case, spacing or the shape of an apostrophe. */
export const subjectKey = (subject: string) =>
  subject
    .normalize('NFKC')
    .replace(/[’‘ʼ]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    // The round trip folds ß to ss.
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ');

const MAX_SUGGESTIONS = 8;

/** The recent subjects that match what is typed so far. */
export function suggestSubjects(recent: string[], typed: string): string[] {
  const key = searchKey(typed);
  return recent
    .filter((subject) => subject !== typed && searchSpellings(subject).includes(key))
    .slice(0, MAX_SUGGESTIONS);
}

/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe' };

/** The subject key without accents, and without what people leave out or add between words. */
export const searchKey = (text: string) =>
  subjectKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f '`.\u00ad\u2010-\u2015-]/g, '')
    .replace(/[øłđæœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

/**
 * What a record stores to be searched: a `searchKey` is looked for in it. It holds each way to type
 * the subject, one a line. Folding `ue` to `u` on both sides instead would lose the `elster` in
 * `Blauelster`.
 */
export function searchSpellings(subject: string): string {
  const key = subjectKey(subject);
  const spelledOut = key.replace(/[äöüø]/g, '$&e');
  return [...new Set([key, spelledOut].map(searchKey))].join('\n');
}
