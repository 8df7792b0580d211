import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Answer, Icon, Row, Touch, Txt, type IconName } from '@/components/ui';
import type { MediaPermission } from '@/jobs/attachMedia';
import { addFromCamera, addFromGallery } from '@/jobs/media';
import { startRecording } from '@/jobs/recording';
import { onFrontChange } from '@/services/appState';
import { videoNeedsMicrophone } from '@/services/media/picker';
import { corner, space, usePalette } from '@/theme';

import { SettingsLink } from '../shell/SettingsLink';

type Way = {
  name: string;
  caption: string;
  icon: IconName;
  needs: MediaPermission[];
  add(draftId: string): Promise<MediaPermission | void>;
};

const WAYS: Way[] = [
  {
    name: 'Take photo',
    caption: 'Photo',
    icon: 'camera-outline',
    needs: ['camera'],
    add: (draftId) => addFromCamera(draftId, 'photo'),
  },
  {
    name: 'Record video',
    caption: 'Video',
    icon: 'videocam-outline',
    needs: videoNeedsMicrophone() ? ['camera', 'microphone'] : ['camera'],
    add: (draftId) => addFromCamera(draftId, 'video'),
  },
  {
    name: 'Record audio',
    caption: 'Audio',
    icon: 'mic-outline',
    needs: ['microphone'],
    add: startRecording,
  },
  {
    name: 'Pick from gallery',
    caption: 'Gallery',
    icon: 'images-outline',
    needs: [],
    add: addFromGallery,
  },
];

const DENIALS = { camera: 'Camera permission denied', microphone: 'Microphone permission denied' };

type AddButtonsProps = { draftId: string; isBusy: boolean };

/** One low row, which fits between the subject and its keyboard on a small phone. */
export function AddButtons({ draftId, isBusy }: AddButtonsProps) {
  const { card, border } = usePalette();
  const [denied, setDenied] = useState<MediaPermission[]>([]);
  // The user may be back from the system's settings.
  useEffect(() => onFrontChange((inFront) => inFront && setDenied([])), []);

  async function take({ add }: Way) {
    const permission = await add(draftId);
    if (permission) setDenied((before) => [...before, permission]);
  }

  return (
    <>
      <Row wraps>
        {WAYS.map((way) => (
          <Touch
            disabled={isBusy || way.needs.some((permission) => denied.includes(permission))}
            key={way.name}
            name={way.name}
            onPress={() => void take(way)}
            style={[styles.way, { backgroundColor: card, borderColor: border }]}
          >
            <Icon name={way.icon} size={22} />
            <Txt variant="label">{way.caption}</Txt>
          </Touch>
        ))}
      </Row>
      {denied.map((permission) => (
        <Answer key={permission} title={DENIALS[permission]}>
          <SettingsLink />
        </Answer>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  way: {
    alignItems: 'center',
    borderRadius: corner.md,
    borderWidth: 1,
    flexGrow: 1,
    minWidth: '22%',
    padding: space.xs,
  },
});
