import type { Bearing, PositionSource } from '../bearing/bearing.types';
import type { MediaItem } from '../media/media.types';

export type ObservationType = 'bearing' | 'quick';

export type Observation = {
  id: string;
  type: ObservationType;
  subject: string;
  count: number;
  behaviour: string | null;
  notes: string;
  /** ISO 8601 with the UTC offset of where it was entered. */
  observedAt: string;
  createdAt: string;
  updatedAt: string;
  targetLat: number;
  targetLon: number;
  targetE: number | null;
  targetN: number | null;
  /** The target is very likely within this. Null where it is unknown. */
  uncertaintyRadiusM: number | null;
  /** The first of its bearings. */
  bearingId: string | null;
  /** These four describe a quick capture's position. */
  positionSource: PositionSource | null;
  accuracyM: number | null;
  fixAt: string | null;
  fixStale: boolean;
};

export type ObservationRecord = Observation & { bearings: Bearing[]; media: MediaItem[] };

/** Local dates as `yyyy-MM-dd`, inclusive; empty for no bound. */
export type DateRange = { from: string; to: string };
export type ObservationFilter = DateRange & {
  search: string;
  type: ObservationType | 'all';
  /** Only these rows. */
  seqs?: number[];
};

export const ANY_DATE: DateRange = { from: '', to: '' };
export const NO_FILTER: ObservationFilter = { ...ANY_DATE, search: '', type: 'all' };
