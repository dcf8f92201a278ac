// The folder that expo-file-system's picker gives: on iOS a path, on Android a provider's `content:` tree.
import fs from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { deviceFolder } from './device-folder';

const IS_IOS = process.env.EXPO_OS === 'ios';
const TREE = 'content://com.android.externalstorage.documents/tree/1A2B-3C4D%3ABackups';

export const pickedFolder = {
  path: join(deviceFolder, 'USB drive'),
  /** `no append` is an Android provider that opens `wa` as `w`. */
  fault: null as 'cancelled' | 'read-only' | 'full' | 'no append' | null,
};

const refusal = (code: string, message: string) => Object.assign(new Error(message), { code });

export async function pickDirectoryAsync() {
  if (pickedFolder.fault === 'cancelled') {
    throw IS_IOS
      ? refusal('ERR_FILE_PICKING_CANCELLED', 'File picking was cancelled by the user')
      : refusal('ERR_PICKER_CANCELLED', 'The file picker was cancelled by the user');
  }
  fs.mkdirSync(pickedFolder.path, { recursive: true });
  return { uri: `${IS_IOS ? pathToFileURL(pickedFolder.path).href : TREE}/` };
}

/** A provider knows a file only by the address that it gave out, not by a name joined to the tree's. */
export function pathInTree(uri: string) {
  const [, name] = uri.split(`${TREE}/document/1A2B-3C4D%3ABackups%2F`);
  return name && join(pickedFolder.path, decodeURIComponent(name));
}

export function createInPickedFolder(name: string) {
  let path = join(pickedFolder.path, name);
  if (IS_IOS) {
    if (fs.existsSync(path)) throw refusal('ERR_FILE_ALREADY_EXISTS', 'File already exists');
    // The library ignores whether the system could create it.
    if (pickedFolder.fault !== 'read-only') fs.writeFileSync(path, '');
    return { uri: pathToFileURL(path).href };
  }
  if (pickedFolder.fault === 'read-only')
    throw refusal('ERR_UNABLE_TO_CREATE', 'file could not be created');
  for (let count = 1; fs.existsSync(path); count++)
    path = join(pickedFolder.path, name.replace(/\.\w+$/, ` (${count})$&`));
  fs.writeFileSync(path, '');
  return { uri: `${TREE}/document/${encodeURIComponent(`1A2B-3C4D:Backups/${basename(path)}`)}` };
}

export function requireRoomAt(path: string) {
  if (pickedFolder.fault !== 'full' || !path.startsWith(pickedFolder.path)) return;
  throw new Error(
    IS_IOS
      ? 'The file couldn’t be saved because there isn’t enough space.'
      : 'java.io.IOException: write failed: ENOSPC (No space left on device)',
  );
}
