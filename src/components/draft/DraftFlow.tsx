import { Redirect, router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ComponentType } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { contextOf } from '@/domain/draft/draft';
import type { Step } from '@/domain/draft/draft.types';
import { discardDraft } from '@/jobs/endDraft';
import { goToStep, hasWorkToLose, interruptDraft } from '@/jobs/steps';
import { currentDraft, useDraftStore } from '@/store/draftStore';
import { useSettings } from '@/store/settingsStore';
import { PaletteContext, palettes } from '@/theme';

import { BearingStep } from '../bearing/BearingStep';
import { CrossBearingStep, CrossObserverStep } from '../bearing/CrossSteps';
import { MapDistanceStep } from '../bearing/MapDistanceStep';
import { ObserverStep } from '../bearing/ObserverStep';
import { ResultStep } from '../bearing/ResultStep';
import { leavePage } from '../shell/navigation';
import type { StepProps } from './draft.types';
import { FormStep } from './FormStep';

const STEPS: Record<Step, ComponentType<StepProps>> = {
  observer: ObserverStep,
  bearing: BearingStep,
  mapDistance: MapDistanceStep,
  crossObserver: CrossObserverStep,
  crossBearing: CrossBearingStep,
  result: ResultStep,
  form: FormStep,
};

/** All of a draft's steps share one route, so the draft alone says where the user is, also after a restart. */
export function DraftFlow() {
  const navigation = useNavigation();
  const settings = useSettings();
  const live = useDraftStore((state) => state.draft);
  // The last step stays on screen while the route closes.
  const [draft, setShown] = useState(live);
  if (live && live !== draft) setShown(live);
  const [isAsking, setAsking] = useState(false);

  async function discard() {
    setAsking(false);
    if (!currentDraft()) return;
    await discardDraft();
    leavePage();
  }

  const onLeave = () => (hasWorkToLose() ? setAsking(true) : void discard());

  function onBack() {
    const previous = draft?.trail.at(-1);
    if (previous) void goToStep(previous);
    else onLeave();
  }

  // Android's back button and iOS's swipe step back, as the arrow does.
  usePreventRemove(draft !== null, ({ data }) =>
    currentDraft() ? onBack() : navigation.dispatch(data.action),
  );
  useEffect(() => {
    useDraftStore.setState({ isInterrupted: false });
    return interruptDraft;
  }, []);

  if (!draft) return <Redirect href="/" />;
  const { id, createdAt, step } = draft;
  const Content = STEPS[step];
  const onSaved = () =>
    createdAt && router.canGoBack()
      ? router.dismissTo({ pathname: '/observation/[id]', params: { id } })
      : router.replace({ pathname: '/observation/[id]', params: { id } });

  return (
    <PaletteContext value={step === 'form' ? palettes.light : palettes.dark}>
      <Content
        context={contextOf(draft, settings)}
        draft={draft}
        goTo={(next) => void goToStep(next)}
        onBack={onBack}
        onLeave={onLeave}
        onSaved={onSaved}
      />
      {isAsking && (
        <ConfirmSheet
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onCancel={() => setAsking(false)}
          onConfirm={() => void discard()}
          text={
            createdAt
              ? 'The observation stays as it was saved.'
              : 'What you locked, typed or recorded will be lost.'
          }
          title={createdAt ? 'Discard your changes?' : 'Discard this observation?'}
        />
      )}
    </PaletteContext>
  );
}
