import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/ui';
import { NO_FILTER } from '@/domain/observation/observation.types';
import { countOf } from '@/domain/observation/record';
import { useRecordList } from '@/hooks/useRecords';

import { ObservationList } from '../observation/ObservationList';
import { LoadFailure } from '../shell/Fallbacks';
import { openRecord } from '../shell/navigation';

type SameSpotSheetProps = { seqs: number[]; onClose(): void };

export function SameSpotSheet({ seqs, onClose }: SameSpotSheetProps) {
  const { data, error, retry, loadMore } = useRecordList({ ...NO_FILTER, seqs });

  function open(id: string) {
    onClose();
    openRecord(id);
  }

  return (
    <Sheet
      onClose={onClose}
      scrolls={false}
      title={`${countOf(seqs.length, 'observation')} at this spot`}
    >
      {error && <LoadFailure error={error} retry={retry} />}
      <View style={styles.list}>
        <ObservationList onEndReached={loadMore} onPress={open} rows={data?.rows ?? []} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flexShrink: 1, height: 340 } });
