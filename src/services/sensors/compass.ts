import { createStore } from 'zustand';

import type { CompassAccuracy } from '@/domain/bearing/bearing.types';
import { isTilted, magnitude, pitchOf, type Vector } from '@/domain/bearing/disturbance';
import {
  addSample,
  FILTER_WINDOW_MS,
  filteredHeading,
  type HeadingSample,
} from '@/domain/bearing/headingFilter';

import { gpsState } from './gps';
import { locationDevice } from './locationDevice';
import { watchMotion } from './motionDevice';
import type { Heading } from './sensors.types';
import { sharedWatch } from './sharedWatch';

const FRAME_MS = 50;
const SILENCE_MS = 3000;

export type CompassState = {
  /** Filtered. The dial shows it and Lock takes it. */
  magneticDeg: number | null;
  deviceDeclinationDeg: number | null;
  accuracy: CompassAccuracy;
  /** No first reading has come: there may be no compass. */
  isSilent: boolean;
  isTilted: boolean;
  pitchDeg: number | null;
  fieldUt: number | null;
};

export const compassState = createStore<CompassState>(() => ({
  magneticDeg: null,
  deviceDeclinationDeg: null,
  accuracy: 'unknown',
  isSilent: false,
  isTilted: false,
  pitchDeg: null,
  fieldUt: null,
}));

let samples: HeadingSample[] = [];
let frameTimer: ReturnType<typeof setTimeout> | undefined;
let silenceTimer: ReturnType<typeof setTimeout> | undefined;

/** Runs on until the filter has settled, since a still phone sends no more readings. */
function publish() {
  const now = performance.now();
  compassState.setState({ magneticDeg: filteredHeading(samples, now), isSilent: false });
  const isSettling = now - (samples.at(-1)?.atMs ?? -Infinity) <= FILTER_WINDOW_MS;
  frameTimer = isSettling ? setTimeout(publish, FRAME_MS) : undefined;
}

function onHeading({ magneticDeg, declinationDeg, accuracy }: Heading, knowsPlace: boolean) {
  clearTimeout(silenceTimer);
  samples = addSample(samples, { deg: magneticDeg, atMs: performance.now() });
  compassState.setState({ accuracy, deviceDeclinationDeg: knowsPlace ? declinationDeg : null });
  if (frameTimer === undefined) publish();
}

function onGravity(gravity: Vector) {
  compassState.setState((state) => ({
    isTilted: isTilted(gravity, state.isTilted),
    pitchDeg: pitchOf(gravity),
  }));
}

export const compass = sharedWatch({
  async start(retry) {
    silenceTimer ??= setTimeout(() => compassState.setState({ isSilent: true }), SILENCE_MS);
    // Android takes its declination, once, from a last known place of any age.
    const knowsPlace = gpsState.getState().fix?.sinceWake ?? false;
    const stopHeading = await locationDevice.watchHeading(
      (heading) => onHeading(heading, knowsPlace),
      retry,
    );
    const stopMotion = watchMotion(onGravity, (field) =>
      compassState.setState({ fieldUt: magnitude(field) }),
    );
    return () => {
      stopHeading();
      stopMotion();
    };
  },
  onIdle() {
    clearTimeout(frameTimer);
    clearTimeout(silenceTimer);
    frameTimer = silenceTimer = undefined;
    samples = [];
    compassState.setState(compassState.getInitialState());
  },
});

gpsState.subscribe((now, before) => {
  const hasChanged = now.access !== before.access || (now.fix?.sinceWake && !before.fix?.sinceWake);
  if (hasChanged && locationDevice.headingNeedsLocation) compass.restart();
});
