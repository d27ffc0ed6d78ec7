const { AppState, Dimensions, Linking, NativeModules, Platform, View } = require('react-native');

Object.assign(NativeModules, require('./native-modules')(Platform.OS));
Object.assign(globalThis, require('./network'));
AppState.currentState = 'active';
// The preset's phone has its text size doubled.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
Object.defineProperty(Platform, 'Version', {
  value: Platform.select({ ios: '18.0', android: 35 }),
});
globalThis.expo.uuidv4 = require('node:crypto').randomUUID;

// Nothing is laid out here, so every view counts as on screen.
View.prototype.getBoundingClientRect = () => ({ top: 0, left: 0, bottom: 1, right: 1 });

Linking.openSettings.mockResolvedValue();
jest.spyOn(console, 'debug').mockImplementation(() => {});

// A real server answers when it likes, so its updates cannot be wrapped in `act`.
const { error } = console;
console.error = (...words) => /not wrapped in act/.test(words[0]) || error(...words);

// Hermes has none of these, so code that leans on them must fail here too.
delete globalThis.crypto;
delete Intl.Segmenter;
delete Array.prototype.toSorted;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () => ({
  getSystemName: () => require('react-native').Platform.select({ ios: 'iOS', android: 'Android' }),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () =>
  require('./image-manipulator'),
);
globalThis.expo.modules.BackgroundTime = require('./background-modules').BackgroundTime;
jest.doMock(
  require.resolve('expo-file-system').replace(/index\.ts$/, 'ExpoFileSystem.ts'),
  () => require('./background-modules').FileSystem,
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(() => []),
  getResolvedSharedPayloadsAsync: jest.fn(async () => []),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

require('@notifee/react-native').default.getInitialNotification.mockResolvedValue(null);
