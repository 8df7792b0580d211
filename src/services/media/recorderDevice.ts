import { AudioModule } from 'expo-audio';
import { Platform } from 'react-native';

import type { RecorderDevice } from './recorderDevice.types';

export const recorderDevice: RecorderDevice = {
  // The native constructor takes the options flat.
  create: ({ ios, android, web, ...common }) =>
    new AudioModule.AudioRecorder({ ...common, ...(Platform.OS === 'ios' ? ios : android) }),

  /** iOS prefers a Bluetooth headset, at telephone quality. A plugged-in microphone is left alone. */
  async chooseInput(recorder) {
    if (Platform.OS !== 'ios') return;
    if (!(await recorder.getCurrentInput()).type.startsWith('Bluetooth')) return;
    // The list's `type` is passed on as a Swift value, which may not reach JavaScript as text.
    const builtIn = recorder
      .getAvailableInputs()
      .find(({ type, uid }) => type === 'MicrophoneBuiltIn' || uid === 'Built-In Microphone');
    if (builtIn) recorder.setInput(builtIn.uid);
  },

  close: (recorder) => recorder.release(),
};
