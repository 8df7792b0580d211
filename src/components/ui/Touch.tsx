import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_PX } from '@/theme';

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

const styles = StyleSheet.create({
  touch: { justifyContent: 'center', minHeight: TOUCH_PX, minWidth: TOUCH_PX },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
