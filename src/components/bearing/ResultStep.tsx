import { useState } from 'react';

import { Answer, Button, ConfirmSheet, Notice, Panel } from '@/components/ui';
import { LIMITS } from '@/config/limits';
import { walkAdvice } from '@/domain/bearing/advice';
import { withLeadDistance } from '@/domain/bearing/locate';
import { bearingOf } from '@/domain/draft/entry';
import { canAddBearing } from '@/domain/draft/nextDraft';
import { bearingShapes } from '@/domain/map/shapes';
import { observationSchema } from '@/domain/observation/observation.validation';
import { addBearing } from '@/jobs/startDraft';

import type { StepProps } from '../draft/draft.types';
import { SaveAction } from '../draft/SaveAction';
import { MapCanvas } from '../map/MapCanvas';
import { OpenInMaps } from '../observation/OpenInMaps';
import { BearingActions, BearingCard } from './BearingCard';
import { DeclinationNotice } from './ObserverNotices';
import { StepPage } from './StepPage';
import { TargetReadout } from './TargetReadout';
import { UncertaintyEditor } from './UncertaintyEditor';

function EntryCard({ draft, entry, outcome: { bearings, located }, send }: StepProps) {
  const [isAsking, setAsking] = useState(false);
  const { entries } = draft;
  const index = entries.indexOf(entry);
  const target = 'target' in located ? located : undefined;
  const bearing = target ? withLeadDistance(bearings, target)[index] : bearingOf(entry);
  const onCorrect = () => send({ type: 'revise', step: 'bearing', entryId: entry.id });
  const actions =
    entries.length > 1 ? (
      <BearingActions number={index + 1} onCorrect={onCorrect} onRemove={() => setAsking(true)} />
    ) : (
      !target && <Button label="Add a distance" onPress={onCorrect} />
    );

  return (
    <>
      {bearing && 'azimuth' in bearing ? (
        <BearingCard bearing={bearing} count={entries.length} index={index} located={target}>
          <DeclinationNotice entry={entry} />
          <UncertaintyEditor bearing={bearing} send={send} />
          {actions}
        </BearingCard>
      ) : (
        <Panel title={`Bearing ${index + 1}`}>
          <Notice title={bearing?.error ?? ''} tone="coral" />
          {actions}
        </Panel>
      )}
      {isAsking && (
        <ConfirmSheet
          confirmLabel="Remove"
          onCancel={() => setAsking(false)}
          onConfirm={() => send({ type: 'removeBearing', entryId: entry.id })}
          text="The target is then found from the others."
          title={`Remove bearing ${index + 1}?`}
        />
      )}
    </>
  );
}

export function ResultStep(props: StepProps) {
  const { draft, outcome, onNext } = props;
  const { bearings, located } = outcome;
  const [lead] = bearings;
  const target = 'target' in located ? located : undefined;
  const values = observationSchema(draft.observedAt).safeParse(draft.form).data;
  const toForm = { label: 'Continue to form', onPress: onNext };
  const add = { label: 'Add a bearing', icon: 'add', onPress: () => addBearing(draft.id) } as const;
  const canAdd = canAddBearing(draft);

  // A record that has its name can be saved from here. Save stands clear of a double tap on Next.
  const actions = values ? (
    <>
      <SaveAction {...props} submit={(save) => save(values)} />
      <Button {...toForm} />
    </>
  ) : (
    <Button {...toForm} variant="primary" />
  );
  return (
    <StepPage
      {...props}
      action={target ? actions : <Button {...add} disabled={!canAdd} variant="primary" />}
      number={3}
      offersKeep={!target}
      title="Result"
    >
      {'error' in located ? (
        <Answer
          text={lead && located.field === 'bearings' ? walkAdvice(lead).text : undefined}
          title={located.error}
          tone="coral"
        />
      ) : (
        <Panel>
          <TargetReadout bearings={bearings} located={located} />
        </Panel>
      )}
      {lead && <MapCanvas {...bearingShapes(bearings, target)} height={240} />}
      {target && canAdd && <Button {...add} />}
      {target && <OpenInMaps point={target.target} />}
      {!canAdd && (
        <Notice title={`A record holds at most ${LIMITS.bearings} bearings.`} tone="blue" />
      )}
      {draft.entries.map((entry) => (
        <EntryCard {...props} entry={entry} key={entry.id} />
      ))}
    </StepPage>
  );
}
