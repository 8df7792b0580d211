import { copyText } from '../clipboard';
import type { SystemScreens } from './system.types';

export const system: SystemScreens = {
  openSettings: async () => 'In a browser, allow it in the site settings, beside the address bar.',
  shareText: async (text) =>
    (await copyText(text)) ? 'Copied, ready to paste into a message.' : text,
  openFailureHint: 'If the app is open in another tab, close that tab and reload this one.',
};
