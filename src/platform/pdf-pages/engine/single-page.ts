import {
  PDFArray,
  PDFDocument,
  PDFName,
  PDFPageLeaf,
  PDFRawStream,
  PDFRef,
  mergeIntoTypedArray,
} from '@cantoo/pdf-lib';

import { sealed } from '@/lib/page-seal';

import { drawAppearances } from './appearances';
import { deflated, type Bytes } from './deflate';
import { contentOf, PageCopier } from './page-copier';
import type { ShownPage } from '../markup/markup';

export interface PageFrame extends ShownPage {
  ref: { num: number; gen: number };
  userUnit: number;
}

function joinedContent(page: PDFPageLeaf): Uint8Array {
  const contents = page.lookup(PDFName.Contents);
  const streams = (contents instanceof PDFArray ? contents.asArray() : [contents])
    .map((each) => page.context.lookup(each))
    .filter((each) => each instanceof PDFRawStream);
  return mergeIntoTypedArray(...streams.flatMap((stream) => [contentOf(stream), '\n']));
}

/**
 * One page as an unencrypted PDF, built up from only what is drawn. Its content is one
 * compressed stream, with the visible annotations drawn in, so the report can embed it as it is.
 */
export async function singlePagePdf(source: PDFDocument, frame: PageFrame): Promise<Uint8Array> {
  const original = source.context.lookup(PDFRef.of(frame.ref.num, frame.ref.gen));
  if (!(original instanceof PDFPageLeaf)) throw new Error('The page is not in the file.');

  const target = await PDFDocument.create({ updateMetadata: false });
  const { context } = target;
  const copier = new PageCopier(source.context, context);
  const content = joinedContent(original);
  const page = target.addPage().node;
  page.set(PDFName.Resources, copier.usedResources(original.Resources(), content));
  const appearances = drawAppearances(original, page, copier, frame);
  const whole = appearances ? mergeIntoTypedArray('q\n', content, 'Q\n', appearances) : content;
  const stream = context.stream(await deflated((write) => write(whole as Bytes)), {
    Filter: 'FlateDecode',
  });
  page.set(PDFName.Contents, context.register(stream));
  page.delete(PDFName.Annots);
  page.set(PDFName.MediaBox, context.obj(frame.view));
  page.set(PDFName.CropBox, context.obj(frame.view));
  page.set(PDFName.Rotate, context.obj(frame.rotate));
  if (frame.userUnit !== 1) page.set(PDFName.of('UserUnit'), context.obj(frame.userUnit));
  copier.copyEntry(original, page, 'Group');
  copier.copyEntry(source.catalog, target.catalog, 'OCProperties');
  return sealed(await target.save({ useObjectStreams: false, updateFieldAppearances: false }));
}
