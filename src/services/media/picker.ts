import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { LIMITS } from '@/config/limits';
import type { CapturedMedia } from '@/domain/media/media.types';

/** At quality 1 Android can write HEIC under a .jpeg name. */
const QUALITY = 0.9;

function capturedOf(result: ImagePicker.ImagePickerResult): CapturedMedia[] {
  return (result.assets ?? []).map(({ uri, type, mimeType, duration }) => {
    const isVideo = type === 'video' || (!type && Boolean(duration));
    const seconds = (duration ?? 0) / (Platform.OS === 'web' ? 1 : 1000);
    return {
      uri,
      kind: isVideo ? 'video' : 'photo',
      mimeType: mimeType ?? null,
      durationS: isVideo && seconds > 0 && Number.isFinite(seconds) ? seconds : null,
    };
  });
}

let isPicking = false;

/** While it still copies one pick, Android's picker answers the next as if the user had cancelled. */
async function pick(open: () => Promise<ImagePicker.ImagePickerResult>) {
  if (isPicking && Platform.OS === 'android')
    throw new Error('The phone is still copying an earlier pick. Try again in a moment.');
  isPicking = true;
  return capturedOf(await open().finally(() => (isPicking = false)));
}

export const askForCamera = async () => (await ImagePicker.requestCameraPermissionsAsync()).granted;

/** Android's camera app records sound under its own permission; iOS needs ours. */
export const videoNeedsMicrophone = () => Platform.OS === 'ios';

export const openCamera = (kind: 'photo' | 'video') =>
  pick(() =>
    ImagePicker.launchCameraAsync({
      mediaTypes: kind === 'photo' ? 'images' : 'videos',
      quality: QUALITY,
      videoMaxDuration: LIMITS.videoMinutes * 60,
    }),
  );

/** The system's picker needs no permission. */
export const openGallery = (selectionLimit: number) =>
  pick(() =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      quality: QUALITY,
      allowsMultipleSelection: true,
      selectionLimit,
    }),
  );

/** What the camera returned after Android had ended the app. It is given only once. */
export async function takePendingShots(): Promise<CapturedMedia[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? capturedOf(result) : [];
}
