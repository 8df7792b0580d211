import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { Answer, Button, Icon, Row, Txt } from '@/components/ui';
import { formatPlayTime } from '@/domain/media/media';
import type { MediaNotice } from '@/domain/media/media.types';
import { useNow } from '@/hooks/useNow';
import { stopRecording } from '@/jobs/recording';
import { useMediaWork } from '@/store/mediaStore';

export function MediaNotices({ notices }: { notices: MediaNotice[] }) {
  return notices.map(({ text, isLoss }) => (
    <Answer key={text} title={text} tone={isLoss ? 'coral' : 'amber'} />
  ));
}

function Elapsed({ sinceMs }: { sinceMs: number }) {
  const seconds = Math.max(0, (useNow() - sinceMs) / 1000);
  return <Txt tone="coral" variant="strong">{`Recording ${formatPlayTime(seconds)}`}</Txt>;
}

/** For a footer, where it cannot be scrolled away. The microphone goes off when the bar does. */
export function RecordingBar({ draftId }: { draftId: string }) {
  const work = useMediaWork(draftId);
  useFocusEffect(useCallback(() => () => stopRecording(draftId), [draftId]));

  if (work?.doing === 'starting')
    return (
      <Txt role="status" tone="coral" variant="strong">
        Starting the microphone…
      </Txt>
    );
  if (work?.doing !== 'recording') return null;
  return (
    <Row spreads wraps>
      <Row gap="xs">
        <Icon name="mic" tone="coral" />
        <Elapsed sinceMs={work.sinceMs} />
      </Row>
      <Button
        icon="stop"
        label="Stop recording"
        onPress={() => stopRecording(draftId)}
        variant="danger"
      />
    </Row>
  );
}
