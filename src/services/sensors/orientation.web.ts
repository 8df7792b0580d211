import type { Stop } from './sensors.types';

export function watchOrientation(
  listener: (angles: { alpha: number; beta: number; gamma: number }) => void,
): Stop {
  const onEvent = ({ alpha, beta, gamma }: DeviceOrientationEvent) => {
    // A device with no such sensor sends one event of nulls.
    if (alpha !== null) listener({ alpha, beta: beta ?? 0, gamma: gamma ?? 0 });
  };
  window.addEventListener('deviceorientationabsolute', onEvent);
  return () => window.removeEventListener('deviceorientationabsolute', onEvent);
}
