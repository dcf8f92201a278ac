import { drawingNameIn, withSheet } from './drawing-numbers';

test.each([
  ['ISO-1 Rev 0', 'ISO-1', null],
  ['ISO-1 (rev. B)', 'ISO-1', null],
  ['ISO-1-REV2', 'ISO-1', null],
  ['ISO-1 Rev 0 / 2', 'ISO-1', '2'],
  ['S-200, Sht. 02 of 3, Rev A', 'S-200', '2'],
  ['6-REV-100', '6-REV-100', null],
  ['2-REV-10-A', '2-REV-10-A', null],
  ['Design review', 'Design review', null],
  ['Pump shed', 'Pump shed', null],
  ['TANK-1 R2', 'TANK-1 R2', null],
  ['1/2-P-100', '1/2-P-100', null],
  ['Sheet 7', 'Sheet 7', null],
])('“%s” is drawing %s, sheet %s', (text, number, sheet) => {
  expect(drawingNameIn(text)).toMatchObject({ number, sheet });
});

test.each(['2', '02', '2 of 3', '2/3', 'Sh. 2'])('a cell of “%s” is sheet 2', (cell) => {
  expect(withSheet('S-200', cell)).toBe('S-200 / 2');
});
