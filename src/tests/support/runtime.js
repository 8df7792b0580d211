const { Script } = require('node:vm');

const { default: Runtime } = require('jest-runtime');

const isOurs = (file) => !/[\\/]node_modules[\\/]/.test(file);
/** ESLint sees to it that the domain keeps no variable. */
const isStateless = (file) => /[\\/]src[\\/](config|domain)[\\/]/.test(file);
/** expo-sqlite's own JavaScript holds on to the stand-in for its native module. */
const lastsOneLaunch = (file) =>
  isOurs(file) ? !isStateless(file) : /node_modules[\\/]expo-sqlite/.test(file);

const standInFactories = new WeakSet();
const scripts = new Map();

/** Makes a method answer from memory for a file and a name that it has seen. */
function remember(owner, method, keyOf = (file, name) => [file, name]) {
  if (Object.hasOwn(owner, method)) return;
  const compute = owner[method].bind(owner);
  const byFile = new Map();
  owner[method] = (...args) => {
    const [file, name] = keyOf(...args);
    const byName = byFile.get(file) ?? byFile.set(file, new Map()).get(file);
    if (!byName.has(name)) byName.set(name, compute(...args));
    return byName.get(name);
  };
}

/**
 * Jest's module loader, but `jest.resetModules()` renews only the app's state and the stand-ins. The
 * libraries stay loaded for the whole test file: evaluating them again would take most of each launch.
 */
module.exports = class extends Runtime {
  constructor(config, environment, resolver, ...rest) {
    super(config, environment, resolver, ...rest);
    // Jest works these out anew at every `require`, and for `@/…` or `react-native` searches the disk.
    remember(resolver, 'resolveStubModuleName', (_, name) => ['', name]);
    remember(resolver, 'getModuleID', (_, file, name) => [file, name]);
    remember(resolver, 'getMockModule');
    remember(this, '_resolveCjsModule');
    remember(this, 'transformFile', (file, options) => [file, options?.isInternalModule]);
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
