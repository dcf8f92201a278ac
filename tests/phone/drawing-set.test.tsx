import './support/phone-globals';

import { renderRouter } from 'expo-router/testing-library';
import { zipSync } from 'fflate';

import { fill, find, findText, layOut, press } from './support/controls';
import { chooseDocuments, documentCopies } from './support/native-document-picker';
import { titledSheets } from '../support/pdf/titled-sheets';

test('a PDF and a zip that are picked together are reviewed, and come into the register', async () => {
  const [plan, stair] = [
    await titledSheets(['S-1', 'A', 'Plan']),
    await titledSheets(['S-2', 'B', 'Stair']),
  ];
  renderRouter('src/app');
  await press('Create project');
  await fill({ 'Project name': 'Pipe rack' });
  await press('New inspector');
  await fill({ 'Inspector name': 'Dana Ortiz' });
  await press('Save');
  chooseDocuments([
    { name: 'Plan.pdf', bytes: plan },
    { name: 'Süd.zip', bytes: zipSync({ 'Süd/Stair.pdf': stair, 'Süd/model.dwg': stair }) },
  ]);
  await press('Import drawing');
  await press('PDF file');
  await findText('2 new drawings · 1 left out');
  layOut();
  await findText('model.dwg could not be imported.');
  expect(documentCopies()).toEqual([]);

  await press('Save');
  await find('button', /S-1.*Rev A.*0 welds/);
  await find('button', /S-2.*Rev B.*0 welds/);
});
