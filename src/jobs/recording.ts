import { describeEnding } from '@/domain/media/media';
import { askForMicrophone } from '@/services/media/audio';
import { record } from '@/services/media/recorder';
import { mediaWorkOf, setMediaWork, useMediaStore, usesMicrophone } from '@/store/mediaStore';

import { addMedia, attach, notify } from './attachMedia';

/** Ends the draft's recording, also one that is still starting. What it holds goes to the draft. */
export function stopRecording(draftId: string) {
  if (usesMicrophone(mediaWorkOf(draftId))) setMediaWork(draftId, { doing: 'adding' });
}

/** Resolves once the recording has ended and is attached. */
export const startRecording = (draftId: string) =>
  addMedia(draftId, { doing: 'starting' }, async (work) => {
    if (!(await askForMicrophone())) return 'microphone';
    const { captured, ending } = await record({
      isWanted: () => !work.gone.aborted && usesMicrophone(mediaWorkOf(draftId)),
      watch: useMediaStore.subscribe,
      onStart: (sinceMs) => work.show({ doing: 'recording', sinceMs }),
    }).finally(() => work.show({ doing: 'adding' }));
    const isKept = captured !== null && (await attach(work, [captured]));
    // One that an error broke off may not play, so it holds up a Save as a loss does.
    if (ending !== 'stopped')
      notify(work, describeEnding(ending, isKept), !isKept || ending === 'error');
    return undefined;
  });
