import fc from 'fast-check';

import { layoutFaults, readPdf } from '@tests/support/pdf/read-pdf';
import { loadFont } from '@tests/support/reports/report-fonts';
import { aDrawing, anEntry, aSnapshot, aWeld, reportOf } from '@tests/support/reports/report-job';

import { breakLines, widthOf } from './layout/lines';
import { isRightToLeft, visualRuns } from './pdf/bidi';
import { PdfFile } from './pdf/pdf-file';

const PHRASES = [
  'Ελέγχθηκε η συγκόλληση',
  'Шов без дефектов',
  'Mối hàn đạt yêu cầu',
  '焊缝表面无裂纹，銲縫檢驗',
  '溶接ビードの外観は良好です',
  '용접부 외관 검사',
  'إعادة الفحص بعد الإصلاح',
  'בדיקת ריתוך',
];

let style;
beforeAll(async () => {
  const names = ['regular', 'strong', 'arabic', 'symbols', 'chinese', 'korean'] as const;
  const [regular, strong, ...fallbacks] = await Promise.all(names.map(loadFont));
  const { typeface } = new PdfFile({} as never, { regular, strong, fallbacks }, async () => {});
  style = { fontFace: typeface.regular, size: 10, leading: 12, color: '#000000' };
});

test('each script can be found in the report as it was typed, composed or not', async () => {
  const codes = ['لحام', '焊-1', '용접-2'];
  const entries = PHRASES.map((phrase) => anEntry({ observation: phrase.normalize('NFD') }));
  const welds = codes.map((code, at) =>
    aWeld(code, { pinX: 0.2 + at / 4, entries: at ? [] : entries }),
  );
  const drawings = [aDrawing({ title: '平面图' })];
  const pdf = readPdf(await reportOf(aSnapshot({ project: { name: '大桥' }, drawings, welds })));

  for (const phrase of PHRASES) expect(pdf.text).toContain(phrase);
  expect(pdf.text).not.toContain('[U+');
  const map = pdf.pages.find(({ texts }) => texts.some(({ text }) => /^Weld map( |$)/.test(text)))!;
  for (const text of ['لحام', '焊', '용접', '大桥']) expect(map.text).toContain(text);
  expect(pdf.bookmarks.find(({ title }) => title === 'Weld records')!.children).toEqual(codes);
  expect(layoutFaults(pdf)).toEqual([]);
});

test('Arabic letters take their joined forms', () => {
  const [word, alone] = ['ببب', 'ب'].map((text) =>
    style.fontFace.glyphs(text).codes.match(/[\da-f]{4}/g),
  );
  expect(new Set([...word, ...alone]).size).toBe(4);
});

test('numbers and Latin keep their own order inside Arabic, and brackets turn round', () => {
  expect(visualRuns('لحام W-14 (قياس 5/16)').map(({ text }) => text)).toEqual([
    '(',
    '5/16',
    ' )قياس ',
    'W-14',
    'لحام ',
  ]);
});

test('every line of a wrapped Arabic paragraph starts at the right, whatever its first word', () => {
  const lines = breakLines('فحص اللحام Inspector Dana في الموقع', style, 70);
  expect(lines.map((line) => line.slice(1))).toEqual(['فحص اللحام', 'Inspector Dana', 'في الموقع']);
  expect(lines.every(isRightToLeft)).toBe(true);
});

test('Chinese breaks between characters, but not before a stop or inside a size or an ID', () => {
  const text = '焊脚尺寸为5/16英寸（符合要求）。返修后按W-100-R1检验，合格。';
  for (let width = 55; width < 200; width += 5) {
    const lines = breakLines(text, style, width);
    expect(lines.join('')).toBe(text);
    for (const line of lines) expect(line).not.toMatch(/^[。，）]|（$/);
    for (const whole of ['5/16', 'W-100-R1']) expect(lines.join('\n')).toContain(whole);
  }
});

test('any mixture of scripts wraps within its width and loses nothing', () => {
  const words = fc.constantFrom(...PHRASES, ' ', '\n', '5/16', '(', ')', '⌀', '🔥', 'مُحَمَّد');
  const letters = (text: string) => text.replace(/[\s\p{Cf}]/gu, '');
  fc.assert(
    fc.property(fc.array(words), fc.integer({ min: 60, max: 400 }), (parts, width) => {
      const lines = breakLines(parts.join(''), style, width);
      expect(letters(lines.join(''))).toBe(letters(parts.join('')));
      for (const line of lines) expect(widthOf(line, style)).toBeLessThanOrEqual(width + 0.01);
    }),
    { seed: 5, numRuns: 200 },
  );
});
