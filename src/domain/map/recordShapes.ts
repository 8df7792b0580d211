import { countOf } from '../observation/record';
import { toPoint } from './camera';
import type { Group } from './grouping';
import type { MapMarker, MapShapes, Viewport } from './map.types';
import { layOutMarkers } from './markerLayout';
import type { Arrangement, RecordPoint } from './recordIndex';

/** By the record's row number. */
export type RecordNames = Map<number, { id: string; subject: string }>;

const seqsSeenFrom = ({ members }: Arrangement['observers'][number]) => [
  ...new Set(members.map(({ record }) => record.seq)),
];

/** The rows of the records whose subject a marker may show. */
export const seqsToName = ({ targets, observers, selected }: Arrangement) => [
  ...targets.map(({ first }) => first.seq),
  ...observers.map(({ first }) => first.record.seq),
  ...(selected ? [selected.seq] : []),
];

/** Markers come from the bottom up, and a target's has its record's id. */
export function recordShapes(
  { targets, observers, sightings, selected }: Arrangement,
  names: RecordNames,
  view: Viewport,
): Required<Omit<MapShapes, 'areas'>> {
  function targetMarker(record: RecordPoint): MapMarker[] {
    const named = names.get(record.seq);
    const isSelected = record === selected;
    return named
      ? [{ id: named.id, kind: 'target', at: record, name: named.subject, isSelected }]
      : [];
  }

  const groupMarker = ({ x, y, first, members }: Group<RecordPoint>): MapMarker => ({
    id: `group ${first.seq}`,
    kind: 'cluster',
    at: toPoint(view, { x, y }),
    name: countOf(members.length, 'observation'),
    seqs: members.map(({ seq }) => seq),
  });

  const observerMarkers = observers.map((group): MapMarker => {
    const { record, ordinal } = group.first;
    const seqs = seqsSeenFrom(group);
    const subject = seqs.length === 1 ? names.get(record.seq)?.subject : undefined;
    return {
      id: `observer ${record.seq} ${ordinal}`,
      kind: 'observer',
      at: toPoint(view, group),
      name: `Observer of ${subject ?? countOf(seqs.length, 'observation')}`,
      seqs,
    };
  });

  return {
    markers: layOutMarkers(
      [
        ...observerMarkers,
        ...targets.flatMap((group) =>
          group.members.length > 1 ? groupMarker(group) : targetMarker(group.first),
        ),
        ...(selected ? targetMarker(selected) : []),
      ],
      view,
    ),
    lines: sightings.map(({ record, observer, ordinal }) => ({
      id: `line ${record.seq} ${ordinal}`,
      kind: 'measure',
      points: [observer, record],
      isThin: record !== selected,
    })),
  };
}
