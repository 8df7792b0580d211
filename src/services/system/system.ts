import { openSettings, openURL, sendIntent } from 'expo-linking';
import { Platform, Share } from 'react-native';

import { formatWgs84 } from '@/domain/geo';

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
  async openInMaps(point) {
    const pair = formatWgs84(point).replace(' ', '');
    // Without `q`, both platforms' maps show the area and no pin. iOS knows no geo URI.
    const link = Platform.OS === 'ios' ? `maps://?ll=${pair}&q=Target` : `geo:${pair}?q=${pair}`;
    return openURL(link).then(
      () => null,
      () => 'No map app could open it. Install one, or tap the coordinates to copy them.',
    );
  },
  openFailureHint: 'If the phone’s storage is full, make room and try again.',
};
