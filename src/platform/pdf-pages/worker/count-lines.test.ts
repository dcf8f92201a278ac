import { countLines } from './count-lines';

test.each([
  ['0 0 m 1 1 l\r\n2 2 l S', 2],
  ['0 0 9 9 re f 1 2 3 4 5 6 c', 2],
  ['BT(small)Tj[(a)]TJ<41>Tj ET /Part Do', 4],
  ['q 1 0 0 1 0 0 cm /l gs /Score cs Q', 0],
])('%j draws %i things', (content, count) => {
  expect(countLines(Buffer.from(content))).toBe(count);
});
