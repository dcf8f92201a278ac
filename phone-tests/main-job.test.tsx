import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { renderRouter } from 'expo-router/testing-library';

import { fill, find, layOut, press } from './support/controls';
import { deviceFolder } from './support/device-folder';

async function createProject() {
  await press('Create project');
  await fill({ 'Project name': 'Bay 3 Columns' });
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
  await fill({ Observation: 'Même cordon, 8 mm' });
  await press('Take photo');
  await press('Save');
  await find('button', 'Add reinspection');
}

test('the main job runs on the phone’s platform files, from launch to an entry with a photo', async () => {
  renderRouter('src/app');
  await createProject();
  await importDrawing();
  await pinWeld();
  await inspectWeld();
  expect(existsSync(join(deviceFolder, 'Library/records/records.sqlite'))).toBe(true);
  expect(readdirSync(join(deviceFolder, 'Documents/files/photos'))).toHaveLength(2);
});
