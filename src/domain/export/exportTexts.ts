import type { ObservationRecord } from '../observation/observation.types';
import { bearingsCsvHeader, bearingsCsvRows, csvHeader, csvRows } from './csv';
import { JSON_NAME, MANIFEST_NAME, manifestJson, recordJson } from './exportFiles';
import { GPX_END, GPX_START, gpxTracks, gpxWaypoints } from './gpx';

type BatchFacts = { missing: ReadonlySet<string>; isFirst: boolean };

/** A text file that is written a batch of records at a time. */
export type ExportText = {
  name: string;
  start: string;
  rows(records: ObservationRecord[], facts: BatchFacts): string;
  /** What must follow the `rows` of every batch. */
  laterRows?(records: ObservationRecord[]): string;
  end(recordCount: number): string;
};

export const GPX_TEXT: ExportText = {
  name: 'observations.gpx',
  start: GPX_START,
  rows: gpxWaypoints,
  laterRows: gpxTracks,
  end: () => GPX_END,
};

export const ARCHIVE_TEXTS: ExportText[] = [
  {
    name: JSON_NAME,
    start: '[\n',
    rows: (records, { missing, isFirst }) =>
      (isFirst ? '' : ',\n') + records.map((record) => recordJson(record, missing)).join(',\n'),
    end: () => '\n]\n',
  },
  {
    name: 'observations.csv',
    start: csvHeader(),
    rows: (records, { missing }) => csvRows(records, missing),
    end: () => '',
  },
  { name: 'bearings.csv', start: bearingsCsvHeader(), rows: bearingsCsvRows, end: () => '' },
  GPX_TEXT,
  { name: MANIFEST_NAME, start: '', rows: () => '', end: manifestJson },
];
