import { useState } from 'react';
import { View } from 'react-native';

import { Button, Chip, Notice, Sheet, SideBySide, WhenPicker } from '@/components/ui';
import { formatDateRange } from '@/domain/observation/dateRange';
import { ANY_DATE, type DateRange } from '@/domain/observation/observation.types';

type DateFilterProps = { range: DateRange; onChange(range: DateRange): void };

export function DateFilter({ range, onChange }: DateFilterProps) {
  const [edited, setEdited] = useState<DateRange | null>(null);
  const shownRange = formatDateRange(range);
  const isBackwards = Boolean(edited?.to && edited.from > edited.to);

  function apply(next: DateRange) {
    setEdited(null);
    onChange(next);
  }

  return (
    <View>
      <Chip
        icon="calendar-outline"
        isOn={shownRange !== ''}
        label={shownRange || 'Dates'}
        onPress={() => setEdited(range)}
      />
      {edited && (
        <Sheet onClose={() => setEdited(null)} title="Date range">
          <SideBySide>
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
          </SideBySide>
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
