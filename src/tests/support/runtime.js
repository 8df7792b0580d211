const { Script } = require('node:vm');

const { default: Runtime } = require('jest-runtime');

const isOurs = (file) => !/[\\/]node_modules[\\/]/.test(file);
/** The router keeps where the app is, and expo-sqlite holds on to the stand-in for its native module. */
const lastsOneLaunch = (file) => isOurs(file) || /node_modules[\\/]expo-(router|sqlite)/.test(file);

const standInFactories = new WeakSet();
const scripts = new Map();

/**
 * Jest's module loader, but `jest.resetModules()` renews only the app and the stand-ins. The libraries
 * stay loaded for the whole test file: evaluating them again would take most of each launch.
 */
module.exports = class extends Runtime {
  setMock(from, moduleName, factory, options) {
    if (isOurs(from)) standInFactories.add(factory);
    super.setMock(from, moduleName, factory, options);
  }

  resetModules() {
    for (const file of this._moduleRegistry.keys())
      if (lastsOneLaunch(file)) this._moduleRegistry.delete(file);
    for (const [id, factory] of this._mockFactories)
      if (standInFactories.has(factory)) this._mockRegistry.delete(id);
  }

  /** Compiled code holds no state, so all launches and test files of a worker share it. */
  createScriptFromCode(code, filename) {
    const key = `${this._config.id} ${filename}`;
    if (scripts.get(key)?.code !== code) {
      const script = new Script(this.wrapCodeInModuleWrapper(code), { filename });
      scripts.set(key, { code, script });
    }
    return scripts.get(key).script;
  }
};
