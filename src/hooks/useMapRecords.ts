import { readNames, readPoints, readSummary } from '@/data/repositories/listing';
import type { Viewport } from '@/domain/map/map.types';
import { indexRecords } from '@/domain/map/recordIndex';
import { recordShapes, seqsToName } from '@/domain/map/recordShapes';
import type { DateRange } from '@/domain/observation/observation.types';

import { useLoaded } from './useLoaded';

/** All coordinates are loaded once. Each view then reads only the subjects that it shows. */
export function useMapRecords(range: DateRange, view: Viewport | null, selectedId: string) {
  const points = useLoaded(range, async () => indexRecords(await readPoints(range)));
  const index = points.isCurrent ? points.data : undefined;

  async function readScene() {
    if (!index || !view) return undefined;
    const selected = selectedId ? await readSummary(selectedId, range) : undefined;
    const arrangement = index.arrange(view, selected?.seq);
    return {
      ...recordShapes(arrangement, await readNames(seqsToName(arrangement)), view),
      countInView: arrangement.countInView,
      selected,
      /** The selected record, if it was deleted or its date is filtered out. */
      goneId: selected ? '' : selectedId,
    };
  }
  const scene = useLoaded<Awaited<ReturnType<typeof readScene>>>(
    [range, view, selectedId, Boolean(index)],
    async (previous) => (await readScene()) ?? previous,
  );

  const { error, retry } = points.error ? points : scene;
  return {
    index: points.data,
    scene: scene.data,
    isCurrent: Boolean(index) && scene.isCurrent,
    error,
    retry,
  };
}
