import { Button, Cluster, Notice, Panel, Txt } from '@/components/ui';
import { describePlace, describeTrueAzimuth, radiusOf } from '@/domain/bearing/describe';
import { NO_PLACE, resolveBearing, targetOf } from '@/domain/bearing/resolve';
import { formatMetres, formatRadius, type LatLon, type Refusal } from '@/domain/geo';
import { useNow } from '@/hooks/useNow';

import { Coordinates } from '../position/Coordinates';
import { PlaceNotice } from '../position/GpsNotices';
import type { StepProps } from './draft.types';

function summaryOf({
  draft,
  context,
}: StepProps): { name: string; point: LatLon; line: string } | Refusal {
  const { place } = draft.first;
  if (!place) return { error: NO_PLACE };
  if (draft.type === 'quick') return { name: 'Position', point: place, line: describePlace(place) };
  const bearing = resolveBearing(draft, context);
  if ('error' in bearing) return bearing;
  const line = `${formatMetres(bearing.distanceM)} at ${describeTrueAzimuth(bearing)} · ${formatRadius(radiusOf(bearing))}`;
  return { name: 'Target', point: targetOf(bearing), line };
}

export function FormPosition(props: StepProps) {
  const { draft, goTo } = props;
  const summary = summaryOf(props);
  const now = useNow();
  return (
    <Panel>
      {'error' in summary ? (
        <Notice title={summary.error} tone="coral" />
      ) : (
        <>
          <Txt variant="strong">{`${summary.name}: ${summary.line}`}</Txt>
          <Coordinates of={summary.name} point={summary.point} />
        </>
      )}
      {draft.first.place && (
        <PlaceNotice nowMs={draft.createdAt ? undefined : now} place={draft.first.place} />
      )}
      <Cluster>
        <Button label="Change position" onPress={() => goTo('observer')} />
        {draft.type === 'bearing' && (
          <Button label="Change bearing" onPress={() => goTo('bearing')} />
        )}
      </Cluster>
    </Panel>
  );
}
