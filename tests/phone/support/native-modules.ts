// Replaces native code, and nothing above it, for every phone test.
import { rmSync } from 'node:fs';

import { NativeModules } from 'react-native';

import { deviceFolder } from './device-folder';
import { closeDatabases, nativeSqlite, sqliteFolders } from './native-sqlite';

Object.assign(globalThis, { __OPSQLiteProxy: nativeSqlite });
NativeModules.OPSQLite = { getConstants: () => sqliteFolders };

// React Native's task queue, which runs whether or not timers do.
const { setImmediate: queueTask } = jest.requireActual('node:timers');
Object.assign(globalThis, { requestIdleCallback: queueTask });

// Android's date dialogs are looked up at import.
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${dialog}`] = {};
}

jest.mock('../../../node_modules/expo-file-system/src/ExpoFileSystem', () => ({
  __esModule: true,
  default: require('./native-file-system').nativeFileSystem,
}));
jest.mock('expo-file-system/legacy', () => ({
  copyAsync: ({ from, to }: { to: string }) =>
    require('./native-document-picker').copyChosenDocument(from, to, 'stream'),
}));
jest.mock('../../../node_modules/expo-document-picker/build/ExpoDocumentPicker', () => ({
  __esModule: true,
  default: require('./native-document-picker').nativeDocumentPicker,
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('../../../node_modules/expo-image-picker/src/ExponentImagePicker', () => ({
  __esModule: true,
  default: require('./native-picture-picker').nativePicturePicker,
}));
jest.mock('../../../node_modules/expo-image-manipulator/src/NativeImageManipulatorModule', () => ({
  __esModule: true,
  default: require('./native-pictures').nativeManipulator,
}));
jest.mock('../../../node_modules/expo-image/src/ImageModule', () => ({
  __esModule: true,
  default: require('./native-pictures').nativeImage,
}));
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./native-modal').NativeModal,
}));

jest.mock('@expo/dom-webview', () => require('./native-web-view'));
jest.mock('../../../node_modules/expo/src/dom/base', () => ({ getBaseURL: () => 'www.bundle' }));
jest.mock('../../../node_modules/expo-asset/build/ExpoAsset', () => ({
  downloadAsync: async (uri: string) => uri,
}));

// Airplane mode. The store's answers are tested in src/platform/billing.
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({
    type: 'NONE',
    isConnected: false,
    isInternetReachable: false,
  }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('../../../node_modules/expo-iap/build/ExpoIapModule', () => {
  const store = { addListener: () => ({ remove() {} }) };
  return { __esModule: true, default: store, getNativeModule: () => store, NATIVE_ERROR_CODES: {} };
});

// The libraries' own stand-ins.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

afterAll(() => {
  closeDatabases();
  rmSync(deviceFolder, { recursive: true });
});
