import { router } from 'expo-router';

import { Badge, Button, Fact, Hero, Page, Panel, RoundButton, Row, Txt } from '@/components/ui';
import { describePlace } from '@/domain/bearing/describe';
import { observerOf } from '@/domain/bearing/place';
import { formatRadius } from '@/domain/geo';
import { recordMapShapes } from '@/domain/map/shapes';
import { positionOf, quickPlaceOf, recordRadius, TYPE_NAMES } from '@/domain/observation/record';
import { formatStamp, formatStampHere, stampOf } from '@/domain/observation/time';
import { startBearingFrom, startEdit } from '@/jobs/startDraft';

import { BearingFacts, TargetReadout } from '../bearing/BearingFacts';
import { MapCanvas } from '../map/MapCanvas';
import { MediaGallery } from '../media/MediaGallery';
import { Coordinates } from '../position/Coordinates';
import { PlaceNotice } from '../position/GpsNotices';
import { leavePage, openDraft } from '../shell/navigation';
import { DetailActions } from './DetailActions';
import type { RecordProps } from './WithRecord';

function QuickReadout({ record }: RecordProps) {
  const radiusM = recordRadius(record);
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
        >{`Very likely within ${formatRadius(radiusM)}, twice the accuracy.`}</Txt>
      )}
    </>
  );
}

export function DetailScreen({ record }: RecordProps) {
  const { bearing } = record;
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
        <Badge label={TYPE_NAMES[record.type]} tone={bearing ? 'coral' : 'blue'} />
        <Txt tone="muted">{formatStampHere(record.observedAt)}</Txt>
        <Badge label={`Count ${record.count}`} tone="green" />
      </Row>
      <Hero
        action={{
          label: 'Find again',
          icon: 'walk',
          onPress: () => router.navigate({ pathname: '/bearing/find', params: { id: record.id } }),
        }}
      >
        {bearing ? (
          <TargetReadout bearing={bearing} target={positionOf(record)} withMinutes />
        ) : (
          <QuickReadout record={record} />
        )}
      </Hero>
      {bearing ? (
        <Button
          icon="add"
          label="Another from here"
          // In place of this page, or a morning in a hide would take as many steps back.
          onPress={() => openDraft(() => startBearingFrom(observerOf(bearing)), router.replace)}
        />
      ) : (
        <PlaceNotice place={quickPlaceOf(record)} />
      )}
      <MapCanvas {...recordMapShapes(record)} height={220} />
      {bearing && <BearingFacts bearing={bearing} capturedAt={new Date(record.createdAt)} />}
      {Boolean(record.behaviour ?? record.notes) && (
        <Panel>
          {record.behaviour && <Fact label="Behaviour" value={record.behaviour} variant="body" />}
          {record.notes !== '' && <Fact label="Notes" value={record.notes} variant="body" />}
        </Panel>
      )}
      {record.media.length > 0 && <MediaGallery items={record.media} />}
      <DetailActions record={record} />
      <Txt isCentred tone="muted" variant="small">
        {`Saved ${saved(record.createdAt)}${record.updatedAt === record.createdAt ? '' : ` · changed ${saved(record.updatedAt)}`}`}
      </Txt>
    </Page>
  );
}
