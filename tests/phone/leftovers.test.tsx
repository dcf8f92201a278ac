import fs from 'node:fs';
import { dirname, join } from 'node:path';

import { Directory } from 'expo-file-system';

import { clearLeftovers } from '@/platform/leftovers';

import { deviceFolder } from './support/device-folder';

const LEFT = [
  'Caches/DocumentPicker/a.pdf',
  'Caches/ImagePicker/a.jpeg',
  'Documents/files/outgoing/a.zip',
];
const KEPT = ['Caches/font.ttf', 'Documents/files/photos/a.jpg'];

const remaining = () =>
  [...LEFT, ...KEPT].filter((path) => fs.existsSync(join(deviceFolder, path)));

beforeEach(() => {
  for (const path of [...LEFT, ...KEPT].map((each) => join(deviceFolder, each))) {
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, '');
  }
});

test('launch removes the copies that pickers left in the cache, a backup that was being shared, and nothing else', async () => {
  await clearLeftovers();
  expect(remaining()).toEqual(KEPT);
});

test('a folder that cannot be removed stops nothing', async () => {
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Missing WRITE permission');
  });
  await clearLeftovers();
  expect(remaining()).toEqual([LEFT[0], ...KEPT]);
});
