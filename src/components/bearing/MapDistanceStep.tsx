import { useState } from 'react';

import { Fact, Notice } from '@/components/ui';
import { describeRange } from '@/domain/bearing/describe';
import { observerOf } from '@/domain/bearing/place';
import { resolveBearing, resolveStation } from '@/domain/bearing/resolve';
import { projectTarget } from '@/domain/geo';
import { bearingShapes, rayShapes, TARGET_NAME } from '@/domain/map/shapes';
import { pickDistance } from '@/jobs/editRange';

import type { StepProps } from '../draft/draft.types';
import { MapCanvas } from '../map/MapCanvas';
import { StepPage } from './StepPage';

const FIRST_VIEW_M = 800;

export function MapDistanceStep(props: StepProps) {
  const { draft, context, goTo } = props;
  const [isInsisting, setInsisting] = useState(false);
  const station = resolveStation(draft.first, context);
  const resolved = resolveBearing(draft, context);
  const bearing = 'error' in resolved ? null : resolved;

  return (
    <StepPage
      {...props}
      number={2}
      onNext={() => (bearing ? goTo('result') : setInsisting(true))}
      scrolls={false}
      title="On the map"
    >
      <Fact
        label="Distance"
        note="Tap along the ray, or drag the target."
        tone={isInsisting && !bearing ? 'amber' : 'text'}
        value={bearing ? describeRange(bearing) : isInsisting ? 'Tap the map first' : 'Not set'}
        variant="title"
      />
      {'error' in station ? (
        <Notice title={station.error} tone="coral" />
      ) : (
        <MapCanvas
          {...(bearing ? bearingShapes(bearing) : rayShapes([station]))}
          draggableId={TARGET_NAME}
          frame={{
            key: 'ray',
            points: [0, bearing ? 1.6 * bearing.distanceM : FIRST_VIEW_M].map((metres) =>
              projectTarget(observerOf(station), station.azimuthDeg, metres),
            ),
          }}
          isInteractive
          onPick={(point, scale) => pickDistance(station, point, scale)}
        />
      )}
    </StepPage>
  );
}
