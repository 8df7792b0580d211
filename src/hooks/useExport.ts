import { useEffect, useRef, useState } from 'react';

import {
  estimateExport,
  exportRecords,
  type ExportKind,
  type ExportResult,
} from '@/jobs/exportRecords';

import { useAction } from './useAction';
import { useLoaded } from './useLoaded';

export function useExport(ids: string[]) {
  const estimate = useLoaded(ids.length, () => estimateExport(ids));
  const [running, setRunning] = useState<ExportKind | null>(null);
  const [fraction, setFraction] = useState(0);
  const [result, setResult] = useState<ExportResult | null>(null);
  const { run, error } = useAction();
  const controller = useRef<AbortController | null>(null);
  // Leaving the screen cancels.
  useEffect(() => () => controller.current?.abort(), []);

  async function create(kind: ExportKind) {
    controller.current = new AbortController();
    const { signal } = controller.current;
    setResult(null);
    setFraction(0);
    setRunning(kind);
    // Whole percents, so that thousands of files do not mean thousands of renders.
    const onProgress = (done: number) => setFraction(Math.round(done * 100) / 100);
    const made = await exportRecords(ids, { signal, onProgress }, kind).finally(() =>
      setRunning(null),
    );
    setResult(made);
    await made?.share();
  }

  return {
    estimatedBytes: estimate.data,
    progress: running && { kind: running, fraction },
    result,
    error: error ?? estimate.error,
    create: (kind: ExportKind) => void run(() => create(kind)),
    cancel: () => controller.current?.abort(),
    shareAgain: () => void run(async () => result?.share()),
  };
}
