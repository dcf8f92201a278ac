// Replaces native code, and nothing above it, for every phone test.
import { rmSync } from 'node:fs';

import { NativeModules } from 'react-native';

import { deviceFolder } from './device-folder';
import { closeDatabases, nativeSqlite } from './native-sqlite';

Object.assign(globalThis, { __OPSQLiteProxy: nativeSqlite });
NativeModules.OPSQLite = { getConstants: () => ({}) };

jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () => ({
  __esModule: true,
  default: require('./native-file-system').nativeFileSystem,
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// The libraries' own stand-ins.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

afterAll(() => {
  closeDatabases();
  rmSync(deviceFolder, { recursive: true });
});
