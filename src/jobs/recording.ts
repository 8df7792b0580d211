import { messageOf } from '@/domain/errors';
import { onFrontChange } from '@/services/appState';
import { askForMicrophone, record, type Recorder } from '@/services/media/audio';
import { useDraftStore } from '@/store/draftStore';

import { attachMedia, reportMediaFault, withRoom } from './media';

let finish: (() => Promise<void>) | null = null;
let finishing: Promise<void> = Promise.resolve();

/** Ends a recording in progress, if there is one, and keeps it in the draft. */
export function finishRecording(): Promise<void> {
  if (finish) finishing = finish();
  finish = null;
  return finishing;
}

export const startRecording = (draftId: string, recorder: Recorder) =>
  withRoom(draftId, async () => {
    if (!(await askForMicrophone())) return 'microphone';
    const recording = await record(recorder, () => void finishRecording());
    // In the background it would pause, and be lost if the system then ended the app.
    const stopListening = onFrontChange((inFront) => inFront || void finishRecording());
    useDraftStore.setState({ recordingSinceMs: recording.startedMs });

    finish = async () => {
      stopListening();
      try {
        await attachMedia(draftId, [await recording.stop()]);
      } catch (error) {
        reportMediaFault(`The recording failed. ${messageOf(error)}`);
      }
      useDraftStore.setState({ recordingSinceMs: null });
    };
    return undefined;
  });
