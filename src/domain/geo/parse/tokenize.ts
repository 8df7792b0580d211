import type { Refusal } from '../geo.types';

/** Hemispheres keep their letter; φ and λ stand for the labels "latitude" and "longitude". */
const WORDS: [RegExp, string][] = [
  [/^(n|north(ing)?|nord(en|wert)?|norte)$/, 'N'],
  [/^(s|south|s[uü]d(en)?|sur)$/, 'S'],
  [/^(e|east(ing)?|ost(en|wert)?|este?)$/, 'E'],
  [/^(w|west(en)?|ouest|ovest|oeste)$/, 'W'],
  [/^o$/, 'O'],
  [/^(lat|latitud(e|ine)?|breite(ngrad)?|φ)$/, 'φ'],
  [/^(lon|lng|long|longitud(e|ine)?|l(ä|ae)nge(ngrad)?|λ)$/, 'λ'],
  [/^x$/, 'X'],
  [/^y$/, 'Y'],
  [/^(d|deg|degrees?|grad)$/, '°'],
  [/^(min|minutes?)$/, "'"],
  [/^(sec|seconds?)$/, '"'],
  [/^m$/, 'm'],
  [/^(and|und|et)$/, ';'],
  [/^(gps|coordinates|koordinaten|position|target|observer)$/, ' '],
];

const SYSTEM_LABEL =
  /\b(wgs ?84|lv ?(95|03)|mn ?(95|03)|ch ?1903\+?|epsg: ?(4326|2056|21781))( ?[/:])?|\blat ?[/,] ?(long?|lng)\b:?/g;
const LETTERS = 'a-zà-ÿφλ';
const TOKEN = new RegExp(String.raw`\d+|[${LETTERS}]+(?:\.(?!\d))?|.`, 'g');
const MAX_TOKENS = 80;

const meaningOf = (word: string) =>
  WORDS.find(([spelling]) => spelling.test(word.replace('.', '')))?.[1];

const wordsOf = (text: string): string[] => text.match(new RegExp(`[${LETTERS}]+`, 'g')) ?? [];

/** "Hide 2: …" is a caption; "lat: …" and "46:56:52" are not. */
function withoutCaption(text: string): string {
  const [caption = '', name = ''] = /^([^:]*):/.exec(text) ?? [];
  const words = wordsOf(name);
  const last = words.at(-1);
  const isCaption = last !== undefined && words.some((word) => (meaningOf(word) ?? ' ') === ' ');
  // "Nest (lon, lat): …" says something about the numbers, and must not be dropped.
  if (!isCaption || words.slice(0, -1).some((word) => meaningOf(word) === 'λ')) return text;
  // In "Nest lat: 46.9" the label belongs to the number.
  const label = name.trim().endsWith(last) && /[φλ]/.test(meaningOf(last) ?? '') ? last : '';
  return label + text.slice(caption.length);
}

/** Runs of digits, single marks and canonical letters. Decoration is dropped; unknown words are refused. */
export function tokenize(input: string): { tokens: string[] } | Refusal {
  const text = withoutCaption(input.toLowerCase().replace(SYSTEM_LABEL, ' '))
    .replace(/(±|\+\/-) ?[\d.,']+ ?k?m\b/g, ' ')
    .replace(/\([^\d()]*\) ?$/, (remark) => (wordsOf(remark).some(meaningOf) ? remark : ' '))
    .replace(/"([a-z]{3,9})"/g, '$1')
    .replace(/^ ?"(.*)" ?$/, '$1')
    .replace(/([\d.,]{1,9}) ?m ?([\d.,]{1,9}) ?s/g, `$1'$2"`);
  if (/\b\d{1,2} ?[c-x] ?([a-z]{2} ?\d{4}|(e ?)?\d{6}(?![\d']))|\b(utm|mgrs)\b/.test(text)) {
    return { error: 'UTM and MGRS are not supported. Use WGS84 or LV95.' };
  }

  const tokens: string[] = [];
  for (const { 0: raw, index } of text.matchAll(TOKEN)) {
    let token = /^[\d.,;°'":+ -]/.test(raw) ? raw : meaningOf(raw);
    if (/^[/|&]/.test(raw)) token = ';';
    if (/^[()[\]{}<>=@]/.test(raw) || (raw === ':' && !/\d/.test(tokens.at(-1) ?? ''))) token = ' ';
    if (raw === '*') token = '°';
    if (token === undefined) {
      return {
        error: /\d/.test(text[index - 1] ?? '')
          ? `There are letters in a number: “${raw.slice(0, 20)}”.`
          : `“${raw.slice(0, 20)}” is not part of a coordinate.`,
      };
    }
    if (token !== ' ' || tokens.at(-1) !== ' ') tokens.push(token);
  }
  return tokens.length > MAX_TOKENS ? { error: 'This is more than one position.' } : { tokens };
}
