import Supercluster from 'supercluster';

import type { LatLon } from '../geo';
import type { RecordGlance } from '../observation/observation.types';
import { countOf, positionOf } from '../observation/record';
import { boundsOf, MAX_ZOOM } from './camera';
import type { MapMarker, MapShapes, Viewport } from './map.types';

export type RecordPoint = LatLon & { seq: number };

const CLUSTER_RADIUS_PX = 44;
/** So few are all drawn, which keeps a line in view when only its observer is. */
export const DRAW_ALL_UP_TO = 80;

/** `few` are the records themselves if they are few, so that their observers are framed too. */
export function indexRecords(points: RecordPoint[], few: RecordGlance[]) {
  const index = new Supercluster<{ seq: number }>({
    radius: CLUSTER_RADIUS_PX,
    extent: 256,
    maxZoom: MAX_ZOOM,
  }).load(
    points.map(({ seq, lat, lon }) => ({
      type: 'Feature',
      properties: { seq },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  );

  return {
    count: points.length,
    extent: [...points, ...few.flatMap((record) => observerPointOf(record) ?? [])],
    /** Differs when other records are shown, but not when one of them is merely edited. */
    key: `${points.length} ${points.reduce((sum, point) => sum + point.seq, 0)}`,

    /** The clusters in view, and the rows of the records that stand alone. */
    inView(view: Viewport) {
      const { west, south, east, north } = boundsOf(view, CLUSTER_RADIUS_PX);
      const features = index.getClusters(
        points.length <= DRAW_ALL_UP_TO ? [-180, -90, 180, 90] : [west, south, east, north],
        Math.min(MAX_ZOOM, Math.round(view.zoom)),
      );
      const clusters: MapMarker[] = [];
      const seqs: number[] = [];
      for (const { properties, geometry } of features) {
        const [lon = 0, lat = 0] = geometry.coordinates;
        if ('cluster' in properties) {
          const count = properties.point_count;
          clusters.push({
            id: String(properties.cluster_id),
            kind: 'cluster',
            at: { lat, lon },
            count,
            name: countOf(count, 'observation'),
          });
        } else seqs.push(properties.seq);
      }
      return { clusters, seqs };
    },

    /** The view in which a cluster falls apart, or its rows if they share one spot. */
    open(cluster: MapMarker): { zoom: number; points: LatLon[] } | { seqs: number[] } {
      const zoom = index.getClusterExpansionZoom(Number(cluster.id));
      if (zoom <= MAX_ZOOM) return { zoom, points: [cluster.at] };
      return {
        seqs: index.getLeaves(Number(cluster.id), Infinity).map((leaf) => leaf.properties.seq),
      };
    },
  };
}

const observerPointOf = ({ observerLat: lat, observerLon: lon }: RecordGlance): LatLon | null =>
  lat === null || lon === null ? null : { lat, lon };

/** A record's marker has the record's id. */
export function recordShapes(
  records: RecordGlance[],
  selectedId: string,
): Required<Omit<MapShapes, 'areas'>> {
  const bearings = records.flatMap((record) => {
    const observer = observerPointOf(record);
    return observer ? [{ record, observer }] : [];
  });
  return {
    markers: [
      ...bearings.map(({ record, observer }): MapMarker => ({
        id: `${record.id} observer`,
        kind: 'observer',
        at: observer,
        name: `Observer of ${record.subject}`,
      })),
      ...records.map((record): MapMarker => ({
        id: record.id,
        kind: 'target',
        at: positionOf(record),
        name: record.subject,
        isSelected: record.id === selectedId,
      })),
    ],
    lines: bearings.map(({ record, observer }) => ({
      id: `${record.id} line`,
      kind: 'measure',
      points: [observer, positionOf(record)],
    })),
  };
}
