import { readPoint, readPointsInView, readSpots } from '@/data/repositories/mapRecords';
import type { Viewport } from '@/domain/map/map.types';
import { recordShapes, type RecordPoint, type Shown } from '@/domain/map/recordShapes';
import type { DateRange } from '@/domain/observation/observation.types';

type SceneRequest = {
  range: DateRange;
  view: Viewport;
  /** All records, if they are few. They are drawn whole, so that a drag uncovers no empty ground. */
  few: RecordPoint[] | null;
  selectedSeq?: number;
};

async function readShown({ range, view, few, selectedSeq }: SceneRequest): Promise<Shown> {
  const records = few ?? (await readPointsInView(range, view));
  return records ? { records } : { spots: await readSpots(range, view, selectedSeq) };
}

/** The markers and lines of one view of the Map tab. */
export async function readMapScene(request: SceneRequest) {
  const { view, selectedSeq } = request;
  const shown = await readShown(request);
  const among = 'records' in shown ? shown.records : [];
  const selected =
    selectedSeq === undefined
      ? undefined
      : (among.find(({ seq }) => seq === selectedSeq) ?? (await readPoint(selectedSeq)));
  return recordShapes(shown, view, selected);
}
