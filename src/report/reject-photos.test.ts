import { readPdf } from '@tests/support/pdf/read-pdf';
import {
  anEntry,
  aPhoto,
  aSnapshot,
  reportOf,
  STATUSES,
  weldWithStatus,
} from '@tests/support/reports/report-job';

const REJECT = { dispositionName: 'Reject', statusId: 'rejected', statusName: 'Rejected' };

const weld = (code: string, fields = {}) =>
  weldWithStatus(code, { drawingId: null, entries: [anEntry({ photos: [aPhoto()], ...fields })] });

async function photoPages(snapshot: Parameters<typeof aSnapshot>[0]) {
  const { pages } = readPdf(await reportOf(aSnapshot({ drawings: [], ...snapshot })));
  return pages.filter(({ pictures }) => pictures.length > 0);
}

test('the photo of an open item is large, by the user’s own switch', async () => {
  const welds = [weld('W-1', { ...REJECT, observation: 'Crack' }), weld('W-2')];
  const widths = async (statuses = STATUSES) =>
    (await photoPages({ welds, statuses })).flatMap(({ pictures }) => pictures.map((p) => p.width));
  const [reject, accept] = await widths();
  expect(reject).toBeGreaterThan(4 * 72);
  expect(accept).toBeLessThan(2.5 * 72);
  const noneOpen = STATUSES.map((status) => ({ ...status, isOpenItem: false }));
  expect(await widths(noneOpen)).toEqual([accept, accept]);
});

test.each(['letter', 'a4'] as const)(
  'on %s, a reject’s text is beside its photo and under its verdict, wherever the page ends',
  async (paper) => {
    const welds = Array.from({ length: 14 }, (_, at) =>
      weldWithStatus(`W-${at}`, {
        drawingId: null,
        entries: [
          ...Array.from({ length: at % 7 }, () => anEntry()),
          anEntry({
            ...REJECT,
            inspectorName: `Name${at}.`,
            observation: `Crack${at}.`,
            photos: [aPhoto({ caption: `Caption${at}.` })],
          }),
        ],
      }),
    );
    const pages = await photoPages({ welds, choices: { paper } });
    for (const at of welds.keys()) {
      const page = pages.find(({ text }) => text.includes(`Caption${at}.`))!;
      const finding = page.texts.findLast(({ text }) => text.includes(`Crack${at}.`))!;
      const photo = page.pictures.find(({ y }) => Math.abs(y - finding.y) < 15)!;
      expect(finding.x).toBeGreaterThan(photo.x + photo.width);
      expect(page.text).toContain(`Name${at}.`);
    }
  },
);

test('a long text keeps its full width, and the large photo follows it', async () => {
  const observation = `${'undercut along the toe '.repeat(70)}END`;
  const [page] = await photoPages({ welds: [weld('W-1', { ...REJECT, observation })] });
  const [photo] = page.pictures;
  expect(photo.height).toBeGreaterThanOrEqual(160);
  expect(page.texts.filter(({ y }) => y > photo.y && y < photo.y + photo.height - 2)).toEqual([]);
});
