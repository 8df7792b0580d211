import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { Answer, Button, LabelledValue, Notice, Page, Panel, Row, Txt } from '@/components/ui';
import { groupDigits } from '@/domain/geo';
import { countOf } from '@/domain/observation/record';
import { hasChanges, type RestoreTally } from '@/domain/restore/tally';
import { useAction } from '@/hooks/useAction';
import { cancelRestore, chooseArchive, closeRestore, confirmRestore } from '@/jobs/restore';
import { useRestoreStore, type RestoreState } from '@/store/restoreStore';

import { leavePage } from '../shell/navigation';
import { ListNotice, ProgressPanel } from './Reports';

const AGAIN = 'Restore the same ZIP again to get the rest.';

function Preview({ tally }: { tally: RestoreTally }) {
  return (
    <>
      <Panel title="Observations in this ZIP">
        <Row gap="lg" spreads wraps>
          <LabelledValue label="New" value={groupDigits(tally.new)} variant="title" />
          <LabelledValue label="Newer" value={groupDigits(tally.newer)} variant="title" />
          <LabelledValue label="Already here" value={groupDigits(tally.present)} variant="title" />
        </Row>
      </Panel>
      {tally.regained > 0 && (
        <Notice
          title={`${countOf(tally.regained, 'lost media file')} will come back`}
          tone="blue"
        />
      )}
      {hasChanges(tally) ? (
        <Txt tone="muted">
          A newer observation replaces its older version here. Nothing is deleted, and what you
          changed later stays.
        </Txt>
      ) : (
        <Notice
          text={tally.present > 0 ? 'This phone already has these observations.' : undefined}
          title="There is nothing to restore"
          tone="blue"
        />
      )}
    </>
  );
}

function Outcome({ stage, tally, error }: Extract<RestoreState, { stage: 'done' | 'stopped' }>) {
  const regained = tally.regained > 0 ? ` and ${countOf(tally.regained, 'lost media file')}` : '';
  const restored = `${countOf(tally.new + tally.newer, 'observation')}${regained} restored`;
  if (stage === 'done') return <Answer title={restored} tone="green" />;
  return (
    <Answer
      text={[error, `${restored}. ${AGAIN}`].filter(Boolean).join('\n')}
      title="The restore was stopped"
      tone={error ? 'coral' : 'amber'}
    />
  );
}

export function RestoreScreen() {
  const state = useRestoreStore();
  const { run, error } = useAction();
  // Going back midway stops the restore but stays, so that the user reads how far it got.
  usePreventRemove(state.stage === 'restoring', cancelRestore);
  useEffect(() => closeRestore, []);

  function action() {
    if ('fraction' in state) return <Button label="Cancel" onPress={cancelRestore} undoes />;
    const { label, onPress } =
      state.stage === 'done'
        ? { label: 'Open the list', onPress: () => router.dismissTo('/observations') }
        : state.stage === 'ready' && hasChanges(state.tally)
          ? { label: 'Restore', onPress: () => void confirmRestore() }
          : { label: 'Restore from ZIP', onPress: () => void run(chooseArchive) };
    // The second half of a double tap on Restore must not leave the report unread.
    return (
      <Button label={label} onPress={onPress} undoes={state.stage === 'done'} variant="primary" />
    );
  }

  const refusal = error ?? (state.stage === 'refused' ? state.error : undefined);
  return (
    <Page footer={action()} onBack={leavePage} title="Restore">
      {refusal && <Answer text={refusal} title="Nothing was restored" tone="coral" />}
      {state.stage === 'idle' && (
        <Txt tone="muted">Choose a ZIP that this app exported, on this phone or another.</Txt>
      )}
      {'fraction' in state && (
        <ProgressPanel
          name="Restore progress"
          fraction={state.fraction}
          title={state.stage === 'reading' ? 'Reading the ZIP' : 'Restoring'}
        />
      )}
      {state.stage === 'ready' && <Preview tally={state.tally} />}
      {(state.stage === 'done' || state.stage === 'stopped') && <Outcome {...state} />}
      {'tally' in state && (
        <>
          <ListNotice
            lines={state.tally.refused}
            title={`${countOf(state.tally.refused.length, 'observation')} left out`}
          />
          <ListNotice
            lines={state.tally.missing}
            title={`${countOf(state.tally.missing.length, 'media file')} missing from the ZIP`}
          />
        </>
      )}
    </Page>
  );
}
