// The picker, the recorder and the players. All output lands in the cache, as on a phone.
const { randomBytes, randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');

const { ask, statusOf } = require('../phone');

function cacheFile(folder, extension, bytes) {
  const file = path.join(globalThis.phone.home, 'cache', folder, `${randomUUID()}.${extension}`);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, bytes);
  return pathToFileURL(file).href;
}

/** The MIME type describes the source, not the converted file, and durations are in milliseconds. */
const photo = (bytes = randomBytes(2000)) => ({
  type: 'image',
  mimeType: 'image/heic',
  uri: cacheFile('ImagePicker', 'jpeg', bytes),
});
const video = (seconds, bytes = randomBytes(5000)) => ({
  type: 'video',
  duration: seconds * 1000,
  uri: cacheFile('ImagePicker', 'mp4', bytes),
});

function take(slot) {
  const assets = globalThis.phone[slot];
  globalThis.phone[slot] = null;
  return assets ? { canceled: false, assets } : { canceled: true, assets: null };
}

const picker = {
  requestCameraPermissionsAsync: async () => ask('camera'),
  async launchCameraAsync() {
    if (!statusOf('camera').granted) throw new Error('Missing camera permission');
    return take('nextPick');
  },
  launchImageLibraryAsync: async () => take('nextPick'),
  getPendingResultAsync: async () => (globalThis.phone.pendingPick ? take('pendingPick') : null),
};

let audioMode = {};

class Recorder {
  listeners = new Set();
  startedMs = null;
  uri = null;

  async prepareToRecordAsync() {
    this.uri = cacheFile('Audio', 'm4a', '');
  }

  record({ forDuration }) {
    if (!audioMode.allowsRecording || !audioMode.playsInSilentMode)
      throw new Error('Recording is not allowed');
    this.startedMs = Date.now();
    this.timer = setTimeout(() => this.stop(), forDuration * 1000);
  }

  getStatus() {
    return { durationMillis: this.startedMs === null ? 0 : Date.now() - this.startedMs };
  }

  async stop() {
    if (this.isReleased || this.startedMs === null)
      throw new Error('The recorder is not recording');
    clearTimeout(this.timer);
    this.startedMs = null;
    fs.writeFileSync(fileURLToPath(this.uri), randomBytes(3000));
    this.listeners.forEach((listener) => listener({ isFinished: true }));
  }

  addListener(_, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
}

function play(uri) {
  fs.accessSync(fileURLToPath(uri));
  globalThis.phone.played.push(uri);
}

function audio({ useEffect, useState }) {
  return {
    RecordingPresets: { HIGH_QUALITY: {} },
    requestRecordingPermissionsAsync: async () => ask('microphone'),
    setAudioModeAsync: async (mode) => void (audioMode = mode),
    useAudioRecorder() {
      const [recorder] = useState(() => new Recorder());
      useEffect(() => () => void Object.assign(recorder, { isReleased: true }), [recorder]);
      return recorder;
    },
    useAudioPlayer(uri) {
      const [playing, setPlaying] = useState(false);
      return { playing, play: () => (play(uri), setPlaying(true)), pause: () => setPlaying(false) };
    },
    useAudioPlayerStatus: ({ playing }) => ({ playing, currentTime: 0, duration: 0 }),
  };
}

const videoPlayer = ({ createElement }) => ({
  useVideoPlayer: (uri) => ({ play: () => play(uri) }),
  VideoView: ({ player }) =>
    createElement('VideoView', { 'aria-label': 'Play video', onPress: player.play }),
});

module.exports = { photo, video, picker, audio, videoPlayer };
