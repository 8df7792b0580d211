import { create } from 'zustand';

import type { RestoreTally } from '@/domain/restore/tally';

export type RestoreState =
  | { stage: 'idle' }
  | { stage: 'reading' | 'restoring'; fraction: number }
  | { stage: 'refused'; error: string }
  /** What a restore would do. */
  | { stage: 'ready'; tally: RestoreTally }
  /** What it did. `error` is set if a fault stopped it. */
  | { stage: 'done' | 'stopped'; tally: RestoreTally; error?: string };

export const useRestoreStore = create<RestoreState>(() => ({ stage: 'idle' }));

export const setRestoreState = (state: RestoreState) => useRestoreStore.setState(state, true);
