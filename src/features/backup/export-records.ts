import { replaceFile, RESCUE_EXPORT, UPGRADE_COPY } from '@/data/upgrade-copy';
import type { StoredPath } from '@/domain/records';
import { zipWriter } from '@/exchange/backup/zip-writer';
import type { DatabaseFile } from '@/platform/database/types';
import type { FileStore } from '@/platform/files/types';

/** Zips the database as it lies, with any copy from before an upgrade. Needs no open store. */
export async function exportRecords(
  database: readonly DatabaseFile[],
  files: FileStore,
): Promise<StoredPath> {
  const members = [...database];
  const size = await files.size(UPGRADE_COPY);
  if (size !== null) {
    const readRange: DatabaseFile['readRange'] = (start, end) =>
      files.readRange(UPGRADE_COPY, start, end);
    members.push({ name: 'before-upgrade.sqlite', size, readRange });
  }
  if (members.length === 0) throw new Error('No database was found on this device.');
  await replaceFile(files, RESCUE_EXPORT, async (write) => {
    const zip = zipWriter(write, new Date());
    for (const member of members) await zip.add(member.name, member);
    await zip.close();
  });
  return RESCUE_EXPORT;
}
