import pLimit from 'p-limit';

import { isInFront, onFrontChange } from '../appState';
import type { Stop } from './sensors.types';

const RETRY_MS = 2000;
/** Bridges the moment between one screen letting go and the next taking hold. */
const HANDOVER_MS = 300;

type Watch = {
  /** `retry` asks to be started again shortly. */
  start(retry: () => void): Promise<Stop | null>;
  /** Nobody is watching any more, or the app has left the front. */
  onIdle(): void;
};

/** One device subscription for any number of screens: Android has a single slot for the heading. */
export function sharedWatch({ start, onIdle }: Watch) {
  // Starts and stops take turns, so a stop never overtakes a start that has yet to resolve.
  const queue = pLimit(1);
  let users = 0;
  let stop: Stop | null = null;
  let stopListening: Stop | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function retry() {
    retryTimer ??= setTimeout(restart, RETRY_MS);
  }

  function restart() {
    void queue(async () => {
      clearTimeout(retryTimer);
      retryTimer = undefined;
      stop?.();
      stop = null;
      if (users === 0 || !isInFront()) return onIdle();
      try {
        stop = await start(retry);
      } catch {
        retry();
      }
    });
  }

  function release() {
    if (--users > 0) return;
    stopListening?.();
    restart();
  }

  function retain(): Stop {
    if (users++ === 0) {
      stopListening = onFrontChange((inFront) => {
        // At once, because a suspended app may not reach its turn in the queue before it wakes.
        if (!inFront) onIdle();
        restart();
      });
      restart();
    }
    return () => void setTimeout(release, HANDOVER_MS);
  }

  return { retain, restart };
}
