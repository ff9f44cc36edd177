/* Stand-ins for the native modules that jest-expo does not supply, and a phone's lack of globals. */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// expo-router's test library puts this in Reanimated's place.
jest.mock('react-native-reanimated/mock', () => require('./reanimated'));
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaFrame: () => require('./display').DISPLAY.frame,
  useSafeAreaInsets: () => require('./display').DISPLAY.insets,
}));
jest.mock('expo-sqlite', () => require('./expoSqlite'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  Asset: { create: jest.fn() },
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => ({ seekTo: async () => undefined, play: jest.fn() })),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => 0.8),
  setBrightnessAsync: jest.fn(async () => undefined),
  restoreSystemBrightnessAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  useBatteryState: jest.fn(() => 0),
}));
jest.mock('expo-image-manipulator', () => require('./expoImageManipulator'));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));

Reflect.deleteProperty(Array.prototype, 'toSorted');
Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true });

// Only Node takes a dozen listeners on one signal for a leak.
require('node:events').setMaxListeners(0);
