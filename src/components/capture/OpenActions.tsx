import { useState } from 'react';

import { Button, InputField, Txt } from '@/components/ui';
import { describeDiscard, describeDraft } from '@/domain/draft/describeDraft';
import type { Draft } from '@/domain/draft/draft.types';
import { distanceOf, isAimed } from '@/domain/draft/entry';
import { canAddBearing } from '@/domain/draft/nextDraft';
import { dispatch } from '@/jobs/dispatch';
import { discardDraft } from '@/jobs/endDraft';
import { addBearing, resume, resumeAt } from '@/jobs/startDraft';

import { SubjectChips } from '../draft/SubjectChips';

type OpenActionsProps = { draft: Draft; onOpen(start: () => string): void };

/** What can be done with one open bearing. */
export function OpenActions({ draft, onOpen }: OpenActionsProps) {
  const [isAsking, setAsking] = useState(false);
  const { id, form, entries } = draft;
  const name = (subject: string) => dispatch(id, { type: 'fillForm', change: { subject } });
  const lead = entries.find(isAimed);
  const lacksDistance = lead && !entries.some(distanceOf);
  const isWaitingForDistance = lacksDistance && entries.length === 1 && draft.step === 'bearing';

  if (isAsking) {
    return (
      <>
        <Txt>{describeDiscard(draft)}</Txt>
        <Button label="Discard" onPress={() => void discardDraft(id)} undoes variant="primary" />
        <Button label="Cancel" onPress={() => setAsking(false)} undoes />
      </>
    );
  }
  return (
    <>
      <Txt tone="muted">{describeDraft(draft).line}</Txt>
      <InputField
        autoCorrect={false}
        label="Species or subject"
        onChangeText={name}
        value={form.subject}
      />
      <SubjectChips onChoose={name} typed={form.subject} />
      {!isWaitingForDistance && (
        <Button
          icon="play"
          label="Resume"
          onPress={() => onOpen(() => resume(id))}
          variant="primary"
        />
      )}
      {lacksDistance && (
        <Button
          icon="resize-outline"
          label="Add a distance"
          onPress={() => onOpen(() => resumeAt(id, 'bearing', lead.id))}
          variant={isWaitingForDistance ? 'primary' : 'secondary'}
        />
      )}
      {canAddBearing(draft) && (
        <Button icon="add" label="Add a bearing" onPress={() => onOpen(() => addBearing(id))} />
      )}
      <Button
        icon="trash-outline"
        label="Discard"
        onPress={() => setAsking(true)}
        variant="danger"
      />
    </>
  );
}
