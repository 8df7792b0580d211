import { useEffect, useRef, useState } from 'react';

import { estimateExport, exportRecords, type ExportResult } from '@/jobs/exportRecords';

import { useAction } from './useAction';
import { useLoaded } from './useLoaded';

export function useExport(ids: string[]) {
  const estimate = useLoaded(ids.length, () => estimateExport(ids));
  const [share, setShare] = useState<number | null>(null);
  const [result, setResult] = useState<ExportResult | null>(null);
  const { run, error } = useAction();
  const controller = useRef<AbortController | null>(null);
  // Leaving the screen cancels.
  useEffect(() => () => controller.current?.abort(), []);

  async function create() {
    controller.current = new AbortController();
    setResult(null);
    setShare(0);
    // Whole percents, so that thousands of files do not mean thousands of renders.
    const onProgress = (done: number) => setShare(Math.round(done * 100) / 100);
    const made = await exportRecords(ids, {
      signal: controller.current.signal,
      onProgress,
    }).finally(() => setShare(null));
    setResult(made);
    await made?.share();
  }

  return {
    estimatedBytes: estimate.data,
    progress: share,
    result,
    error: error ?? estimate.error,
    create: () => void run(create),
    cancel: () => controller.current?.abort(),
    shareAgain: () => void run(async () => result?.share()),
  };
}
