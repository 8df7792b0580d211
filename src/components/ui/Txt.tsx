import { StyleSheet, Text, type TextProps } from 'react-native';

import { textStyles, usePalette, type Tone } from '@/theme';

type TxtProps = TextProps & {
  variant?: keyof typeof textStyles;
  tone?: Tone | 'text' | 'muted' | 'onAction';
  isCentred?: boolean;
};

export function Txt({ variant = 'body', tone = 'text', isCentred, style, ...rest }: TxtProps) {
  const palette = usePalette();
  return (
    <Text
      {...rest}
      style={[
        styles.text,
        textStyles[variant],
        { color: palette[tone] },
        isCentred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
