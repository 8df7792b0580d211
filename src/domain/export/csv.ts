import Papa from 'papaparse';

import { roundTo } from '../geo';
import type { ObservationRecord } from '../observation/observation.types';
import { recordRadius } from '../observation/record';
import { wallTimeOf } from '../observation/time';
import { entryNameOf } from './exportFiles';

type Maybe<T> = T | null | undefined;

const rounded = (decimals: number) => (value: Maybe<number>) =>
  typeof value === 'number' ? roundTo(value, decimals) : null;
const degrees = rounded(8);
const metres = rounded(2);

const COLUMNS: Record<string, (record: ObservationRecord) => Maybe<string | number | boolean>> = {
  id: (r) => r.id,
  type: (r) => r.type,
  subject: (r) => r.subject,
  count: (r) => r.count,
  behaviour: (r) => r.behaviour,
  notes: (r) => r.notes,
  observedAt: (r) => r.observedAt,
  localDate: (r) => wallTimeOf(r.observedAt).date,
  localTime: (r) => wallTimeOf(r.observedAt).time,
  targetLat: (r) => degrees(r.targetLat),
  targetLon: (r) => degrees(r.targetLon),
  targetE: (r) => metres(r.targetE),
  targetN: (r) => metres(r.targetN),
  uncertaintyRadiusM: (r) => rounded(1)(recordRadius(r)),
  positionSource: (r) => r.positionSource,
  accuracyM: (r) => metres(r.accuracyM),
  fixAt: (r) => r.fixAt ?? r.bearing?.observerFixAt,
  fixStale: (r) => r.bearing?.observerFixStale ?? r.fixStale,
  observerLat: (r) => degrees(r.bearing?.observerLat),
  observerLon: (r) => degrees(r.bearing?.observerLon),
  observerE: (r) => metres(r.bearing?.observerE),
  observerN: (r) => metres(r.bearing?.observerN),
  observerAccuracyM: (r) => metres(r.bearing?.observerAccuracyM),
  observerSource: (r) => r.bearing?.observerSource,
  azimuthDeg: (r) => r.bearing?.azimuthDeg,
  azimuthErrorDeg: (r) => r.bearing?.azimuthErrorDeg,
  azimuthSource: (r) => r.bearing?.azimuthSource,
  magneticAzimuthDeg: (r) => r.bearing?.magneticAzimuthDeg,
  compassAccuracy: (r) => r.bearing?.compassAccuracy,
  declinationDeg: (r) => r.bearing?.declinationDeg,
  declinationSource: (r) => r.bearing?.declinationSource,
  distanceM: (r) => r.bearing?.distanceM,
  distanceErrorM: (r) => r.bearing?.distanceErrorM,
  distanceSource: (r) => r.bearing?.distanceSource,
  slopeDistanceM: (r) => r.bearing?.slopeDistanceM,
  slopeAngleDeg: (r) => r.bearing?.slopeAngleDeg,
  secondLat: (r) => degrees(r.bearing?.secondStation?.observerLat),
  secondLon: (r) => degrees(r.bearing?.secondStation?.observerLon),
  secondAzimuthDeg: (r) => r.bearing?.secondStation?.azimuthDeg,
  mediaCount: (r) => r.media.length,
  mediaFiles: (r) => r.media.map(entryNameOf).join(' '),
  createdAt: (r) => r.createdAt,
  updatedAt: (r) => r.updatedAt,
};

// The library's default pattern misses a formula that spans lines.
const lines = (rows: unknown[][]) =>
  `${Papa.unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;

/** The byte-order mark makes Excel read UTF-8. */
export const csvHeader = () => `\ufeff${lines([Object.keys(COLUMNS)])}`;

export function csvRows(records: ObservationRecord[]): string {
  const cells = Object.values(COLUMNS);
  return lines(records.map((record) => cells.map((cell) => cell(record))));
}
