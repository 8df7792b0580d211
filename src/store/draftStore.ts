import { create } from 'zustand';

import { isOpen } from '@/domain/draft/draft';
import type { Draft } from '@/domain/draft/draft.types';

type DraftState = {
  drafts: Record<string, Draft>;
  /** The draft whose screen is open or opening. Only navigation reads it: jobs are given an id. */
  shownId: string | null;
  /** When "Keep for later" last worked. */
  lastKeptMs: number | null;
  /** How many stored drafts could not be read at this launch. */
  setAsideCount: number;
};

export const useDraftStore = create<DraftState>(() => ({
  drafts: {},
  shownId: null,
  lastKeptMs: null,
  setAsideCount: 0,
}));

export const draftOf = (id: string): Draft | undefined => useDraftStore.getState().drafts[id];
export const allDrafts = () => Object.values(useDraftStore.getState().drafts);

/** The drafts that wait on Capture, newest first. */
export const selectOpenDrafts = ({ drafts, shownId }: DraftState) =>
  Object.values(drafts)
    .filter((draft) => draft.id !== shownId && isOpen(draft))
    .reverse()
    .sort((a, b) => Date.parse(b.observedAt) - Date.parse(a.observedAt));

export const putDraft = (draft: Draft) =>
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } }));

export const dropDraft = (id: string) =>
  useDraftStore.setState(({ drafts: { [id]: dropped, ...drafts } }) => ({ drafts }));
