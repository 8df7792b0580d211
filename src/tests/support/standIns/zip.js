// Like the real library, it adds to an existing archive, wants plain paths and leaves partial files.
const fs = require('node:fs');
const path = require('node:path');

const { unzipSync, zipSync } = require('fflate');

const { filesOn, operationGate } = require('../phone');

const operate = operationGate();
const listeners = new Set();
let isCancelled = false;

const read = (file) => new Uint8Array(fs.readFileSync(file));

module.exports = {
  BEST_SPEED: 1,

  async zip(source, target) {
    isCancelled = false;
    const entries = fs.existsSync(target) ? unzipSync(read(target)) : {};
    const names = filesOn({ home: source });
    for (const [index, name] of names.entries()) {
      await null;
      operate(`zip ${name}`);
      if (isCancelled) throw new Error('Operation cancelled');
      const bytes = read(path.join(source, name));
      entries[name] = globalThis.phone.zipTruncates ? bytes.slice(0, 1) : bytes;
      fs.writeFileSync(target, zipSync(entries));
      listeners.forEach((listener) => listener({ progress: (index + 1) / names.length }));
    }
    return target;
  },

  async listContents(file) {
    operate(`list ${file}`);
    return Object.entries(unzipSync(read(file))).map(([name, bytes]) => ({
      path: name,
      size: bytes.length,
    }));
  },

  async cancel() {
    isCancelled = true;
  },

  subscribe(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
