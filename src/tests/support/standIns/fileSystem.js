// expo-file-system over real temporary files.
const fs = require('node:fs');
const path = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');

const { lag, operationGate } = require('../phone');

const operate = operationGate();

class Entry {
  constructor(base, ...names) {
    this.path = path.join(base.path ?? fileURLToPath(base), ...names);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  get parentDirectory() {
    return new Directory({ path: path.dirname(this.path) });
  }

  delete() {
    operate(`delete ${this.path}`);
    fs.rmSync(this.path, { recursive: true });
  }
}

class Directory extends Entry {
  get uri() {
    return `${super.uri}/`;
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }

  create({ intermediates, idempotent } = {}) {
    operate(`create ${this.path}`);
    if (this.exists && !idempotent) throw new Error('It already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
}

class File extends Entry {
  /** Chooses the bytes in `phone.nextFile`. iOS hands over a copy, and Android the user's own file. */
  static async pickFileAsync() {
    const { phone } = globalThis;
    if (!phone.nextFile) return { result: null, canceled: true };
    const isCopy = require('react-native').Platform.OS === 'ios';
    const result = new File({ path: phone.home }, 'tmp/Inbox/picked.zip');
    if (isCopy) {
      fs.mkdirSync(path.dirname(result.path), { recursive: true });
      fs.writeFileSync(result.path, phone.nextFile);
      return { result, canceled: false };
    }
    const bytes = phone.nextFile;
    async function copy(target) {
      operate('copy the picked file');
      fs.writeFileSync(target.path, bytes, { flag: 'wx' });
    }
    return { result: { uri: 'content://picked', size: bytes.length, copy }, canceled: false };
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  create() {
    operate(`create ${this.path}`);
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  write(text, { append } = {}) {
    operate(`write ${this.path}`);
    fs.writeFileSync(this.path, text, { flag: append ? 'a' : 'w' });
  }

  async text() {
    operate(`read ${this.path}`);
    return fs.readFileSync(this.path, 'utf8');
  }

  open() {
    operate(`read ${this.path}`);
    const descriptor = fs.openSync(this.path);
    return {
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes));
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  async copy(target) {
    await null;
    operate(`copy ${this.path}`);
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }

  async move(target) {
    await lag('move');
    operate(`move ${this.path}`);
    fs.renameSync(this.path, target.path);
    this.path = target.path;
  }
}

const folder = (name) => new Directory({ path: globalThis.phone.home }, name);

const Paths = {
  get document() {
    return folder('documents');
  },
  get cache() {
    return folder('cache');
  },
  get availableDiskSpace() {
    return globalThis.phone.freeBytes;
  },
};

module.exports = { Directory, File, FileMode: { ReadOnly: 'r' }, Paths };
