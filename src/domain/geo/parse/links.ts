import type { Refusal } from '../geo.types';

const NUMBER = String.raw`([+-]?\d+(?:\.\d+)?)`;
const PAIR = `${NUMBER}[,~_] ?${NUMBER}`;
const pair = (before: string) => new RegExp(before + PAIR, 'i');
const parameter = (names: string) => new RegExp(`[?&#](?:${names})=${NUMBER}(?=[&# ]|$)`, 'i');
/** A search term counts only where it is coordinates and no address. */
const term = (before: string) =>
  new RegExp(String.raw`${before}(?:loc:)?([-\d NS][-\d .,°'"NSEW]*\d[°'" ]*[NSEW]?)(?=[&/(#?]|$)`);

/** Markers come before the view's centre. Each entry's captures, joined, are the position. */
const PLACES: RegExp[][] = [
  [new RegExp(`.*!3d${NUMBER}!4d${NUMBER}`)],
  [parameter('mlat'), parameter('mlon')],
  [pair('[?&]crosshair=[a-z]+,')],
  [pair('[?&]sp=point\\.')],
  [pair('[?&](?:q|query|coordinate|destination|daddr|marker|pin|swisssearch)=(?:loc:)?')],
  [term('[?&](?:q|query|swisssearch)=')],
  [term('/maps/(?:place|search|dir/[^/]*)/')],
  [pair('^geo: ?(?!0,0\\?q=)')],
  [pair('[?&#](?:ll|center|cp)=')],
  [pair('/@')],
  [new RegExp(`[#&]map=[\\d.]+/${NUMBER}/${NUMBER}`)],
  [parameter('lat|latitude'), parameter('lon|lng|longitude')],
  [parameter('e|y'), parameter('n|x')],
];

/** These sites put the longitude first, or shift their coordinates away from WGS84. */
const FOREIGN = /^[^?#]*\b(yandex|2gis|baidu|amap|mapy)\./i;

// A link ends at a space, except one that follows a comma.
const GEO_URI = /\bgeo: ?[-+\d](?:, |\S)*/i;
const WEB_LINK = /(?:https?:\/\/|\b[a-z]{2,20}\.[a-z]{2,3}\/)(?:, |\S)*/i;

function unescape(link: string): string {
  try {
    return decodeURIComponent(link.replace(/\+/g, ' '));
  } catch {
    // A link cut off in mid-escape may still hold its coordinates.
    return link.replace(/%2C/gi, ',');
  }
}

/** The coordinates that a `geo:` URI or a map link carries, as text; null if there is no link. */
export function coordinatesInLink(text: string): { text: string } | Refusal | null {
  const [link] = GEO_URI.exec(text) ?? WEB_LINK.exec(text) ?? [];
  if (!link) return null;
  if (FOREIGN.test(link))
    return { error: 'Links from this map are not supported. Copy the coordinates instead.' };
  if (/;crs=(?!wgs84)/i.test(link)) return { error: 'This link is not in WGS84.' };

  const plain = unescape(link);
  for (const patterns of PLACES) {
    const matches = patterns.map((pattern) => pattern.exec(plain));
    if (matches.every((match) => match !== null)) {
      return { text: matches.flatMap((match) => match.slice(1)).join('; ') };
    }
  }
  return {
    error:
      'This link holds no coordinates. Open it in a browser and copy the full link or the position.',
  };
}
