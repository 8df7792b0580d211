import { useState } from 'react';

import {
  Button,
  Choice,
  InputField,
  Notice,
  Page,
  Placeholder,
  RoundButton,
  SideBySide,
} from '@/components/ui';
import { groupDigits } from '@/domain/geo';
import { NO_FILTER } from '@/domain/observation/observation.types';
import { TYPE_NAMES } from '@/domain/observation/record';
import { useMatchCount, useRecordList } from '@/hooks/useRecords';
import { useSelection } from '@/hooks/useSelection';
import { useRecordsStore } from '@/store/recordsStore';

import { LoadFailure, NoObservations } from '../shell/Fallbacks';
import { openExport, openRecord } from '../shell/navigation';
import { DateFilter } from './DateFilter';
import { ObservationList } from './ObservationList';

export function ListScreen() {
  return <FilteredList key={useRecordsStore((state) => state.timesErased)} />;
}

const describeMatches = (count: number) =>
  `${groupDigits(count)} ${count === 1 ? 'match' : 'matches'}`;

function FilteredList() {
  const [filter, setFilter] = useState(NO_FILTER);
  const { data, error, retry, loadMore } = useRecordList(filter);
  const matchCount = useMatchCount(filter);
  const selection = useSelection();
  const { ids } = selection;
  const summary = typeof matchCount === 'number' ? describeMatches(matchCount) : 'Newest first';

  if (error !== undefined || data?.isLogEmpty) {
    return (
      <Page title="Observations">
        {error === undefined ? <NoObservations /> : <LoadFailure error={error} retry={retry} />}
      </Page>
    );
  }

  return (
    <Page
      corner={
        ids ? (
          <RoundButton icon="close" name="Stop selecting" onPress={selection.stop} undoes />
        ) : (
          <RoundButton icon="checkmark-done" name="Select" onPress={selection.start} />
        )
      }
      footer={
        ids && (
          <>
            {selection.error && <Notice title={selection.error} tone="coral" />}
            <SideBySide>
              <Button label="Select all" onPress={() => selection.selectAll(filter)} />
              <Button
                disabled={ids.size === 0}
                icon="share-outline"
                label="Export"
                onPress={() => openExport([...ids])}
                variant="primary"
              />
            </SideBySide>
          </>
        )
      }
      scrolls={false}
      subtitle={ids ? `${groupDigits(ids.size)} selected` : summary}
      title="Observations"
    >
      <InputField
        autoCorrect={false}
        beside={
          <DateFilter
            onChange={(range) => setFilter({ ...filter, from: range.from, to: range.to })}
            range={filter}
          />
        }
        label="Search"
        onChangeText={(search) => setFilter({ ...filter, search })}
        placeholder="Subject"
        returnKeyType="search"
        value={filter.search}
      />
      <Choice
        name="Type"
        onChange={(type) => setFilter({ ...filter, type })}
        options={{ all: 'All', ...TYPE_NAMES }}
        value={filter.type}
      />
      <ObservationList
        empty={
          data && (
            <Placeholder
              action={{ label: 'Clear filters', onPress: () => setFilter(NO_FILTER) }}
              icon="search-outline"
              text="Try another spelling, type or date."
              title="No matches"
            />
          )
        }
        listKey={data?.filterKey}
        onEndReached={loadMore}
        onPress={ids ? selection.toggle : openRecord}
        rows={data?.rows ?? []}
        selection={ids}
      />
    </Page>
  );
}
