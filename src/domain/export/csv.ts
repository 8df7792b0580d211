import Papa from 'papaparse';

import { flatten, type FlatBearing } from '../bearing/flat';
import { roundTo } from '../geo';
import type { ObservationRecord } from '../observation/observation.types';
import { wallTimeOf } from '../observation/time';
import { entryNameOf } from './exportFiles';

type Maybe<T> = T | null | undefined;

const rounded = (decimals: number) => (value: Maybe<number>) =>
  typeof value === 'number' ? roundTo(value, decimals) : null;
const degrees = rounded(8);
const metres = rounded(2);

/** By column name, the cell of a record and one of its bearings. A quick capture has none. */
type Columns = Record<
  string,
  (
    record: ObservationRecord,
    bearing?: FlatBearing,
    index?: number,
  ) => Maybe<string | number | boolean>
>;

const READING_COLUMNS: Columns = {
  observerLat: (_, b) => degrees(b?.observerLat),
  observerLon: (_, b) => degrees(b?.observerLon),
  observerE: (_, b) => metres(b?.observerE),
  observerN: (_, b) => metres(b?.observerN),
  observerAccuracyM: (_, b) => metres(b?.observerAccuracyM),
  observerSource: (_, b) => b?.observerSource,
  azimuthDeg: (_, b) => b?.azimuthDeg,
  azimuthErrorDeg: (_, b) => b?.azimuthErrorDeg,
  azimuthSource: (_, b) => b?.azimuthSource,
  magneticAzimuthDeg: (_, b) => b?.magneticAzimuthDeg,
  compassAccuracy: (_, b) => b?.compassAccuracy,
  declinationDeg: (_, b) => b?.declinationDeg,
  declinationSource: (_, b) => b?.declinationSource,
  distanceM: (_, b) => b?.distanceM,
  distanceErrorM: (_, b) => b?.distanceErrorM,
  distanceSource: (_, b) => b?.distanceSource,
  slopeDistanceM: (_, b) => b?.slopeDistanceM,
  slopeAngleDeg: (_, b) => b?.slopeAngleDeg,
};

const RECORD_COLUMNS: Columns = {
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
  uncertaintyRadiusM: (r) => rounded(1)(r.uncertaintyRadiusM),
  positionSource: (r) => r.positionSource,
  accuracyM: (r) => metres(r.accuracyM),
  fixAt: (r, b) => r.fixAt ?? b?.observerFixAt,
  fixStale: (r, b) => b?.observerFixStale ?? r.fixStale,
  ...READING_COLUMNS,
  mediaCount: (r) => r.media.length,
  mediaFiles: (r) => r.media.map(entryNameOf).join(' '),
  createdAt: (r) => r.createdAt,
  updatedAt: (r) => r.updatedAt,
};

const BEARING_COLUMNS: Columns = {
  id: (_, b) => b?.id,
  observationId: (r) => r.id,
  number: (_, __, index = 0) => index + 1,
  subject: (r) => r.subject,
  takenAt: (_, b) => b?.takenAt,
  observerFixAt: (_, b) => b?.observerFixAt,
  observerFixStale: (_, b) => b?.observerFixStale,
  ...READING_COLUMNS,
};

const lines = (rows: unknown[][]) => (rows.length === 0 ? '' : `${Papa.unparse(rows)}\r\n`);

/** The byte-order mark makes Excel read UTF-8. */
const headerOf = (columns: Columns) => `\ufeff${lines([Object.keys(columns)])}`;

/**
 * The library's own option guards only the start of a cell. A spreadsheet that expects semicolons
 * splits inside our quotes too, and at their line breaks.
 */
const FORMULA_START = /((?:^|[;\t\r\n])[ "]*)(?=[=+\-@])/g;

const rowOf = (columns: Columns, ...subject: Parameters<Columns[string]>) =>
  Object.values(columns).map((cellOf) => {
    const cell = cellOf(...subject);
    return typeof cell === 'string' ? cell.replace(FORMULA_START, "$1'") : cell;
  });

export const csvHeader = () => headerOf(RECORD_COLUMNS);

/** `missing` holds the ids of the media whose files are lost. */
export function csvRows(records: ObservationRecord[], missing: ReadonlySet<string>): string {
  const rows = records.map((record) => {
    const [first] = record.bearings;
    const media = record.media.filter((item) => !missing.has(item.id));
    return rowOf(RECORD_COLUMNS, { ...record, media }, first && flatten(first));
  });
  return lines(rows);
}

export const bearingsCsvHeader = () => headerOf(BEARING_COLUMNS);

export const bearingsCsvRows = (records: ObservationRecord[]) =>
  lines(
    records.flatMap((r) =>
      r.bearings.map((bearing, index) => rowOf(BEARING_COLUMNS, r, flatten(bearing), index)),
    ),
  );
