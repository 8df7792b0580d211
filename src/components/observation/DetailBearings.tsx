import { router } from 'expo-router';

import { Button, SideBySide } from '@/components/ui';
import { LIMITS } from '@/config/limits';
import type { LocatedTarget } from '@/domain/geo';
import { dispatch } from '@/jobs/dispatch';
import { addBearing, resumeAt, startBearingFrom, startEdit } from '@/jobs/startDraft';

import { BearingActions, BearingCard } from '../bearing/BearingCard';
import { openDraft } from '../shell/navigation';
import { useOpenEdit } from './OpenEditNotice';
import type { RecordProps } from './WithRecord';

export function MoreBearings({ record }: RecordProps) {
  const latest = record.bearings.at(-1);
  return (
    latest && (
      <SideBySide>
        {record.bearings.length < LIMITS.bearings && (
          <Button
            icon="add"
            label="Add a bearing"
            onPress={() => openDraft(() => addBearing(startEdit(record)))}
          />
        )}
        <Button
          icon="repeat"
          label="Another from here"
          // Replaces this page, or ten bearings in a row would take ten taps on Back.
          onPress={() => openDraft(() => startBearingFrom(latest.place), router.replace)}
        />
      </SideBySide>
    )
  );
}

export function BearingCards({ record, located }: RecordProps & { located: LocatedTarget }) {
  const count = record.bearings.length;
  // An open edit may number the bearings differently, so they are changed there.
  const hasOpenEdit = useOpenEdit(record.id);

  /** The user sees the target that is left, and saves it or not. */
  function startWithout(entryId: string) {
    dispatch(startEdit(record), { type: 'removeBearing', entryId });
    return resumeAt(record.id, 'result');
  }

  return record.bearings.map((bearing, index) => (
    <BearingCard bearing={bearing} count={count} index={index} key={bearing.id} located={located}>
      {count > 1 && !hasOpenEdit && (
        <BearingActions
          number={index + 1}
          onCorrect={() => openDraft(() => resumeAt(startEdit(record), 'bearing', bearing.id))}
          onRemove={() => openDraft(() => startWithout(bearing.id))}
        />
      )}
    </BearingCard>
  ));
}
