import { create } from 'zustand';

import type { LatLon } from '@/domain/geo';

type RecordsState = {
  /** Rises with every change to the records; screens load again when it does. */
  revision: number;
  /** Too many for a route's parameters. */
  exportIds: string[];
  /** What "Show on map" asked for. */
  mapFocus: { id: string; points: LatLon[] } | null;
};

export const useRecordsStore = create<RecordsState>(() => ({
  revision: 0,
  exportIds: [],
  mapFocus: null,
}));

export const bumpRevision = () =>
  useRecordsStore.setState(({ revision }) => ({ revision: revision + 1 }));
