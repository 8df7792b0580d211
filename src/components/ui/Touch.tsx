import { useState } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_PX, usePalette } from '@/theme';

import { countTap, useRest } from './useRest';

const PRESSED_OPACITY = 0.7;

type TouchProps = Omit<PressableProps, 'style'> & {
  /** A control cannot be written without its name. */
  name: string;
  /** It destroys or undoes something, so the second half of a double tap must not reach it. */
  undoes?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Touch({ undoes, ...rest }: TouchProps) {
  return undoes ? <RestingTouch {...rest} /> : <PlainTouch {...rest} />;
}

function RestingTouch(props: TouchProps) {
  const [place, setPlace] = useState('');
  return (
    <PlainTouch
      {...props}
      isResting={useRest(`${props.name} ${place}`)}
      onLayout={({ nativeEvent: { layout } }) => setPlace(`${layout.x} ${layout.y}`)}
    />
  );
}

/** A resting control is not greyed out, since half a second of that would flicker. */
function PlainTouch({
  name,
  role = 'button',
  disabled,
  isResting,
  style,
  onPress,
  ...rest
}: TouchProps & { isResting?: boolean }) {
  return (
    <Pressable
      {...rest}
      aria-label={name}
      disabled={disabled || isResting}
      onPress={(event) => {
        countTap();
        onPress?.(event);
      }}
      role={role}
      style={({ pressed }) => [
        styles.touch,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

type TouchOverProps = { name: string; onPress(): void };

/** Makes its parent a button, and leaves the parent's text for a screen reader to read by itself. */
export function TouchOver({ name, onPress }: TouchOverProps) {
  const { page } = usePalette();
  return (
    <Pressable
      aria-label={name}
      onPress={() => {
        countTap();
        onPress();
      }}
      role="button"
      style={({ pressed }) => [
        StyleSheet.absoluteFill,
        pressed && { backgroundColor: page, opacity: 1 - PRESSED_OPACITY },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser, a tap on a disabled control would fall through to the one under it.
  touch: {
    justifyContent: 'center',
    minHeight: TOUCH_PX,
    minWidth: TOUCH_PX,
    pointerEvents: 'auto',
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.45 },
});
