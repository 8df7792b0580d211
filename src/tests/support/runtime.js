const { Script } = require('node:vm');

const { default: Runtime } = require('jest-runtime');

const isOurs = (file) => !/[\\/]node_modules[\\/]/.test(file);
/** The router keeps where the app is, and expo-sqlite holds on to the stand-in for its native module. */
const lastsOneLaunch = (file) => isOurs(file) || /node_modules[\\/]expo-(router|sqlite)/.test(file);

const standInFactories = new WeakSet();
const scripts = new Map();

/** Jest searches the disk anew at every `require` of an aliased name, such as `@/…` or `react-native`. */
function rememberAliases(resolver) {
  if (Object.hasOwn(resolver, 'resolveStubModuleName')) return;
  const resolve = resolver.resolveStubModuleName.bind(resolver);
  const files = new Map();
  resolver.resolveStubModuleName = (from, name) => {
    if (!files.has(name)) files.set(name, resolve(from, name));
    return files.get(name);
  };
}

/**
 * Jest's module loader, but `jest.resetModules()` renews only the app and the stand-ins. The libraries
 * stay loaded for the whole test file: evaluating them again would take most of each launch.
 */
module.exports = class extends Runtime {
  constructor(config, environment, resolver, ...rest) {
    rememberAliases(resolver);
    super(config, environment, resolver, ...rest);
  }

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
