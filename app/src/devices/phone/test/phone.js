/**
 * A fresh React Native for `os`, with stand-ins for the native modules only. Whatever a test
 * requires next runs on the libraries' real JavaScript, their validators included.
 */
export function bootPhone(os, nativeModules = {}, appState = 'active') {
  jest.resetModules();
  const report = jest.fn();
  jest.doMock('../crashReports.js', () => ({ crashReports: { report }, startCrashReports() {} }));

  const reactNative = require('react-native');
  const { AppState, DeviceEventEmitter, NativeModules, Platform } = reactNative;
  Platform.OS = os;
  Platform.select = choices => choices[os] ?? choices.native ?? choices.default;
  Object.assign(NativeModules, nativeModules);
  AppState.currentState = appState;
  AppState.addEventListener = (_type, listener) =>
    DeviceEventEmitter.addListener('appState', listener);

  function emit(name, payload) {
    DeviceEventEmitter.emit(name, payload);
    return settle();
  }

  function moveApp(state) {
    AppState.currentState = state;
    return emit('appState', state);
  }

  return { reactNative, report, emit, moveApp };
}

const { setImmediate } = jest.requireActual('node:timers');

/** Lets every pending promise run, also while timers are frozen. */
export const settle = () => new Promise(setImmediate);

/** A native module whose methods record their calls and answer with promises. */
export const nativeModule = methods => ({
  addListener() {},
  removeListeners() {},
  getConstants: () => ({}),
  ...Object.fromEntries(
    Object.entries(methods).map(([name, answer]) => [
      name,
      jest.fn(async (...args) => answer(...args)),
    ]),
  ),
});

export const nothing = () => {};

export const nativeError = code => Object.assign(new Error(code), { code });
