import type { BackupRow } from '@/domain/backup/backup';

/** Until `recomputeWelds`, the row's own ID is its key, so that two welds can swap weld IDs. */
export const weldRow = (row: BackupRow, isMadeHere: boolean): BackupRow => ({
  ...row,
  ...{ codeKey: row.id, sortKey: '', searchKey: '', welderKeys: [], isMadeHere },
});
