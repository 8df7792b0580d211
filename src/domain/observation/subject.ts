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

/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe' };

/** The subject key without accents. */
export const searchKey = (text: string) =>
  subjectKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđæœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
