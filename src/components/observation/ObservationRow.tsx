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
      name={`${row.subject}, ${when}, count ${row.count}, ${TYPE_NAMES[row.type]}, ${countOf(row.mediaCount, 'media item')}`}
      onPress={() => onPress(row.id)}
      role={isSelecting ? 'checkbox' : 'button'}
      style={[
        styles.row,
        { backgroundColor: palette.card, borderColor: isSelected ? palette.coral : palette.border },
      ]}
    >
      <View style={[styles.tile, { backgroundColor: palette[`${tone}Tint`] }]}>
        <Icon name={row.type === 'bearing' ? 'navigate' : 'flash'} tone={tone} />
      </View>
      <Stack gap="xs" grows>
        <Txt numberOfLines={2} variant="heading">
          {row.subject}
        </Txt>
        <Row gap="xs" wraps>
          <Txt tone="muted" variant="small">{`${when} · × ${row.count}`}</Txt>
          {row.mediaCount > 0 && <Icon name="attach" size={16} tone="muted" />}
          {row.mediaCount > 0 && (
            <Txt tone="muted" variant="small">
              {row.mediaCount}
            </Txt>
          )}
        </Row>
      </Stack>
      {isSelecting ? (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={isSelected ? 'coral' : 'outline'}
        />
      ) : (
        <Badge label={TYPE_NAMES[row.type]} tone={tone} />
      )}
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
  tile: { borderRadius: corner.md, padding: 10 },
});
