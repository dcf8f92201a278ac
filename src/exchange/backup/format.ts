// The layout of a backup, as docs/backup-format.md describes it.
import { z } from 'zod';

import { LEFT_OUT, type BackupRow } from '@/domain/backup/backup';
import { MEGABYTE } from '@/domain/records/size-limits';
import { mapInSlices, type Progress } from '@/lib/progress';

export const FORMAT = 'welding-inspection-report backup';
export const MANIFEST = 'backup.json';

/** In characters. A table goes on in another member once one has reached this. */
export const PART_LENGTH = 2 * MEGABYTE;
/** A member is read whole. Version 1 wrote each table as one, of up to this size. */
export const LARGEST_JSON = 200 * MEGABYTE;
/** Of all tables together, since a restore holds them in memory. */
export const LARGEST_RECORDS = 1000 * MEGABYTE;

/** `records/entries.json`, then `records/entries.2.json` and so on. */
export const recordsMember = (table: string, part: number): string =>
  `records/${table}${part > 1 ? `.${part}` : ''}.json`;
export const fileMember = (path: string): string => `files/${path}`;

const BETWEEN_ROWS = ',\n';

export const recordsText = (lines: readonly string[]): string =>
  `[\n${lines.join(BETWEEN_ROWS)}\n]\n`;

/**
 * Parses a line at a time, since a whole table would freeze the screen. Throws a SyntaxError for
 * other text.
 */
export function recordsIn(text: string, progress: Progress): Promise<BackupRow[]> {
  const list = text.trim();
  if (!list.startsWith('[') || !list.endsWith(']')) throw new SyntaxError('No list.');
  const lines = list.slice(1, -1).trim();
  return mapInSlices(lines ? lines.split(BETWEEN_ROWS) : [], progress, (line) => {
    if (!line.startsWith('{')) throw new SyntaxError('No record.');
    return JSON.parse(line) as BackupRow;
  });
}

export const manifestShape = z.object({
  format: z.literal(FORMAT),
  version: z.int().positive(),
  scope: z.enum(['project', 'everything']),
  leftOut: z.enum(LEFT_OUT).optional(),
  madeAt: z.iso.datetime({ offset: true }),
  tables: z.array(z.string()),
  /** Files that records name, but that the device no longer had. */
  missingFiles: z.array(z.string()),
  members: z.record(z.string(), z.object({ size: z.int().nonnegative(), crc32: z.int() })),
});

export type Manifest = z.infer<typeof manifestShape>;

export const READ_ME = `This is a backup made by the Welding Inspection Report app.

To use it, keep it as it is and choose Restore backup in the app, on any device.

To read it without the app:
  records/     The records, as JSON, one to a line. A kind that has many goes on in further
               files: entries.json, entries.2.json and so on. Records point to each other by id:
               an entry has a weldId, a photo has an entryId.
  files/       Drawings, photos, attachments, signatures and issued reports, under the paths
               that records give.
  backup.json  The format's version, and the size and CRC-32 of every other file here.

A pin's place (pinX, pinY) is a fraction of its drawing's width and height, from the top left.
Times carry the UTC offset of the place where they were recorded.
`;

export const NOT_WHOLE = `This is no full backup. It holds every record, but not every file that they name.

`;
