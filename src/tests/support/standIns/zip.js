// Like the real library, it adds to an existing archive, wants plain paths, leaves partial files,
// and looks only now and then whether it was cancelled.
const fs = require('node:fs');
const path = require('node:path');
const zlib = require('node:zlib');

const { unzipSync, zipSync } = require('fflate');

const { filesOn, operationGate } = require('../phone');

const operate = operationGate();
const listeners = new Set();
const isAndroid = () => require('react-native').Platform.OS === 'android';
let isCancelled = false;

const read = (file) => new Uint8Array(fs.readFileSync(file));
const topOf = (name) => name?.split('/')[0];

function stopIfCancelled() {
  if (isCancelled) throw new Error('Operation cancelled');
}

/** With `phone.zipFileMs`, each file takes that long. */
async function work(name) {
  const { zipFileMs } = globalThis.phone;
  await (zipFileMs && new Promise((resolve) => setTimeout(resolve, zipFileMs)));
  operate(name);
}

/** The library that reads the entries checks no sums, so they come from the table of contents. */
function hasRightSum(archive, name, bytes) {
  const whole = Buffer.from(archive);
  const signature = Buffer.from('PK\x01\x02', 'latin1');
  for (let at = 0; (at = whole.indexOf(signature, at + 1)) > 0;) {
    if (whole.toString('utf8', at + 46, at + 46 + whole.readUInt16LE(at + 28)) === name)
      return whole.readUInt32LE(at + 16) === zlib.crc32(bytes);
  }
  return true;
}

module.exports = {
  BEST_SPEED: 1,

  async zip(sources, target) {
    isCancelled = false;
    const [source] = [sources].flat();
    const entries = fs.existsSync(target) ? unzipSync(read(target)) : {};
    const names = filesOn({ home: source });
    for (const [index, name] of names.entries()) {
      await work(`zip ${name}`);
      // Android looks between top-level entries; iOS between files, if it was given a list.
      if (isAndroid() ? topOf(name) !== topOf(names[index - 1]) : Array.isArray(sources))
        stopIfCancelled();
      // iOS goes on past a file that it cannot read.
      if (!isAndroid() && !fs.existsSync(path.join(source, name))) continue;
      const bytes = read(path.join(source, name));
      entries[name] = globalThis.phone.zipTruncates ? bytes.slice(0, 1) : bytes;
      fs.writeFileSync(target, zipSync(entries, { level: 0 }));
      listeners.forEach((listener) => listener({ progress: (index + 1) / names.length }));
    }
    if (!isAndroid()) stopIfCancelled();
    return target;
  },

  async unzip(source, target, _charset, wanted) {
    isCancelled = false;
    if (wanted?.length === 0) throw new Error('unzip: entries must be a non-empty array');
    const archive = read(source);
    const filter = ({ name }) => wanted.some((one) => name === one || name.startsWith(`${one}/`));
    for (const [name, bytes] of Object.entries(unzipSync(archive, { filter }))) {
      await work(`unzip ${name}`);
      stopIfCancelled();
      const file = path.join(target, isAndroid() ? name.replaceAll('\\', '/') : name);
      if (!file.startsWith(`${target}/`)) throw new Error('Found Zip Path Traversal Vulnerability');
      fs.mkdirSync(path.dirname(file), { recursive: true });
      fs.writeFileSync(file, bytes);
      if (!hasRightSum(archive, name, bytes)) {
        throw new Error(
          isAndroid()
            ? `Reached end of entry, but crc verification failed for ${name}`
            : 'failed to extract zip entry (wrong password or corrupt archive)',
        );
      }
    }
    return target;
  },

  async listContents(file) {
    isCancelled = false;
    operate(`list ${file}`);
    const entries = [];
    unzipSync(read(file), {
      filter({ name, originalSize }) {
        const isDirectory = name.endsWith('/');
        entries.push({ path: name, size: originalSize, isDirectory, isEncrypted: false });
      },
    });
    return entries;
  },

  async cancel() {
    isCancelled = true;
  },

  subscribe(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
