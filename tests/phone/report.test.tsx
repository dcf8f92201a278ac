import { existsSync, readFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { outgoingFile } from '@/app-kit/files/outgoing-file';
import { fileStore } from '@/platform/files';
import { sharing } from '@/platform/sharing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const PATH = 'reports/one/Süd-3_Weld-report-001_2027-01-06.pdf';

async function store(bytes: Uint8Array) {
  const writer = await fileStore.create(PATH);
  await writer.write(bytes);
  await writer.commit();
  return outgoingFile(fileStore, PATH, 'application/pdf');
}

test('a report is shared by its own name, from where it is stored', async () => {
  await sharing.share(await store(Uint8Array.of(7)));

  const shared = fileURLToPath(jest.mocked(shareAsync).mock.calls[0][0]);
  expect(basename(shared)).toBe('Süd-3_Weld-report-001_2027-01-06.pdf');
  expect(shared).not.toContain('Caches');
  expect([...readFileSync(shared)]).toEqual([7]);
  await fileStore.remove(PATH);
  expect(existsSync(dirname(shared))).toBe(false);
});

test('closing the print dialog is no error, and a failed job is one', async () => {
  const file = await store(Uint8Array.of(1));
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(sharing.print(file)).resolves.toBeUndefined();
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(sharing.print(file)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
