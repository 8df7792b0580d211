import { useState } from 'react';

import { Answer, Choice, LabelledValue, Page, Panel, Txt } from '@/components/ui';
import { messageOf } from '@/domain/errors';
import { SYSTEM_NAMES } from '@/domain/geo';
import type { Settings } from '@/domain/settings/settings.types';
import { changeSettings } from '@/jobs/settings';
import { useSettings } from '@/store/settingsStore';

import { BackupPanel } from '../export/BackupPanel';
import { leavePage } from '../shell/navigation';
import { DeleteAllData } from './DeleteAllData';
import { ManualDeclination } from './ManualDeclination';

export function SettingsScreen() {
  const settings = useSettings();
  const [error, setError] = useState<string | null>(null);
  const change = (next: Partial<Settings>) =>
    void changeSettings(next)
      .then(() => null, messageOf)
      .then(setError);

  return (
    <Page onBack={leavePage} title="Settings">
      {error && (
        <Answer
          text={error}
          title="The change will be forgotten when the app closes"
          tone="coral"
        />
      )}
      <Panel title="Default coordinate display">
        <Choice
          name="Default coordinate display"
          onChange={(coordDisplay) => change({ coordDisplay })}
          options={SYSTEM_NAMES}
          value={settings.coordDisplay}
        />
        <Txt tone="muted" variant="small">
          Both systems are always shown. This one comes first.
        </Txt>
      </Panel>
      <Panel title="Declination correction">
        <Choice
          name="Declination correction"
          onChange={(declinationMode) => change({ declinationMode })}
          options={{ auto: 'Auto', manual: 'Manual' }}
          value={settings.declinationMode}
        />
        {settings.declinationMode === 'manual' && (
          <ManualDeclination
            deg={settings.manualDeclinationDeg}
            onChange={(manualDeclinationDeg) => change({ manualDeclinationDeg })}
          />
        )}
        <Txt tone="muted" variant="small">
          It turns a magnetic heading into a true one. A change never alters saved records.
        </Txt>
      </Panel>
      <Panel>
        <LabelledValue label="Units" value="Metres" />
      </Panel>
      <BackupPanel />
      <Panel title="Privacy">
        <Txt>
          Your records stay on this phone. There is no account, no cloud and no tracking, and the
          app is left out of system backups: an export is the only copy off the phone.
        </Txt>
        <Txt tone="muted" variant="small">
          In a build with Google’s map, while that map is on screen, Google receives the area shown,
          your IP address, a device id and diagnostics. The grid map sends nothing.
        </Txt>
      </Panel>
      <DeleteAllData />
    </Page>
  );
}
