// The picker, the recorder and the players. All output lands in the cache, as on a phone.
const { randomBytes, randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');

const { ask, lag, statusOf } = require('../phone');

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

const isIos = () => require('react-native').Platform.OS === 'ios';

/** The user is back in the app before the result. Until then Android cancels any other picker. */
async function launchPicker() {
  const { phone } = globalThis;
  if (!isIos() && phone.pickerLaunch === phone.launch) return { canceled: true, assets: null };
  const result = take('nextPick');
  phone.pickerLaunch = phone.launch;
  await lag('pick');
  phone.pickerLaunch = null;
  if (result.assets instanceof Error) throw result.assets;
  return result;
}

const picker = {
  requestCameraPermissionsAsync: async () => ask('camera'),
  /** Any length of video comes back, as on Android. */
  async launchCameraAsync({ mediaTypes }) {
    if (!statusOf('camera').granted) throw new Error('Missing camera permission');
    if (isIos() && mediaTypes === 'videos') {
      const folder = path.join(globalThis.phone.home, 'tmp/capture');
      fs.mkdirSync(folder, { recursive: true });
      fs.writeFileSync(path.join(folder, `${randomUUID()}.MOV`), 'The camera’s own copy');
    }
    return launchPicker();
  },
  launchImageLibraryAsync: launchPicker,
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

/** The players refuse a file with this content. */
const DAMAGED = 'damaged';
const isDamaged = (uri) => fs.readFileSync(fileURLToPath(uri), 'utf8') === DAMAGED;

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
      const [status, setStatus] = useState({ playing: false, currentTime: 0, duration: 0 });
      const change = (next) => setStatus((before) => ({ ...before, ...next }));
      // The status after the one with the error is clear again.
      const [statuses, setStatuses] = useState(0);
      useEffect(() => setStatuses((count) => Math.min(count + 1, 2)), [statuses]);
      return {
        status: { ...status, error: statuses === 1 && isDamaged(uri) ? 'Source error' : null },
        play: () => (play(uri), change({ playing: true })),
        pause: () => change({ playing: false }),
        seekTo: async (currentTime) => change({ currentTime }),
      };
    },
    useAudioPlayerStatus: ({ status }) => status,
  };
}

const videoPlayer = ({ createElement, useState }) => ({
  useVideoPlayer: (uri) =>
    useState(() => ({
      status: 'loading',
      play: () => play(uri),
      addListener(_, listener) {
        const status = isDamaged(uri) ? 'error' : 'readyToPlay';
        const timer = setTimeout(() => listener({ status }), 1);
        return { remove: () => clearTimeout(timer) };
      },
    }))[0],
  VideoView: ({ player }) =>
    createElement('VideoView', { 'aria-label': 'Play video', onPress: player.play }),
});

module.exports = { DAMAGED, photo, video, picker, audio, videoPlayer };
