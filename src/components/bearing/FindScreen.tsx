import { useState } from 'react';

import { Chip, ChipStrip, Choice, LabelledValue, Page, Panel } from '@/components/ui';
import { describeMagneticAzimuth, describeSight } from '@/domain/bearing/guidance';
import { observerName } from '@/domain/map/shapes';
import { positionOf } from '@/domain/observation/record';
import { useGps } from '@/hooks/useSensors';

import { CompassWarnings } from '../compass/CompassWarnings';
import { MediaViewer } from '../media/MediaViewer';
import type { RecordProps } from '../observation/WithRecord';
import { Coordinates } from '../position/Coordinates';
import { AccessNotice, FixNotice } from '../position/GpsNotices';
import { leavePage } from '../shell/navigation';
import { FindHero } from './FindHero';

/** What helps to recognise the place. */
function Reminders({ record: { notes, media } }: RecordProps) {
  const photo = media.find(({ kind }) => kind === 'photo');
  if (!notes && !photo) return null;
  return (
    <Panel>
      {notes !== '' && <LabelledValue label="Notes" value={notes} variant="body" />}
      {photo && <MediaViewer item={photo} />}
    </Panel>
  );
}

export function FindScreen({ record }: RecordProps) {
  const [goal, setGoal] = useState<'target' | 'observer'>('target');
  const [chosenIndex, setChosenIndex] = useState(0);
  const { access, fix } = useGps();
  const { bearings } = record;
  const target = positionOf(record);
  const bearing = bearings[chosenIndex];
  const look = goal === 'observer' ? bearing : undefined;
  const observer = observerName(chosenIndex, bearings.length);
  const goalName = look ? observer : bearing ? 'Target' : 'Position';
  const canLocate = access !== 'denied' && access !== 'off';

  return (
    <Page onBack={leavePage} subtitle={record.subject} title="Find again">
      {bearing && (
        <Choice
          name="Go to"
          onChange={setGoal}
          options={{ target: 'Target', observer: 'Observer’s spot' }}
          value={goal}
        />
      )}
      {look && bearings.length > 1 && (
        <ChipStrip>
          {bearings.map(({ id }, index) => (
            <Chip
              isOn={index === chosenIndex}
              key={id}
              label={observerName(index, bearings.length)}
              onPress={() => setChosenIndex(index)}
              role="radio"
            />
          ))}
        </ChipStrip>
      )}
      {canLocate && <FindHero look={look} record={record} />}
      <AccessNotice />
      <FixNotice />
      {bearing && (look || !fix || !canLocate) && (
        <Panel>
          <LabelledValue
            label={`Recorded bearing, from ${bearings.length > 1 ? observer : 'the observer’s spot'}`}
            note={`On a hand compass: ${describeMagneticAzimuth(bearing.azimuth)}`}
            value={describeSight(bearing, target)}
          />
        </Panel>
      )}
      {canLocate && (
        <CompassWarnings
          observer={fix}
          silenceAdvice="Follow the true bearing with a map or a hand compass."
        />
      )}
      <Panel title={goalName}>
        <Coordinates of={goalName} point={look?.place ?? target} withMinutes />
      </Panel>
      <Reminders record={record} />
    </Page>
  );
}
