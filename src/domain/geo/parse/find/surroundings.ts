import type { Span } from '../parse.types';
import { LETTERS, SYSTEM_NAME } from '../words';

/** How far to either side of a pair of numbers the words are looked at. */
const NEARBY_CHARS = 30;

/** `Nest: `, `📍 ` or the start of a line */
const CAPTION_END = /(?:^|[\n:])[^\da-z\n]*$/i;
/** `.`, ` (Nest)`, ` ± 50 m` or the end of a line */
const REMARK_START = /^[^\da-z\n]*(?:$|[\n(±])/i;

/** One of `words` as the last word, with nothing but punctuation after it. */
const endingIn = (words: string) =>
  new RegExp(String.raw`(?<![${LETTERS}])(?:${words})[\s.:=(]*$`, 'i');

/** `Nest at `, `Koord. `, `CH1903: ` */
const PLACE_WORD = endingIn(
  `at|near|bei|à|@|📍|[ck]oord[${LETTERS}]*|pos(?:ition|izione)?|gps|location|standort|nest|horst|nido?|${SYSTEM_NAME.source}`,
);
/** `Ring `, `Tel.: `, `Nr. ` */
const NUMBER_WORD = endingIn(
  'ring[es]?|(?:ring)?n(?:r|ummern?)|bagues?|anell[oi]|no|n°|numbers?|#|ids?|tags?|serial|ref|tel|phone',
);
/** Not `Fr.`, which is also Friday and a canton. */
const CURRENCY = 'chf|sfr|francs|eur(?:os?)?|usd|gbp|[€$£]';
/** `CHF ` */
const CURRENCY_BEFORE = endingIn(CURRENCY);
/** ` CHF` */
const CURRENCY_AFTER = new RegExp(String.raw`^ ?(?:${CURRENCY})(?![${LETTERS}])`, 'i');
/** ` kg`, ` °C`. Case counts, as ` S` is south, and ` m. Jungen` and ` s-Wand` are words. */
const UNIT = new RegExp(
  String.raw`^ ?(?:%|°[CF]|(?![ms]\. ?[A-Za-zÄÖÜ])(?:[kKcm]?m|[kKm]?g|k?[hH]z|ha|m?s|h))(?![A-Z${LETTERS}]|['-][A-Za-z])`,
);

/** What the words around a pair of numbers say about it. */
export function surroundingsOf(text: string, { start, end }: Span) {
  const before = text.slice(Math.max(0, start - NEARBY_CHARS), start);
  const after = text.slice(end, end + NEARBY_CHARS);
  const endsClause = REMARK_START.test(after);
  return {
    before,
    after,
    endsClause,
    /** Nothing but a caption or a remark shares its line. */
    standsAlone: CAPTION_END.test(before) && endsClause,
    isCalledPlace: PLACE_WORD.test(before),
    isCalledNumber: NUMBER_WORD.test(before),
    isMoney: CURRENCY_BEFORE.test(before) || CURRENCY_AFTER.test(after),
    hasUnit: UNIT.test(after),
  };
}

export type Surroundings = ReturnType<typeof surroundingsOf>;
