import './support/phone-globals';

import { renderRouter } from 'expo-router/testing-library';

import { fill, find, findText, press } from './support/controls';

test('a request is made, and a technician’s reject goes in', async () => {
  const errors = jest.spyOn(console, 'error');
  renderRouter('src/app');
  await press('Open sample project');
  await press('Project options');
  await press('Required stages');
  await press('RT', 'checkbox');
  await press('Save');
  await press(/^Change \d+ status/);
  await press('Project options');
  await press('NDE requests');
  await press('New request');
  await press('All welds', 'checkbox');
  await press(/^W-001/, 'checkbox');
  await press('Save');
  await press('Enter results');
  await fill({ 'Report number': 'RT-014', Technician: 'Mei Reyes' });
  await press('Reject', 'radio');
  await press('Porosity', 'checkbox');
  await press('Save');
  await find('button', /^Weld W-001.*, Reject$/);
  await findText('Nothing awaited');
  expect(errors).not.toHaveBeenCalled();
});
