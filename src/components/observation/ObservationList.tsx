import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ObservationSummary } from '@/domain/observation/summary';
import { space } from '@/theme';

import { ObservationRow } from './ObservationRow';

type ObservationListProps = {
  rows: ObservationSummary[];
  /** The list returns to its top when this changes. */
  listKey?: string;
  empty?: ReactElement;
  selection?: ReadonlySet<string> | null;
  onPress(id: string): void;
  onEndReached?(): void;
};

export function ObservationList({
  rows,
  listKey,
  empty,
  selection,
  onPress,
  onEndReached,
}: ObservationListProps) {
  const list = useRef<FlashListRef<ObservationSummary>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listKey]);
  return (
    <FlashList
      ref={list}
      data={rows}
      drawDistance={250}
      extraData={selection}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={(row) => row.id}
      ListEmptyComponent={empty}
      // Otherwise a new record would be added out of sight, above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // A screenful in one pass, instead of two rows at a time.
      overrideProps={{ initialDrawBatchSize: 10 }}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ObservationRow isSelected={selection?.has(item.id)} onPress={onPress} row={item} />
        </View>
      )}
      testID="observation-list"
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: space.sm } });
