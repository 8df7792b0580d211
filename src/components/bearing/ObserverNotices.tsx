import { Button, Notice, Txt } from '@/components/ui';
import type { Entry } from '@/domain/draft/draft.types';
import { declinationChange } from '@/domain/draft/entry';
import { formatDeclination } from '@/domain/geo';
import { formatTime } from '@/domain/observation/time';
import { useDistanceFrom } from '@/hooks/useDistanceFrom';

import type { StepProps } from '../draft/draft.types';

/** Warns when the user is not at the chosen place. With place and azimuth both typed, they may be at a desk. */
export function AwayNotice({ entry, send }: Pick<StepProps, 'entry' | 'send'>) {
  const { place, placeRule, reading, isSaved } = entry;
  const away = useDistanceFrom(place);
  const isFromDesk = place?.source !== 'gps' && reading?.source === 'manual';
  if (!away || placeRule !== 'chosen' || isSaved || isFromDesk) return null;
  return (
    <Notice title={`This bearing starts ${away} from where you are`}>
      <Button icon="locate" label="Use my position" onPress={() => send({ type: 'useGps' })} />
    </Notice>
  );
}

/** For a bearing that is finished later: which bird it is, and where its distance counts from. */
export function EarlierAim({ draft, entry }: Pick<StepProps, 'draft' | 'entry'>) {
  const away = useDistanceFrom(entry.placeRule === 'frozen' ? entry.place : null);
  const subject = draft.form.subject.trim();
  const taken =
    away &&
    entry.reading &&
    `Taken at ${formatTime(entry.reading.takenAt)}, ${away} from you. The distance counts from there.`;
  const text = [subject, taken].filter(Boolean).join(' · ');
  return text !== '' && <Txt tone="muted">{text}</Txt>;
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
