import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Hero,
  Page,
  RoundButton,
  Row,
  Stack,
  TouchOver,
  useKeptInView,
} from '@/components/ui';
import { startDraft, startLockedBearing } from '@/jobs/startDraft';
import { useDraftStore } from '@/store/draftStore';

import { CompassWarnings } from '../compass/CompassWarnings';
import { LiveDial } from '../compass/LiveDial';
import { AccessNotice, FixNotice } from '../position/GpsNotices';
import { openDraft } from '../shell/navigation';
import { CompassCard, DialCaption, FixCard, FixPanel } from './LiveCards';
import { OpenBearingsSheet, OpenCard, OpenCount, type OpenSheet } from './OpenBearings';
import { SetAsideNotice } from './SetAsideNotice';

/** Scrolls back into view after each bearing that is kept, ready for the next bird. */
function DialHero() {
  const lastKeptMs = useDraftStore((state) => state.lastKeptMs);
  return (
    <View {...useKeptInView(lastKeptMs === null ? null : String(lastKeptMs))}>
      <Hero
        action={{
          label: 'Bearing capture',
          icon: 'navigate',
          onPress: () => openDraft(() => startDraft('bearing')),
        }}
      >
        <Stack gap="sm">
          <LiveDial observer={null} />
          <DialCaption />
          <TouchOver name="Lock bearing" onPress={() => openDraft(startLockedBearing)} />
        </Stack>
      </Hero>
    </View>
  );
}

export function CaptureScreen() {
  const [sheet, setSheet] = useState<OpenSheet>(null);
  return (
    <Page
      corner={
        <Row>
          <OpenCount onShow={setSheet} />
          <RoundButton
            icon="settings-outline"
            name="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </Row>
      }
      subtitle="Hold flat, aim the top edge"
      title="Capture"
    >
      <SetAsideNotice />
      <AccessNotice offersTyping />
      <DialHero />
      <Button
        icon="flash-outline"
        label="Quick capture"
        onPress={() => openDraft(() => startDraft('quick'))}
      />
      <Row gap="md">
        <FixCard />
        <CompassCard />
      </Row>
      <OpenCard onShow={setSheet} />
      <FixPanel />
      <FixNotice offersTyping />
      <CompassWarnings observer={null} />
      {sheet && <OpenBearingsSheet draftId={sheet.draftId} onShow={setSheet} />}
    </Page>
  );
}
