// The engine needs a browser: tests/browser/drawings/weld-finder.spec.ts runs this job on the real one.
import { stageFile } from '@/data/files/staged-files';
import { Refusal } from '@/lib/failures';
import type { ByteSource } from '@/platform/pdf-pages/types';
import { openTestStore } from '@tests/support/records/small-job';

import { findWeldsInSet, type Finding } from './find-welds';

/** Gives one weld, whose ID is the file's text. */
async function echo(source: ByteSource) {
  const code = Buffer.from(await source.readRange(0, source.size)).toString();
  if (code === 'damaged') throw new Refusal('Damaged.');
  return [{ x: 0.5, y: 0.5, code, isDoubtful: false }];
}

async function openSet() {
  const store = await openTestStore();
  const file = (text: string) => stageFile(store, 'drawings', 'pdf', Buffer.from(text));
  const sheets = [
    { pdfPath: await file('page 1'), imagePath: await file('picture 1') },
    { pdfPath: null, imagePath: await file('picture 2') },
    { pdfPath: await file('damaged'), imagePath: await file('picture 3') },
  ];
  const finder = { onPage: jest.fn(echo), onPicture: jest.fn(echo), close: jest.fn() };
  return { files: store.files, sheets, finder };
}

test('a lost picture does not stop the set, and a damaged page is searched by its picture', async () => {
  const { files, sheets, finder } = await openSet();
  await files.remove(sheets[1]!.imagePath);
  const findings: Finding[] = [];
  await findWeldsInSet(files, () => finder, sheets, {
    onFound: (_, finding) => findings.push(finding),
  });
  expect(findings).toMatchObject([
    { welds: [{ code: 'page 1' }] },
    { failure: 'This drawing’s picture is no longer on this device.' },
    { welds: [{ code: 'picture 3' }] },
  ]);
  expect(finder.close).toHaveBeenCalledTimes(1);
});

test('after Cancel no more sheets are reported, and the engine is let go', async () => {
  const { files, sheets, finder } = await openSet();
  const controller = new AbortController();
  const onFound = jest.fn(() => controller.abort());
  const searching = findWeldsInSet(files, () => finder, sheets, {
    signal: controller.signal,
    onFound,
  });
  await expect(searching).rejects.toThrow('Cancelled.');
  expect(onFound).toHaveBeenCalledTimes(1);
  expect(finder.close).toHaveBeenCalledTimes(1);
});
