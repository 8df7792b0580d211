import type { ReactNode } from 'react';

import { Badge, Button, LabelledValue, Notice, Panel, Row, SideBySide, Txt } from '@/components/ui';
import type { Bearing } from '@/domain/bearing/bearing.types';
import {
  describeAzimuth,
  describeDistance,
  describeMiss,
  describeTrueAzimuth,
} from '@/domain/bearing/describe';
import { formatMetres, type LocatedTarget } from '@/domain/geo';
import { observerName } from '@/domain/map/shapes';
import { formatStampHere } from '@/domain/observation/time';

import { PlaceNotice } from '../position/GpsNotices';
import { PlaceLines } from '../position/PlaceSummary';

type BearingCardProps = {
  bearing: Bearing;
  index: number;
  count: number;
  located?: LocatedTarget;
  children?: ReactNode;
};

/** One of the readings behind a target, the same before and after saving. */
export function BearingCard({ bearing, index, count, located, children }: BearingCardProps) {
  const { place, azimuth, distance } = bearing;
  const miss = count > 1 && located ? describeMiss(bearing, index, located) : null;
  return (
    <Panel>
      <Row wraps>
        <Txt role="heading" variant="heading">
          {count > 1 ? `Bearing ${index + 1}` : 'Bearing'}
        </Txt>
        <Txt tone="muted" variant="small">{`Taken ${formatStampHere(bearing.takenAt)}`}</Txt>
        {miss?.isLeftOut && <Badge label="Left out" tone="amber" />}
      </Row>
      {miss?.warning && <Notice text={miss.warning} title={miss.text} />}
      {miss && !miss.warning && <Txt variant="strong">{miss.text}</Txt>}
      <LabelledValue
        label="Azimuth"
        note={describeAzimuth(bearing)}
        value={describeTrueAzimuth(azimuth)}
      />
      {distance && (
        <LabelledValue
          label="Distance"
          note={describeDistance(distance)}
          value={formatMetres(distance.metres)}
        />
      )}
      <PlaceLines place={place} title={observerName(index, count)} />
      <PlaceNotice place={place} />
      {children}
    </Panel>
  );
}

type BearingActionsProps = { number: number; onCorrect(): void; onRemove(): void };

export function BearingActions({ number, onCorrect, onRemove }: BearingActionsProps) {
  return (
    <SideBySide>
      <Button label={`Correct bearing ${number}`} onPress={onCorrect} />
      <Button label={`Remove bearing ${number}`} onPress={onRemove} variant="danger" />
    </SideBySide>
  );
}
