import { Notice } from '@/components/ui';
import { azimuthFieldOf } from '@/domain/draft/entry';
import { useSettings } from '@/store/settingsStore';

import type { StepProps } from '../draft/draft.types';
import { PositionInput } from '../position/PositionInput';
import { DeclinationNotice } from './ObserverNotices';
import { StepPage } from './StepPage';

export function ObserverStep(props: StepProps) {
  const { draft, entry, hasTried, send, onNext } = props;
  const isQuick = draft.type === 'quick';
  const { text, north } = azimuthFieldOf(entry, useSettings());
  const others = draft.entries.flatMap((other) => (other === entry ? [] : (other.place ?? [])));

  return (
    <StepPage
      {...props}
      number={isQuick ? undefined : 1}
      obstacle={null}
      title={isQuick ? 'Position' : 'Observer position'}
    >
      {entry.reading && entry.placeRule === 'frozen' && !entry.place && (
        <Notice
          text="There was no GPS fix then. Say where you stood, or tap GPS if you are still there."
          title={`Bearing ${entry.reading.source === 'compass' ? 'locked at' : 'of'} ${text}° ${north}`}
          tone="green"
        />
      )}
      <PositionInput
        entry={entry}
        hasTried={hasTried}
        landmarks={others}
        onSubmit={onNext}
        send={send}
        title={isQuick ? 'Sighting' : 'Observer'}
      />
      <DeclinationNotice entry={entry} />
    </StepPage>
  );
}
