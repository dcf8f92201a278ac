import { PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';

/** The one sample with a note, whose words the app writes out where other readers put an icon. */
export const SAMPLE_WITH_A_NOTE = 'pdf-forms/annotations.pdf';

/** The same PDF with its other markups, which every reader should draw alike. */
export async function withoutNotes(source: Uint8Array): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(source);
  for (const { node } of pdf.getPages()) {
    const others = (node.Annots()?.asArray() ?? []).filter(
      (each) => pdf.context.lookup(each, PDFDict).get(PDFName.of('Subtype')) !== PDFName.of('Text'),
    );
    node.set(PDFName.Annots, pdf.context.obj(others));
  }
  return pdf.save();
}
