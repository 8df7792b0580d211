import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { corner, space, usePalette } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

type ButtonProps = {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'danger';
  disabled?: boolean;
  /** As on `Touch`. The danger variant implies it. */
  undoes?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  icon,
  variant = 'secondary',
  undoes = variant === 'danger',
  style,
  ...rest
}: ButtonProps) {
  const palette = usePalette();
  const isPrimary = variant === 'primary';
  const tone = isPrimary ? 'onAction' : variant === 'danger' ? 'coral' : 'text';
  const look = isPrimary
    ? { backgroundColor: palette.action, borderColor: palette.action, minHeight: 56 }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <Touch {...rest} name={label} style={[styles.button, look, style]} undoes={undoes}>
      {icon && <Icon name={icon} tone={tone} />}
      <Txt isCentred tone={tone} variant={isPrimary ? 'heading' : 'strong'}>
        {label}
      </Txt>
    </Touch>
  );
}

type RoundButtonProps = {
  name: string;
  icon: IconName;
  disabled?: boolean;
  undoes?: boolean;
  onPress(): void;
};

export function RoundButton({ icon, ...rest }: RoundButtonProps) {
  const palette = usePalette();
  return (
    <Touch
      {...rest}
      style={[styles.round, { backgroundColor: palette.card, borderColor: palette.border }]}
    >
      <Icon name={icon} size={22} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: corner.md,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  round: { alignItems: 'center', borderRadius: corner.round, borderWidth: 1 },
});
