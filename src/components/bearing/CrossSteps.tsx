import { useState } from 'react';

import { Notice, Txt } from '@/components/ui';
import { crossBearings, walkAdvice } from '@/domain/bearing/crossBearing';
import { describeRange } from '@/domain/bearing/describe';
import { resolveBearing, resolveStation } from '@/domain/bearing/resolve';
import { courseBetween, formatMetres, formatWind, parseDistance, type LatLon } from '@/domain/geo';
import { bearingShapes, rayShapes } from '@/domain/map/shapes';
import { useGps } from '@/hooks/useSensors';
import { useSettled } from '@/hooks/useSettled';
import { settlePlace } from '@/jobs/editStation';

import type { StepProps } from '../draft/draft.types';
import { MapCanvas } from '../map/MapCanvas';
import { PositionInput } from '../position/PositionInput';
import { AzimuthInput } from './AzimuthInput';
import { StepPage } from './StepPage';
import { UncertaintyEditor } from './UncertaintyEditor';

function Walked({ from }: { from: LatLon }) {
  const { fix } = useGps();
  if (!fix?.sinceWake) return null;
  const { distanceM, azimuthDeg } = courseBetween(from, fix);
  const metres = Math.round(distanceM);
  return (
    <Txt variant="strong">
      {metres === 0
        ? 'You are at the first station.'
        : `You are ${formatMetres(metres)} ${formatWind(azimuthDeg)} of the first station.`}
    </Txt>
  );
}

export function CrossObserverStep(props: StepProps) {
  const { draft, context, goTo } = props;
  const [isInsisting, setInsisting] = useState(false);
  const first = resolveStation(draft.first, context);
  const guess = parseDistance(draft.range.text);
  const onNext = () => (settlePlace('second') ? goTo('crossBearing') : setInsisting(true));

  return (
    <StepPage {...props} number={2} onNext={onNext} title="Second station">
      {!('error' in first) && (
        <Notice
          text={walkAdvice(first, 'value' in guess ? guess.value : null)}
          title="Walk aside"
          tone="blue"
        >
          {draft.first.place && <Walked from={draft.first.place} />}
        </Notice>
      )}
      <PositionInput
        isInsisting={isInsisting}
        landmark={draft.first.place}
        onSubmit={onNext}
        station={draft.second}
        stationKey="second"
        title="Second station"
      />
    </StepPage>
  );
}

export function CrossBearingStep(props: StepProps) {
  const { draft, context, goTo } = props;
  const [isInsisting, setInsisting] = useState(false);
  const isSettled = useSettled(draft.second.azimuthText) || draft.second.compass !== null;
  const first = resolveStation(draft.first, context);
  const second = resolveStation(draft.second, context);
  const stations = 'error' in first || 'error' in second ? null : ([first, second] as const);
  const crossing = stations && crossBearings(...stations);
  const bearing = resolveBearing(draft, context);

  return (
    <StepPage
      {...props}
      aboveAction={
        crossing &&
        ('error' in crossing
          ? (isSettled || isInsisting) && <Notice title={crossing.error} tone="coral" />
          : !('error' in bearing) && (
              <Notice
                text={`The rays cross at ${Math.round(crossing.angleDeg)}°`}
                title={describeRange(bearing)}
                tone="green"
              />
            ))
      }
      faultyField={isInsisting && 'error' in second ? second.field : undefined}
      number={2}
      onNext={() => ('error' in bearing ? setInsisting(true) : goTo('result'))}
      title="Second bearing"
    >
      <AzimuthInput
        context={context}
        isInsisting={isInsisting}
        station={draft.second}
        stationKey="second"
      />
      {stations && (
        <MapCanvas
          {...('error' in bearing ? rayShapes([...stations]) : bearingShapes(bearing))}
          height={240}
        />
      )}
      {stations && <UncertaintyEditor context={context} draft={draft} />}
    </StepPage>
  );
}
