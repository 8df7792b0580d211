import { toRad } from '../../angles';
import { METRES_PER_DEGREE } from '../../sphere';
import type { AxisOrder } from '../parse.types';
import {
  given,
  hash,
  pair,
  parameter,
  part,
  path,
  searched,
  type Getter,
  type Link,
} from './linkParts';

/** In each list, the first getter that gives a position counts. */
export type Site = {
  host: RegExp;
  /** Why this link cannot be read at all. */
  refusal?(link: Link): string | undefined;
  /** Gives something if the link is a route. Then only `destinations` are looked at. */
  route?: Getter[];
  destinations?: Getter[];
  markers?: Getter[];
  /** A second marker that the link may have, beside the first. */
  otherMarker?: Getter;
  /** The middle of the map, for a link that marks nothing. */
  centres?: Getter[];
  metresPerPx?(link: Link, lat: number): number | undefined;
  accuracyM?: Getter;
  label?: Getter;
  order?: AxisOrder;
};

/** `46.948, 7.4474` as the groups `lat` and `lon`, with `before` and `after` around it. */
function latLon(before: string, between = ', ?', after = ''): RegExp {
  const number = (name: string) => String.raw`(?<${name}>[+-]?\d+(?:\.\d+)?)`;
  return new RegExp(before + number('lat') + between + number('lon') + after);
}

