import { Answer, Notice, Txt } from '@/components/ui';
import { walkAdvice } from '@/domain/bearing/advice';
import type { Bearing } from '@/domain/bearing/bearing.types';
import { describeMiss } from '@/domain/bearing/describe';
import { isVague } from '@/domain/bearing/locate';
import { azimuthFieldOf } from '@/domain/draft/entry';
import { courseBetween, formatMetres, formatRadius, formatWind } from '@/domain/geo';
import { useGps } from '@/hooks/useSensors';
import { useShownError } from '@/hooks/useShownError';
import { useSettings } from '@/store/settingsStore';

import type { StepProps } from '../draft/draft.types';
import { NOT_FOUND_YET } from './TargetReadout';

function Walked({ from }: { from: Bearing }) {
  const { fix } = useGps();
  if (!fix?.sinceWake) return null;
  const { distanceM, azimuthDeg } = courseBetween(from.place, fix);
  const metres = Math.round(distanceM);
  return (
    <Txt variant="strong">
      {metres === 0
        ? 'You are at bearing 1.'
        : `You are ${formatMetres(metres)} ${formatWind(azimuthDeg)} of bearing 1.`}
    </Txt>
  );
}

/** Before another bearing is taken. A target that is already crossed needs no advice. */
export function WhereToWalk({ outcome: { bearings, located } }: StepProps) {
  const [lead] = bearings;
  if (!lead || (bearings.length > 1 && 'target' in located)) return null;
  const { text, isWorthIt } = walkAdvice(lead);
  return (
    <Notice title={text} tone={isWorthIt ? 'blue' : 'amber'}>
      <Walked from={lead} />
    </Notice>
  );
}

/** What the bearing that is being entered does to the target. */
export function CrossingResult({ entry, outcome: { bearings, located } }: StepProps) {
  const index = bearings.findIndex(({ id }) => id === entry.id);
  const [lead, bearing] = [bearings[0], bearings[index]];
  const { text } = azimuthFieldOf(entry, useSettings());
  const cause = 'error' in located && located.field === 'bearings' ? located.error : undefined;
  const refusal = useShownError(text, cause, !entry.typing.azimuth);
  if (!lead || !bearing) return null;
  if ('error' in located)
    return refusal && <Answer text={walkAdvice(lead).text} title={refusal} tone="coral" />;

  const miss = describeMiss(bearing, index, located);
  const metres = Math.round(courseBetween(bearing.place, located.target).distanceM);
  const doubt = isVague(bearings, located) ? NOT_FOUND_YET : miss?.warning;
  return (
    <Notice
      text={doubt ?? `From ${bearings.length} bearings`}
      title={`Target ${formatMetres(metres)} from here, ${formatRadius(located.radiusM)}`}
      tone={doubt ? 'amber' : 'green'}
    />
  );
}
