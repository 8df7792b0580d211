import { AudioModule } from 'expo-audio';

import type { RecorderDevice } from './recorderDevice.types';

/** The browser's module has the same class under another name. */
const { AudioRecorderWeb } = AudioModule as unknown as {
  AudioRecorderWeb: typeof AudioModule.AudioRecorder;
};

export const recorderDevice: RecorderDevice = {
  create: ({ web, ...common }) => new AudioRecorderWeb({ ...common, ...web }),
  chooseInput: async () => undefined,

  /** Preparing opens the microphone, and only the end of a recording closes it. */
  close(recorder) {
    if (!recorder.getStatus().canRecord) return;
    if (!recorder.isRecording) recorder.record();
    void recorder.stop();
  },
};