const numberIn = (text: string | undefined) => Number.parseFloat(text ?? '') || undefined;
const zoomParameter = parameter('z', 'zoom', 'lvl');
/** `#map=17/46.948/7.4474`, `#17/46.948/7.4474` */
const hashCentre = part(hash, latLon(String.raw`(?:^#|map=)[\d.]+/`, '/'));
const hashZoom = part(hash, /(?:^#|map=)(?<value>[\d.]+)\//);
const latitudeAndLongitude = pair(
  parameter('lat', 'latitude'),
  parameter('lon', 'lng', 'longitude'),
);

/** The scale of the usual web map, whose zoom 0 shows the equator in 256 px. */
const webScale =
  (...zooms: Getter[]) =>
  (link: Link, lat: number) => {
    const zoom = zooms.map((getter) => numberIn(getter(link))).find(Boolean);
    return zoom && (360 * METRES_PER_DEGREE * Math.cos(toRad(lat))) / 256 / 2 ** zoom;
  };

/** The scale of a link that says how much of the ground a screen shows. */
function spanScale(span: string | undefined, metresPerUnit: number) {
  const SCREEN_PX = 800;
  const size = numberIn(span);
  return size && (size * metresPerUnit) / SCREEN_PX;
}

/** map.geo.admin.ch's metres a pixel, by zoom level. */
const SWISS_SCALES = [650, 500, 250, 100, 50, 20, 10, 5, 2.5, 2, 1, 0.5, 0.25, 0.1];
const swissCentres = [parameter('center'), pair(parameter('e', 'y'), parameter('n', 'x'))];

/** `geo:46.948,7.4474,540;u=35`. `0,0` only holds the place for a search. */
const geoPoint: Getter = (link) =>
  /^ ?0(?:\.0+)?, ?0(?:\.0+)?$/.test(link.path) && (link.path === '0,0' || link.parameters.has('q'))
    ? undefined
    : part(path, latLon('^ ?', ', ?', String.raw`(?:,-?[\d.]+)?(?:;|$)`))(link);

/** `/maps/dir/Bern/46.88,7.56/46.758,7.628/@…`: the last stop, if it is not the only one. */
const lastStop = part(path, /\/dir\/(?:[^/@]*\/)+?(?<value>[^/@]*)(?:\/?$|\/@|\/data=)/);

/** The first row whose host matches counts. */
export const SITES: Site[] = [
  {
    // geo:46.948,7.4474;u=35 and geo:0,0?q=46.948,7.4474(Nest)
    host: /^geo:$/,
    refusal: (link) =>
      /;crs=(?!wgs84)/i.test(link.path) ? 'This link is not in WGS84.' : undefined,
    markers: [geoPoint, searched(parameter('q'))],
    otherMarker: part(parameter('q'), /^(?<value>-?\d+\.\d{4,}, ?-?\d+\.\d{4,})/),
    accuracyM: part(path, /;u=(?<value>[\d.]+)/i),
    label: part(parameter('q'), /\((?<value>[^()]+)/),
  },
  {
    // google.com/maps/place/Tower/@46.9,7.4,13z/data=!3d46.948!4d7.4474
    host: /(?:^|\.)google\.[a-z.]+$/,
    route: [part(path, /(?<value>\/dir)(?:\/|$)/), parameter('daddr', 'saddr')],
    destinations: [
      searched(parameter('destination')),
      searched(part(parameter('daddr'), /(?:.* to:)?(?<value>.*)/)),
      searched(lastStop),
      // Each stop's data begins with !1m, so coordinates that none follows are the last stop's.
      part(path, /!2m2!1d(?<lon>-?[\d.]+)!2d(?<lat>-?[\d.]+)(?![\d.]|.*!1m\d)/),
    ],
    markers: [
      part(path, latLon('^.*!3d', '!4d')),
      searched(parameter('q', 'query')),
      searched(part(path, /\/maps\/(?:place|search)\/(?<value>[^/]+)/)),
      parameter('viewpoint'),
    ],
    centres: [part(path, latLon('/@')), parameter('ll', 'center')],
    metresPerPx: (link, lat) =>
      webScale(part(path, /,(?<value>[\d.]+)z/), zoomParameter)(link, lat) ??
      spanScale(part(path, /,(?<value>[\d.]+)m(?:\/|$)/)(link), 1),
    label: part(path, /\/place\/(?<value>[^/\d][^/]*)/),
  },
  {
    // maps.apple.com/?ll=46.948,7.4474&q=Nest, where q names the pin
    host: /(?:^|\.)apple(?:\.com)?$/,
    route: [parameter('daddr', 'saddr', 'destination', 'source')],
    destinations: [searched(parameter('daddr', 'destination'))],
    markers: [
      parameter('coordinate'),
      given(parameter('q', 'address', 'auid'), parameter('ll')),
      searched(parameter('q', 'query')),
    ],
    centres: [parameter('ll', 'center')],
    metresPerPx: (link, lat) =>
      webScale(zoomParameter)(link, lat) ??
      spanScale(parameter('spn', 'span')(link), METRES_PER_DEGREE),
    label: parameter('name', 'q'),
  },
  {
    // openstreetmap.org/?mlat=46.948&mlon=7.4474#map=12/46.9/7.4
    host: /(?:^|\.)(?:openstreetmap|osm)\.[a-z]+$/,
    route: [part(path, /(?<value>\/directions)/)],
    destinations: [part(parameter('route'), /;(?<value>[^;]+)$/), searched(parameter('to'))],
    markers: [
      pair(parameter('mlat'), parameter('mlon')),
      parameter('marker'),
      searched(parameter('query')),
      given(part(path, /^\/(?<value>query|search)/), latitudeAndLongitude),
    ],
    centres: [hashCentre, latitudeAndLongitude],
    metresPerPx: webScale(hashZoom, zoomParameter),
  },
  {
    // map.geo.admin.ch/#/map?center=2600000,1200000&z=9&crosshair=marker,2570150,1203420
    host: /(?:^|\.)(?:geo\.admin|schweizmobil|suissemobile|svizzeramobile)\.ch$/,
    markers: [
      part(parameter('crosshair'), /^[a-z]*,(?<value>[\d.]+,[\d.]+)/),
      // A crosshair with no place of its own stands in the middle.
      ...swissCentres.map((centre) => given(parameter('crosshair'), centre)),
      (link) =>
        swissCentres.some((centre) => centre(link))
          ? undefined
          : searched(parameter('swisssearch'))(link),
    ],
    centres: swissCentres,
    metresPerPx: (link) =>
      numberIn(parameter('resolution')(link)) ??
      SWISS_SCALES[Math.floor(Number(zoomParameter(link)))],
    order: 'unknown',
  },
  {
    // osmand.net/map?pin=46.948,7.4474#12/46.9/7.4
    host: /(?:^|\.)osmand\.net$/,
    route: [parameter('start', 'finish', 'end')],
    destinations: [parameter('finish', 'end')],
    markers: [parameter('pin'), latitudeAndLongitude],
    centres: [hashCentre],
    metresPerPx: webScale(hashZoom),
  },
  {
    // bing.com/maps?cp=46.9~7.4&lvl=16&sp=point.46.948_7.4474_Nest
    host: /(?:^|\.)bing\.com$/,
    route: [parameter('rtp')],
    destinations: [part(parameter('rtp'), latLon(String.raw`~pos\.`, '_', '[^~]*$'))],
    markers: [
      part(parameter('sp'), latLon(String.raw`^point\.`, '_')),
      searched(parameter('q', 'where1')),
    ],
    centres: [part(parameter('cp'), latLon('^', '~'))],
    metresPerPx: webScale(zoomParameter),
  },
  {
    // waze.com/ul?ll=46.948,7.4474
    host: /(?:^|\.)waze\.com$/,
    markers: [part(parameter('to'), latLon(String.raw`^ll\.`)), parameter('ll', 'latlng')],
  },
  {
    // share.here.com/l/46.948,7.4474 and wego.here.com/?map=46.9,7.4,16
    host: /(?:^|\.)here\.com$/,
    route: [part(path, /^\/(?<value>r|directions)\//)],
    markers: [part(path, latLon('^/l/'))],
    centres: [part(parameter('map'), latLon('^'))],
    metresPerPx: webScale(part(parameter('map'), /^[^,]+,[^,]+,(?<value>[\d.]+)/)),
  },
  {
    // These put the longitude first, or shift their coordinates away from WGS84.
    host: /(?:^|\.)(?:yandex|2gis|baidu|amap|mapy)\./,
    refusal: () => 'Links from this map are not supported. Copy the coordinates instead.',
  },
  {
    // Any other site, by the names that most of them use.
    host: /(?:)/,
    route: [
      part(path, /\/(?<value>directions?|dir)(?:\/|$)/),
      parameter('destination', 'daddr', 'saddr', 'route'),
    ],
    destinations: [searched(parameter('destination', 'daddr'))],
    markers: [
      pair(parameter('mlat'), parameter('mlon')),
      parameter('coordinate', 'marker', 'pin'),
      part(hash, latLon(String.raw`marker=[\d.]+/`, '/')),
      (link) => (zoomParameter(link) ? undefined : latitudeAndLongitude(link)),
      searched(parameter('q', 'query')),
    ],
    centres: [
      latitudeAndLongitude,
      parameter('ll'),
      ...swissCentres,
      hashCentre,
      part(path, latLon('/@')),
    ],
    metresPerPx: webScale(hashZoom, zoomParameter),
    order: 'unknown',
  },
];
