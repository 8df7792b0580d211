import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { corner, space, usePalette } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touch } from './Touch';
import { Txt } from './Txt';

type ChipProps = {
  label: string;
  onPress(): void;
  icon?: IconName;
  isOn?: boolean;
  role?: 'button' | 'radio';
};

export function Chip({ label, icon, isOn = false, role, onPress }: ChipProps) {
  const palette = usePalette();
  const tone = isOn ? 'coral' : 'text';
  const look = {
    backgroundColor: isOn ? palette.coralTint : palette.well,
    borderColor: isOn ? palette.coral : palette.well,
  };
  return (
    <Touch
      aria-checked={role === 'radio' ? isOn : undefined}
      name={label}
      onPress={onPress}
      role={role}
      style={[styles.chip, look]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Txt tone={tone} variant="strong">
        {label}
      </Txt>
    </Touch>
  );
}

/** One scrolling line of chips, which can be tapped while the keyboard is open. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      contentContainerStyle={styles.stripContent}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      {children}
    </ScrollView>
  );
}

type ChoiceProps<T extends string> = {
  name: string;
  options: Record<T, string>;
  value: T;
  onChange(value: NoInfer<T>): void;
};

export function Choice<T extends string>({ name, options, value, onChange }: ChoiceProps<T>) {
  return (
    <Row aria-label={name} role="radiogroup" style={styles.choice} wraps>
      {(Object.keys(options) as T[]).map((option) => (
        <Chip
          isOn={option === value}
          key={option}
          label={options[option]}
          onPress={() => onChange(option)}
          role="radio"
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: corner.md,
    borderWidth: 1,
    flexDirection: 'row',
    flexGrow: 1,
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
  },
  choice: { flexShrink: 1 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg },
});
