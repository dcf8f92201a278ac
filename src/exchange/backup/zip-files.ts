import { ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';

import type { FileWriter } from '@/platform/files/types';

import { RangeReader, type Ranges } from './format';

export async function zipFiles(
  members: readonly (Ranges & { name: string })[],
  write: FileWriter['write'],
): Promise<void> {
  const zip = new ZipWriter(new WritableStream<Uint8Array>({ write }), { level: 0 });
  for (const member of members) await zip.add(member.name, new RangeReader(member));
  await zip.close();
}
