import fs from 'node:fs';
import { dirname, join } from 'node:path';

import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { clearLeftovers } from '@/platform/leftovers';

import { deviceFolder } from './support/device-folder';
import { nativePicker } from './support/native-pictures';

afterEach(() => jest.restoreAllMocks());

test('launch removes the copies that pickers left in the cache, and nothing else', async () => {
  const paths = ['Caches/DocumentPicker/a.pdf', 'Caches/font.ttf', 'Documents/files/photos/a.jpg'];
  for (const path of paths.map((each) => join(deviceFolder, each))) {
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, '');
  }
  const clean = jest.spyOn(nativePicker, 'clean');
  await clearLeftovers();
  expect(paths.filter((path) => fs.existsSync(join(deviceFolder, path)))).toEqual(paths.slice(1));
  expect(clean).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

if (Platform.OS === 'android') {
  test("the camera's folder is found under a second user, and a refusal stops nothing", async () => {
    const cache = new Directory('file:///data/user/10/app.weld/cache/');
    const removed: string[] = [];
    jest.spyOn(Paths, 'cache', 'get').mockReturnValue(cache);
    const native = Object.getPrototypeOf(Object.getPrototypeOf(Directory.prototype));
    jest.spyOn(native, 'exists', 'get').mockReturnValue(true);
    jest.spyOn(native, 'delete').mockImplementation(function (this: Directory) {
      removed.push(this.uri);
      throw new Error('Missing WRITE permission');
    });
    await clearLeftovers();
    expect(removed.filter((uri) => uri.includes('/storage/'))).toEqual([
      'file:///storage/emulated/10/Android/data/app.weld/files/Pictures',
      'file:///storage/emulated/10/Android/data/app.weld/cache/temp',
    ]);
  });
}
