import type { AudioRecorder, RecordingOptions } from 'expo-audio';

export type RecorderDevice = {
  create(options: RecordingOptions): AudioRecorder;
  /** For a prepared recorder. */
  chooseInput(recorder: AudioRecorder): Promise<void>;
  /** Lets go of the microphone, in whatever state the recorder is. */
  close(recorder: AudioRecorder): void;
};
