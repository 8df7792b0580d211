import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, usePalette } from '@/theme';

import { RoundButton } from './Button';
import { FormScroll } from './FormScroll';
import { Row, Stack } from './Layout';
import { Txt } from './Txt';

type PageProps = {
  title: string;
  subtitle?: string;
  /** A page without it is a tab, whose bar keeps clear of the home bar. */
  onBack?(): void;
  corner?: ReactNode;
  strip?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for content that fills the page itself, such as a list or a map. */
  scrolls?: boolean;
  children?: ReactNode;
};

export function Page({
  title,
  subtitle,
  onBack,
  corner,
  strip,
  footer,
  scrolls = true,
  children,
}: PageProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const clearance = { paddingBottom: onBack ? insets.bottom : 0, paddingTop: insets.top };
  return (
    <View style={[styles.page, clearance, { backgroundColor: palette.page }]}>
      <Stack gap="sm" style={styles.header}>
        {strip}
        <Row gap="md">
          {onBack && <RoundButton icon="arrow-back" name="Back" onPress={onBack} />}
          <View style={styles.page}>
            <Txt role="heading" variant={onBack ? 'title' : 'headline'}>
              {title}
            </Txt>
            {subtitle && (
              <Txt tone="muted" variant="small">
                {subtitle}
              </Txt>
            )}
          </View>
          {corner}
        </Row>
      </Stack>
      {scrolls ? (
        <FormScroll contentStyle={styles.content}>{children}</FormScroll>
      ) : (
        <View style={[styles.page, styles.content]}>{children}</View>
      )}
      {footer && (
        <Stack gap="sm" style={[styles.footer, { borderColor: palette.border }]}>
          {footer}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { paddingBottom: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
  content: {
    gap: space.md,
    paddingBottom: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
  },
  footer: {
    borderTopWidth: 1,
    paddingBottom: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
});
