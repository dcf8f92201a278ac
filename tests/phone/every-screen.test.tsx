import './support/phone-globals';

import { readdirSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { openDatabase } from '@/platform/database';

import { find, layOut, press } from './support/controls';

const ROUTES = readdirSync('src/app', { recursive: true })
  .map((path) => String(path).replaceAll('\\', '/'))
  .filter((path) => path.endsWith('.tsx') && !/^[_+]/.test(path))
  .map((path) => `/${path.replace(/(\/?index)?\.tsx$/, '')}`);

const TABLES = {
  projectId: 'projects',
  drawingId: 'drawings',
  weldId: 'welds',
  noticeId: 'notices',
  inspectorId: 'inspectors',
  statusId: 'status_labels',
  dispositionId: 'dispositions',
};

async function settle() {
  for (let round = 0; round < 3; round++) {
    await act(() => jest.advanceTimersByTimeAsync(200));
    layOut();
  }
}

test('every route opens on the sample project, and React reports no error', async () => {
  const errors = jest.spyOn(console, 'error');
  renderRouter('src/app');
  await press('Open sample project');
  await find('tab', 'Welds');

  const database = await openDatabase(() => undefined);
  const ids = {};
  for (const [name, table] of Object.entries(TABLES)) {
    [[ids[name]]] = await database.rows(`SELECT id FROM ${table} LIMIT 1`);
  }
  for (const route of ROUTES) {
    // A parameter with no record gives the screen's "not here" state.
    act(() => router.replace(route.replace(/\[(\w+)\]/g, (_, name) => ids[name] ?? 'none')));
    await settle();
    expect([route, ...errors.mock.calls.map(String)]).toEqual([route]);
    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  }
});
