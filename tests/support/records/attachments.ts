import { stageFile } from '@/data/files/staged-files';
import type { Store } from '@/data/store';
import type { AttachmentFile } from '@/domain/attachments/attachment';

/** A PDF attachment of two pages, as a form holds it. The files hold a few bytes, not pages. */
export async function stageSmallAttachment(store: Store, name = 'RT-014'): Promise<AttachmentFile> {
  const stage = () => stageFile(store, 'attachments', 'pdf', Uint8Array.of(1, 2, 3));
  const page = async () => ({ path: await stage(), width: 612, height: 792 });
  return { name, path: await stage(), byteCount: 3, pages: [await page(), await page()] };
}
