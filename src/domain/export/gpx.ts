import XmlBuilder from 'fast-xml-builder';

import { trueAzimuth } from '../bearing/azimuth';
import { describeTrueAzimuth } from '../bearing/describe';
import {
  courseBetween,
  projectTarget,
  formatLv95,
  formatMetres,
  formatRadius,
  roundTo,
  type LatLon,
} from '../geo';
import type { ObservationRecord } from '../observation/observation.types';
import { positionOf } from '../observation/record';

/** XML has no way to write these, escaped or not. */
const UNWRITABLE = /[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g;

const builder = new XmlBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressEmptyNode: true,
});

/** Each element ends its line. */
const xmlOf = (tag: string, elements: object[]) =>
  builder
    .build({ [tag]: elements })
    .replace(UNWRITABLE, '')
    .replaceAll(`</${tag}>`, '$&\n');

export const GPX_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Bird Observation Bearing" xmlns="http://www.topografix.com/GPX/1/1" xmlns:bob="urn:bird-observation-bearing:gpx:1">
`;
export const GPX_END = '</gpx>\n';

/** GPX allows no exponent, and no longitude of 180. */
function attributesOf({ lat, lon }: LatLon) {
  const east = roundTo(lon, 8);
  return { '@lat': lat.toFixed(8), '@lon': (east === 180 ? -180 : east).toFixed(8) };
}

/** Map apps show only the description; GIS programs make columns of the extensions. */
function waypointOf(record: ObservationRecord) {
  const position = positionOf(record);
  const radiusM = record.uncertaintyRadiusM;
  const description = [
    `Count: ${record.count}`,
    `Uncertainty: ${radiusM === null ? 'unknown' : formatRadius(radiusM)}`,
    record.targetE !== null && `LV95: ${formatLv95(position)}`,
    record.behaviour && `Behaviour: ${record.behaviour}`,
    record.notes,
  ];
  return {
    ...attributesOf(position),
    time: new Date(record.observedAt).toISOString(),
    name: record.subject,
    desc: description.filter(Boolean).join('\n'),
    type: record.type,
    extensions: {
      'bob:id': record.id,
      'bob:count': record.count,
      'bob:radiusM': radiusM === null ? undefined : roundTo(radiusM, 1),
    },
  };
}

/**
 * Each bearing along its azimuth, as far as the target is from its observer. They are tracks, since
 * map apps bend a route to the roads.
 */
function tracksOf(record: ObservationRecord) {
  return record.bearings.map(({ place, azimuth }, index, { length }) => {
    const { distanceM } = courseBetween(place, positionOf(record));
    const end = projectTarget(place, trueAzimuth(azimuth), distanceM);
    return {
      name: `${record.subject}, bearing${length > 1 ? ` ${index + 1}` : ''}`,
      desc: `${describeTrueAzimuth(azimuth)}, ${formatMetres(roundTo(distanceM, 1))}`,
      trkseg: { trkpt: [place, end].map(attributesOf) },
    };
  });
}

export const gpxWaypoints = (records: ObservationRecord[]) => xmlOf('wpt', records.map(waypointOf));

export const gpxTracks = (records: ObservationRecord[]) => xmlOf('trk', records.flatMap(tracksOf));
