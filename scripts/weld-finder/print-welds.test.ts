import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { degrees, PDFDocument } from '@cantoo/pdf-lib';

import { hasSamples, samplePath } from '@tests/support/files/samples';
import { anIsometric } from '@tests/support/isometrics/isometric';
import { isometricsPdf } from '@tests/support/isometrics/isometric-pdf';
import { scoreOf } from '@tests/support/isometrics/score';
import { STYLE_NAMES } from '@tests/support/isometrics/styles';

const folder = mkdtempSync(join(tmpdir(), 'find-welds-'));
afterAll(() => rmSync(folder, { recursive: true }));

function runOn(bytes: Uint8Array | string) {
  writeFileSync(join(folder, 'drawing'), bytes);
  const env = { ...process.env, INIT_CWD: folder };
  return spawnSync(process.execPath, ['scripts/find-welds.mjs', 'drawing'], {
    encoding: 'utf8',
    env,
  });
}

const weldsIn = (bytes: Uint8Array): { page: number; x: number; y: number; id: string | null }[] =>
  JSON.parse(runOn(bytes).stdout);

test('every style gives its dots and no wrong number, also on a page that is turned', async () => {
  const sheets = STYLE_NAMES.map((style, n) => anIsometric({ seed: 50 + n, style, welds: 12 }));
  const pdf = await PDFDocument.load(await isometricsPdf(sheets));
  const turned = STYLE_NAMES.indexOf('strokedEllipses');
  pdf.getPage(turned).setRotation(degrees(90));
  sheets[turned]!.welds = sheets[turned]!.welds.map(({ x, y, code }) => ({ x: 1 - y, y: x, code }));

  const printed = weldsIn(await pdf.save()).map((weld) => ({ ...weld, code: weld.id }));
  for (const [n, { welds }] of sheets.entries()) {
    const score = scoreOf(
      welds,
      printed.filter(({ page }) => page === n + 1),
    );
    expect(score).toMatchObject({ found: 12, false: 0, wrongIds: 0 });
    expect(score.rightIds).toBeGreaterThanOrEqual(0.9 * score.ids);
  }
});

test('a sheet on its side keeps the dots of its upright pipes', async () => {
  const pdf = await PDFDocument.load(await isometricsPdf([anIsometric({ seed: 1, welds: 8 })]));
  pdf.getPage(0).setRotation(degrees(90));
  const ids = weldsIn(await pdf.save()).map(({ id }) => id);
  expect(ids.sort()).toEqual([...'12345678']);
});

test('the sample’s isometric gives its fourteen numbers in order, and its steel drawing nothing', () => {
  const ids = weldsIn(readFileSync('assets/sample/isometric-vector.pdf')).map(({ id }) => id);
  expect(ids).toEqual(Array.from({ length: 14 }, (_, n) => `${n + 1}`));
  expect(weldsIn(readFileSync('assets/sample/drawing.png'))).toEqual([]);
});

(hasSamples ? test : test.skip)(
  'real steel drawings, which have no weld dots, give nothing',
  () => {
    for (const name of ['open-extruder-frame-3p.pdf', 'derived-open-shredder-frame.jpg']) {
      expect(weldsIn(readFileSync(samplePath(`drawings/${name}`)))).toEqual([]);
    }
  },
);

test('a file that is no drawing is refused in one line', () => {
  expect(runOn('%PDF-1.7 and no more')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: '\nThis file is damaged, or is not a PDF or a picture.\n',
  });
});
