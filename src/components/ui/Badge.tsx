import { StyleSheet, View } from 'react-native';

import { corner, space, usePalette, type Tone } from '@/theme';

import { Txt } from './Txt';

type BadgeProps = { label: string; tone: Tone };

export function Badge({ label, tone }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      <Txt tone={tone} variant="label">
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: corner.sm,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
