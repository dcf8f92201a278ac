import './support/phone-globals';

import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { getDocumentAsync } from 'expo-document-picker';
import { renderRouter } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { fill, findText, press } from './support/controls';
import { deviceFolder } from './support/device-folder';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const copy = join(deviceFolder, 'Caches/picked');

async function chooseLog(name: string, content: string, encoding: 'latin1' | 'base64') {
  mkdirSync(dirname(copy), { recursive: true });
  writeFileSync(copy, content, encoding);
  const asset = { name, uri: pathToFileURL(copy).href, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await press('Import weld log');
}

test('a phone imports a CSV, shares the log as a workbook, and reads that back', async () => {
  renderRouter('src/app');
  await press('Create project');
  await fill({ 'Project name': 'Unit 4' });
  await press('New inspector');
  await fill({ 'Inspector name': 'Dana Ortiz' });
  await press('Save');

  await press('Project options');
  await chooseLog('log.csv', 'Weld No;Welder\n007;Muñoz\n', 'latin1');
  await findText('Welder ID: Muñoz');
  await press('Import');
  await findText('1 weld added');
  expect(existsSync(copy)).toBe(false);

  await press('Export weld log');
  await findText('1 weld exported');
  const shared = fileURLToPath(jest.mocked(shareAsync).mock.calls[0][0]);
  expect(basename(shared)).toMatch(/^Unit-4_Weld-log_.*\.xlsx$/);

  await chooseLog('log.xlsx', readFileSync(shared, 'base64'), 'base64');
  await findText(/^Nothing to import/);
});
