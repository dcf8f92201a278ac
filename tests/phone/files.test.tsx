import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { fileStore } from '@/platform/files';

import { deviceFolder } from './support/device-folder';

const namesIn = (folder: string) => readdirSync(join(deviceFolder, 'Documents/files', folder));

test('a file exists only once it is committed, and reads back whole or in part', async () => {
  const writer = await fileStore.create('photos/a.jpg');
  await writer.write(Uint8Array.of(1, 2, 3));
  await writer.write(Uint8Array.of(9, 4, 5).subarray(1));
  expect(await fileStore.size('photos/a.jpg')).toBeNull();

  await writer.commit();
  expect(namesIn('photos')).toEqual(['a.jpg']);
  expect([...(await fileStore.read('photos/a.jpg'))]).toEqual([1, 2, 3, 4, 5]);
  expect([...(await (await fileStore.open('photos/a.jpg'))!.readRange(3, 99))]).toEqual([4, 5]);
});

test('an abandoned write leaves nothing, and removing a missing file is no error', async () => {
  const writer = await fileStore.create('reports/a.pdf');
  await writer.write(Uint8Array.of(1));
  await writer.abandon();
  await fileStore.remove('reports/a.pdf');
  expect(namesIn('reports')).toEqual([]);
  await expect(fileStore.link('reports/a.pdf')).rejects.toThrow('missing');
});
