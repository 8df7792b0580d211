import { RecordingPresets, type AudioRecorder } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';

import { LIMITS } from '@/config/limits';
import type { CapturedMedia, RecordingEnding } from '@/domain/media/media.types';

import { isInFront, onFrontChange } from '../appState';
import { setRecordingMode } from './audio';
import { recorderDevice } from './recorderDevice';

const LIMIT_MS = LIMITS.audioMinutes * 60_000;
/** Anything shorter holds no sound, and Android cannot even finish its file. */
const SHORTEST_MS = 500;
const POLL_MS = 250;
const STOP_MS = 10_000;
const AWAKE_TAG = 'recording';

type RecordingRequest = {
  isWanted(): boolean;
  /** Calls back whenever `isWanted` may have changed. */
  watch(listener: () => void): () => void;
  onStart(sinceMs: number): void;
};

type Recording = { captured: CapturedMedia | null; ending: RecordingEnding };

/** The audio mode is shared, so one recording's end must not overtake the next one's start. */
const microphone = pLimit(1);

/** Polls, because a call pauses the recorder with no event, and an error can reset its count. */
function untilEnd(recorder: AudioRecorder, { isWanted, watch }: RecordingRequest) {
  return new Promise<{ ending: RecordingEnding; durationMs: number }>((resolve) => {
    let durationMs = 0;

    function check(hasFailed = false) {
      const { isRecording, durationMillis } = recorder.getStatus();
      durationMs = Math.max(durationMs, durationMillis);
      const endings: [RecordingEnding, boolean][] = [
        ['error', hasFailed],
        // In the background it pauses, and would be lost if the system then ended the app.
        ['left', !isInFront()],
        ['interrupted', !isRecording],
        ['limit', durationMs >= LIMIT_MS],
        ['stopped', !isWanted()],
      ];
      const ending = endings.find(([, holds]) => holds)?.[0];
      if (!ending) return;
      stops.forEach((stop) => stop());
      resolve({ ending, durationMs: Math.min(durationMs, LIMIT_MS) });
    }

    const timer = setInterval(() => check(), POLL_MS);
    // Nobody else stops the recorder, so an end that it reports is a failure.
    const events = recorder.addListener('recordingStatusUpdate', (status) =>
      check(status.isFinished),
    );
    const stops = [
      () => clearInterval(timer),
      () => events.remove(),
      onFrontChange(() => check()),
      watch(() => check()),
    ];
  });
}

async function recordWith(recorder: AudioRecorder, request: RecordingRequest): Promise<Recording> {
  await setRecordingMode(true);
  await recorder.prepareToRecordAsync();
  // A headset's sound is better than none.
  await recorderDevice.chooseInput(recorder).catch(() => undefined);
  if (!request.isWanted()) return { captured: null, ending: 'stopped' };

  // A phone names its file now, and iOS names another after an error. A browser names it at the end.
  const { uri: firstUri } = recorder;
  recorder.record();
  const sinceMs = Date.now();
  request.onStart(sinceMs);
  // A locked screen would pause the recording.
  activateKeepAwakeAsync(AWAKE_TAG).catch(() => undefined);
  const { ending, durationMs } = await untilEnd(recorder, request);
  const isTooShort = Date.now() - sinceMs < SHORTEST_MS;
  deactivateKeepAwake(AWAKE_TAG).catch(() => undefined);
  if (isTooShort) return { captured: null, ending };

  await stopInTime(recorder);
  const uri = firstUri || recorder.uri;
  if (!uri) throw new Error('The recorder gave no file.');
  // Phones name the file .m4a; a browser gives a nameless WebM.
  return {
    captured: { uri, kind: 'audio', mimeType: 'audio/webm', durationS: durationMs / 1000 },
    ending,
  };
}

/** A browser's recorder never answers once its microphone has been unplugged. */
const stopInTime = (recorder: AudioRecorder) =>
  new Promise<void>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The recorder did not answer.')), STOP_MS);
    recorder
      .stop()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/**
 * Records for as long as it is wanted and possible. Each recording has a recorder of its own, which
 * no screen owns: iOS would write a second recording over the first one's file, and Android's
 * recorder is stuck after an error.
 */
export const record = (request: RecordingRequest) =>
  microphone(async (): Promise<Recording> => {
    if (!request.isWanted()) return { captured: null, ending: 'stopped' };
    // The low-quality preset is a speech codec, useless for birdsong.
    const recorder = recorderDevice.create(RecordingPresets.HIGH_QUALITY);
    try {
      return await recordWith(recorder, request);
    } finally {
      recorderDevice.close(recorder);
      await setRecordingMode(false).catch(() => undefined);
    }
  });
