import { StyleSheet } from 'react-native';

import { FigureCard, Hero, Meter, Page, Panel, Row, Stack, Txt } from '@/components/ui';
import { formatMetres, groupDigits } from '@/domain/geo';
import type { Statistics } from '@/domain/statistics/statistics';
import { useNow } from '@/hooks/useNow';
import { useStatistics } from '@/hooks/useRecords';

import { LoadFailure, NoObservations } from '../shell/Fallbacks';
import { MonthChart } from './MonthChart';

type CountBarProps = { name: string; total: number; of: number };

function CountBar({ name, total, of }: CountBarProps) {
  return (
    <Stack gap="xs">
      <Row spreads>
        <Txt>{name}</Txt>
        <Txt style={styles.total} variant="strong">
          {groupDigits(total)}
        </Txt>
      </Row>
      <Meter name={`${name}: ${total}`} fraction={total / of} />
    </Stack>
  );
}

function Figures({
  total,
  bearings,
  distinctSubjects,
  averageDistanceM,
  months,
  topSubjects,
}: Statistics) {
  return (
    <>
      <Hero>
        <Txt tone="muted" variant="strong">
          Total observations
        </Txt>
        <Txt variant="figure">{groupDigits(total)}</Txt>
      </Hero>
      <Row gap="md">
        <FigureCard label="Distinct subjects" value={groupDigits(distinctSubjects)} />
        <FigureCard
          label="Average bearing distance"
          value={
            averageDistanceM === null ? 'No bearings' : formatMetres(Math.round(averageDistanceM))
          }
        />
      </Row>
      <Panel title="Observations per month">
        <MonthChart months={months} />
      </Panel>
      <Panel title="Top subjects">
        {topSubjects.map(({ subject, total: count }) => (
          <CountBar
            key={subject}
            name={subject}
            of={topSubjects[0]?.total ?? count}
            total={count}
          />
        ))}
      </Panel>
      <Panel title="Bearing and quick">
        <CountBar name="Bearing" of={total} total={bearings} />
        <CountBar name="Quick" of={total} total={total - bearings} />
      </Panel>
    </>
  );
}

export function StatisticsScreen() {
  const { data, error, retry } = useStatistics(new Date(useNow()).toDateString());
  return (
    <Page subtitle="Counted on this phone" title="Statistics">
      {error !== undefined && <LoadFailure error={error} retry={retry} />}
      {data && (data.total === 0 ? <NoObservations /> : <Figures {...data} />)}
    </Page>
  );
}

const styles = StyleSheet.create({
  total: { flexShrink: 0 },
});
