import type { LatLon } from '../geo';
import { countOf } from '../observation/record';
import { cornersOf, fitted, MAX_ZOOM, pixelsIn, toPoint } from './camera';
import { groupWithin } from './grouping';
import type { Framing, MapMarker, MapShapes, Viewport } from './map.types';
import { GLYPH_PX, layOutMarkers } from './markerLayout';
import { uncoverObservers } from './uncover';

type Named = { id: string; subject: string };
/** A record's target, and where each of its bearings was taken. */
export type RecordPoint = LatLon & Named & { seq: number; observers: LatLon[] };
/** Targets too close to draw apart. `record` is given if there is only one. */
export type Spot = LatLon & { seqs: number[]; corners: LatLon[]; record: Named | null };
/** What is in view: the records themselves, or spots if they are too many. */
export type Shown = { records: RecordPoint[] } | { spots: Spot[] };

/** Up to so many records in view, every observer and line is drawn. */
export const DETAIL_UP_TO = 200;
/** The side of a spot's square. */
export const SPOT_PX = 24;
/** Among more records, groups keep a fingertip apart. */
const CROWDED_GAP_PX = 48;
/** The fixes from one hide scatter by a few metres, so discs that would overlap are drawn as one. */
const OBSERVER_GAP_PX = 18;

const spotOf = (record: RecordPoint): Spot => ({
  lat: record.lat,
  lon: record.lon,
  seqs: [record.seq],
  corners: [record],
  record,
});

const targetMarker = ({ id, subject }: Named, at: LatLon, isSelected = false): MapMarker => ({
  id,
  kind: 'target',
  at,
  name: subject,
  isSelected,
});

function targetMarkers(spots: Spot[], view: Viewport, gapPx: number) {
  return groupWithin(spots, pixelsIn(view), gapPx).map((group): MapMarker => {
    const { first, members } = group;
    if (members.length === 1 && first.record) return targetMarker(first.record, first);
    const seqs = ([] as number[]).concat(...members.map((spot) => spot.seqs));
    return {
      id: `group ${seqs[0]}`,
      kind: 'cluster',
      at: toPoint(view, group),
      name: countOf(seqs.length, 'observation'),
      seqs,
      corners: cornersOf(members.flatMap((spot) => spot.corners)),
    };
  });
}

type Sighting = { id: string; record: RecordPoint; observer: LatLon };

function observerMarkers(sightings: Sighting[], view: Viewport) {
  const pixelOf = pixelsIn(view);
  return groupWithin(sightings, ({ observer }) => pixelOf(observer), OBSERVER_GAP_PX).map(
    (group): MapMarker => {
      const { id, record } = group.first;
      const seqs = [...new Set(group.members.map((sighting) => sighting.record.seq))];
      return {
        id: `observer ${id}`,
        kind: 'observer',
        at: toPoint(view, group),
        name: `Observer of ${seqs.length === 1 ? record.subject : countOf(seqs.length, 'observation')}`,
        seqs,
      };
    },
  );
}

/**
 * Markers come from the bottom up, and a target's has its record's id. The selected record joins no
 * group, and keeps its lines among any number of others.
 */
export function recordShapes(
  shown: Shown,
  view: Viewport,
  selected?: RecordPoint,
): Required<Omit<MapShapes, 'areas'>> {
  const others = 'records' in shown ? shown.records.filter(({ id }) => id !== selected?.id) : [];
  const sightings = [...others, ...(selected ? [selected] : [])].flatMap((record) =>
    record.observers.map((observer, ordinal) => ({
      id: `${record.seq} ${ordinal}`,
      record,
      observer,
    })),
  );
  const markers = [
    ...observerMarkers(sightings, view),
    ...('spots' in shown
      ? targetMarkers(shown.spots, view, CROWDED_GAP_PX)
      : targetMarkers(others.map(spotOf), view, GLYPH_PX)),
    ...(selected ? [targetMarker(selected, selected, true)] : []),
  ];
  const seqOf = new Map(sightings.map(({ record }) => [record.id, record.seq]));
  const isBehind = ({ seqs = [] }: MapMarker, cover: MapMarker) =>
    seqs.every((seq) => cover.seqs?.includes(seq) ?? seq === seqOf.get(cover.id));
  return {
    markers: layOutMarkers(uncoverObservers(markers, view, isBehind), view),
    lines: sightings.map(({ id, record, observer }) => ({
      id: `line ${id}`,
      kind: 'measure',
      points: [observer, record],
      isThin: record !== selected,
    })),
  };
}

/** A closer view of a group's records, or null if no zoom can part them. */
export function closerView({ corners: points = [] }: MapMarker, view: Viewport): Framing | null {
  const atClosest = groupWithin(points, pixelsIn({ ...view, zoom: MAX_ZOOM }), GLYPH_PX);
  if (view.zoom >= MAX_ZOOM || atClosest.length < 2) return null;
  return { points, zoom: Math.min(MAX_ZOOM, Math.max(view.zoom + 1, fitted(points, view).zoom)) };
}
