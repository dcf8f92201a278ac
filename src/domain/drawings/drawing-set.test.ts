import { awaitedDrawings, detailsOfSet, type TypedDetails } from './drawing-set';

const details = (pages: number[], typed: TypedDetails, known = {}) =>
  detailsOfSet(pages, typed, { suggestedTitle: (page) => `Page ${page}`, ...known });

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

test('a page’s own title block beats what is counted on, and gives way to what is typed for it', () => {
  const printed = { 1: { number: 'X-1' }, 2: { title: 'Roof', number: 'S-9', revision: 'C' } };
  const typed = { 1: { number: 'S-1', revision: 'A' } };
  expect(details([1, 2, 3], typed, { printed }).map(Object.values)).toEqual([
    [1, 'Page 1', 'S-1', 'A'],
    [2, 'Roof', 'S-9', 'C'],
    [3, 'Page 3', 'S-3', 'A'],
  ]);
});

test('a number of the weld log goes on down the log’s drawings, and no further', () => {
  const logged = ['P-10-1', 'P-9-2', 'p-9-2', 'P-9-1'].map((number) => ({ number, weldCount: 2 }));
  const awaited = awaitedDrawings(logged);
  expect(awaited.map(({ weldCount }) => weldCount)).toEqual([2, 4, 2]);
  const pages = details([1, 2, 3, 4], { 1: { number: 'P-9-1' } }, { awaited });
  expect(pages.map(({ number }) => number)).toEqual(['P-9-1', 'P-9-2', 'P-10-1', '']);
});
