import { useEffect, useRef, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { wrap180 } from '@/domain/geo';

type TurningProps = { deg: number; children: ReactNode };

/** Turns smoothly to an angle, always the short way round. */
export function Turning({ deg, children }: TurningProps) {
  const unwrapped = useRef(deg);
  const rotation = useSharedValue(deg);
  useEffect(() => {
    unwrapped.current += wrap180(deg - unwrapped.current);
    rotation.set(withTiming(unwrapped.current, { duration: 80, easing: Easing.linear }));
  }, [deg, rotation]);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  return (
    <Animated.View aria-hidden style={style}>
      {children}
    </Animated.View>
  );
}
