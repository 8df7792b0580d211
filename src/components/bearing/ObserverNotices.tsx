import { Button, Notice } from '@/components/ui';
import { areApart, isStale } from '@/domain/bearing/place';
import type { Entry } from '@/domain/draft/draft.types';
import { declinationChange } from '@/domain/draft/entry';
import { courseBetween, formatDeclination, formatRoughMetres } from '@/domain/geo';
import { useNow } from '@/hooks/useNow';
import { useGps } from '@/hooks/useSensors';

import type { StepProps } from '../draft/draft.types';

/** Warns when the user is not at the chosen place. With place and azimuth both typed, they may be at a desk. */
export function AwayNotice({ entry, send }: Pick<StepProps, 'entry' | 'send'>) {
  const { fix } = useGps();
  const now = useNow();
  const { place, placeRule, reading, isSaved } = entry;
  if (!place || !fix || placeRule !== 'chosen' || isSaved) return null;
  const isFromDesk = place.source !== 'gps' && reading?.source === 'manual';
  if (isFromDesk || isStale(fix, now) || !areApart(place, fix)) return null;
  const away = formatRoughMetres(courseBetween(place, fix).distanceM);
  return (
    <Notice title={`This bearing starts ${away} from where you are`}>
      <Button icon="locate" label="Use my position" onPress={() => send({ type: 'useGps' })} />
    </Notice>
  );
}

export function DeclinationNotice({ entry }: { entry: Entry }) {
  const change = declinationChange(entry);
  return (
    change && (
      <Notice
        text="The true azimuth has changed with it."
        title={`The declination at this position is ${formatDeclination(change.to.deg)}, not ${formatDeclination(change.from.deg)}`}
        tone="blue"
      />
    )
  );
}
