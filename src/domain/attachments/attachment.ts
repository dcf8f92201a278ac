import { z } from 'zod';

import { requiredText } from '../forms/fields';
import type { Id, StoredPath } from '../records';
import { countOf, fileSize, joinParts } from '../records/wording';

const LONGEST_NAME = 120;

export const attachmentNameInput = z.object({
  name: requiredText('Enter a name for this attachment.', LONGEST_NAME),
});

/** A page as a paper takes it: a one-page PDF sized in points, or a JPEG of that shape. */
const pageInput = z.object({
  path: z.string(),
  width: z.number().positive(),
  height: z.number().positive(),
});

export const attachmentInput = attachmentNameInput.extend({
  /** The PDF byte for byte as it was picked, or the picture, which is also its only page. */
  path: z.string(),
  byteCount: z.int(),
  pages: z.array(pageInput).min(1),
});

export const attachmentsInput = z.array(attachmentInput);

export type AttachmentPage = z.output<typeof pageInput>;

/** As a form holds it, saved or not. Its path is what tells it from another. */
export type AttachmentFile = z.output<typeof attachmentInput>;

export interface Attachment extends AttachmentFile {
  id: Id;
  projectId: Id;
}

/** What cites an attachment: an entry, a welder or, with neither, the project. */
export interface AttachmentOwner {
  entryId?: Id | null;
  welderId?: Id | null;
}

export const THE_PROJECT: AttachmentOwner = {};

export const isPdf = ({ path }: { path: StoredPath }): boolean => path.endsWith('.pdf');

export const pathsOfAttachment = ({ path, pages }: AttachmentFile): StoredPath[] => [
  ...new Set([path, ...pages.map((page) => page.path)]),
];

/** `RT-014.pdf` gives `RT-014`. */
export function nameFromFile(fileName: string): string {
  const bare = fileName.replace(/\.(pdf|jpe?g|png|hei[cf]|webp|avif|tiff?|gif|bmp)$/i, '');
  return bare.replace(/\s+/g, ' ').slice(0, LONGEST_NAME).trim() || 'Attachment';
}

/** `PDF · 3 pages · 140 KB` */
export const attachmentSummary = (file: AttachmentFile): string =>
  joinParts(
    isPdf(file) ? 'PDF' : 'Picture',
    isPdf(file) && countOf(file.pages.length, 'page'),
    fileSize(file.byteCount),
  );
