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

const INPUTS = [
  { type: 'MicrophoneBuiltIn', uid: 'Built-In Microphone' },
  { type: 'BluetoothHFP', uid: '00:11-tsco' },
  { type: 'USBAudio', uid: 'usb' },
];

/** `phone.recorders` holds it from `record` until it stops or is released. */
class AudioRecorder {
  listeners = new Set();
  startedMs = null;
  recordedMs = 0;
  uri = cacheFile('Audio', 'm4a', '');
  input = globalThis.phone.audioInput;

  constructor({ audioQuality, audioEncoder }) {
    if (!(isIos() ? audioQuality : audioEncoder)) throw new Error('The options are not flat');
  }

  async prepareToRecordAsync() {
    await lag('prepare');
    if (globalThis.phone.recorderFault === 'prepare') throw new Error('Failed to prepare recorder');
  }

  getCurrentInput = async () => INPUTS.find(({ type }) => type === this.input);
  getAvailableInputs = () => INPUTS.map(({ uid }) => ({ uid }));
  setInput = (chosen) => void (this.input = INPUTS.find(({ uid }) => uid === chosen).type);

  record() {
    if (!audioMode.allowsRecording || !audioMode.playsInSilentMode)
      throw new Error('Recording is not allowed');
    this.startedMs = Date.now();
    globalThis.phone.recorders.add(this);
  }

  getStatus() {
    const isRecording = this.startedMs !== null;
    const durationMillis = isRecording ? Date.now() - this.startedMs : this.recordedMs;
    return { isRecording, durationMillis };
  }

  /** A call pauses it, with no event. */
  interrupt() {
    this.recordedMs = this.getStatus().durationMillis;
    this.startedMs = null;
  }

  /** Android reports an end and goes on. iOS stops, forgets the duration and names another file. */
  fail() {
    if (isIos()) {
      this.finishFile();
      this.uri = cacheFile('Audio', 'm4a', '');
    }
    this.emit({ isFinished: true, hasError: true });
  }

  finishFile() {
    if (!globalThis.phone.recorders.delete(this)) return;
    Object.assign(this, { startedMs: null, recordedMs: 0 });
    const file = fileURLToPath(this.uri);
    if (fs.existsSync(file) && globalThis.phone.recorderFault !== 'empty')
      fs.writeFileSync(file, this.bytes ?? randomBytes(3000));
  }

  async stop() {
    if (this.isReleased) throw new Error('The recorder was released');
    this.finishFile();
    await lag('stop');
    this.emit({ isFinished: true, hasError: false });
  }

  release() {
    this.isReleased = true;
    globalThis.phone.recorders.delete(this);
  }

  emit = (status) => [...this.listeners].forEach((listener) => listener(status));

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
    RecordingPresets: {
      HIGH_QUALITY: { ios: { audioQuality: 127 }, android: { audioEncoder: 'aac' } },
    },
    AudioModule: { AudioRecorder },
    requestRecordingPermissionsAsync: async () => ask('microphone'),
    setAudioModeAsync: async (mode) => void (audioMode = mode),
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
