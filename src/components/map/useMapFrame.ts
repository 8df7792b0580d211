import { useState } from 'react';

import type { RecordIndex } from '@/domain/map/clusters';
import type { Framing } from '@/domain/map/map.types';
import { useGps } from '@/hooks/useSensors';

import type { Frame } from './MapCanvas';

type Subject = 'all' | 'me' | Framing;

/** What the Map tab's camera was last asked to show. Asking for the same again moves it again. */
export function useMapFrame(index: RecordIndex | undefined) {
  const [{ turn, subject }, setRequest] = useState<{ turn: number; subject: Subject }>({
    turn: 0,
    subject: 'all',
  });
  const isLocating = subject === 'me';
  const gps = useGps(isLocating);
  const fix = isLocating ? gps.fix : null;

  const asked = typeof subject === 'object' ? subject : fix && { points: [fix] };
  const all = index ? { points: index.extent, key: `all ${index.key}` } : null;
  // A last known position is shown at once, and the first fresh fix corrects it.
  const frame: Frame | null = asked ? { ...asked, key: `${turn} ${fix?.sinceWake}` } : all;

  return {
    frame,
    isLocating,
    fix,
    show: (next: Subject) => setRequest({ turn: turn + 1, subject: next }),
  };
}
