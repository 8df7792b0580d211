import { Notice } from '@/components/ui';
import type { Place } from '@/domain/bearing/bearing.types';
import { describeAccuracy } from '@/domain/bearing/describe';
import { isRough, isStale } from '@/domain/bearing/place';
import { formatAge, formatStamp, stampOf } from '@/domain/observation/time';
import { useNow } from '@/hooks/useNow';
import { useGps } from '@/hooks/useSensors';

import { SettingsLink } from '../shell/SettingsLink';

const ACCESS_WORDS = {
  denied: {
    title: 'Location permission denied',
    text: 'The GPS and the compass need it.',
  },
  off: {
    title: 'Location is switched off',
    text: 'Switch it on in the phone’s settings.',
  },
  approximate: {
    title: 'Only approximate location is allowed',
    text: 'It can be kilometres off. Allow precise location.',
  },
};

/** On a screen that leads to a position, these also name the way without the GPS. */
type GpsNoticeProps = { offersTyping?: boolean };

const advice = (text: string, { offersTyping }: GpsNoticeProps) =>
  offersTyping ? `${text} You can still pin or type a position.` : text;

export function AccessNotice(props: GpsNoticeProps) {
  const { access } = useGps();
  if (access === 'granted' || access === 'unknown') return null;
  return (
    <Notice text={advice(ACCESS_WORDS[access].text, props)} title={ACCESS_WORDS[access].title}>
      <SettingsLink page={access === 'off' ? 'location' : 'app'} />
    </Notice>
  );
}

/** About the live fix. It never blocks. */
export function FixNotice(props: GpsNoticeProps) {
  const { access, fix } = useGps();
  const now = useNow();
  if (!fix) {
    const isSearching = access !== 'denied' && access !== 'off';
    return (
      isSearching && (
        <Notice
          text={advice('It is quickest under open sky.', props)}
          title="Searching for GPS"
          tone="blue"
        />
      )
    );
  }
  if (isStale(fix, now)) {
    return (
      <Notice
        text="If you have moved since, wait for a new one."
        title={`Old GPS fix, from ${formatAge(now - fix.atMs)} ago`}
      />
    );
  }
  return (
    isRough(fix.accuracyM) && (
      <Notice
        text="Wait under open sky for a better one."
        title={`Weak GPS fix: ${describeAccuracy(fix.accuracyM)}`}
      />
    )
  );
}

type PlaceNoticeProps = { place: Place; nowMs?: number };

/** About a fix that was taken. With `nowMs` it gives the age, without it the time. */
export function PlaceNotice({ place, nowMs }: PlaceNoticeProps) {
  if (place.source !== 'gps') return null;
  if (place.fixStale && place.fixAt) {
    const fixMs = Date.parse(place.fixAt);
    const when = nowMs ? `${formatAge(nowMs - fixMs)} ago` : formatStamp(stampOf(fixMs));
    return <Notice text="It may not be where you stood." title={`Old GPS fix, from ${when}`} />;
  }
  return (
    isRough(place.accuracyM) && (
      <Notice title={`Weak GPS fix: ${describeAccuracy(place.accuracyM)}`} />
    )
  );
}
