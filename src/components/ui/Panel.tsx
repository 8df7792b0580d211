import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corner, PaletteContext, palettes, shadow, space, usePalette } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Stack } from './Layout';
import { Txt } from './Txt';

type PanelProps = { title?: string; children: ReactNode; style?: StyleProp<ViewStyle> };

export function Panel({ title, children, style }: PanelProps) {
  const palette = usePalette();
  return (
    <Stack
      style={[styles.panel, { backgroundColor: palette.card, borderColor: palette.border }, style]}
    >
      {title && (
        <Txt role="heading" variant="heading">
          {title}
        </Txt>
      )}
      {children}
    </Stack>
  );
}

type HeroProps = {
  children: ReactNode;
  action?: { label: string; icon: IconName; onPress(): void };
};

/** The screen's one navy card, with its action along the lower edge. */
export function Hero({ children, action }: HeroProps) {
  const { hero } = usePalette();
  return (
    <PaletteContext value={palettes.dark}>
      <View style={[styles.hero, { backgroundColor: hero }]}>
        <Stack gap="sm" style={styles.heroBody}>
          {children}
        </Stack>
        {action && <Button {...action} style={styles.heroAction} variant="primary" />}
      </View>
    </PaletteContext>
  );
}

type LabelledValueProps = {
  label: string;
  value: string;
  note?: string;
  tone?: 'text' | 'amber';
  variant?: 'title' | 'heading' | 'body';
};

export function LabelledValue({
  label,
  value,
  note,
  tone,
  variant = 'heading',
}: LabelledValueProps) {
  return (
    <View>
      <Txt tone="muted" variant="label">
        {label}
      </Txt>
      <Txt tone={tone} variant={variant}>
        {value}
      </Txt>
      {note !== undefined && (
        <Txt tone="muted" variant="small">
          {note}
        </Txt>
      )}
    </View>
  );
}

export function FigureCard(props: LabelledValueProps) {
  return (
    <Panel style={styles.figureCard}>
      <LabelledValue {...props} variant="title" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: corner.lg, borderWidth: 1, boxShadow: shadow.card, padding: space.lg },
  hero: {
    borderRadius: corner.xl,
    boxShadow: shadow.raised,
    overflow: 'hidden',
  },
  heroBody: { padding: space.lg },
  heroAction: { borderRadius: 0 },
  figureCard: { alignSelf: 'stretch', flex: 1, padding: space.md },
});
