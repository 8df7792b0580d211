import type { LatLon } from '../geo';
import type { RecordGlance } from '../observation/observation.types';
import { positionOf } from '../observation/record';
import type { MapMarker, MapShapes } from './map.types';

export const observerPointOf = ({
  observerLat: lat,
  observerLon: lon,
}: RecordGlance): LatLon | null => (lat === null || lon === null ? null : { lat, lon });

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
