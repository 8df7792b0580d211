import { useEffect, useState } from 'react';
import { create } from 'zustand';

/** Longer than the gap in a double tap, shorter than it takes to read and aim again. */
export const REST_MS = 500;

const useTapCount = create(() => 0);

export const countTap = () => useTapCount.setState((count) => count + 1, true);

/**
 * True for a moment after a control appears, after its `look` changes and after any tap. A tap can
 * move a control by moving its parents, which no layout event tells the control itself.
 */
export function useRest(look = ''): boolean {
  const moment = `${useTapCount()} ${look}`;
  const [rested, setRested] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setRested(moment), REST_MS);
    return () => clearTimeout(timer);
  }, [moment]);
  return rested !== moment;
}
