import { createDeflate } from 'node:zlib';

import { PDFDocument, PDFName, type PDFPageLeaf } from '@cantoo/pdf-lib';

import { asPdfFile } from './drawings';

export const SHEET: [width: number, height: number] = [1224, 792];

export const printed = (text: string, x: number, y: number, size: number) =>
  `BT /F ${size} Tf ${x} ${y} Td (${text}) Tj ET\n`;

/** S-101, with room for its revision at `revisionIs`. */
export const TITLE_BLOCK =
  printed('DRAWING NO.', 910, 60, 7) + printed('S-101', 910, 36, 14) + printed('REV', 1150, 60, 7);
export const revisionIs = (label: string) => printed(label, 1150, 36, 14);

/** One page from its operators, or from those deflated. `finish` adds what they name. */
export async function rawPdf(
  content: string | Buffer,
  finish?: (page: PDFPageLeaf, pdf: PDFDocument) => void,
) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const { node } = pdf.addPage(SHEET);
  const font = context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' });
  node.setFontDictionary(PDFName.of('F'), context.register(font));
  const stream = context.stream(
    content,
    typeof content === 'string' ? {} : { Filter: 'FlateDecode' },
  );
  node.set(PDFName.Contents, context.register(stream));
  finish?.(node, pdf);
  return asPdfFile(await pdf.save());
}

/** Without ever holding the whole. */
export async function deflatedRepeats(piece: string | Buffer, times: number) {
  const packer = createDeflate({ level: 1 });
  for (let count = 0; count < times; count++) packer.write(piece);
  return Buffer.concat(await packer.end().toArray());
}
