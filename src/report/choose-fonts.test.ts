import { readPdf } from '@tests/support/pdf/read-pdf';
import { anEntry, aSnapshot, aWeld, loadFont, reportOf } from '@tests/support/reports/report-job';

import { chooseFonts } from './choose-fonts';

const saying = (observation: string) =>
  aSnapshot({ welds: [aWeld('W-9', { entries: [anEntry({ observation })] })] });

test.each([
  ['1-1/4” at 37.5°, Muñoz, Жук, Nguyễn', ['regular', 'strong']],
  ['⌀ 6', ['regular', 'strong', 'symbols']],
  ['لحام', ['regular', 'strong', 'arabic']],
  ['용접', ['regular', 'strong', 'korean']],
  ['焊缝，溶接ビード。', ['regular', 'strong', 'chinese']],
])('%s loads %j', async (text, names) => {
  const load = jest.fn(loadFont);
  expect((await chooseFonts(saying(text), load)).unprintable).toEqual([]);
  expect(load.mock.calls.flat()).toEqual(names);
});

test('symbols, accents and PDF syntax print as typed', async () => {
  const { text } = readPdf(await reportOf(saying('⌀ 6″ ≤ 1¼ ≥ ✓ Mun\u0303oz\t(a\\b) <41>Tj')));
  expect(text).toContain('⌀ 6″ ≤ 1¼ ≥ ✓ Muñoz (a\\b) <41>Tj');
});

test('a character that cannot be printed is named with its record, and prints as its code', async () => {
  const snapshot = saying('ก 🔥 \u0007');
  expect((await chooseFonts(snapshot, loadFont)).unprintable).toEqual([
    { character: 'ก', code: 'U+0E01', record: 'Weld W-9' },
    { character: '🔥', code: 'U+1F525', record: 'Weld W-9' },
    { character: '\u0007', code: 'U+0007', record: 'Weld W-9' },
  ]);
  expect(readPdf(await reportOf(snapshot)).text).toContain('[U+0E01] [U+1F525] [U+0007]');
});

test('text inside a list, such as a welder’s ID, gets its font too', async () => {
  const weld = aWeld('W-9', { welders: [{ id: '王', pass: '' }], heatNumbers: ['ก'] });
  const { fonts, unprintable } = await chooseFonts(aSnapshot({ welds: [weld] }), loadFont);
  expect(fonts.fallbacks).toHaveLength(1);
  expect(unprintable).toEqual([{ character: 'ก', code: 'U+0E01', record: 'Weld W-9' }]);
});
