import { StyleSheet, View } from 'react-native';

import { corner, usePalette } from '@/theme';

type MeterProps = { name: string; fraction: number; tone?: 'action' | 'blue' };

export function Meter({ name, fraction, tone = 'blue' }: MeterProps) {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      aria-label={name}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={[styles.track, { backgroundColor: palette.well }]}
    >
      <View style={[styles.track, { backgroundColor: palette[tone], width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: corner.round, height: 8 } });
