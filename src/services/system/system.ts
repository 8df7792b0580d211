import { openSettings, sendIntent } from 'expo-linking';
import { Platform, Share } from 'react-native';

import type { SystemScreens } from './system.types';

export const system: SystemScreens = {
  async openSettings(page) {
    if (page === 'location' && Platform.OS === 'android')
      await sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    else await openSettings();
    return null;
  },
  async shareText(message) {
    await Share.share({ message });
    return null;
  },
  openFailureHint: 'If the phone’s storage is full, make room and try again.',
};
