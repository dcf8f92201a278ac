import { PDFDocument } from '@cantoo/pdf-lib';

import { stageFile } from '@/data/files/staged-files';
import type { Store } from '@/data/store';
import type { AttachmentFile } from '@/domain/attachments/attachment';
import { singlePagePdf } from '@/platform/pdf-pages/engine/single-page';

/** A PDF attachment of two pages, as a form holds it. The files hold a few bytes, not pages. */
export async function stageSmallAttachment(store: Store, name = 'RT-014'): Promise<AttachmentFile> {
  const stage = () => stageFile(store, 'attachments', 'pdf', Uint8Array.of(1, 2, 3));
  const page = async () => ({ path: await stage(), width: 612, height: 792 });
  return { name, path: await stage(), byteCount: 3, pages: [await page(), await page()] };
}

/** An upright PDF as picking it leaves it, with its pages copied by the engine's own code. */
export async function stagePdfAttachment(
  store: Store,
  name: string,
  pdf: Uint8Array,
): Promise<AttachmentFile> {
  const stage = (bytes: Uint8Array) => stageFile(store, 'attachments', 'pdf', bytes);
  const source = await PDFDocument.load(pdf, { updateMetadata: false, parseSpeed: Infinity });
  const pages = [];
  for (const page of source.getPages()) {
    const { width, height } = page.getSize();
    const ref = { num: page.ref.objectNumber, gen: 0 };
    const copy = await singlePagePdf(source, {
      ref,
      view: [0, 0, width, height],
      rotate: 0,
      userUnit: 1,
    });
    pages.push({ path: await stage(copy), width, height });
  }
  return { name, path: await stage(pdf), byteCount: pdf.length, pages };
}
