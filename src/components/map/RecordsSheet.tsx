import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/ui';
import { NO_FILTER } from '@/domain/observation/observation.types';
import { countOf } from '@/domain/observation/record';
import { useRecordList } from '@/hooks/useRecords';

import { ObservationList } from '../observation/ObservationList';
import { LoadFailure } from '../shell/Fallbacks';
import { openRecord } from '../shell/navigation';

export type ListedRecords = { seqs: number[]; where: 'at this spot' | 'from here' };
type RecordsSheetProps = ListedRecords & { onClose(): void };

/** The records behind one marker. */
export function RecordsSheet({ seqs, where, onClose }: RecordsSheetProps) {
  const { data, error, retry, loadMore } = useRecordList({ ...NO_FILTER, seqs });

  function open(id: string) {
    onClose();
    openRecord(id);
  }

  return (
    <Sheet
      onClose={onClose}
      scrolls={false}
      title={`${countOf(seqs.length, 'observation')} ${where}`}
    >
      {error && <LoadFailure error={error} retry={retry} />}
      <View style={styles.list}>
        <ObservationList onEndReached={loadMore} onPress={open} rows={data?.rows ?? []} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flexShrink: 1, height: 340 } });
