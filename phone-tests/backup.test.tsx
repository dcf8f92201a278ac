import './support/phone-globals';

import { copyFileSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { renderRouter } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';

import { EXPORT_RECORDS } from '@/features/shell/launch-trouble';

import { find, press } from './support/controls';
import { deviceFolder } from './support/device-folder';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const lastShared = () => fileURLToPath(jest.mocked(shareAsync).mock.lastCall[0]);
const photoCount = () => readdirSync(join(deviceFolder, 'Documents/files/photos')).length;

test('a project is backed up and restored, and the database exported, with only a phone’s globals', async () => {
  renderRouter('src/app');
  await press('Open sample project');
  await press('Back up project');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), { timeout: 300_000, interval: 100 });
  const photos = photoCount();

  const copy = join(deviceFolder, 'Caches/picked.zip');
  copyFileSync(lastShared(), copy);
  const asset = { name: 'job.zip', uri: pathToFileURL(copy).href, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await press('Back');
  await press('Restore backup');
  await press('Keep both');
  await find('heading', /\(restored\)/);
  expect([photoCount(), existsSync(copy)]).toEqual([2 * photos, false]);

  await EXPORT_RECORDS.take();
  const exported = unzipSync(new Uint8Array(readFileSync(lastShared())))['records.sqlite'];
  expect(readFileSync(join(deviceFolder, 'Library/records/records.sqlite')).equals(exported)).toBe(
    true,
  );
});
