import { Redirect, router, useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ComponentType } from 'react';

import { hasWork } from '@/domain/draft/draft';
import type { Draft, DraftEvent, Step } from '@/domain/draft/draft.types';
import { isAimed } from '@/domain/draft/entry';
import { entryOf, obstacleOf, outcomeOf } from '@/domain/draft/steps';
import { useAction } from '@/hooks/useAction';
import { dispatch } from '@/jobs/dispatch';
import { discardDraft, keepForLater } from '@/jobs/endDraft';
import { recoverShots } from '@/jobs/media';
import { draftOf, useDraftStore } from '@/store/draftStore';
import { mediaWorkOf } from '@/store/mediaStore';
import { PaletteContext, palettes, usePalette } from '@/theme';

import { BearingStep } from '../bearing/BearingStep';
import { MapDistanceStep } from '../bearing/MapDistanceStep';
import { ObserverStep } from '../bearing/ObserverStep';
import { ResultStep } from '../bearing/ResultStep';
import { leavePage } from '../shell/navigation';
import type { StepProps } from './draft.types';
import { FormStep } from './FormStep';
import { LeaveSheet } from './LeaveSheet';

const STEPS: Record<Step, ComponentType<StepProps>> = {
  observer: ObserverStep,
  bearing: BearingStep,
  mapDistance: MapDistanceStep,
  result: ResultStep,
  form: FormStep,
};

/** Lets the route close. The draft, if it still exists, then shows among the open bearings. */
const letGo = (id: string) =>
  useDraftStore.setState(({ shownId }) => ({ shownId: shownId === id ? null : shownId }));

function Steps({ draft }: { draft: Draft }) {
  const { id, createdAt, step, entryId } = draft;
  const navigation = useNavigation();
  const pagePalette = usePalette();
  const [isAsking, setAsking] = useState(false);
  const [triedStep, setTriedStep] = useState('');
  const keeping = useAction();
  const stepKey = `${step} ${entryId}`;
  const [openingStep] = useState(stepKey);
  const hasTried = triedStep === stepKey;

  const send = (event: DraftEvent) => dispatch(id, event);

  function onNext() {
    send({ type: 'next' });
    setTriedStep(draftOf(id)?.step === step ? stepKey : '');
  }

  function close(leave: () => void) {
    if (useDraftStore.getState().shownId !== id) return;
    letGo(id);
    setAsking(false);
    leave();
  }

  const discard = () => void discardDraft(id).then(() => close(leavePage));
  const onKeep = () =>
    void keeping.run(() => keepForLater(id).then(() => close(() => router.dismissTo('/'))));
  const onLeave = () => (hasWork(draft) || mediaWorkOf(id) ? setAsking(true) : discard());

  function onBack() {
    if (draft.trail.length === 0) return onLeave();
    send({ type: 'back' });
    // "Add a bearing" opened the draft and nothing was aimed, so Back returns to where that was tapped.
    if (stepKey !== openingStep || draft.entries.length === 1 || isAimed(entryOf(draft))) return;
    if (hasWork(draft)) close(leavePage);
    else discard();
  }

  const showRecord = createdAt && router.canGoBack() ? router.dismissTo : router.replace;
  const onSaved = () => close(() => showRecord({ pathname: '/observation/[id]', params: { id } }));

  // Android's back button and iOS's swipe step back, as the arrow does.
  usePreventRemove(true, ({ data }) =>
    useDraftStore.getState().shownId === id ? onBack() : navigation.dispatch(data.action),
  );
  useEffect(() => {
    useDraftStore.setState({ shownId: id });
    void recoverShots();
    return () => letGo(id);
  }, [id]);

  const Content = STEPS[step];
  return (
    <>
      <PaletteContext value={step === 'form' ? pagePalette : palettes.dark}>
        <Content
          draft={draft}
          entry={entryOf(draft)}
          hasTried={hasTried}
          isLeaving={isAsking}
          keepError={keeping.error}
          key={stepKey}
          obstacle={hasTried ? obstacleOf(draft, true) : null}
          onBack={onBack}
          onKeep={onKeep}
          onLeave={onLeave}
          onNext={onNext}
          onSaved={onSaved}
          outcome={outcomeOf(draft)}
          send={send}
        />
      </PaletteContext>
      {isAsking && (
        <LeaveSheet
          draft={draft}
          error={keeping.error}
          onClose={() => setAsking(false)}
          onDiscard={discard}
          onKeep={onKeep}
        />
      )}
    </>
  );
}

/** All of a draft's steps share one route, so the draft alone says where the user is, also after a restart. */
export function DraftFlow() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const live = useDraftStore((state) => state.drafts[id]);
  // The last step stays on screen while the route closes.
  const [draft, setShown] = useState(live);
  if (live && live !== draft) setShown(live);
  return draft ? <Steps draft={draft} key={draft.id} /> : <Redirect href="/" />;
}
