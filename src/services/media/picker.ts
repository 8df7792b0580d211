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

export const askForCamera = async () => (await ImagePicker.requestCameraPermissionsAsync()).granted;

/** Android's camera app records sound under its own permission; iOS needs ours. */
export const videoNeedsMicrophone = () => Platform.OS === 'ios';

export const openCamera = async (kind: 'photo' | 'video') =>
  capturedOf(
    await ImagePicker.launchCameraAsync({
      mediaTypes: kind === 'photo' ? 'images' : 'videos',
      quality: QUALITY,
      videoMaxDuration: LIMITS.videoMinutes * 60,
    }),
  );

/** The system's picker needs no permission. */
export const openGallery = async (selectionLimit: number) =>
  capturedOf(
    await ImagePicker.launchImageLibraryAsync({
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
