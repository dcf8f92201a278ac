// The files of a set: those that were picked, with each zip replaced by its members.
import type { FileEntry } from '@zip.js/zip.js/lib/zip-core-native.js';

import { tooManySheets } from '@/data/commands/drawing-sets/incoming-files';
import { DRAWING_EXTENSION } from '@/domain/drawings/drawing-title';
import { MAX_PDF_BYTES, MAX_SET_SHEETS, MEGABYTE } from '@/domain/records/size-limits';
import { weldIdSortKey } from '@/domain/welds/weld-ids';
import { zipEntries } from '@/exchange/zip-reader';
import { Refusal } from '@/lib/failures';
import { eachPiece } from '@/lib/pieces';
import type { Progress } from '@/lib/progress';
import { readInBlocks } from '@/lib/read-in-blocks';
import type { Produce } from '@/lib/write-whole';
import type { PickedFile } from '@/platform/files/types';

import { kindOfFile } from './file-kind';

export type SetFile = { name: string } & (
  | {
      size: number;
      copy: Produce;
      /** What to say if `copy` fails to read. */
      unreadable: string;
    }
  | { failure: string }
);

/** What macOS, Windows and Office leave in a folder. */
const SYSTEM_FILE = /(?:^|\/)(?:__MACOSX\/|\.[^./]|~\$|(?:thumbs\.db|desktop\.ini)$)/i;
/** Starts with a letter, since `S2.01` has none. */
const EXTENSION = /\.[a-z][a-z\d]{1,4}$/i;

const UNREADABLE = 'This file could not be read. Save it on this device, and choose it again.';
const BAD_MEMBER = 'This file could not be unpacked. Unpack the zip yourself, or ask for it again.';

function refusalOf(name: string, size: number): string | null {
  if (/\.(?:zip|7z|rar)$/i.test(name)) return 'Unpack this archive, and choose its files.';
  if (EXTENSION.test(name) && !DRAWING_EXTENSION.test(name))
    return 'This is not a PDF or a picture.';
  return size > MAX_PDF_BYTES ? `This file is over ${MAX_PDF_BYTES / MEGABYTE} MB.` : null;
}

/** The library stops at the size that the entry declares, and checks its checksum. */
function memberOf(entry: FileEntry, name: string): SetFile {
  const size = entry.uncompressedSize;
  const failure = entry.encrypted
    ? 'The zip needs a password. Unpack it yourself, and choose its files.'
    : refusalOf(name, size);
  if (failure) return { name, failure };
  const copy: Produce = async (write) => void (await entry.getData(new WritableStream({ write })));
  return { name, size, copy, unreadable: BAD_MEMBER };
}

async function membersOf(zip: PickedFile, wait: Progress): Promise<SetFile[]> {
  const members: SetFile[] = [];
  try {
    // A name is only shown, and never used as a path.
    for await (const entry of zipEntries(readInBlocks(zip), { filenameValidation: 'tolerant' })) {
      await wait();
      const name = entry.filename
        .replaceAll('\\', '/')
        .replace(/^\.?\//, '')
        .normalize();
      if (entry.directory || name.endsWith('/') || SYSTEM_FILE.test(name)) continue;
      if (members.push(memberOf(entry, name)) > MAX_SET_SHEETS) throw tooManySheets();
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    // Throws again if the cause was that the work is cancelled.
    await wait();
    return [{ name: zip.name, failure: 'This zip is cut short or damaged. Copy it again.' }];
  }
  return members.length > 0 ? members : [{ name: zip.name, failure: 'This zip is empty.' }];
}

async function filesIn(file: PickedFile, wait: Progress): Promise<SetFile[]> {
  const [name, size] = [file.name.normalize(), file.size];
  if (SYSTEM_FILE.test(name)) return [];
  // Saves a read of each of hundreds of files.
  if (!DRAWING_EXTENSION.test(name) && (await kindOfFile(file).catch(() => null)) === 'zip')
    return membersOf(file, wait);
  const failure = refusalOf(name, size);
  if (failure) return [{ name, failure }];
  // A file that could not be fetched has no size, and says so only when it is read.
  const copy: Produce = (write) =>
    size > 0 ? eachPiece(file, write) : file.readRange(0, 0).then(write);
  return [{ name, size, copy, unreadable: UNREADABLE }];
}

/** In the natural order of their names, since pickers and zips keep none. Nothing is unpacked yet. */
export async function listSetFiles(
  picked: readonly PickedFile[],
  wait: Progress,
): Promise<SetFile[]> {
  const files: SetFile[] = [];
  for (const file of picked) files.push(...(await filesIn(file, wait)));
  return files
    .map((file) => ({ file, key: weldIdSortKey(file.name.replace(EXTENSION, '')) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ file }) => file);
}
