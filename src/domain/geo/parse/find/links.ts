import type { Refusal } from '../../geo.types';
import type { Candidate, Findings, Span, Unreadable } from '../parse.types';
import { readPosition } from '../read/readPosition';
import { takeApart, type Getter, type Link } from './linkParts';
import { SITES, type Site } from './sites';

const LINK_START = String.raw`\bgeo: ?(?=[+-]?\d)|\b[a-z]{2,15}://|(?<![\w.-])(?:[a-z\d-]{1,30}\.){1,4}[a-z]{2,5}/`;
/** A link ends at a space, except the one in `q=46.948, 7.4474`. */
const LINK_BODY = String.raw`(?:(?<=(?:geo: ?|q=|query=|ll=)-?[\d.]{1,20}), (?=-?\d)|[^\s<>\]])+`;
/** `geo:46.948,7.4474`, `https://osm.org/…`, `maps.google.com/…` */
const LINK = new RegExp(`(?:${LINK_START})${LINK_BODY}`, 'gi');
/** The last character that is no closing punctuation and no emoji: the `7` of `…=7).` */
const LAST_OF_LINK = /[\w/=°-][^\w/=°-]*$/;

/** `maps.app.goo.gl/…`, `s.geo.admin.ch/…`: it stands for a place even where none can be read. */
const MAP_LINK = /^geo:|\bmap[sy]?\b|openstreetmap|osm|geo\.admin|waze|w3w|what3words|plus\.codes/i;

/** People bring what they mean to within about a quarter of a phone's width of the middle. */
const CENTRE_PX = 100;
/** For a link that does not say its zoom: a village fills the screen. */
const USUAL_METRES_PER_PX = 5;

const NO_COORDINATES = {
  error:
    'This link holds no coordinates. Open it in a browser and copy the full link or the position.',
};
const NO_DESTINATION = {
  error:
    'This link is a route, and holds no coordinates of its destination. Share the place itself.',
};

type LinkFindings = Findings & { spans: Span[]; unreadable: Unreadable[] };
type LinkPlace = Omit<Candidate, keyof Span>;

const readAll = (link: Link, site: Site, getters: Getter[] = []) =>
  getters
    .flatMap((getter) => getter(link) ?? [])
    .map((text) => readPosition(text, site.order ?? 'latitudeFirst'))
    .filter((result) => result !== null);

const firstReading = (link: Link, site: Site, getters?: Getter[]) =>
  readAll(link, site, getters).find((result) => 'points' in result);

function readLink(link: Link, site: Site): LinkPlace[] | Refusal {
  const error = site.refusal?.(link);
  if (error) return { error };

  if (site.route?.some((getter) => getter(link))) {
    const destination = firstReading(link, site, site.destinations);
    return destination ? [{ ...destination, label: 'Destination' }] : NO_DESTINATION;
  }

  const marker = firstReading(link, site, site.markers);
  if (marker) {
    const other = firstReading(link, site, site.otherMarker && [site.otherMarker]);
    const accuracyM = Number(site.accuracyM?.(link)) || undefined;
    return [{ ...marker, accuracyM, label: site.label?.(link) }, ...(other ? [other] : [])];
  }

  const centre = firstReading(link, site, site.centres);
  if (!centre) {
    const faults = readAll(link, site, site.markers).filter((result) => 'error' in result);
    return faults[0] ?? NO_COORDINATES;
  }
  const metresPerPx = site.metresPerPx?.(link, centre.points[0]?.lat ?? 0) ?? USUAL_METRES_PER_PX;
  const precisionM = Math.max(centre.precisionM, CENTRE_PX * metresPerPx);
  return [{ ...centre, precisionM, isMapCentre: true }];
}

/** The places that the text's links carry. No link is followed. */
export function findLinks(text: string): LinkFindings {
  const found: LinkFindings = { candidates: [], refusals: [], spans: [], unreadable: [] };
  for (const { 0: match, index: start } of text.matchAll(LINK)) {
    const address = match.slice(0, match.search(LAST_OF_LINK) + 1);
    const span = { start, end: start + address.length };
    const link = takeApart(address);
    const site = link && SITES.find(({ host }) => host.test(link.host));
    const places = link && site ? readLink(link, site) : NO_COORDINATES;
    found.spans.push(span);
    if ('error' in places) found.refusals.push(places);
    else found.candidates.push(...places.map((place) => ({ ...place, ...span, notation: 'link' })));
    if ('error' in places && MAP_LINK.test(address)) found.unreadable.push({ ...span, ...places });
  }
  return found;
}
