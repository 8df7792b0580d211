import { Notice, Panel } from '@/components/ui';
import { resolveBearing, targetOf } from '@/domain/bearing/resolve';
import { bearingShapes } from '@/domain/map/shapes';

import type { StepProps } from '../draft/draft.types';
import { MapCanvas } from '../map/MapCanvas';
import { BearingFacts, TargetReadout } from './BearingFacts';
import { StepPage } from './StepPage';
import { UncertaintyEditor } from './UncertaintyEditor';

export function ResultStep(props: StepProps) {
  const { draft, context, goTo } = props;
  const bearing = resolveBearing(draft, context);
  return (
    <StepPage
      {...props}
      action="Continue to form"
      number={3}
      onNext={() => goTo('form')}
      title="Result"
    >
      {'error' in bearing ? (
        <Notice title={bearing.error} tone="coral" />
      ) : (
        <>
          <Panel>
            <TargetReadout bearing={bearing} target={targetOf(bearing)} />
          </Panel>
          <MapCanvas {...bearingShapes(bearing)} height={240} />
          <BearingFacts bearing={bearing} capturedAt={context.when} />
        </>
      )}
      <UncertaintyEditor context={context} draft={draft} />
    </StepPage>
  );
}
