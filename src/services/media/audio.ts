import { requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';

export const askForMicrophone = async () => (await requestRecordingPermissionsAsync()).granted;

/** Omitted fields reset, and iOS records only with both set. */
export const setRecordingMode = (allowsRecording: boolean) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
