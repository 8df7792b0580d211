import { formatWgs84 } from '@/domain/geo';

import { copyText } from '../clipboard';
import type { SystemScreens } from './system.types';

export const system: SystemScreens = {
  openSettings: async () => 'In a browser, allow it in the site settings, beside the address bar.',
  shareText: async (text) =>
    (await copyText(text)) ? 'Copied, ready to paste into a message.' : text,
  // An online map would receive the position, so the browser opens none.
  openInMaps: async (point) =>
    (await copyText(formatWgs84(point)))
      ? 'A browser has no map app. The coordinates are copied, ready to paste into any map.'
      : `A browser has no map app. Search any map for ${formatWgs84(point)}.`,
  openFailureHint: 'If the app is open in another tab, close that tab and reload this one.',
};
