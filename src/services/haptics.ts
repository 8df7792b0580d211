import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A device with no vibrator just stays still. */
export const tick = () => void impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
