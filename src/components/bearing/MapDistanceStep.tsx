import { LabelledValue, Notice } from '@/components/ui';
import { trueAzimuth } from '@/domain/bearing/azimuth';
import { describeRange } from '@/domain/bearing/describe';
import { locate } from '@/domain/bearing/locate';
import { aimOf, bearingOf } from '@/domain/draft/entry';
import { projectTarget } from '@/domain/geo';
import { bearingShapes, TARGET_NAME } from '@/domain/map/shapes';

import type { StepProps } from '../draft/draft.types';
import { MapCanvas } from '../map/MapCanvas';
import { StepPage } from './StepPage';

const FIRST_VIEW_M = 800;

function RayMap({ entry, hasTried, send }: StepProps) {
  const whole = bearingOf(entry);
  const bearing = 'error' in whole ? aimOf(entry) : whole;
  if ('error' in bearing) return <Notice title={bearing.error} tone="coral" />;
  const { place, azimuth, distance } = bearing;
  // The map shows this bearing's own target, not the fit of all of them.
  const located = locate([bearing]);
  return (
    <>
      <LabelledValue
        label="Distance"
        note="Tap along the ray, or drag the target."
        tone={hasTried && !distance ? 'amber' : 'text'}
        value={distance ? describeRange(distance) : hasTried ? 'Tap the map first' : 'Not set'}
        variant="title"
      />
      <MapCanvas
        {...bearingShapes([bearing], 'target' in located ? located : undefined)}
        draggableId={TARGET_NAME}
        frame={{
          key: 'ray',
          points: [0, distance ? 1.6 * distance.metres : FIRST_VIEW_M].map((metres) =>
            projectTarget(place, trueAzimuth(azimuth), metres),
          ),
        }}
        isInteractive
        onPick={(point, scale) => send({ type: 'pickDistance', point, scale })}
      />
    </>
  );
}

export function MapDistanceStep(props: StepProps) {
  return (
    <StepPage
      {...props}
      number={2}
      obstacle={null}
      offersKeep={false}
      scrolls={false}
      title="On the map"
    >
      <RayMap {...props} />
    </StepPage>
  );
}
