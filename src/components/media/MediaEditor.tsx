import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Cluster, Notice, Panel, RoundButton, Row, Txt } from '@/components/ui';
import { formatDuration } from '@/domain/media/media';
import type { MediaItem } from '@/domain/media/media.types';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { addFromCamera, addFromGallery, removeMedia, type MediaPermission } from '@/jobs/media';
import { finishRecording, startRecording } from '@/jobs/recording';
import { onFrontChange } from '@/services/appState';
import { useRecorder } from '@/services/media/audio';
import { videoNeedsMicrophone } from '@/services/media/picker';
import { useDraftStore } from '@/store/draftStore';
import { space } from '@/theme';

import { SettingsLink } from '../shell/SettingsLink';
import { mediaName, MediaTile } from './MediaTile';

const DENIALS = { camera: 'Camera permission denied', microphone: 'Microphone permission denied' };

function RecordingBar({ sinceMs }: { sinceMs: number }) {
  const seconds = Math.max(0, (useNow() - sinceMs) / 1000);
  return (
    <>
      <Txt tone="coral" variant="heading">{`Recording ${formatDuration(seconds)}`}</Txt>
      <Button
        icon="stop"
        label="Stop recording"
        onPress={() => void finishRecording()}
        variant="danger"
      />
    </>
  );
}

export function MediaEditor({ draftId, items }: { draftId: string; items: MediaItem[] }) {
  const recorder = useRecorder();
  const sinceMs = useDraftStore((state) => state.recordingSinceMs);
  const faults = useDraftStore((state) => state.mediaFaults);
  const [denied, setDenied] = useState<MediaPermission[]>([]);
  const { run, isBusy } = useAction();
  // The user may be back from the system's settings.
  useEffect(() => onFrontChange((inFront) => inFront && setDenied([])), []);

  const add = (way: () => Promise<MediaPermission | void>) => () =>
    void run(async () => {
      const permission = await way();
      if (permission) setDenied((before) => [...before, permission]);
    });
  const noCamera = isBusy || denied.includes('camera');
  const noMicrophone = isBusy || denied.includes('microphone');

  return (
    <Panel title="Media">
      {items.length > 0 && (
        <Row gap="md" wraps>
          {items.map((item, index) => (
            <View key={item.id} style={styles.item}>
              <MediaTile item={item} />
              <View style={styles.remove}>
                <RoundButton
                  icon="trash-outline"
                  name={`Remove ${mediaName(item, index)}`}
                  onPress={() => removeMedia(draftId, item.id)}
                  undoes
                />
              </View>
            </View>
          ))}
        </Row>
      )}
      {sinceMs === null ? (
        <Cluster>
          <Button
            disabled={noCamera}
            icon="camera-outline"
            label="Take photo"
            onPress={add(() => addFromCamera(draftId, 'photo'))}
          />
          <Button
            disabled={noCamera || (noMicrophone && videoNeedsMicrophone())}
            icon="videocam-outline"
            label="Record video"
            onPress={add(() => addFromCamera(draftId, 'video'))}
          />
          <Button
            disabled={noMicrophone}
            icon="mic-outline"
            label="Record audio"
            onPress={add(() => startRecording(draftId, recorder))}
          />
          <Button
            disabled={isBusy}
            icon="images-outline"
            label="Pick from gallery"
            onPress={add(() => addFromGallery(draftId))}
          />
        </Cluster>
      ) : (
        <RecordingBar sinceMs={sinceMs} />
      )}
      {faults.map((fault) => (
        <Notice key={fault} title={fault} tone="coral" />
      ))}
      {denied.map((permission) => (
        <Notice key={permission} title={DENIALS[permission]}>
          <SettingsLink />
        </Notice>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  item: { paddingRight: space.xl + space.sm },
  remove: { position: 'absolute', right: 0, top: 20 },
});
