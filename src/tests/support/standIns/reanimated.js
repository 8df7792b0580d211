// Every animation ends at once. Reanimated's own mock does the same, but compiles the whole library.
const { useState } = require('react');
const { Easing, View } = require('react-native');

function sharedValue(value) {
  const shared = { value, get: () => shared.value, set: (next) => void (shared.value = next) };
  return shared;
}

module.exports = {
  __esModule: true,
  default: { View, createAnimatedComponent: (component) => component },
  Easing,
  setGestureState() {},
  useAnimatedStyle: (style) => style(),
  useEvent: () => () => {},
  useSharedValue: (value) => useState(() => sharedValue(value))[0],
  withTiming: (value) => value,
};
