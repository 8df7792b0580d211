import { useRef, useState } from 'react';

import { messageOf } from '@/domain/errors';

/** Runs one thing at a time for a button, and keeps its failure for the screen to show. */
export function useAction() {
  const isRunning = useRef(false);
  const [state, setState] = useState<{ isBusy: boolean; error?: string }>({ isBusy: false });

  async function run(work: () => Promise<unknown>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true });
    const error = await work().then(() => undefined, messageOf);
    isRunning.current = false;
    setState({ isBusy: false, error });
  }

  return { ...state, run };
}
