import { useState } from 'react';

import { Notice } from '@/components/ui';
import { settlePlace } from '@/jobs/editStation';

import type { StepProps } from '../draft/draft.types';
import { PositionInput } from '../position/PositionInput';
import { StepPage } from './StepPage';

export function ObserverStep(props: StepProps) {
  const { draft, goTo } = props;
  const { first } = draft;
  const isQuick = draft.type === 'quick';
  const [isInsisting, setInsisting] = useState(false);
  const onNext = () =>
    settlePlace('first') ? goTo(isQuick ? 'form' : 'bearing') : setInsisting(true);

  return (
    <StepPage
      {...props}
      number={isQuick ? undefined : 1}
      onNext={onNext}
      title={isQuick ? 'Position' : 'Observer position'}
    >
      {first.compass && first.gps === 'live' && (
        <Notice
          text="Now say where you stood."
          title={`Bearing locked at ${first.azimuthText}° ${first.north}`}
          tone="green"
        />
      )}
      <PositionInput
        isInsisting={isInsisting}
        onSubmit={onNext}
        station={first}
        stationKey="first"
        title={isQuick ? 'Sighting' : 'Observer'}
      />
    </StepPage>
  );
}
