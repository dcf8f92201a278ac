import { attachmentPages, attachments } from './attachments';
import { dayPhotos } from './days';
import { formDraftFiles } from './device';
import { drawings, revisions } from './drawings';
import { photos } from './entries';
import { incomingSheets } from './incoming-sheets';
import { deletedRecords, lostValues } from './merging';
import { notices } from './notices';
import { inspectors } from './projects';
import { reports } from './reports';
import { branding } from './settings';

/** Every column that holds a stored path. A file lives while one of these names it. */
export const FILE_COLUMNS = [
  inspectors.signaturePath,
  inspectors.sealPath,
  inspectors.heldSignaturePath,
  inspectors.heldSealPath,
  drawings.imagePath,
  drawings.thumbnailPath,
  drawings.pdfPath,
  revisions.imagePath,
  revisions.thumbnailPath,
  revisions.pdfPath,
  photos.path,
  photos.smallPath,
  attachments.path,
  attachmentPages.path,
  dayPhotos.path,
  dayPhotos.smallPath,
  reports.pdfPath,
  reports.signaturePath,
  notices.closingSignaturePath,
  deletedRecords.firstPath,
  deletedRecords.secondPath,
  deletedRecords.thirdPath,
  lostValues.path,
  branding.logoPath,
  formDraftFiles.path,
  incomingSheets.sourcePath,
];
