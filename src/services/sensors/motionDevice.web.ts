import { toRad } from '@/domain/geo';

import { watchOrientation } from './orientation.web';
import type { WatchMotion } from './sensors.types';

// Browsers do not give the field's strength.
export const watchMotion: WatchMotion = (onGravity) =>
  watchOrientation(({ beta, gamma }) => {
    const [pitch, roll] = [toRad(beta), toRad(gamma)];
    onGravity({
      x: -Math.cos(pitch) * Math.sin(roll),
      y: Math.sin(pitch),
      z: Math.cos(pitch) * Math.cos(roll),
    });
  });
