import { Badge, Panel, Row, Txt } from '@/components/ui';
import type { Place } from '@/domain/bearing/bearing.types';
import { describePlace } from '@/domain/bearing/describe';

import { Coordinates } from './Coordinates';

type PlaceSummaryProps = { title: string; place: Place; note?: string };

export function PlaceLines({ title, place, note }: PlaceSummaryProps) {
  return (
    <>
      <Row wraps>
        <Txt role="heading" variant="heading">
          {title}
        </Txt>
        <Badge label={describePlace(place)} tone="blue" />
      </Row>
      <Coordinates of={title} point={place} />
      {note && (
        <Txt tone="muted" variant="small">
          {note}
        </Txt>
      )}
    </>
  );
}

export function PlaceSummary(props: PlaceSummaryProps) {
  return (
    <Panel>
      <PlaceLines {...props} />
    </Panel>
  );
}
