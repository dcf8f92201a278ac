import './support/phone-globals';

import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { addDrawings } from '@/data/commands/drawings/drawings';
import { createProject } from '@/data/commands/projects/projects';
import { stageFile } from '@/data/files/staged-files';
import { launched } from '@/features/shell/use-launch';

import { find, findText, press } from './support/controls';
import { webView } from './support/native-web-view';
import { projectValues } from '../support/records/project-values';

test('pieces that share a sheet are told apart in the register and by Find welds', async () => {
  webView.dots = [{ x: 0.5, y: 0.5, code: null, isDoubtful: false }];
  renderRouter('src/app');
  await find('button', 'Create project');
  await act(async () => {
    const { store } = await launched()!;
    const imagePath = await stageFile(store, 'drawings', 'png', Uint8Array.of(1));
    const files = { imagePath, thumbnailPath: imagePath, pdfPath: null, sourcePage: null };
    const sheet = { ...files, widthPx: 4, heightPx: 3, sourceType: 'image' } as const;
    const pieces = ['S-1', 'S-1 (B2)'].map((number) => ({
      sheet,
      input: { number, title: 'Beam', revision: 'A' },
    }));
    await addDrawings(store, await createProject(store, projectValues({ name: 'Rack' })), pieces);
  });
  await press(/^Rack/);
  await press(/^Find welds/);
  await press('Save');
  await findText('Find welds · 2 of 2');
  await press('Save');
  await findText('2 welds added');
  await press('Done');
  await find('button', 'Options for Beam');
  expect(await find('button', 'Options for Beam, S-1 (B2)')).toBeOnTheScreen();
});
