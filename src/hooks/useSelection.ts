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
  /** From the latest ids, since rows can be ticked, or selecting stopped, while "Select all" loads. */
  const change = (next: (latest: ReadonlySet<string>) => string[]) =>
    setSelection((latest) => latest && { ...latest, ids: new Set(next(latest.ids)) });

  async function addAll(filter: ObservationFilter) {
    const matches = await readIds(filter);
    change((latest) => [...matches, ...latest]);
  }

  return {
    ids,
    error,
    start: () => setSelection({ revision, ids: new Set() }),
    stop: () => setSelection(null),
    toggle: (id: string) =>
      change((latest) =>
        latest.has(id) ? [...latest].filter((other) => other !== id) : [...latest, id],
      ),
    selectAll: (filter: ObservationFilter) => void run(() => addAll(filter)),
  };
}
