import { readOverview } from '@/data/repositories/mapRecords';
import type { Viewport } from '@/domain/map/map.types';
import type { DateRange } from '@/domain/observation/observation.types';
import { readMapScene, type MapScene } from '@/jobs/mapScene';

import { useLoaded } from './useLoaded';

/** Like the list's first page, the first view is loaded in the background after launch. */
export function useMapRecords(range: DateRange, view: Viewport | null, selectedId: string) {
  const overview = useLoaded(range, () => readOverview(range), { isEager: true });
  const request =
    overview.isCurrent && overview.data && view
      ? { range, view, few: overview.data.few, selectedId }
      : null;
  const scene = useLoaded<MapScene | undefined>(
    request && [range, view, selectedId],
    async (previous) => (request ? readMapScene(request) : previous),
    { isEager: request !== null },
  );
  const isCurrent = request !== null && scene.isCurrent;
  const selected = scene.data?.callout?.id === selectedId ? scene.data.callout : undefined;

  const { error, retry } = overview.error ? overview : scene;
  return {
    overview: overview.data,
    scene: scene.data,
    isCurrent,
    selected,
    /** The selected record was deleted, or its date is filtered out. */
    isSelectedGone: selectedId !== '' && isCurrent && !error && !selected,
    error,
    retry,
  };
}
