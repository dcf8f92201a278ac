// Records can arrive without their files: from a backup without photos, or from Send changes.
import type { StoredPath } from '../records';
import { countOf, inProse } from '../records/wording';

const BY_FOLDER = {
  photos: 'photos',
  drawings: 'drawings',
  reports: 'issued PDFs',
  attachments: 'attachments',
  signatures: 'signatures',
};

export const MISSING_FILE_CURE =
  'A full backup brings what is missing: choose Merge a file under Project options.';

/** `5 files (photos and issued PDFs)` */
export function filesText(paths: readonly StoredPath[]): string {
  const kinds = Object.entries(BY_FOLDER).flatMap(([folder, kind]) =>
    paths.some((path) => path.startsWith(`${folder}/`)) ? kind : [],
  );
  return countOf(paths.length, 'file') + (kinds.length > 0 ? ` (${inProse(kinds)})` : '');
}
