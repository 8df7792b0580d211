import { useState } from 'react';
import { View } from 'react-native';

import { Button, Chip, Cluster, Notice, Sheet, WhenPicker } from '@/components/ui';
import { ANY_DATE, type DateRange } from '@/domain/observation/observation.types';

type DateFilterProps = { range: DateRange; onChange(range: DateRange): void };

export function DateFilter({ range, onChange }: DateFilterProps) {
  const [edited, setEdited] = useState<DateRange | null>(null);
  const isOn = Boolean(range.from || range.to);
  const isBackwards = Boolean(edited?.to && edited.from > edited.to);

  function apply(next: DateRange) {
    setEdited(null);
    onChange(next);
  }

  return (
    <View>
      <Chip
        icon="calendar-outline"
        isOn={isOn}
        label={isOn ? 'Dates set' : 'Dates'}
        onPress={() => setEdited(range)}
      />
      {edited && (
        <Sheet onClose={() => setEdited(null)} title="Date range">
          <Cluster>
            <WhenPicker
              label="From"
              mode="date"
              onChange={(from) => setEdited({ ...edited, from })}
              value={edited.from}
            />
            <WhenPicker
              label="To"
              mode="date"
              onChange={(to) => setEdited({ ...edited, to })}
              value={edited.to}
            />
          </Cluster>
          {isBackwards && <Notice title="“From” is after “To”." tone="coral" />}
          <Button
            disabled={isBackwards}
            label="Apply"
            onPress={() => apply(edited)}
            variant="primary"
          />
          <Button label="All dates" onPress={() => apply(ANY_DATE)} />
        </Sheet>
      )}
    </View>
  );
}
