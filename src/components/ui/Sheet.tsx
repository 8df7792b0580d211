import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, MAX_WIDTH_PX, PaletteContext, palettes, space, useSystemScheme } from '@/theme';

import { RoundButton } from './Button';
import { FormScroll } from './FormScroll';
import { Row } from './Layout';
import { Txt } from './Txt';
import { useRest } from './useRest';

/** The second half of a double tap must not close what the first half opened. */
function Scrim({ onPress }: { onPress(): void }) {
  return (
    <Pressable
      aria-hidden
      disabled={useRest()}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
      tabIndex={-1}
    />
  );
}

type SheetProps = { title: string; onClose(): void; scrolls?: boolean; children: ReactNode };

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, scrolls = true, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const palette = palettes[useSystemScheme()];
  return (
    <Modal
      animationType="fade"
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      transparent
    >
      <PaletteContext value={palette}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.scrim,
            { backgroundColor: palette.scrim, paddingTop: insets.top + space.xl },
          ]}
        >
          <Scrim onPress={onClose} />
          <View
            style={[
              styles.sheet,
              {
                backgroundColor: palette.page,
                borderColor: palette.border,
                paddingBottom: insets.bottom,
              },
            ]}
          >
            <Row style={styles.header}>
              <Txt role="heading" style={styles.title} variant="title">
                {title}
              </Txt>
              <RoundButton icon="close" name="Close" onPress={onClose} />
            </Row>
            {scrolls ? (
              <FormScroll contentStyle={styles.content}>{children}</FormScroll>
            ) : (
              <View style={styles.content}>{children}</View>
            )}
          </View>
        </KeyboardAvoidingView>
      </PaletteContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'flex-end',
  },
  sheet: {
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    borderTopWidth: 1,
    flexShrink: 1,
    maxWidth: MAX_WIDTH_PX,
    width: '100%',
  },
  header: { padding: space.lg, paddingBottom: space.sm },
  title: { flex: 1 },
  content: { flexShrink: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
});
