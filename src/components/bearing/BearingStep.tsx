import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui';
import { bearingShapes } from '@/domain/map/shapes';

import type { StepProps } from '../draft/draft.types';
import { MapCanvas } from '../map/MapCanvas';
import { FixNotice, PlaceNotice } from '../position/GpsNotices';
import { PlaceSummary } from '../position/PlaceSummary';
import { AzimuthInput } from './AzimuthInput';
import { CrossingResult, WhereToWalk } from './Crossing';
import { DistanceInput, DistancePresets } from './DistanceInput';
import { AwayNotice, DeclinationNotice, EarlierAim } from './ObserverNotices';
import { StepPage } from './StepPage';

export function BearingStep(props: StepProps) {
  const { draft, entry, outcome, send } = props;
  const { bearings, located } = outcome;
  const { place, reading } = entry;
  const distanceField = useRef<TextInput>(null);
  const isSingle = draft.entries.length === 1;
  const needsDistance = isSingle && !entry.distance && !entry.typing.distance?.text;
  // Someone who typed or pinned one position may well be working from notes, at a desk.
  const asksForPlace = !isSingle && !place && bearings.at(-1)?.place.source !== 'gps';
  const changePosition = (
    <Button label="Change position" onPress={() => send({ type: 'revise', step: 'observer' })} />
  );

  return (
    <StepPage
      {...props}
      aboveAction={isSingle && reading && <DistancePresets {...props} />}
      number={2}
      title={isSingle ? 'Bearing' : `Bearing ${draft.entries.indexOf(entry) + 1}`}
    >
      <EarlierAim draft={draft} entry={entry} />
      <AwayNotice entry={entry} send={send} />
      {place && <PlaceNotice place={place} />}
      <DeclinationNotice entry={entry} />
      {!isSingle && !reading && <WhereToWalk {...props} />}
      <AzimuthInput {...props} onLocked={() => needsDistance && distanceField.current?.focus()} />
      {asksForPlace && changePosition}
      {!isSingle && <CrossingResult {...props} />}
      <DistanceInput {...props} autoFocus={needsDistance && reading !== null} ref={distanceField} />
      {!isSingle && reading && bearings.length > 0 && (
        <MapCanvas
          {...bearingShapes(bearings, 'target' in located ? located : undefined)}
          height={240}
        />
      )}
      {place ? <PlaceSummary place={place} title="Observer" /> : <FixNotice offersTyping />}
      {!asksForPlace && changePosition}
    </StepPage>
  );
}
