import { createResultScreen } from '@/app-kit/navigation/screen-result';
import type { AttachmentFile } from '@/domain/attachments/attachment';

/** The Attachments screen, opened to cite one of its files again. */
export const attachmentChooser = createResultScreen<null, AttachmentFile>();
