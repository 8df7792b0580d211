import { StyleSheet, View } from 'react-native';

import { Badge, Icon, Row, Stack, Touch, Txt } from '@/components/ui';
import type { RecordGlance } from '@/domain/observation/observation.types';
import { countOf, TYPE_NAMES } from '@/domain/observation/record';
import { formatStamp } from '@/domain/observation/time';
import { corner, space, usePalette } from '@/theme';

type ObservationRowProps = {
  row: RecordGlance;
  /** Given only while selecting. */
  isSelected?: boolean;
  onPress(id: string): void;
};

export function ObservationRow({ row, isSelected, onPress }: ObservationRowProps) {
  const palette = usePalette();
  const tone = row.type === 'bearing' ? 'coral' : 'blue';
  const when = formatStamp(row.observedAt);
  const isSelecting = isSelected !== undefined;
  return (
    <Touch
      aria-checked={isSelected}
      name={`${row.subject}, ${TYPE_NAMES[row.type]}, ${when}, count ${row.count}, ${countOf(row.mediaCount, 'media item')}`}
      onPress={() => onPress(row.id)}
      role={isSelecting ? 'checkbox' : 'button'}
      style={[
        styles.row,
        { backgroundColor: palette.card, borderColor: isSelected ? palette.coral : palette.border },
      ]}
    >
      {isSelecting ? (
        <View style={styles.tile}>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            tone={isSelected ? 'coral' : 'outline'}
          />
        </View>
      ) : (
        <View style={[styles.tile, { backgroundColor: palette[`${tone}Tint`] }]}>
          <Icon name={row.type === 'bearing' ? 'navigate' : 'flash'} tone={tone} />
        </View>
      )}
      <Stack gap="xs" grows>
        <Row gap="xs" spreads wraps>
          <Txt numberOfLines={2} variant="heading">
            {row.subject}
          </Txt>
          <Badge label={TYPE_NAMES[row.type]} tone={tone} />
        </Row>
        <Row gap="xs" wraps>
          <Txt tone="muted" variant="small">{`${when} · Count ${row.count}`}</Txt>
          {row.mediaCount > 0 && <Icon name="attach" size={16} tone="muted" />}
          {row.mediaCount > 0 && (
            <Txt tone="muted" variant="small">
              {row.mediaCount}
            </Txt>
          )}
        </Row>
      </Stack>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: corner.lg,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
  },
  tile: {
    alignItems: 'center',
    borderRadius: corner.md,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});
