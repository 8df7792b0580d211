import { createStore } from 'zustand';

import type { Fix } from '@/domain/bearing/bearing.types';

import { locationDevice } from './locationDevice';
import type { LocationAccess } from './sensors.types';
import { sharedWatch } from './sharedWatch';

type GpsState = { access: LocationAccess | 'unknown'; fix: Fix | null };

export const gpsState = createStore<GpsState>(() => ({ access: 'unknown', fix: null }));

// Android leaves and re-enters the app around its dialog, so asking at every start would loop.
let hasAsked = false;

function offer(fix: Fix | null) {
  const held = gpsState.getState().fix;
  if (fix && (fix.sinceWake || !held || (!held.sinceWake && fix.atMs > held.atMs)))
    gpsState.setState({ fix });
}

function markOutdated() {
  gpsState.setState(({ fix }) => ({ fix: fix && { ...fix, sinceWake: false } }));
}

export const gps = sharedWatch({
  async start(retry) {
    const mayAsk = !hasAsked;
    hasAsked = true;
    const access = await locationDevice.access(mayAsk);
    gpsState.setState(access === 'denied' ? { access, fix: null } : { access });
    if (access === 'denied' || access === 'off') {
      markOutdated();
      // Android's quick settings change this without the app leaving the front.
      retry();
      return null;
    }
    locationDevice.lastKnown().then(offer, () => undefined);
    return locationDevice.watchPosition(offer, retry);
  },
  onIdle: markOutdated,
});

/** Runs the GPS until it has a fresh fix, or for `waitMs`. Resolves to whether it has one. */
export function awaitFreshFix(waitMs: number): Promise<boolean> {
  if (gpsState.getState().fix?.sinceWake) return Promise.resolve(true);
  return new Promise((resolve) => {
    const release = gps.retain();
    const timer = setTimeout(() => end(false), waitMs);
    const unsubscribe = gpsState.subscribe(({ fix }) => fix?.sinceWake && end(true));
    function end(hasFix: boolean) {
      clearTimeout(timer);
      unsubscribe();
      release();
      resolve(hasFix);
    }
  });
}
