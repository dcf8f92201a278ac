import './support/phone-globals';

import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { find, press } from './support/controls';
import { chooseDocument, documentCopies } from './support/native-document-picker';
import { labReport } from '../support/pdf/lab-report';
import { readPdf } from '../support/pdf/read-pdf';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

test('a picked PDF and a picture from the camera end a package that is shared', async () => {
  renderRouter('src/app');
  await press('Open sample project');
  await press('Project options');
  await press('Attachments');
  chooseDocument('Prüfbericht 14.pdf', await labReport('RT-14'));
  await press('Attach file');
  await press('PDF file');
  await find('button', 'Prüfbericht 14');
  expect(documentCopies()).toEqual([]);
  await press('Attach file');
  await press('Camera');
  await find('button', /^Picture of /);

  await press('Back');
  await press('Report', 'tab');
  await press('Turnover package');
  await find('button', 'Weld log');
  await press('Generate');
  await press('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const { pages } = readPdf(readFileSync(fileURLToPath(jest.mocked(shareAsync).mock.calls[0][0])));
  expect(pages.at(-2).pictures).toHaveLength(1);
  expect(pages.at(-1).text).toMatch(/report RT-14.*Prüfbericht 14.*SAMPLE/s);
});
