import { router } from 'expo-router';

import { Button, Hero, Page, RoundButton, Row, Stack, TouchOver } from '@/components/ui';
import { startBearing, startLockedBearing, startQuick } from '@/jobs/startDraft';

import { CompassWarnings } from '../compass/CompassWarnings';
import { LiveDial } from '../compass/LiveDial';
import { AccessNotice, FixNotice } from '../position/GpsNotices';
import { openDraft } from '../shell/navigation';
import { CompassCard, DialCaption, FixCard, FixPanel } from './LiveCards';

export function CaptureScreen() {
  return (
    <Page
      corner={
        <RoundButton
          icon="settings-outline"
          name="Settings"
          onPress={() => router.navigate('/settings')}
        />
      }
      subtitle="Hold the phone flat and point its top edge"
      title="Capture"
    >
      <AccessNotice />
      <Hero
        action={{
          label: 'Bearing capture',
          icon: 'navigate',
          onPress: () => openDraft(startBearing),
        }}
      >
        <Stack gap="sm">
          <LiveDial observer={null} />
          <DialCaption />
          <TouchOver name="Lock bearing" onPress={() => openDraft(startLockedBearing)} />
        </Stack>
      </Hero>
      <Button icon="flash-outline" label="Quick capture" onPress={() => openDraft(startQuick)} />
      <Row gap="md">
        <FixCard />
        <CompassCard />
      </Row>
      <FixPanel />
      <FixNotice />
      <CompassWarnings observer={null} />
    </Page>
  );
}
