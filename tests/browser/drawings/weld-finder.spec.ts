// The finder's job and its task in the PDF engine, on the files that an import stores.
import { finderIn } from '../../support/isometrics/finder-in-browser';
import { anIsometric } from '../../support/isometrics/isometric';
import { isometricsPdf } from '../../support/isometrics/isometric-pdf';
import { scanOf } from '../../support/isometrics/isometric-picture';
import { scoreOf } from '../../support/isometrics/score';
import { expect, test } from '../support/test';

test('numbers in AutoCAD’s strokes and in markups are still read once the page is stored', async ({
  page,
}) => {
  const find = await finderIn(page);
  for (const style of ['strokedEllipses', 'markups'] as const) {
    const sheet = anIsometric({ seed: 1, style, welds: 12 });
    const { welds } = await find(await isometricsPdf([sheet]));
    expect(scoreOf(sheet.welds, welds)).toMatchObject({ found: 12, false: 0, rightIds: 12 });
  }
});

test('a search of a scan can be cancelled midway, and the next one finds its dots', async ({
  page,
}) => {
  const find = await finderIn(page);
  const scan = scanOf(anIsometric({ seed: 2, welds: 12 }), 2);
  await expect(find(scan.jpeg, { cancelsMidway: true })).rejects.toThrow('Cancelled.');
  const { welds } = await find(scan.jpeg);
  expect(scoreOf(scan.welds, welds)).toMatchObject({ found: 12, false: 0, wrongIds: 0 });
});
