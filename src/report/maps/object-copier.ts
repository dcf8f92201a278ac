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
import type { SharedStreams } from '../pdf/shared-streams';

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
    private readonly shared?: SharedStreams,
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

  /** Only a stream that leads to no other object is known by its own entries and bytes. */
  private copyShared(stream: PDFRawStream): PdfObject | undefined {
    if (!this.shared) return undefined;
    const entries = stream.dict.entries().map(([key, value]) => [key, this.source.lookup(value)]);
    if (entries.some(([, value]) => value instanceof PDFRawStream)) return undefined;
    const syntax = entries.flat().join(' ');
    if (/\d R\b/.test(syntax)) return undefined;
    return this.shared.once(syntax, stream.contents, () => this.copyStream(stream, {}));
  }

  private copyReferenced(ref: PDFRef): PdfObject {
    const object = this.source.lookup(ref);
    const shared = object instanceof PDFRawStream ? this.copyShared(object) : undefined;
    const copy = shared ?? this.document.ref();
    this.copies.set(ref, copy);
    if (shared) return shared;
    if (object instanceof PDFRawStream) return this.copyStream(object, {}, copy);
    copy.data = this.copy(object) ?? null;
    copy.end();
    return copy;
  }
}
