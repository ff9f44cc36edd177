import { useState } from 'react';

/** As on a phone, a value that is set reaches the UI thread later, and reads as it was till then. */
function useSharedValue<Value>(initial: Value) {
  return useState(() => {
    const shared = {
      value: initial,
      get: () => shared.value,
      set: (value: Value) => void setTimeout(() => (shared.value = value), 0),
    };
    return shared;
  })[0];
}

module.exports = { ...jest.requireActual('react-native-reanimated/mock'), useSharedValue };
