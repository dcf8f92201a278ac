import './support/phone-globals';

import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { openDatabase } from '@/platform/database';
import { fileStore } from '@/platform/files';

import { find, findText, layOut, press } from './support/controls';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

test('a marked photo crosses the web view whole on its way out, and a lost one is reported in the viewer', async () => {
  renderRouter('src/app');
  await press('Open sample project');
  await find('tab', 'Welds');
  const database = await openDatabase(() => undefined);
  const [[weldId, code, path, caption]] = await database.rows(
    `SELECT welds.id, code, path, caption FROM photos JOIN entries ON entries.id = entryId
      JOIN welds ON welds.id = weldId WHERE markup != '[]' LIMIT 1`,
  );
  act(() => router.push(`/welds/${weldId}`));
  await find('button', 'Add note');
  layOut();
  await press(`Photo 1, ${caption}`);
  await press('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), { timeout: 10_000 });

  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(basename(fileURLToPath(uri))).toBe(`EX-1042_${code}_Photo-1.jpg`);
  expect(options).toMatchObject({ mimeType: 'image/jpeg' });
  const [shared, stored] = [readFileSync(fileURLToPath(uri)), await fileStore.read(path)];
  expect(shared.subarray(0, stored.length).equals(stored)).toBe(true);
  expect(JSON.parse(String(shared.subarray(stored.length))).strokes).not.toHaveLength(0);

  await fileStore.remove(path);
  await press('Share');
  await findText(/missing or damaged/);
});
