import { useState } from 'react';

import {
  hasRecords,
  readMatchCount,
  readPage,
  readRecentSubjects,
} from '@/data/repositories/listing';
import { readLastBearing, readRecord } from '@/data/repositories/records';
import { readStatistics } from '@/data/repositories/statistics';
import type { ObservationFilter } from '@/domain/observation/observation.types';
import type { ObservationSummary } from '@/domain/observation/summary';
import { useRecordsStore } from '@/store/recordsStore';

import { useLoaded } from './useLoaded';

const PAGE_SIZE = 40;

const isFiltering = ({ search, type, from, to }: ObservationFilter) =>
  type !== 'all' || Boolean(search.trim() || from || to);

export const useRecord = (id: string) => useLoaded(id, () => readRecord(id));
export const useLastBearing = () => useLoaded(null, readLastBearing).data;
export const useRecentSubjects = () => useLoaded(null, readRecentSubjects).data;
export const useStatistics = (month: string) => useLoaded(month, () => readStatistics(new Date()));

/** Null while nothing is filtered. */
export const useMatchCount = (filter: ObservationFilter) =>
  useLoaded(filter, async () => (isFiltering(filter) ? readMatchCount(filter) : null)).data;

type Pages = {
  filterKey: string;
  revision: number;
  rows: ObservationSummary[];
  isComplete: boolean;
  isLogEmpty: boolean;
};

export function useRecordList(filter: ObservationFilter) {
  const filterKey = JSON.stringify(filter);
  const revision = useRecordsStore((state) => state.revision);
  const [wanted, setWanted] = useState({ filterKey, count: PAGE_SIZE });
  if (wanted.filterKey !== filterKey) setWanted({ filterKey, count: PAGE_SIZE });

  async function load(previous: Pages | undefined): Promise<Pages> {
    // After a change to the records, all that was shown is read again, so the list keeps its place.
    const kept =
      previous?.filterKey === filterKey && previous.revision === revision ? previous.rows : [];
    const limit = Math.max(PAGE_SIZE, wanted.count - kept.length);
    const page = await readPage(filter, limit, kept.at(-1));
    const rows = [...kept, ...page];
    return {
      filterKey,
      revision,
      rows,
      isComplete: page.length < limit,
      isLogEmpty: rows.length === 0 && !(await hasRecords()),
    };
  }
  const loaded = useLoaded(wanted, load, { isEager: true });

  function loadMore() {
    const { data, isCurrent } = loaded;
    if (data && isCurrent && !data.isComplete)
      setWanted({ filterKey, count: data.rows.length + PAGE_SIZE });
  }

  return { ...loaded, loadMore };
}
