import { writeSettings } from '@/data/repositories/settings';
import type { Settings } from '@/domain/settings/settings.types';
import { useSettings } from '@/store/settingsStore';

export async function changeSettings(change: Partial<Settings>) {
  useSettings.setState(change);
  await writeSettings(useSettings.getState());
}

/** For a last choice, which is not worth an error in the middle of a bearing. */
export const rememberChoice = (change: Partial<Settings>) =>
  void changeSettings(change).catch(console.warn);
