import { corrected, worksheetXml, struck, xlsxOf } from '../../support/weld-log/xlsx-xml';
import { answer, button, press, text } from '../support/controls';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';
import { answerLogQuestion, chooseLog, csvFile, finishImport } from '../support/weld-log';

test.beforeEach(({ page }) => createProject(page));

test('what a workbook strikes out or hides is named, and imported only if chosen', async ({
  page,
}) => {
  const rows = [
    ['Weld No', 'Welder', 'VT Result'],
    ['W1', 'K1', 'ACC'].map(struck),
    ['W2', 'K2', corrected('ACC', 'REJ')],
    ['W3', 'K3', 'REJ'],
    ['W4', 'K4', '<c><f>C4</f></c>'],
  ];
  const buffer = Buffer.from(xlsxOf(worksheetXml(rows, { rows: [4], column: 2 })));
  await chooseLog(page, { name: 'log.xlsx', mimeType: 'application/zip', buffer });
  await expect(text(page, 'What is struck out is not imported: row 2, C3.')).toBeVisible();
  await expect(text(page, 'Formulas with no saved value are not imported: C5.')).toBeVisible();
  await answerLogQuestion(page, /REJ/, 'Reject');
  await expect(text(page, '1 question to answer first')).toBeVisible();
  await answerLogQuestion(page, /1 row is hidden/, 'Include');
  await press(page, 'Columns');
  await press(page, 'Welder (hidden): Not imported');
  await answer(page, 'Welder ID');
  await finishImport(page);

  await expect(button(page, /^Weld W\d/)).toHaveCount(3);
  await expect(button(page, 'Weld W2, Rejected')).toContainText('K2');
  await expect(button(page, 'Weld W3, Rejected')).toBeVisible();
  await expect(button(page, 'Weld W4, Pending')).toBeVisible();
});

test('rows that differ in an unread column are one weld only if the user says so', async ({
  page,
}) => {
  const lines = ['Unit,Weld No,VT Result', 'Süd,1,REJ', 'Nord,1,ACC'];
  await chooseLog(page, { ...csvFile([]), buffer: Buffer.from(lines.join('\r\n'), 'latin1') });
  await expect(text(page, 'Weld 1 has Unit “Süd” in row 2, and “Nord” in row 3.')).toBeVisible();
  await answerLogQuestion(page, /REJ/, 'Reject');
  await expect(text(page, '1 question to answer first')).toBeVisible();
  await answerLogQuestion(page, /repeats a weld ID/, 'A weld for each Unit');
  await answerLogQuestion(page, /different welds/, 'Different welds');
  await answerLogQuestion(page, /ACC/, 'Accept');
  await finishImport(page);

  await expect(button(page, 'Weld 1, Rejected')).toContainText('Süd');
  await expect(button(page, 'Weld 1, Accepted')).toContainText('Nord');
});

test('a CSV whose alphabet was guessed shows its letters, and is read again in the one that is chosen', async ({
  page,
}) => {
  const buffer = Buffer.from('Weld No,Welder\nW1,\xa3ukasz\nW2,Dvo\xf8\xe1k', 'latin1');
  await chooseLog(page, { name: 'log.csv', mimeType: 'text/csv', buffer });
  await press(page, 'The letters are wrong');
  await answer(page, 'Łukasz, Dvořák (Central European)');
  await expect(text(page, /Check these letters: Łukasz, Dvořák$/)).toBeVisible();
  await finishImport(page);
  await expect(button(page, /^Weld W\d/)).toContainText(['Łukasz', 'Dvořák']);
});
