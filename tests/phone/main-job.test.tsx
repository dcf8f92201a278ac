import './support/phone-globals';

import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { fireEvent, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { renderRouter } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { fill, find, findText, findValue, layOut, press } from './support/controls';
import { deviceFolder } from './support/device-folder';
import { chooseDocument, documentCopies } from './support/native-document-picker';
import { readPdf } from '../support/pdf/read-pdf';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

async function createProject() {
  await press('Create project');
  await fill({ 'Project name': 'Süd 3 Columns' });
  await press('New inspector');
  await fill({ 'Inspector name': 'Dana Ortiz', 'Certification number': 'CWI 21071234' });
  await press('Save');
}

async function importDrawing() {
  await press('Import drawing');
  await press('Photo library');
  await fill({ Title: 'Frame' });
  await press('Save');
}

async function importPdf() {
  chooseDocument('Élévation B.pdf', readFileSync('assets/sample/drawing-vector.pdf'));
  await press('Import drawing');
  await press('PDF file');
  await findText('Élévation B.pdf');
  // The title block's title takes the place of the file's name, a moment after the form opens.
  await findValue('PIPE RACK BENT PB-3');
  await fill({ Title: 'Élévation B' });
  await press('Save');
  await find('heading', 'S-301');
  await press('Back');
  expect(documentCopies()).toEqual([]);
}

async function pinWeld() {
  await find('heading', /Frame/);
  layOut();
  await press('Add weld');
  await press('Add weld here');
  await press('Save');
}

async function inspectWeld() {
  await press('Back');
  await press('Welds', 'tab');
  await press(/^Weld W-001, Pending/);
  await press('Add inspection');
  await press('Accept', 'radio');
  await fill({ Observation: 'Même cordon, ⌀ 8 mm' });
  await press('Take photo');
  await press('Save');
  await find('button', 'Add reinspection');
}

async function signAndGenerate() {
  await press('Back');
  await press('Report', 'tab');
  await press('Map pages with no welds', 'switch');
  await press('Sign this report', 'radio');
  const pad = await screen.findByTestId('signature-pad');
  for (let step = 0; step < 20; step++) {
    const [x, y] = [40 + 12 * step, 200 + 30 * Math.sin(step)];
    const touch = { locationX: x, locationY: y, pageX: x, pageY: y + 100, touches: [{}] };
    fireEvent(pad, step === 0 ? 'responderGrant' : 'responderMove', { nativeEvent: touch });
  }
  await press('Save');
  await findText(/Signed by Dana Ortiz/i);
  await press('Generate');
  await find('button', 'Share');
}

test('the main job runs from launch to a shared and printed report, with only a phone’s globals', async () => {
  expect([typeof Buffer, typeof WebAssembly, typeof crypto]).toEqual(Array(3).fill('undefined'));
  renderRouter('src/app');
  await createProject();
  await importPdf();
  await importDrawing();
  await pinWeld();
  await inspectWeld();
  expect(existsSync(join(deviceFolder, 'Library/records/records.sqlite'))).toBe(true);
  expect(readdirSync(join(deviceFolder, 'Documents/files/photos'))).toHaveLength(2);

  // Expo's decoder, which knows only UTF-8, is the one that the report's code first meets.
  expect(() => new TextDecoder('ascii')).toThrow();
  await signAndGenerate();
  // The system may purge the cache at any moment.
  rmSync(join(deviceFolder, 'Caches'), { recursive: true });
  mkdirSync(join(deviceFolder, 'Caches'));
  await press('Share');
  await press('Print');
  const [uri] = jest.mocked(shareAsync).mock.calls[0];
  expect(printAsync).toHaveBeenCalledWith({ uri });
  expect(basename(fileURLToPath(uri))).toMatch(/^Süd-3-Columns_.*\.pdf$/);

  const { text, pages } = readPdf(readFileSync(fileURLToPath(uri)));
  for (const words of ['Süd 3 Columns', 'Élévation B', 'W-001', 'Même cordon, ⌀ 8 mm']) {
    expect(text).toContain(words);
  }
  // A note on the sheet, which is text only if the page was embedded and not its picture.
  expect(text).toContain('TYP');
  const widths = pages.flatMap(({ pictures }) => pictures.map(({ widthPx }) => widthPx));
  expect(widths).toContain(2000);
  expect(widths.some((width) => width === 1600 || width === 640)).toBe(true);

  layOut();
  await findText(`Page 1 of ${pages.length}`);
});
