import type { PackedAttachment } from '@/domain/package/package';

/** Its line in the list of attachments. */
export const listedTarget = ({ id }: PackedAttachment): string => `listed ${id}`;

/** Its first page, or its line in the list where it has no pages. */
export const attachmentTarget = (attachment: PackedAttachment): string =>
  attachment.absence ? listedTarget(attachment) : `attachment ${attachment.id}`;
