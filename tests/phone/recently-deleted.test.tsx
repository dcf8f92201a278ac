import './support/phone-globals';

import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { openDatabase } from '@/platform/database';

import { find, findText, press } from './support/controls';

test('a deleted weld comes back by Undo, and from Recently deleted', async () => {
  renderRouter('src/app');
  await press('Open sample project');
  await press('Welds', 'tab');
  const database = await openDatabase(() => undefined);
  const weldRows = () => database.rows(`SELECT id FROM welds WHERE code = 'W-001'`);
  const [[id]] = await weldRows();
  async function deleteWeld() {
    act(() => router.push(`/welds/${id}`));
    await press('Delete weld');
    await press('Delete');
    await findText('Weld W-001 deleted.');
    expect(await weldRows()).toHaveLength(0);
  }

  await deleteWeld();
  await press('Undo');
  await act(() => jest.advanceTimersByTimeAsync(600));
  await deleteWeld();
  await press('Project options');
  await press('Recently deleted');
  await press('Restore Weld W-001');
  await find('heading', 'Nothing here');
  expect(await weldRows()).toHaveLength(1);
});
