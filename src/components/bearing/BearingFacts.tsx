import { Fact, Panel, Row, Txt } from '@/components/ui';
import type { Measurement } from '@/domain/bearing/bearing.types';
import {
  describeAzimuth,
  describeDistance,
  describeLargestShare,
  describeTrueAzimuth,
  radiusOf,
} from '@/domain/bearing/describe';
import { observerOf } from '@/domain/bearing/place';
import { formatMetres, formatRadius, type LatLon } from '@/domain/geo';

import { Coordinates } from '../position/Coordinates';
import { PlaceNotice } from '../position/GpsNotices';
import { PlaceSummary } from '../position/PlaceSummary';

type TargetReadoutProps = { bearing: Measurement; target: LatLon; withMinutes?: boolean };

export function TargetReadout({ bearing, target, withMinutes }: TargetReadoutProps) {
  return (
    <>
      <Row spreads wraps>
        <Txt role="heading" tone="coral" variant="heading">
          Target
        </Txt>
        <Txt variant="headline">{formatRadius(radiusOf(bearing))}</Txt>
      </Row>
      <Coordinates of="Target" point={target} withMinutes={withMinutes} />
      <Txt tone="muted" variant="small">
        {describeLargestShare(bearing)}
      </Txt>
    </>
  );
}

type BearingFactsProps = { bearing: Measurement; capturedAt: Date };

/** The readings behind a target, the same before and after saving. */
export function BearingFacts({ bearing, capturedAt }: BearingFactsProps) {
  const second = bearing.secondStation;
  return (
    <>
      <Panel>
        <Fact
          label="Azimuth"
          note={describeAzimuth(bearing, capturedAt)}
          value={describeTrueAzimuth(bearing)}
        />
        <Fact
          label="Distance"
          note={describeDistance(bearing)}
          value={formatMetres(bearing.distanceM)}
        />
        {second && (
          <Fact
            label="Second azimuth"
            note={describeAzimuth(second, capturedAt)}
            value={describeTrueAzimuth(second)}
          />
        )}
      </Panel>
      <PlaceSummary place={observerOf(bearing)} title="Observer" />
      <PlaceNotice place={observerOf(bearing)} />
      {second && <PlaceSummary place={observerOf(second)} title="Second station" />}
      {second && <PlaceNotice place={observerOf(second)} />}
    </>
  );
}
