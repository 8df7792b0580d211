/** Ends the app as the system would, without warning, and gives the next `require` a fresh app. */
export function restartProcess() {
  const { phone } = globalThis;
  phone.launch++;
  globalThis.closeApp?.();
  globalThis.closeApp = undefined;
  jest.clearAllTimers();
  jest.resetModules();
  Object.assign(phone, { isHalted: false, fault: null });

  const { AppState, DeviceEventEmitter } = require('react-native');
  DeviceEventEmitter.emit('keyboardDidHide', {});
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) =>
    listeners.add(listener) && { remove: () => listeners.delete(listener) };
  phone.setAppState = (state) => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  };
}

/** Rows straight from the phone's database. */
export function rowsOf(sql) {
  const [result] = globalThis.phone.database.exec(sql);
  return (result?.values ?? []).map((values) =>
    Object.fromEntries(values.map((value, index) => [result.columns[index], value])),
  );
}
