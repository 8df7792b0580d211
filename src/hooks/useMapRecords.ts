import { readSummary } from '@/data/repositories/listing';
import { readOverview } from '@/data/repositories/mapRecords';
import { isInView } from '@/domain/map/camera';
import type { MapShapes, Viewport } from '@/domain/map/map.types';
import type { DateRange } from '@/domain/observation/observation.types';
import { readMapScene } from '@/jobs/mapScene';

import { useLoaded } from './useLoaded';

/** Like the list's first page, the first view is loaded in the background after launch. */
export function useMapRecords(range: DateRange, view: Viewport | null, selectedId: string) {
  const overview = useLoaded(range, () => readOverview(range), { isEager: true });
  const callout = useLoaded(
    [selectedId, range],
    async () => (selectedId ? readSummary(selectedId, range) : undefined),
    { isEager: true },
  );
  const selected = callout.data?.id === selectedId ? callout.data : undefined;

  const request =
    overview.isCurrent && callout.isCurrent && overview.data && view
      ? { range, view, few: overview.data.few, selectedSeq: selected?.seq }
      : null;
  const scene = useLoaded<(MapShapes & { isEmpty: boolean }) | undefined>(
    request && [range, view, selected?.seq],
    async (previous) => {
      if (!request) return previous;
      const shapes = await readMapScene(request);
      return { ...shapes, isEmpty: !shapes.markers.some(({ at }) => isInView(request.view, at)) };
    },
    { isEager: request !== null },
  );

  const { error, retry } = [overview, callout].find((loaded) => loaded.error) ?? scene;
  return {
    overview: overview.data,
    scene: scene.data,
    selected,
    /** The selected record was deleted, or its date is filtered out. */
    isSelectedGone: selectedId !== '' && callout.isCurrent && !callout.error && !selected,
    error,
    retry,
  };
}
