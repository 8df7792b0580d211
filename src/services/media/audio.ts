import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { LIMITS } from '@/config/limits';
import type { CapturedMedia } from '@/domain/media/media.types';

const LIMIT_S = LIMITS.audioMinutes * 60;
const AWAKE_TAG = 'recording';

type Recording = { startedMs: number; stop(): Promise<CapturedMedia> };
export type Recorder = ReturnType<typeof useAudioRecorder>;

export const askForMicrophone = async () => (await requestRecordingPermissionsAsync()).granted;

/** Omitted fields reset, and iOS records only with both set. */
export const setRecordingMode = (allowsRecording: boolean) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

/** The low-quality preset is a speech codec, useless for birdsong. */
export const useRecorder = (): Recorder => useAudioRecorder(RecordingPresets.HIGH_QUALITY);

/** `onEnd` is called when the recorder stops by itself, as it does at the limit. */
export async function record(recorder: Recorder, onEnd: () => void): Promise<Recording> {
  await setRecordingMode(true);
  await recorder.prepareToRecordAsync();
  recorder.record({ forDuration: LIMIT_S });
  const startedMs = Date.now();
  // A locked screen would pause the recording without a word.
  activateKeepAwakeAsync(AWAKE_TAG).catch(() => undefined);

  let hasEnded = false;
  const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
    hasEnded ||= isFinished;
    if (isFinished) onEnd();
  });

  async function stop(): Promise<CapturedMedia> {
    subscription.remove();
    deactivateKeepAwake(AWAKE_TAG).catch(() => undefined);
    // Stopping resets the recorder's own count.
    const durationMs = hasEnded ? Date.now() - startedMs : recorder.getStatus().durationMillis;
    if (!hasEnded) await recorder.stop();
    const { uri } = recorder;
    await setRecordingMode(false).catch(() => undefined);
    if (!uri) throw new Error('The recorder gave no file.');
    // Phones name the file .m4a; a browser gives a nameless WebM.
    return {
      uri,
      kind: 'audio',
      mimeType: 'audio/webm',
      durationS: Math.min(LIMIT_S, durationMs / 1000),
    };
  }

  return { startedMs, stop };
}
