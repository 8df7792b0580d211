import { readSummary } from '@/data/repositories/listing';
import { readPoint, readPointsInView, readSpots } from '@/data/repositories/mapRecords';
import { isInView } from '@/domain/map/camera';
import type { Viewport } from '@/domain/map/map.types';
import { recordShapes, type RecordPoint, type Shown } from '@/domain/map/recordShapes';
import type { DateRange } from '@/domain/observation/observation.types';

type SceneRequest = {
  range: DateRange;
  view: Viewport;
  /** All records, if they are few. They are drawn whole, so that a drag uncovers no empty ground. */
  few: RecordPoint[] | null;
  /** Empty for none. */
  selectedId: string;
};

async function readShown({ range, view, few, selectedId }: SceneRequest): Promise<Shown> {
  const records = few ?? (await readPointsInView(range, view));
  return records ? { records } : { spots: await readSpots(range, view, selectedId) };
}

export type MapScene = Awaited<ReturnType<typeof readMapScene>>;

/** The markers, lines and callout of one view of the Map tab. */
export async function readMapScene(request: SceneRequest) {
  const { range, view, selectedId } = request;
  const shown = await readShown(request);
  const callout = selectedId ? await readSummary(selectedId, range) : undefined;
  const among = 'records' in shown ? shown.records : [];
  const selected =
    callout && (among.find(({ id }) => id === selectedId) ?? (await readPoint(callout.seq)));
  const shapes = recordShapes(shown, view, selected);
  return { ...shapes, callout, isEmpty: !shapes.markers.some(({ at }) => isInView(view, at)) };
}
