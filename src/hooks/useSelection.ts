import { useState } from 'react';

import { readIds } from '@/data/repositories/listing';
import type { ObservationFilter } from '@/domain/observation/observation.types';
import { useRecordsStore } from '@/store/recordsStore';

import { useAction } from './useAction';

/** `ids` is null while nothing is being selected. A change to the records ends the selection. */
export function useSelection() {
  const revision = useRecordsStore((state) => state.revision);
  const [selection, setSelection] = useState<{ revision: number; ids: ReadonlySet<string> } | null>(
    null,
  );
  const { run, error } = useAction();
  const ids = selection?.revision === revision ? selection.ids : null;
  const select = (next: Iterable<string>) => setSelection({ revision, ids: new Set(next) });

  return {
    ids,
    error,
    start: () => select([]),
    stop: () => setSelection(null),
    toggle: (id: string) =>
      select(ids?.has(id) ? [...ids].filter((other) => other !== id) : [...(ids ?? []), id]),
    selectAll: (filter: ObservationFilter) => void run(async () => select(await readIds(filter))),
  };
}
