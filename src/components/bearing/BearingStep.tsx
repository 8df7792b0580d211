import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button, Fact, Notice, Panel } from '@/components/ui';
import type { DistanceSource } from '@/domain/bearing/bearing.types';
import { describeDistance } from '@/domain/bearing/describe';
import { resolveBearing, resolveStation } from '@/domain/bearing/resolve';
import { formatMetres } from '@/domain/geo';
import { chooseDistanceSource } from '@/jobs/editRange';

import type { StepProps } from '../draft/draft.types';
import { PlaceNotice } from '../position/GpsNotices';
import { PlaceSummary } from '../position/PlaceSummary';
import { AzimuthInput } from './AzimuthInput';
import { DistanceInput, DistancePresets } from './DistanceInput';
import { MethodChooser } from './MethodChooser';
import { StepPage } from './StepPage';

export function BearingStep(props: StepProps) {
  const { draft, context, goTo } = props;
  const { first, range } = draft;
  const [isInsisting, setInsisting] = useState(false);
  const distanceField = useRef<TextInput>(null);
  const bearing = resolveBearing(draft, context);
  const fault = 'error' in bearing ? bearing : null;

  function onNext() {
    if (!fault) goTo('result');
    else if (fault.field === 'cross') goTo('crossObserver');
    else if (fault.field === 'distance' && range.source === 'map') goTo('mapDistance');
    else setInsisting(true);
  }

  function onChoose(source: DistanceSource) {
    chooseDistanceSource(source, 'error' in bearing ? null : bearing.distanceM);
    if (source !== 'map' && source !== 'cross') return;
    // Both start from the first ray.
    if ('error' in resolveStation(first, context)) setInsisting(true);
    else goTo(source === 'map' ? 'mapDistance' : 'crossObserver');
  }

  const method = <MethodChooser onChoose={onChoose} source={range.source} />;
  return (
    <StepPage
      {...props}
      aboveAction={range.source === 'estimate' && <DistancePresets range={range} />}
      faultyField={isInsisting && fault?.field !== 'cross' ? fault?.field : undefined}
      number={2}
      onNext={onNext}
      title="Bearing"
    >
      {fault?.field === 'place' && <Notice title={fault.error} tone="coral" />}
      <AzimuthInput
        context={context}
        isInsisting={isInsisting}
        onLocked={() => distanceField.current?.focus()}
        station={first}
        stationKey="first"
      />
      {range.source === 'cross' ? (
        <Panel>
          {'error' in bearing ? (
            <Fact label="Distance" value="From a second bearing" />
          ) : (
            <Fact
              label="Distance"
              note={describeDistance(bearing)}
              value={formatMetres(bearing.distanceM)}
            />
          )}
          {method}
          {!fault && <Button label="Change second station" onPress={() => goTo('crossObserver')} />}
        </Panel>
      ) : (
        <DistanceInput
          autoFocus={first.compass !== null && range.text === ''}
          isInsisting={isInsisting}
          method={method}
          onSubmit={onNext}
          range={range}
          ref={distanceField}
        />
      )}
      {first.place && first.gps !== 'live' && <PlaceSummary place={first.place} title="Observer" />}
      {first.place && first.gps !== 'live' && <PlaceNotice place={first.place} />}
    </StepPage>
  );
}
