import './support/phone-globals';

import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';

import { EXPORT_RECORDS } from '@/features/shell/launch-problems';

import { fill, find, findText, press, tap } from './support/controls';
import { deviceFolder } from './support/device-folder';
import { chooseDocument, documentCopies } from './support/native-document-picker';
import { pickedFolder } from './support/native-folder-picker';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

/** Timers are fake, so this is a number of tries. */
const LONG = { timeout: 300_000, interval: 100 };

const lastShared = () => fileURLToPath(jest.mocked(shareAsync).mock.lastCall[0]);
const fileCount = () => readdirSync(join(deviceFolder, 'Documents/files/drawings')).length;

test('a project is backed up and restored, and the database exported, with only a phone’s globals', async () => {
  renderRouter('src/app');
  await press('Create project');
  await fill({ 'Project name': 'Süd 3 Columns' });
  await press('New inspector');
  await fill({ 'Inspector name': 'Dana Ortiz', 'Certification number': 'CWI 21071234' });
  await press('Save');
  await press('Import drawing');
  await press('Photo library');
  await fill({ Title: 'Frame' });
  await press('Save');
  await find('heading', /Frame/);
  await press('Back');
  async function backUpBy(way: string) {
    await press('Back up project');
    await press(way);
  }
  async function shareAndAnswer(answer: string) {
    await backUpBy('Share');
    await screen.findByText('Was the backup saved?', {}, LONG);
    expect(existsSync(lastShared())).toBe(true);
    await press(answer);
    await waitFor(() => expect(existsSync(lastShared())).toBe(false), LONG);
  }
  await shareAndAnswer('Not saved');
  pickedFolder.fault = 'full';
  await backUpBy('Save to folder');
  await screen.findByText(/^That folder has no room/, {}, LONG);
  await press('Close');
  await findText(/^Not backed up yet/);

  await shareAndAnswer('Yes, it was saved');
  await findText(/^Backed up /);
  pickedFolder.fault = null;
  await backUpBy('Save to folder');
  await screen.findByText('Backup saved to the folder.', {}, LONG);
  const files = fileCount();

  const [saved] = readdirSync(pickedFolder.path);
  chooseDocument(saved, readFileSync(join(pickedFolder.path, saved)));
  await press('Back');
  await press('Restore backup');
  tap(await screen.findByText('Keep both', {}, LONG));
  await waitFor(() => expect(documentCopies()).toEqual([]), LONG);
  expect(fileCount()).toBe(2 * files);
  await find('heading', /\(restored\)/);

  void EXPORT_RECORDS.run();
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(3), LONG);
  const exported = unzipSync(new Uint8Array(readFileSync(lastShared())))['records.sqlite'];
  expect(readFileSync(join(deviceFolder, 'Library/records/records.sqlite')).equals(exported)).toBe(
    true,
  );
});
