import Supercluster from 'supercluster';

import type { LatLon } from '../geo';
import type { RecordGlance } from '../observation/observation.types';
import { countOf } from '../observation/record';
import { boundsOf, fitted, MAX_ZOOM } from './camera';
import type { Framing, MapMarker, Viewport } from './map.types';
import { observerPointOf } from './recordShapes';

export type RecordPoint = LatLon & { seq: number };

const CLUSTER_RADIUS_PX = 44;
const WORLD: [number, number, number, number] = [-180, -90, 180, 90];
/** So few are all drawn, which keeps a line in view when only its observer is. */
export const DRAW_ALL_UP_TO = 80;

const levelOf = (view: Viewport) => Math.min(MAX_ZOOM, Math.round(view.zoom));

/** For one zoom level only: building them all takes several times as long, and most are never seen. */
const clustered = (points: RecordPoint[], level: number) =>
  new Supercluster<RecordPoint>({
    radius: CLUSTER_RADIUS_PX,
    extent: 256,
    minZoom: level,
    maxZoom: level,
  }).load(
    points.map((point) => ({
      type: 'Feature',
      properties: point,
      geometry: { type: 'Point', coordinates: [point.lon, point.lat] },
    })),
  );

/** `few` are the records themselves if they are few, so that their observers are framed too. */
export function indexRecords(points: RecordPoint[], few: RecordGlance[]) {
  const levels: Supercluster<RecordPoint>[] = [];
  const indexAt = (level: number) => (levels[level] ??= clustered(points, level));

  return {
    count: points.length,
    extent: [...points, ...few.flatMap((record) => observerPointOf(record) ?? [])],
    /** Differs when other records are shown, but not when one of them is merely edited. */
    key: `${points.length} ${points.reduce((sum, point) => sum + point.seq, 0)}`,

    /** The clusters in view, and the rows of the records that stand alone. */
    inView(view: Viewport) {
      const { west, south, east, north } = boundsOf(view, CLUSTER_RADIUS_PX);
      const features = indexAt(levelOf(view)).getClusters(
        points.length <= DRAW_ALL_UP_TO ? WORLD : [west, south, east, north],
        levelOf(view),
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

    /** A closer view of a cluster's records, or their rows if no zoom can part them. */
    open(cluster: MapMarker, view: Viewport): Framing | { seqs: number[] } {
      const members = indexAt(levelOf(view))
        .getLeaves(Number(cluster.id), Infinity)
        .map((leaf) => leaf.properties);
      const canPart =
        levelOf(view) < MAX_ZOOM &&
        clustered(members, MAX_ZOOM).getClusters(WORLD, MAX_ZOOM).length > 1;
      return canPart
        ? { points: members, zoom: Math.max(levelOf(view) + 1, fitted(members, view).zoom) }
        : { seqs: members.map((member) => member.seq) };
    },
  };
}

export type RecordIndex = ReturnType<typeof indexRecords>;
