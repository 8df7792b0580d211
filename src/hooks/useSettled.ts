import { useEffect, useState } from 'react';

const PAUSE_MS = 900;

/** Whether typing has paused, so that an error does not nag at a half-typed value. */
export function useSettled(text: string): boolean {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled === text;
}
