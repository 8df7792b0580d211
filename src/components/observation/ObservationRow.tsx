import { StyleSheet } from 'react-native';

import { Badge, Icon, Row, Stack, Touch, Txt } from '@/components/ui';
import { countOf, TYPE_NAMES } from '@/domain/observation/record';
import { describeSightLine, type ObservationSummary } from '@/domain/observation/summary';
import { formatStamp } from '@/domain/observation/time';
import { corner, space, usePalette } from '@/theme';

type ObservationRowProps = {
  row: ObservationSummary;
  /** Given only while selecting. */
  isSelected?: boolean;
  onPress(id: string): void;
};

export function ObservationRow({ row, isSelected, onPress }: ObservationRowProps) {
  const palette = usePalette();
  const tone = row.type === 'bearing' ? 'coral' : 'blue';
  const when = formatStamp(row.observedAt);
  const sightLine = describeSightLine(row);
  // In the order of the visible text, so that voice control finds the row by what it shows.
  const name = [
    row.subject,
    TYPE_NAMES[row.type],
    when,
    `count ${row.count}`,
    sightLine,
    countOf(row.mediaCount, 'media item'),
  ]
    .filter(Boolean)
    .join(', ');
  const isSelecting = isSelected !== undefined;
  return (
    <Touch
      aria-checked={isSelected}
      name={name}
      onPress={() => onPress(row.id)}
      role={isSelecting ? 'checkbox' : 'button'}
      style={[
        styles.row,
        { backgroundColor: palette.card, borderColor: isSelected ? palette.coral : palette.border },
      ]}
    >
      {isSelecting && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          tone={isSelected ? 'coral' : 'outline'}
        />
      )}
      <Stack gap="xs" grows>
        <Row gap="xs" spreads wraps>
          <Txt numberOfLines={2} variant="heading">
            {row.subject}
          </Txt>
          <Badge label={TYPE_NAMES[row.type]} tone={tone} />
        </Row>
        <Row gap="xs" wraps>
          <Txt
            style={sightLine !== null && styles.ownLine}
            tone="muted"
            variant="small"
          >{`${when} · Count ${row.count}`}</Txt>
          {sightLine && <Txt>{sightLine}</Txt>}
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
  ownLine: { width: '100%' },
  row: {
    alignItems: 'center',
    borderRadius: corner.lg,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
  },
});
