import { router } from 'expo-router';

import { Badge, Hero, LabelledValue, Page, Panel, RoundButton, Row, Txt } from '@/components/ui';
import { describePlace } from '@/domain/bearing/describe';
import { formatRoughMetres } from '@/domain/geo';
import { bearingShapes, extentOf, positionShapes } from '@/domain/map/shapes';
import { locatedOf, positionOf, quickPlaceOf, TYPE_NAMES } from '@/domain/observation/record';
import { formatStamp, formatStampHere, stampOf } from '@/domain/observation/time';
import { startEdit } from '@/jobs/startDraft';

import { TargetReadout } from '../bearing/TargetReadout';
import { MapCanvas } from '../map/MapCanvas';
import { MediaGallery } from '../media/MediaGallery';
import { Coordinates } from '../position/Coordinates';
import { PlaceNotice } from '../position/GpsNotices';
import { leavePage, openDraft } from '../shell/navigation';
import { DetailActions } from './DetailActions';
import { BearingCards, MoreBearings } from './DetailBearings';
import { OpenEditNotice } from './OpenEditNotice';
import type { RecordProps } from './WithRecord';

function QuickReadout({ record }: RecordProps) {
  const radiusM = record.uncertaintyRadiusM;
  return (
    <>
      <Row wraps>
        <Txt variant="heading">Position</Txt>
        <Badge label={describePlace(quickPlaceOf(record))} tone="blue" />
      </Row>
      <Coordinates of="Position" point={positionOf(record)} withMinutes />
      {radiusM !== null && (
        <Txt
          tone="muted"
          variant="small"
        >{`Very likely within ${formatRoughMetres(radiusM)} of this point.`}</Txt>
      )}
    </>
  );
}

export function DetailScreen({ record }: RecordProps) {
  const located = record.type === 'bearing' ? locatedOf(record) : null;
  const shapes = located
    ? bearingShapes(record.bearings, located)
    : positionShapes(positionOf(record));
  const saved = (moment: string) => formatStamp(stampOf(Date.parse(moment)));
  return (
    <Page
      corner={
        <RoundButton
          icon="create-outline"
          name="Edit"
          onPress={() => openDraft(() => startEdit(record))}
        />
      }
      onBack={leavePage}
      title="Observation"
    >
      <Txt role="heading" variant="headline">
        {record.subject}
      </Txt>
      <Row wraps>
        <Badge label={TYPE_NAMES[record.type]} tone={located ? 'coral' : 'blue'} />
        <Txt tone="muted">{formatStampHere(record.observedAt)}</Txt>
        <Badge label={`Count ${record.count}`} tone="green" />
      </Row>
      <OpenEditNotice recordId={record.id} />
      <Hero
        action={{
          label: 'Find again',
          icon: 'walk',
          onPress: () => router.navigate({ pathname: '/bearing/find', params: { id: record.id } }),
        }}
      >
        {located ? (
          <TargetReadout bearings={record.bearings} located={located} />
        ) : (
          <QuickReadout record={record} />
        )}
      </Hero>
      {located ? <MoreBearings record={record} /> : <PlaceNotice place={quickPlaceOf(record)} />}
      <MapCanvas {...shapes} height={220} />
      {located && <BearingCards located={located} record={record} />}
      {Boolean(record.behaviour ?? record.notes) && (
        <Panel>
          {record.behaviour && (
            <LabelledValue label="Behaviour" value={record.behaviour} variant="body" />
          )}
          {record.notes !== '' && (
            <LabelledValue label="Notes" value={record.notes} variant="body" />
          )}
        </Panel>
      )}
      {record.media.length > 0 && <MediaGallery items={record.media} />}
      <DetailActions extent={extentOf(shapes)} record={record} />
      <Txt isCentred tone="muted" variant="small">
        {`Saved ${saved(record.createdAt)}${record.updatedAt === record.createdAt ? '' : ` · changed ${saved(record.updatedAt)}`}`}
      </Txt>
    </Page>
  );
}
