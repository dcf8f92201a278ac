// The one door to pdfkit. It writes the file's objects, fonts and pictures; pages are drawn by
// `Canvas`, because pdfkit's own text layout is many times slower on an engine without a JIT.
import './text-decoder';

import PDFDocument from 'pdfkit';

/** An object of the file. Others can point at it before it is written by `end`. */
export interface PdfObject {
  id: number;
  data: unknown;
  compress: boolean;
  end(stream?: Uint8Array): void;
}

export interface PdfFont {
  id: string;
  font: { hasGlyphForCodePoint(codePoint: number): boolean };
  ref(): PdfObject;
  /** Adds the glyphs to the embedded subset. Gives their codes in hex, and advances per 1000. */
  encode(text: string): [codes: string[], positions: { advanceWidth: number }[]];
}

export interface PdfOutline {
  addItem(title: string, place: { pageNumber: number; fit: false; top: number }): PdfOutline;
}

/** The parts that we use, several of which the published types leave out. */
export interface PdfDocument {
  /** For the objects made from here on. */
  compress: boolean;
  outline: PdfOutline;
  /** The catalog. */
  _root: { data: Record<string, unknown> };
  page: {
    dictionary: PdfObject;
    resources: { data: Record<string, unknown> };
    annotations: PdfObject[];
    write(content: Uint8Array): void;
  };
  /** In `data`, a plain string is a PDF name and a `String` object is text. */
  ref(data?: unknown): PdfObject;
  addPage(options: { size: [number, number]; margin: 0 }): void;
  font(bytes: Uint8Array): { _font: PdfFont };
  openImage(bytes: Uint8Array): {
    width: number;
    height: number;
    obj: PdfObject;
    embed(document: PdfDocument): void;
  };
  on(event: 'data' | 'end', listener: (chunk: Uint8Array) => void): void;
  end(): void;
}

export interface DocumentInfo {
  Title: string;
  Author: string;
  Creator: string;
  CreationDate: Date;
}

export function createDocument(info?: DocumentInfo): PdfDocument {
  // Without `font: null` it loads Helvetica, whose metrics only its Node build has.
  const options = { font: null, autoFirstPage: false, pdfVersion: '1.7', lang: 'en', info };
  return new PDFDocument({ ...options, displayTitle: true } as never) as unknown as PdfDocument;
}

/** SVG path data as PDF path operators. */
export function pathOperators(svgPath: string): string {
  const operators: string[] = [];
  const recorder = Object.create(PDFDocument.prototype) as PDFKit.PDFDocument;
  recorder.addContent = (operator: string) => {
    operators.push(operator);
    return recorder;
  };
  recorder.path(svgPath);
  return operators.join(' ');
}
