import { isPdf, type AttachmentPage } from '@/domain/attachments/attachment';
import type { PackedAttachment } from '@/domain/package/package';
import { isIntact } from '@/lib/page-seal';
import { progressOf } from '@/lib/watch-job';

import { isWhole, type ReadFile } from '../pdf/pictures';

/** Reads every page before anything is written, and marks each attachment that has a bad one. */
export async function checkAttachments(
  attachments: readonly PackedAttachment[],
  read: ReadFile,
  signal?: AbortSignal,
): Promise<PackedAttachment[]> {
  const progress = progressOf({ signal });
  async function areSound(pages: readonly AttachmentPage[]): Promise<boolean> {
    for (const page of pages) {
      await progress();
      if (!(await read(page.path).then(isPdf(page) ? isIntact : isWhole, () => false)))
        return false;
    }
    return true;
  }
  const checked: PackedAttachment[] = [];
  for (const each of attachments)
    checked.push(
      each.absence || (await areSound(each.pages)) ? each : { ...each, absence: 'unreadable' },
    );
  return checked;
}
