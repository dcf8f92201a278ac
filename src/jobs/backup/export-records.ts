import { UPGRADE_COPY } from '@/data/files/upgrade-copy';
import { zipWriter } from '@/exchange/zip-writer';
import type { DatabaseFile } from '@/platform/database/types';
import type { FileStore, FileWriter } from '@/platform/files/types';

/** Zips the raw database files, with any copy from before an upgrade. Needs no open store. */
export async function exportRecords(
  database: readonly DatabaseFile[],
  files: FileStore,
  write: FileWriter['write'],
): Promise<void> {
  const members = [...database];
  const copy = await files.open(UPGRADE_COPY);
  if (copy) members.push({ ...copy, name: 'before-upgrade.sqlite' });
  if (members.length === 0) throw new Error('No database was found on this device.');
  const zip = zipWriter(write, 'stored');
  for (const member of members) await zip.add(member.name, member);
  await zip.close();
}
