// expo-file-system over real temporary files.
const fs = require('node:fs');
const path = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');

const { operationGate } = require('../phone');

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

  delete() {
    operate(`delete ${this.path}`);
    fs.rmSync(this.path, { recursive: true });
  }
}

class Directory extends Entry {
  get uri() {
    return `${super.uri}/`;
  }

  create({ intermediates, idempotent } = {}) {
    operate(`create ${this.path}`);
    if (this.exists && !idempotent) throw new Error('It already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
}

class File extends Entry {
  get parentDirectory() {
    return new Directory({ path: path.dirname(this.path) });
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

  async copy(target) {
    await null;
    operate(`copy ${this.path}`);
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }

  async move(target) {
    await null;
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

module.exports = { Directory, File, Paths };
