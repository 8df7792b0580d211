import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/theme';

type BoxProps = ViewProps & { gap?: keyof typeof space; grows?: boolean };

export function Stack({ gap = 'md', grows, style, ...rest }: BoxProps) {
  return <View {...rest} style={[{ gap: space[gap] }, grows && styles.grows, style]} />;
}

export function Row({
  gap = 'sm',
  wraps,
  spreads,
  style,
  ...rest
}: BoxProps & { wraps?: boolean; spreads?: boolean }) {
  return (
    <Stack
      {...rest}
      gap={gap}
      style={[styles.row, wraps && styles.wraps, spreads && styles.spreads, style]}
    />
  );
}

/** Side by side and sharing the width, or one under another where large text needs the room. */
export function SideBySide({ children }: { children: ReactNode }) {
  return (
    <View style={styles.cluster}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grows: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
  spreads: { justifyContent: 'space-between' },
  cluster: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%', minWidth: '45%' },
});
