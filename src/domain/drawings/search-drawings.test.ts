import { searchDrawings } from './search-drawings';

const REGISTER = [
  { number: 'S-101', title: 'Column splices' },
  { number: 'S-10', title: 'Général notes' },
  { number: '6"-P-1001 / 2', title: 'Feed line, sheet 2' },
  { number: null, title: 'Splices at the stair' },
];

test.each([
  ['', [0, 1, 2, 3]],
  ['s10', [1, 0]],
  [' s – 101 ', [0]],
  ['splices column', [0]],
  ['general', [1]],
  ['6”-p-1001', [2]],
  ['stair', [3]],
  ['%', []],
])('"%s" finds %j', (typed, places) => {
  expect(searchDrawings(REGISTER, typed)).toEqual(places.map((at) => REGISTER[at]));
});
