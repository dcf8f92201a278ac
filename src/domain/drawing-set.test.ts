import { detailsOfSet, type TypedDetails } from './drawing-set';

const details = (pages: number[], typed: TypedDetails) =>
  detailsOfSet(pages, typed, (page) => `Page ${page}`);

test.each([
  ['S-101', 'S-102', 'S-104'],
  ['ISO-24-009A', 'ISO-24-010A', 'ISO-24-012A'],
  ['99', '100', '102'],
  ['GA', '', ''],
])('%s on page 2 gives %s on page 3 and %s on page 5, and nothing before it', (number, ...rest) => {
  const numbers = details([1, 2, 3, 5], { 2: { number } }).map((page) => page.number);
  expect(numbers).toEqual(['', number, ...rest]);
});

test('a later typed or cleared field takes over from there, and a blank title falls back', () => {
  const typed = {
    1: { title: ' ', number: 'S-1', revision: 'A' },
    3: { title: 'Gable', number: 'D-7', revision: '' },
  };
  expect(details([1, 2, 3, 4], typed).map(Object.values)).toEqual([
    [1, 'Page 1', 'S-1', 'A'],
    [2, 'Page 2', 'S-2', 'A'],
    [3, 'Gable', 'D-7', ''],
    [4, 'Page 4', 'D-8', ''],
  ]);
});
