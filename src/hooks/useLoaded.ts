import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { messageOf } from '@/domain/errors';
import { useRecordsStore } from '@/store/recordsStore';

type Loaded<T> = { stamp: string; data?: T; error?: string };

/**
 * Loads from the records, again whenever they or `key` change, but only for a screen in front.
 * The last data stays until the next arrives, and `load` is given it. With `isEager`, the first load
 * does not wait for the screen to come to the front.
 */
export function useLoaded<T>(
  key: unknown,
  load: (previous: T | undefined) => Promise<T>,
  { isEager = false } = {},
) {
  const revision = useRecordsStore((state) => state.revision);
  const [attempt, setAttempt] = useState(0);
  const [loaded, setLoaded] = useState<Loaded<T>>({ stamp: '' });
  const stamp = JSON.stringify([key, revision, attempt]);
  const isDue = (useIsFocused() || (isEager && loaded.stamp === '')) && loaded.stamp !== stamp;
  const start = useEffectEvent(() => load(loaded.data));

  useEffect(() => {
    if (!isDue) return undefined;
    let isWanted = true;
    // One tap can change the key in several renders, and only the last is worth the database's time.
    void Promise.resolve().then(
      () =>
        isWanted &&
        start().then(
          (data) => isWanted && setLoaded({ stamp, data }),
          (error: unknown) => isWanted && setLoaded({ stamp, error: messageOf(error) }),
        ),
    );
    return () => {
      isWanted = false;
    };
  }, [isDue, stamp]);

  return {
    data: loaded.data,
    error: loaded.error,
    isCurrent: loaded.stamp === stamp,
    retry: () => setAttempt(attempt + 1),
  };
}
