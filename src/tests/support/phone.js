const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

/** The phone around the app: all that outlives a launch. The stand-ins read and change it. */
function newPhone() {
  // A space, because URIs encode it and plain paths do not.
  const home = fs.mkdtempSync(path.join(os.tmpdir(), 'bird phone-'));
  for (const folder of ['documents', 'cache']) fs.mkdirSync(path.join(home, folder));
  return {
    home,
    launch: 0,
    database: null,
    freeBytes: 5e9,
    isOnline: true,
    hasMapKey: false,
    isMapSlow: false,
    mapSize: { width: 360, height: 400 },
    permissions: { location: 'undetermined', camera: 'undetermined', microphone: 'undetermined' },
    answers: { location: 'granted', camera: 'granted', microphone: 'granted' },
    asked: [],
    location: {
      isOn: true,
      isPrecise: true,
      lastKnown: null,
      hasCompass: true,
      declinationDeg: 3.4,
    },
    nextPick: null,
    pendingPick: null,
    /** How long `pick`, `move`, `prepare` and `stop` take: milliseconds, or a function that gives them. */
    lagMs: {},
    /** Those of the app's recorders that hold the microphone. */
    recorders: new Set(),
    /** `prepare` throws, or `empty` writes nothing. */
    recorderFault: null,
    audioInput: 'MicrophoneBuiltIn',
    zipTruncates: false,
    shared: [],
    played: [],
    clipboard: '',
    haptics: 0,
    operations: [],
    /** `{ at, halts }` breaks the operation with that number; `{ name }` each one that matches, with a `message` if given. */
    fault: null,
    isHalted: false,
  };
}

/** For a stand-in to call before each database or file operation. A halted or ended launch changes nothing more. */
function operationGate() {
  const phone = globalThis.phone;
  const { launch } = phone;
  return (name) => {
    if (phone.isHalted || phone.launch !== launch) throw new Error('The process has ended');
    const { fault } = phone;
    const number = phone.operations.push(name) - 1;
    if (fault?.at === number || fault?.name?.test(name)) {
      phone.isHalted = Boolean(fault.halts);
      throw new Error(fault.message ?? 'disk I/O error');
    }
  };
}

function lag(work) {
  const ms = globalThis.phone.lagMs[work];
  return ms && new Promise((resolve) => setTimeout(resolve, typeof ms === 'function' ? ms() : ms));
}

function ask(permission) {
  const { permissions, answers, asked } = globalThis.phone;
  if (permissions[permission] === 'undetermined') {
    asked.push(permission);
    permissions[permission] = answers[permission];
  }
  return statusOf(permission);
}

function statusOf(permission) {
  const status = globalThis.phone.permissions[permission];
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

/** Every file under the phone's home, relative to it. */
const filesOn = (phone = globalThis.phone) =>
  fs
    .readdirSync(phone.home, { recursive: true })
    .filter((name) => fs.statSync(path.join(phone.home, name)).isFile())
    .sort();

module.exports = { newPhone, operationGate, lag, ask, statusOf, filesOn };
