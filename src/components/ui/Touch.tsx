import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_PX, usePalette } from '@/theme';

const PRESSED_OPACITY = 0.7;

/** A control cannot be written without its name. */
type TouchProps = Omit<PressableProps, 'style'> & { name: string; style?: StyleProp<ViewStyle> };

export function Touch({ name, role = 'button', disabled, style, ...rest }: TouchProps) {
  return (
    <Pressable
      {...rest}
      aria-label={name}
      disabled={disabled}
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
      onPress={onPress}
      role="button"
      style={({ pressed }) => [
        StyleSheet.absoluteFill,
        pressed && { backgroundColor: page, opacity: 1 - PRESSED_OPACITY },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  touch: { justifyContent: 'center', minHeight: TOUCH_PX, minWidth: TOUCH_PX },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.45 },
});
