import { create } from 'zustand';

import type { Draft } from '@/domain/draft/draft.types';

type DraftState = {
  draft: Draft | null;
  /** The draft's screen went away without the user saving or discarding it. */
  isInterrupted: boolean;
  recordingSinceMs: number | null;
  /** Why media was not added. */
  mediaFaults: string[];
};

export const useDraftStore = create<DraftState>(() => ({
  draft: null,
  isInterrupted: false,
  recordingSinceMs: null,
  mediaFaults: [],
}));

export const currentDraft = () => useDraftStore.getState().draft;

export const setDraft = (draft: Draft | null) =>
  useDraftStore.setState({ draft, isInterrupted: false, mediaFaults: [] });

/** For changes that cost the user nothing to lose, such as the step. */
export const updateDraft = (change: (draft: Draft) => Draft) =>
  useDraftStore.setState(({ draft }) => ({ draft: draft && change(draft) }));

export const editDraft = (change: (draft: Draft) => Draft) =>
  updateDraft((draft) => ({ ...change(draft), hasWork: true }));
