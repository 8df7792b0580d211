import { URL, URLSearchParams } from 'whatwg-url-minimum';

export type Link = {
  /** `geo:` for a geo URI, which has none. */
  host: string;
  /** Decoded, as is `hash`. */
  path: string;
  hash: string;
  /** From the query, and from the fragment, where single-page maps keep theirs. Names are in lower case. */
  parameters: Map<string, string>;
};

/** Takes one thing out of a link, such as its marker's coordinates. */
export type Getter = (link: Link) => string | undefined;

/** Unlike `decodeURIComponent`, this survives a link that was cut off in mid-escape. */
const decode = (text: string) => new URLSearchParams(`=${text.replace(/&/g, '%26')}`).get('') ?? '';

export function takeApart(address: string): Link | null {
  const absolute = /^(?:geo:|[a-z]+:\/\/)/i.test(address) ? address : `https://${address}`;
  if (!URL.canParse(absolute)) return null;
  const url = new URL(absolute.replace(/&amp;/g, '&'));
  const inFragment = new URLSearchParams(url.hash.replace(/^#(?:[^?]*\?)?/, ''));
  const entries = [...inFragment, ...url.searchParams];
  return {
    host: url.protocol === 'geo:' ? 'geo:' : url.hostname,
    path: decode(url.pathname),
    hash: decode(url.hash),
    parameters: new Map(entries.map(([name, value]) => [name.toLowerCase(), value])),
  };
}

/** The first of these parameters that has a value. */
export const parameter =
  (...names: string[]): Getter =>
  ({ parameters }) =>
    names.map((name) => parameters.get(name)).find(Boolean);

export const path: Getter = (link) => link.path;
export const hash: Getter = (link) => link.hash;

/** The group named `value` in what `getter` gives, or the groups `lat` and `lon` as a pair. */
export const part =
  (getter: Getter, pattern: RegExp): Getter =>
  (link) => {
    const { value, lat, lon } = pattern.exec(getter(link) ?? '')?.groups ?? {};
    return lat && lon ? `${lat}; ${lon}` : value;
  };

/** A position whose halves stand in two parameters. */
export const pair =
  (first: Getter, second: Getter): Getter =>
  (link) => {
    const halves = [first(link), second(link)];
    return halves.every(Boolean) ? halves.join('; ') : undefined;
  };

/** What `getter` gives, but only in a link that has `condition` too. */
export const given =
  (condition: Getter, getter: Getter): Getter =>
  (link) =>
    condition(link) === undefined ? undefined : getter(link);

/** `46.9,7.4`, `loc:46.9 7.4 (Nest)`, `Nest@46.9,7.4` */
const SEARCH_TERM = /^(?:.*@|loc: ?)?(?<value>[^(]*)/;
/** `46.9`, `46°`, `614479`. The whole numbers of `3, 4` are likelier to be a name. */
const COORDINATE_DIGITS = /\d\.\d|°|\d{3}'?\d{3}/;

/** A search term, if it is coordinates and no name or address. */
export const searched =
  (getter: Getter): Getter =>
  (link) => {
    const term = part(getter, SEARCH_TERM)(link);
    return term && COORDINATE_DIGITS.test(term) ? term : undefined;
  };
