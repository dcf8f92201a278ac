import { isIntact, sealed } from './page-seal';

const bytesOf = (text: string) => new TextEncoder().encode(text);
const PAGE = '%PDF-1.7\nstream\n0 0 m 595 842 l S\nendstream\n%%EOF';
/** As version 0.1.0 sealed it. Users' devices and backups hold such pages. */
const STORED = bytesOf(`${PAGE}\n%Sum f55411dd`);

test('a page that the first release sealed is intact, and is sealed the same today', () => {
  expect(isIntact(STORED)).toBe(true);
  expect([...sealed(bytesOf(PAGE))]).toEqual([...STORED]);
});

test('a page with any one bit changed, or cut short anywhere, is not intact', () => {
  const changed = [...STORED].flatMap((byte, at) =>
    Array.from({ length: 8 }, (_, bit) => STORED.slice().fill(byte ^ (1 << bit), at, at + 1)),
  );
  const cut = Array.from(PAGE, (_, length) => STORED.subarray(0, length));
  expect([...changed, ...cut].filter(isIntact)).toEqual([]);
});
