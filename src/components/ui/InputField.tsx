import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { corner, space, TOUCH_PX, usePalette } from '@/theme';

import { useKeptInView } from './FormScroll';
import { Row } from './Layout';
import { Txt } from './Txt';

type InputFieldProps = Omit<TextInputProps, 'style' | 'onBlur'> & {
  label: string;
  error?: string;
  unit?: string;
  isLarge?: boolean;
  beside?: ReactNode;
  ref?: Ref<TextInput>;
  onBlur?(): void;
};

export function InputField({
  label,
  error,
  unit,
  isLarge,
  beside,
  onBlur,
  ...input
}: InputFieldProps) {
  const palette = usePalette();
  const [hasFocus, setHasFocus] = useState(false);
  const inView = useKeptInView(hasFocus ? (error ?? '') : null);
  const borderColor = error ? palette.coral : hasFocus ? palette.blue : palette.outline;

  function onFocusChange(isFocused: boolean) {
    setHasFocus(isFocused);
    if (!isFocused) onBlur?.();
  }

  return (
    <View {...inView} style={styles.field}>
      <Txt tone="muted" variant="label">
        {label}
      </Txt>
      <Row wraps>
        <Row grows style={[styles.box, { backgroundColor: palette.card, borderColor }]}>
          <TextInput
            {...input}
            aria-label={label}
            onBlur={() => onFocusChange(false)}
            onFocus={() => onFocusChange(true)}
            placeholderTextColor={palette.muted}
            style={[
              styles.input,
              isLarge && styles.large,
              input.multiline && styles.multiline,
              { color: palette.text },
            ]}
          />
          {unit && (
            <Txt style={styles.unit} tone="muted">
              {unit}
            </Txt>
          )}
        </Row>
        {beside}
      </Row>
      {error ? (
        <Txt role="alert" tone="coral" variant="small">
          {error}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { borderRadius: corner.md, borderWidth: 1, minWidth: 132, paddingHorizontal: space.md },
  // The box's border shows the focus.
  input: {
    flex: 1,
    fontSize: 16,
    minHeight: TOUCH_PX,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingVertical: space.sm,
  },
  large: { fontSize: 22, fontWeight: '700' },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
});
