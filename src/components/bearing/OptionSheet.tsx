import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Sheet, Stack, Touch, TouchOver, Txt, type IconName } from '@/components/ui';
import { corner, space, usePalette } from '@/theme';

type Option = { name: string; text: string; icon?: IconName; isChosen: boolean; choose(): void };

function OptionRow({ name, text, icon, isChosen, choose }: Option) {
  const { card, border, coral } = usePalette();
  return (
    <Row
      gap="md"
      style={[styles.option, { backgroundColor: card, borderColor: isChosen ? coral : border }]}
    >
      {icon && <Icon name={icon} size={24} tone="coral" />}
      <Stack gap="xs" grows>
        <Txt variant="heading">{name}</Txt>
        <Txt tone="muted" variant="small">
          {text}
        </Txt>
      </Stack>
      {isChosen && <Icon name="checkmark" tone="coral" />}
      <TouchOver name={name} onPress={choose} />
    </Row>
  );
}

type OptionSheetProps = { title: string; options: Option[]; onClose(): void; children?: ReactNode };

export function OptionSheet({ title, options, onClose, children }: OptionSheetProps) {
  return (
    <Sheet onClose={onClose} title={title}>
      {options.map((option) => (
        <OptionRow
          {...option}
          choose={() => {
            onClose();
            option.choose();
          }}
          key={option.name}
        />
      ))}
      {children}
    </Sheet>
  );
}

type OptionButtonProps = { label: string; value: string; onPress(): void };

/** Shows the present choice, and opens its sheet. */
export function OptionButton({ label, value, onPress }: OptionButtonProps) {
  const { well, outline } = usePalette();
  return (
    <Touch
      name={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: well, borderColor: outline }]}
    >
      <Stack gap="xs" style={styles.words}>
        <Txt tone="muted" variant="label">
          {label}
        </Txt>
        <Txt variant="strong">{value}</Txt>
      </Stack>
      <Icon name="chevron-down" size={18} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  option: { borderRadius: corner.lg, borderWidth: 1, overflow: 'hidden', padding: space.md },
  button: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderRadius: corner.md,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.sm,
    minWidth: 136,
    paddingHorizontal: space.md,
  },
  words: { flexGrow: 1, gap: 0 },
});
