import { create } from 'zustand';

/** What a draft is busy with. It does one thing at a time, and never waits for another draft. */
export type MediaWork =
  { doing: 'adding' | 'starting' | 'saving' } | { doing: 'recording'; sinceMs: number };

export const useMediaStore = create<Record<string, MediaWork>>(() => ({}));

export const useMediaWork = (draftId: string): MediaWork | undefined =>
  useMediaStore((work) => work[draftId]);

/** While this holds, the form shows it. Once it does not, the microphone goes off. */
export const usesMicrophone = (work?: MediaWork) =>
  work?.doing === 'starting' || work?.doing === 'recording';

export const mediaWorkOf = (draftId: string): MediaWork | undefined =>
  useMediaStore.getState()[draftId];

export const setMediaWork = (draftId: string, work: MediaWork | null) =>
  useMediaStore.setState(
    ({ [draftId]: ended, ...others }) => (work ? { ...others, [draftId]: work } : others),
    true,
  );
