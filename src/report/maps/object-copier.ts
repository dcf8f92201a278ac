import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';

import type { PdfDocument, PdfObject } from '../pdf/pdfkit';

/** PDF syntax that pdfkit writes as it is, where it would round a number or re-encode a text. */
class Verbatim {
  constructor(private readonly syntax: string) {}

  get [Symbol.toStringTag](): string {
    return 'Verbatim';
  }

  toString(): string {
    return this.syntax;
  }
}

/** Not copied: these refer to the rest of the file, and nothing drawn needs them. */
const FOREIGN_TYPES = ['/Catalog', '/Pages', '/Page', '/Annot', '/Action', '/Filespec'];

/** Carries objects from a parsed file into the report. Streams go as they are, still compressed. */
export class ObjectCopier {
  private readonly copies = new Map<PDFRef, PdfObject>();

  constructor(
    private readonly source: PDFContext,
    private readonly document: PdfDocument,
  ) {}

  /** As pdfkit's data. */
  copy(object: PDFObject | undefined): unknown {
    if (object instanceof PDFRef) return this.copies.get(object) ?? this.copyReferenced(object);
    if (object instanceof PDFArray) return object.asArray().map((each) => this.copy(each));
    if (object instanceof PDFDict) return this.copyDict(object);
    return object && new Verbatim(object.toString());
  }

  /** `entries` are added to the stream's own. */
  copyStream(stream: PDFRawStream, entries: object, copy = this.document.ref()): PdfObject {
    copy.data = { ...this.copyDict(stream.dict), ...entries, Length: 0 };
    copy.end(stream.contents);
    return copy;
  }

  private copyDict(dict: PDFDict): object | null {
    if (FOREIGN_TYPES.includes(String(dict.get(PDFName.Type)))) return null;
    const data: Record<string, unknown> = Object.create(null);
    for (const [key, value] of dict.entries()) {
      if (key !== PDFName.Length) data[key.toString().slice(1)] = this.copy(value);
    }
    return data;
  }

  private copyReferenced(ref: PDFRef): PdfObject {
    const [object, copy] = [this.source.lookup(ref), this.document.ref()];
    this.copies.set(ref, copy);
    if (object instanceof PDFRawStream) return this.copyStream(object, {}, copy);
    copy.data = this.copy(object) ?? null;
    copy.end();
    return copy;
  }
}
