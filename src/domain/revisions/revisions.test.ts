import { proposedRevision, wrongSheetWarning } from './revisions';

const drawing = { number: 'P-1201-03', revision: 'A' };

test.each([
  [{ number: 'P-1201-03', revision: 'D' }, 'D'],
  [{ number: 'P-1201-03', revision: 'A' }, 'B'],
  [{}, 'B'],
])('a new sheet that prints %j is offered as revision %s', (printed, revision) => {
  expect(proposedRevision(printed, drawing, [])).toBe(revision);
});

test('another drawing’s sheet, or the present one again, is warned of', () => {
  expect(wrongSheetWarning({ number: 'P-1201-04', revision: 'B' }, drawing, [])).toContain(
    'reads P-1201-04, not P-1201-03',
  );
  expect(wrongSheetWarning({ number: 'P-1201-03', revision: 'A' }, drawing, [])).toContain(
    'Rev A, which this drawing has already',
  );
});

test('a longer way to write the number, or no number on either side, is no reason to doubt', () => {
  expect(wrongSheetWarning({ number: '6"-p-1201-03', revision: 'B' }, drawing, [])).toBeNull();
  expect(wrongSheetWarning({}, drawing, [])).toBeNull();
  expect(wrongSheetWarning({ number: 'S-1' }, { number: null, revision: null }, [])).toBeNull();
});
