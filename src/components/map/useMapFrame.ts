import { useState } from 'react';

import type { Fix } from '@/domain/bearing/bearing.types';
import type { LatLon } from '@/domain/geo';
import type { Framing } from '@/domain/map/map.types';
import { useGps } from '@/hooks/useSensors';

import type { Frame } from './useCamera';

type Request = { turn: number; framing?: Framing };

/**
 * The Map tab's one rule: the camera fits the points that are shown until the user moves it, by hand,
 * to a group or to their position. It is then theirs until `fitAgain`.
 */
export function useMapFrame(shown: LatLon[] | undefined) {
  const [{ turn, framing }, setRequest] = useState<Request>({ turn: 0 });
  const [usesGps, setUsesGps] = useState(false);
  const [locating, setLocating] = useState<{ shownFix: Fix | null } | null>(null);
  const gps = useGps(usesGps);
  const fix = usesGps ? gps.fix : null;

  function request(next?: Framing) {
    setRequest({ turn: turn + 1, framing: next });
    setLocating(null);
  }

  // A last known position is shown at once, and the first fresh fix corrects it.
  if (locating && fix && fix !== locating.shownFix && !locating.shownFix?.sinceWake) {
    request({ points: [fix] });
    setLocating({ shownFix: fix });
  }

  const asked = framing ?? (shown && { points: shown, keepsFitting: true });
  const frame: Frame | null = asked ? { ...asked, key: String(turn), clearsButtons: true } : null;

  return {
    frame,
    fix,
    isLocating: locating !== null,
    moveTo: request,
    stopLocating: () => setLocating(null),
    locate() {
      setUsesGps(true);
      setLocating({ shownFix: null });
    },
    fitAgain() {
      setUsesGps(false);
      request();
    },
  };
}
