import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useState } from 'react';

import { setRecordingMode } from './audio';

/** `durationS` comes from the record, since a browser's recording does not state its own. */
export function usePlayback(uri: string, durationS: number) {
  const player = useAudioPlayer(uri);
  const { playing, currentTime, duration, didJustFinish, error } = useAudioPlayerStatus(player);
  // The next status would clear the error again.
  const [isBroken, setBroken] = useState(false);
  if (error && !isBroken) setBroken(true);

  async function toggle() {
    if (playing) return player.pause();
    await setRecordingMode(false);
    if (didJustFinish || currentTime >= Math.min(duration || Infinity, durationS) - 0.1)
      await player.seekTo(0);
    player.play();
  }

  const wind = (seconds: number) =>
    player.seekTo(Math.max(0, Math.min(durationS, currentTime + seconds)));

  return { isPlaying: playing, isBroken, positionS: currentTime, toggle, wind };
}
