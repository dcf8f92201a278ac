import './support/phone-globals';

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';

import { fill, find, findText, layOut, press, tap } from './support/controls';
import { chooseDocument, documentCopies } from './support/native-document-picker';
import { pickedFolder } from './support/native-folder-picker';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Timers are fake, so this is a number of tries. */
const LONG = { timeout: 300_000, interval: 100 };
const afterJob = (text: string | RegExp) => screen.findByText(text, {}, LONG);

const holdsDrawing = (zip: Uint8Array) =>
  Object.keys(unzipSync(zip)).some((name) => name.startsWith('files/drawings/'));

async function choose(option: string) {
  await press('Project options');
  await press(option);
}

async function setClient(client: string) {
  await choose('Edit project');
  await fill({ Client: client });
  await press('Save');
}

async function shareChanges(answer: string) {
  let bytes = new Uint8Array();
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    bytes = new Uint8Array(readFileSync(fileURLToPath(uri)));
  });
  await choose('Send changes');
  await press('Share');
  await afterJob('Were the changes sent?');
  await press(answer);
  return bytes;
}

test('changes are shared, previewed and merged, with only a phone’s globals', async () => {
  const errors = jest.spyOn(console, 'error');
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

  await choose('Back up without photos');
  await press('Save to folder');
  await afterJob('This is no full backup');
  await press('Close');
  const [morning] = readdirSync(pickedFolder.path);

  await setClient('Acme');
  expect(holdsDrawing(await shareChanges('Not sent'))).toBe(true);
  expect(holdsDrawing(await shareChanges('Yes, they were sent'))).toBe(true);
  const changes = await shareChanges('Yes, they were sent');
  expect(holdsDrawing(changes)).toBe(false);
  await findText(/^Not backed up yet/);

  // Back at the morning's records, this device is another one.
  await press('Back');
  chooseDocument(morning, readFileSync(join(pickedFolder.path, morning)));
  await press('Restore backup');
  tap(await afterJob('Replace'));
  await waitFor(() => expect(documentCopies()).toEqual([]), LONG);
  await setClient('Acme Steel');

  chooseDocument('Half.zip', changes.subarray(0, changes.length >> 1));
  await choose('Merge a file');
  await afterJob(/^“Half.zip” .*Nothing was changed/);
  await press('Close');

  chooseDocument('Changes.zip', changes);
  await choose('Merge a file');
  await afterJob('Before you merge');
  layOut();
  expect(await find('radio', 'This device: Acme Steel')).toBeChecked();
  await press('The other device: Acme', 'radio');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Merge' })).toBeEnabled(), LONG);
  await press('Merge');
  await afterJob(/^Merged\./);
  await findText('Acme');
  expect(documentCopies()).toEqual([]);
  expect(errors).not.toHaveBeenCalled();
});
