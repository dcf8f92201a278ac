import './support/phone-globals';

import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { renderRouter } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { fill, findText, press } from './support/controls';
import { chooseDocument, documentCopies } from './support/native-document-picker';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

async function chooseLog(name: string, bytes: Uint8Array) {
  chooseDocument(name, bytes);
  await press('Project options');
  await press('Import weld log');
}

test('a phone imports a CSV, shares the log as a workbook, and reads that back', async () => {
  renderRouter('src/app');
  await press('Create project');
  await fill({ 'Project name': 'Unit 4' });
  await press('New inspector');
  await fill({ 'Inspector name': 'Dana Ortiz' });
  await press('Save');

  await chooseLog(
    'log.csv',
    Uint8Array.from('Weld No;Welder\n007;Muñoz\n', (letter) => letter.charCodeAt(0)),
  );
  await findText('Welder ID: Muñoz');
  await press('Import');
  await findText('1 weld added');
  expect(documentCopies()).toEqual([]);

  await press('Project options');
  await press('Export weld log');
  await findText('1 weld exported');
  const shared = fileURLToPath(jest.mocked(shareAsync).mock.calls[0][0]);
  expect(basename(shared)).toMatch(/^Unit-4_Weld-log_.*\.xlsx$/);

  await chooseLog('log.xlsx', readFileSync(shared));
  await findText(/^Nothing to import/);
});
