import {
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFPageLeaf,
  PDFRawStream,
  PDFRef,
  PDFString,
  mergeIntoTypedArray,
} from '@cantoo/pdf-lib';

import { sealed } from '@/lib/page-seal';

import { drawAppearances } from './appearances';
import { deflated, type Bytes } from './deflate';
import { markupOf } from './entries';
import { contentOf, PageCopier } from './page-copier';
import { STROKED_TEXT } from './sheet-texts';
import { numbersOf, textOf, type ShownPage } from '../markup/markup';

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

/** These annotations draw nothing. They say what the strokes under them spell, for Find welds. */
function keepStrokedText(original: PDFPageLeaf, page: PDFPageLeaf): void {
  for (const each of original.Annots()?.asArray() ?? []) {
    const annotation = original.context.lookup(each);
    if (!(annotation instanceof PDFDict)) continue;
    const markup = markupOf(annotation);
    if (markup('T') !== STROKED_TEXT) continue;
    const kept = page.context.obj({
      Type: 'Annot',
      Subtype: 'Square',
      Rect: numbersOf(markup('Rect')),
      Border: [0, 0, 0],
      T: PDFString.of(STROKED_TEXT),
      Contents: PDFHexString.fromText(textOf(markup('Contents'))),
    });
    page.addAnnot(page.context.register(kept));
  }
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
  keepStrokedText(original, page);
  page.set(PDFName.MediaBox, context.obj(frame.view));
  page.set(PDFName.CropBox, context.obj(frame.view));
  page.set(PDFName.Rotate, context.obj(frame.rotate));
  if (frame.userUnit !== 1) page.set(PDFName.of('UserUnit'), context.obj(frame.userUnit));
  copier.copyEntry(original, page, 'Group');
  copier.copyEntry(source.catalog, target.catalog, 'OCProperties');
  return sealed(await target.save({ useObjectStreams: false, updateFieldAppearances: false }));
}
