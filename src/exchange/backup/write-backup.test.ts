import { noPause } from '@/domain/slices';

import { nodeFiles } from '../../../test-support/node-files';

jest.doMock('./format', () => ({ ...jest.requireActual('./format'), LARGEST_JSON: 1000 }));
const { writeBackup } = jest.requireActual<typeof import('./write-backup')>('./write-backup');

test('a backup that a restore would refuse for its size is not made', async () => {
  const backUp = (notes: string) =>
    writeBackup(
      { scope: 'everything', madeAt: '2027-01-06T09:00:00Z', records: { entries: [{ notes }] } },
      [],
      nodeFiles('unused'),
      async () => undefined,
      noPause,
    );
  await expect(backUp('x'.repeat(900))).resolves.toEqual([]);
  await expect(backUp('é'.repeat(900))).rejects.toThrow('Back up each project alone');
});
