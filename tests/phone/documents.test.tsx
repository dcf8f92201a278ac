import { describeFailure, LOW_STORAGE } from '@/lib/failures';
import type { Watch } from '@/lib/watch-job';
import { openDocumentPicker, openDocumentsPicker } from '@/platform/documents';

import {
  chooseDocument,
  chooseDocuments,
  documentCopies,
  nativeDocumentPicker,
} from './support/native-document-picker';
import { onAndroid } from './support/on-android';

const BYTES = Uint8Array.of(1, 2, 3, 4);

const pick = (watch: Watch = {}) => openDocumentPicker(['*/*'], (copy) => copy(watch));

async function expectWholeCopy(picking = pick()) {
  const file = (await picking)!;
  expect(file).toMatchObject({ name: 'Süd 3.zip', size: BYTES.length });
  expect([...(await file.readRange(0, file.size))]).toEqual([...BYTES]);
  await file.release();
  expect(documentCopies()).toEqual([]);
}

function chooseSlowDocument() {
  let sendRest = () => {};
  chooseDocument('Süd 3.zip', BYTES, { rest: new Promise((sent) => (sendRest = sent)) });
  return sendRest;
}

test('closing the picker gives no file', async () => {
  expect(await pick()).toBeNull();
});

test('a picked document is read from a copy, which is removed after use', async () => {
  chooseDocument('Süd 3.zip', BYTES);
  await expectWholeCopy();
});

onAndroid(
  'the copy is not made by the picker, on the UI thread, and gives its progress',
  async () => {
    const picker = jest.spyOn(nativeDocumentPicker, 'getDocumentAsync');
    const onProgress = jest.fn(chooseSlowDocument());
    await expectWholeCopy(pick({ onProgress }));
    expect(picker).toHaveBeenCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
    expect(onProgress).toHaveBeenCalledWith(0.5);
  },
);

onAndroid('Cancel does not wait for the copy, which is removed when it ends', async () => {
  const sendRest = chooseSlowDocument();
  const job = new AbortController();
  await expect(pick({ signal: job.signal, onProgress: () => job.abort() })).rejects.toThrow(
    'Cancelled',
  );
  sendRest();
  await new Promise((ended) => setTimeout(ended));
  expect(documentCopies()).toEqual([]);
});

onAndroid('a document that comes through a pipe is not taken for an empty one', async () => {
  chooseDocument('Süd 3.zip', BYTES, { isPipe: true });
  await expectWholeCopy();
});

onAndroid.each([
  ['java.io.IOException: write failed: ENOSPC', LOW_STORAGE],
  ['java.io.FileNotFoundException', '“Süd 3.zip” could not be read. If it is in a cloud folder'],
])('a copy that ends in %s says why, and leaves nothing', async (failure, words) => {
  chooseDocument('Süd 3.zip', BYTES, { failure });
  expect(await pick().catch(describeFailure)).toContain(words);
  expect(documentCopies()).toEqual([]);
});

function pickThree(failure?: string) {
  chooseDocuments(
    [1, 2, 3].map((n) => ({
      name: `B${n}.pdf`,
      bytes: Uint8Array.of(n, n),
      ...(n === 2 && { failure }),
    })),
  );
  return openDocumentsPicker(['*/*'], (copy) => copy({}));
}

async function firstBytes(picking: ReturnType<typeof pickThree>) {
  const read = [];
  for (const file of await picking) {
    read.push(await file.readRange(0, 1).then(([byte]) => byte, describeFailure));
    await file.release();
  }
  expect(documentCopies()).toEqual([]);
  return read;
}

test('each of several documents has its own copy', async () => {
  expect(await firstBytes(pickThree())).toEqual([1, 2, 3]);
});

onAndroid(
  'of several documents, one that cannot be fetched is named, and the rest come',
  async () => {
    expect(await firstBytes(pickThree('java.io.FileNotFoundException'))).toEqual([
      1,
      expect.stringContaining('“B2.pdf” could not be read'),
      3,
    ]);
  },
);

onAndroid('a full disk part-way through several documents leaves no copy', async () => {
  const picking = pickThree('java.io.IOException: write failed: ENOSPC');
  expect(await picking.catch(describeFailure)).toBe(LOW_STORAGE);
  expect(documentCopies()).toEqual([]);
});
