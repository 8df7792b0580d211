import { create } from 'zustand';

import type { LatLon } from '@/domain/geo';

type RecordsState = {
  /** Rises with every change to the records; screens load again when it does. */
  revision: number;
  /** Rises with "Delete all data". The list and the map then start afresh, without their filters. */
  timesErased: number;
  /** Too many for a route's parameters. */
  exportIds: string[];
  /** What "Show on map" asked for. A change to the records ends it. */
  mapFocus: { id: string; points: LatLon[] } | null;
};

export const useRecordsStore = create<RecordsState>(() => ({
  revision: 0,
  timesErased: 0,
  exportIds: [],
  mapFocus: null,
}));

export const bumpRevision = () =>
  useRecordsStore.setState(({ revision }) => ({ revision: revision + 1, mapFocus: null }));

export const forgetBrowsing = () =>
  useRecordsStore.setState(({ timesErased }) => ({ timesErased: timesErased + 1, exportIds: [] }));
