import { Notice } from '@/components/ui';
import { describeAccuracy } from '@/domain/bearing/describe';
import { isRough } from '@/domain/bearing/place';
import { useGps } from '@/hooks/useSensors';

import { SettingsLink } from '../shell/SettingsLink';

const ACCESS_WORDS = {
  denied: { title: 'Location permission denied', text: 'Allow it to see where you are.' },
  off: { title: 'Location is switched off', text: 'Switch it on to see where you are.' },
  approximate: {
    title: 'Only approximate location is allowed',
    text: 'The ring can be kilometres from where you are.',
  },
};

/** Why "Locate me" cannot show where the user is now. Nothing if it can. */
export function LocateNotice() {
  const { access, fix } = useGps();
  if (access !== 'granted' && access !== 'unknown') {
    return (
      <Notice {...ACCESS_WORDS[access]}>
        <SettingsLink page={access === 'off' ? 'location' : 'app'} />
      </Notice>
    );
  }
  if (!fix?.sinceWake) {
    const text = fix ? 'The ring is your last known position.' : 'It is quickest under open sky.';
    return <Notice text={text} title="Searching for GPS" tone="blue" />;
  }
  return (
    isRough(fix.accuracyM) && <Notice title={`Weak GPS fix: ${describeAccuracy(fix.accuracyM)}`} />
  );
}
