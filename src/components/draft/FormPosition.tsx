import { Button, Notice, Panel, SideBySide, Txt } from '@/components/ui';
import { describePlace, describeTarget } from '@/domain/bearing/describe';
import { isVague } from '@/domain/bearing/locate';
import { NO_PLACE } from '@/domain/draft/entry';
import type { LatLon, Refusal } from '@/domain/geo';
import { useNow } from '@/hooks/useNow';

import { VagueNotice } from '../bearing/TargetReadout';
import { Coordinates } from '../position/Coordinates';
import { PlaceNotice } from '../position/GpsNotices';
import type { StepProps } from './draft.types';

type Summary = { name: string; point: LatLon; line: string; isVague?: boolean };

function summaryOf({ draft, entry: { place }, outcome }: StepProps): Summary | Refusal {
  if (draft.type === 'quick')
    return place ? { name: 'Position', point: place, line: describePlace(place) } : NO_PLACE;
  const { bearings, located } = outcome;
  if ('error' in located) return located;
  const line = describeTarget(bearings, located);
  return { name: 'Target', point: located.target, line, isVague: isVague(bearings, located) };
}

export function FormPosition(props: StepProps) {
  const { draft, entry, send } = props;
  const summary = summaryOf(props);
  const now = useNow();
  const isSingle = draft.entries.length === 1;
  return (
    <Panel>
      {'error' in summary ? (
        <Notice title={summary.error} tone="coral" />
      ) : (
        <>
          <Txt variant="strong">{`${summary.name}: ${summary.line}`}</Txt>
          {summary.isVague && <VagueNotice />}
          <Coordinates of={summary.name} point={summary.point} />
        </>
      )}
      {isSingle && entry.place && (
        <PlaceNotice nowMs={draft.createdAt ? undefined : now} place={entry.place} />
      )}
      <SideBySide>
        {isSingle && (
          <Button
            label="Change position"
            onPress={() => send({ type: 'revise', step: 'observer' })}
          />
        )}
        {draft.type === 'bearing' && (
          <Button
            label={isSingle ? 'Change bearing' : 'Change bearings'}
            onPress={() => send({ type: 'revise', step: isSingle ? 'bearing' : 'result' })}
          />
        )}
      </SideBySide>
    </Panel>
  );
}
