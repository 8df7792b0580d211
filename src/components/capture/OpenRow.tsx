import { StyleSheet, View } from 'react-native';

import { Icon, RoundButton, Row, Stack, Touch, Txt } from '@/components/ui';
import { describeDraft } from '@/domain/draft/describeDraft';
import type { Draft } from '@/domain/draft/draft.types';
import { canAddBearing } from '@/domain/draft/nextDraft';
import { corner, space, usePalette } from '@/theme';

type OpenRowProps = { draft: Draft; onPress(id: string): void; onAddBearing(id: string): void };

export function OpenRow({ draft, onPress, onAddBearing }: OpenRowProps) {
  const palette = usePalette();
  const { name, line } = describeDraft(draft);
  const icon = draft.createdAt ? 'create-outline' : draft.type === 'quick' ? 'flash' : 'navigate';
  return (
    <Row style={[styles.row, { borderColor: palette.border }]}>
      <Touch name={`${name}, ${line}`} onPress={() => onPress(draft.id)} style={styles.body}>
        <View style={[styles.tile, { backgroundColor: palette.amberTint }]}>
          <Icon name={icon} tone="amber" />
        </View>
        <Stack gap="xs" grows>
          <Txt numberOfLines={2} variant="strong">
            {name}
          </Txt>
          <Txt tone="muted" variant="small">
            {line}
          </Txt>
        </Stack>
      </Touch>
      {canAddBearing(draft) && (
        <RoundButton
          icon="add"
          name={`Add a bearing to ${name}`}
          onPress={() => onAddBearing(draft.id)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingVertical: space.sm },
  body: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: space.md },
  tile: {
    alignItems: 'center',
    borderRadius: corner.md,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});
