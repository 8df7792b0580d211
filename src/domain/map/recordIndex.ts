import type { LatLon } from '../geo';
import { cornersOf, fitted, MAX_ZOOM, pixelsIn, showsLineIn } from './camera';
import { groupWithin } from './grouping';
import type { Framing, Viewport } from './map.types';
import { GLYPH_PX } from './markerLayout';

/** A record's target, and where each of its bearings was taken. */
export type RecordPoint = LatLon & { seq: number; observers: LatLon[] };

/** Up to so many records in view, every observer and line is drawn. */
export const DETAIL_UP_TO = 200;
/** Among more, groups keep a fingertip apart. */
const CROWDED_GAP_PX = 48;
/** The fixes from one hide scatter by a few metres; discs this close read as one. */
const OBSERVER_GAP_PX = 14;

/** The records that the date filter leaves, and what to draw of them in any view. */
export function indexRecords(records: RecordPoint[]) {
  return {
    count: records.length,
    extent: cornersOf([...records, ...records.flatMap((record) => record.observers)]),

    /** The selected record joins no group, and keeps its lines among any number of others. */
    arrange(view: Viewport, selectedSeq?: number) {
      const showsLine = showsLineIn(view, GLYPH_PX / 2);
      const showsTarget = (record: RecordPoint) => showsLine(record, record);
      const inView = records.filter(
        (record) =>
          showsTarget(record) || record.observers.some((observer) => showsLine(observer, record)),
      );
      const isCrowded = inView.length > DETAIL_UP_TO;
      // A small log is drawn whole, so that a drag uncovers no empty ground.
      const detailed = isCrowded ? [] : records.length <= DETAIL_UP_TO ? records : inView;
      const isOther = ({ seq }: RecordPoint) => seq !== selectedSeq;
      const selected = records.find(({ seq }) => seq === selectedSeq);
      const sightings = [...detailed.filter(isOther), ...(selected ? [selected] : [])].flatMap(
        (record) => record.observers.map((observer, ordinal) => ({ record, observer, ordinal })),
      );
      const pixelOf = pixelsIn(view);
      return {
        countInView: inView.length,
        selected,
        sightings,
        observers: groupWithin(sightings, ({ observer }) => pixelOf(observer), OBSERVER_GAP_PX),
        targets: groupWithin(
          (isCrowded ? inView.filter(showsTarget) : detailed).filter(isOther),
          pixelOf,
          isCrowded ? CROWDED_GAP_PX : GLYPH_PX,
        ),
      };
    },

    /** A closer view of a group's records, or null if no zoom can part them. */
    closerView(seqs: number[], view: Viewport): Framing | null {
      const wanted = new Set(seqs);
      const points = records.filter(({ seq }) => wanted.has(seq));
      const atClosest = groupWithin(points, pixelsIn({ ...view, zoom: MAX_ZOOM }), GLYPH_PX);
      if (view.zoom >= MAX_ZOOM || atClosest.length < 2) return null;
      const zoom = Math.min(MAX_ZOOM, Math.max(view.zoom + 1, fitted(points, view).zoom));
      return { points: cornersOf(points), zoom };
    },
  };
}

export type RecordIndex = ReturnType<typeof indexRecords>;
export type Arrangement = ReturnType<RecordIndex['arrange']>;
