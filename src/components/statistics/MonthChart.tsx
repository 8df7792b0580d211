import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';

import { Meter, Row, Stack, Txt } from '@/components/ui';
import { groupDigits } from '@/domain/geo';
import type { Statistics } from '@/domain/statistics/statistics';

type MonthChartProps = { months: Statistics['months'] };

/** The bars lie down, so that every month's name and figure fit at any text size. */
export function MonthChart({ months }: MonthChartProps) {
  const most = Math.max(1, ...months.map(({ total }) => total));
  return (
    <Stack gap="sm">
      {[...months].reverse().map(({ month, total }) => {
        const name = format(parseISO(month), 'MMM yyyy');
        return (
          <Row key={month}>
            <Txt style={styles.name} tone="muted" variant="small">
              {name}
            </Txt>
            <View style={styles.bar}>
              <Meter name={`${name}: ${total}`} fraction={total && Math.max(0.03, total / most)} />
            </View>
            <Txt style={styles.total} variant="small">
              {groupDigits(total)}
            </Txt>
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 0, width: '30%' },
  bar: { flex: 1 },
  total: { flexShrink: 0, minWidth: '14%', textAlign: 'right' },
});
