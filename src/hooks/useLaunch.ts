import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { messageOf } from '@/domain/errors';
import { launch } from '@/jobs/launch';

void preventAutoHideAsync();

export function useLaunch() {
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<{ isReady: boolean; error?: string }>({ isReady: false });

  useEffect(() => {
    launch()
      .then(
        () => setState({ isReady: true }),
        (error: unknown) => setState({ isReady: false, error: messageOf(error) }),
      )
      .finally(hideAsync);
  }, [attempt]);

  return { ...state, retry: () => setAttempt(attempt + 1) };
}
