import './support/phone-globals';

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';

import { EXPORT_RECORDS } from '@/features/shell/launch-trouble';

import { fill, find, press } from './support/controls';
import { deviceFolder } from './support/device-folder';
import { chooseDocument, documentCopies } from './support/native-document-picker';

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
  await press('Back up project');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), LONG);
  const files = fileCount();

  chooseDocument('job.zip', readFileSync(lastShared()));
  await press('Back');
  await press('Restore backup');
  // The question has a window of its own, but here it seems to lie behind the progress panel.
  const anywhere = { includeHiddenElements: true };
  fireEvent.press(await screen.findByText('Keep both', anywhere, LONG));
  await waitFor(() => expect(documentCopies()).toEqual([]), LONG);
  expect(fileCount()).toBe(2 * files);
  await find('heading', /\(restored\)/);

  void EXPORT_RECORDS.take();
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2), LONG);
  const exported = unzipSync(new Uint8Array(readFileSync(lastShared())))['records.sqlite'];
  expect(readFileSync(join(deviceFolder, 'Library/records/records.sqlite')).equals(exported)).toBe(
    true,
  );
});
