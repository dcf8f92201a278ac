import './support/phone-globals';

import { PDFDocument } from '@cantoo/pdf-lib';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { START_LIMIT_MS } from '@/platform/pdf-pages/dispatcher';

import { find, findText, press } from './support/controls';
import { chooseDocument } from './support/native-document-picker';
import { webView } from './support/native-web-view';

test('a web view that never starts, or gives no text, is reported, and the next import reads its title block', async () => {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([400, 300]);
  page.drawText('DWG NO: P-1201-03', { x: 250, y: 45, size: 10 });
  page.drawText('REV: C', { x: 250, y: 30, size: 10 });
  const bytes = await pdf.save();
  async function choosePdf() {
    chooseDocument('iso.pdf', bytes);
    await press('Import drawing');
    await press('PDF file');
  }
  renderRouter('src/app');
  await press('Open sample project');

  webView.fault = 'never starts';
  await choosePdf();
  await findText('Opening the file');
  await act(() => jest.advanceTimersByTimeAsync(START_LIMIT_MS));
  await findText(/Android System WebView/);

  webView.fault = 'gives no text';
  await choosePdf();
  await findText(/The title block could not be read.*TypeError/);
  await press('Back');

  webView.fault = null;
  await choosePdf();
  await find('button', 'Enlarge the title block');
  expect(screen.getByLabelText('Drawing number')).toHaveDisplayValue('P-1201-03');
  expect(screen.getByLabelText('Revision')).toHaveDisplayValue('C');
});
