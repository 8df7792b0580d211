import { Answer, Notice } from '@/components/ui';
import { disagreement, radiusAdvice, walkAdvice } from '@/domain/bearing/advice';
import type { Bearing, Fix } from '@/domain/bearing/bearing.types';
import { describeMiss } from '@/domain/bearing/describe';
import { isVague } from '@/domain/bearing/locate';
import { areApart } from '@/domain/bearing/place';
import { azimuthFieldOf } from '@/domain/draft/entry';
import { courseBetween, formatCompassPoint, formatMetres, formatRadius } from '@/domain/geo';
import { useGps } from '@/hooks/useSensors';
import { useShownError } from '@/hooks/useShownError';
import { useSettings } from '@/store/settingsStore';

import type { StepProps } from '../draft/draft.types';
import { NOT_FOUND_YET } from './TargetReadout';

function describeWalk(from: Bearing, fix: Fix | null): string {
  if (!fix?.sinceWake) return 'Where to walk';
  const { distanceM, azimuthDeg } = courseBetween(from.place, fix);
  return areApart(from.place, fix)
    ? `You are ${formatMetres(Math.round(distanceM))} ${formatCompassPoint(azimuthDeg)} of bearing 1`
    : 'You are still at bearing 1';
}

/** Before another bearing is taken. A target that is already crossed needs no advice. */
export function WhereToWalk({ outcome: { bearings, located } }: StepProps) {
  const { fix } = useGps();
  const [lead] = bearings;
  const isCrossed = bearings.length > 1 && 'target' in located && !isVague(bearings, located);
  if (!lead || isCrossed) return null;
  const { text, isWorthIt } = walkAdvice(lead);
  return <Notice text={text} title={describeWalk(lead, fix)} tone={isWorthIt ? 'blue' : 'amber'} />;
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
  const isUnsure = isVague(bearings, located) || located.radiusM > metres;
  const doubt = miss?.warning
    ? `${miss.text}. ${miss.warning}`
    : isUnsure
      ? `${NOT_FOUND_YET} ${radiusAdvice(bearings, located)}`
      : disagreement(bearings, located);
  return (
    <Notice
      text={doubt ?? `From ${bearings.length} bearings`}
      title={`Target ${formatMetres(metres)} out, ${formatRadius(located.radiusM)}`}
      tone={doubt ? 'amber' : 'green'}
    />
  );
}
