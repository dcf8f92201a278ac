import fs from 'node:fs';
import { join } from 'node:path';

import { Platform } from 'react-native';

import { isOutOfSpace } from '@/lib/failures';
import { writeWhole } from '@/lib/write-whole';
import { pickFolder } from '@/platform/sharing/phone-folder';

import { pickedFolder } from './support/native-folder-picker';

const PIECES = [1, 2, 3].map((byte) => new Uint8Array(3e6).fill(byte));

async function save() {
  const folder = await pickFolder();
  await writeWhole(folder!.create('Süd 3.zip', 'application/zip'), async (write) => {
    for (const piece of PIECES) await write(piece);
  });
}

afterEach(() => {
  pickedFolder.fault = null;
  fs.rmSync(pickedFolder.path, { recursive: true, force: true });
});

test('a file arrives whole, and a second of its name overwrites nothing', async () => {
  await save();
  await save();
  const names = fs.readdirSync(pickedFolder.path).sort();
  expect(names).toEqual(['Süd 3 (1).zip', 'Süd 3.zip']);
  for (const name of names)
    expect(fs.readFileSync(join(pickedFolder.path, name)).equals(Buffer.concat(PIECES))).toBe(true);
});

test('backing out of the picker is no error', async () => {
  pickedFolder.fault = 'cancelled';
  expect(await pickFolder()).toBeNull();
});

test.each([
  'full',
  'read-only',
  ...(Platform.OS === 'android' ? ['no append' as const] : []),
] as const)(
  'a folder that cannot take the file (%s) says so, and keeps no part of it',
  async (fault) => {
    pickedFolder.fault = fault;
    expect(await save().catch(isOutOfSpace)).toBe(fault === 'full');
    expect(fs.readdirSync(pickedFolder.path)).toEqual([]);
  },
);
