import { useEffect, useState } from 'react';

const PAUSE_MS = 900;

/**
 * A field's error, once it is time to show it: when the user has tried to go on, or has typed
 * something and paused. So it does not nag at a half-typed value.
 */
export function useShownError(text: string, error: string | undefined, hasTried = false) {
  const [restingText, setRestingText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setRestingText(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return hasTried || (text !== '' && text === restingText) ? error : undefined;
}
