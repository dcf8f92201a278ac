// The only module that imports pdfkit, which writes the file's objects, fonts and pictures. Pages
// are drawn by `Canvas`, because pdfkit's text layout is many times slower without a JIT.
import '@/lib/text-decoder';

import { create, type Font, type Subset } from 'fontkit';
import PDFDocument from 'pdfkit';

import type { Output } from './output';

/** A reference to a PDF object, for use on a page. */
export interface Numbered {
  id: number;
}

/** An object of the file. Others can point at it before it is written by `end`. */
export interface PdfObject extends Numbered {
  data: unknown;
  end(stream?: Uint8Array): void;
}

export interface PdfFont {
  id: string;
  font: Font;
  /** The glyphs to embed. The next two lists go by their numbers in it. */
  subset: Subset;
  /** Per 1,000 of the size. */
  widths: number[];
  unicode: number[][];
  ref(): PdfObject;
  /** Embeds it, after which it takes no more glyphs. */
  finalize(): void;
}

/** The parts that we use, several of which the published types leave out. */
export interface PdfDocument {
  /** The catalog. */
  _root: { data: Record<string, unknown> };
  /** In `data`, a plain string is a PDF name and a `String` object is text. */
  ref(data?: unknown): PdfObject;
  /** A number for an object that `put` will write. */
  reserve(): number;
  /** The same, in a form that can stand in the data of pdfkit's own objects. */
  reference(): Numbered;
  /** The same for the next page, with the number of its branch of the page tree. */
  reservePage(): { id: number; parentId: number };
  /** Writes an object from its PDF syntax, in a fraction of the time that `end` takes. */
  put(id: number, syntax: string): void;
  /** `entries` are those of the stream's dictionary, without its length. */
  putStream(id: number, entries: string, stream: string | Uint8Array): void;
  font(bytes: Uint8Array): { _font: PdfFont };
  openImage(bytes: Uint8Array): {
    width: number;
    height: number;
    /** Only a JPEG has these two. */
    bits?: number;
    colorSpace?: string;
    obj: PdfObject;
    embed(document: PdfDocument): void;
  };
  end(): void;
}

export interface DocumentInfo {
  Title: string;
  Author: string;
  Creator: string;
  CreationDate: Date;
}

interface Internals {
  _offset: number;
  _offsets: (number | null)[];
  _waiting: number;
  _root: { data: { Pages: Numbered & { data: { Kids: Numbered[]; Count: number } } } };
  ref(data: unknown): PdfObject;
  end(): void;
}

const Base = PDFDocument as unknown as new (options: object) => Internals;
/** A viewer finds a page by going through those before it, but passes over a whole branch. */
const PAGES_A_BRANCH = 64;
const BEYOND_ASCII = /[\x80-\xFF]/;

/** Writes to `output` as it goes, where pdfkit's own stream would queue many small copies. */
export function createDocument(output: Output, info?: DocumentInfo): PdfDocument {
  const branches: (Numbered & { kids: string[] })[] = [];
  class Document extends Base {
    _write(data: string | Uint8Array): void {
      if (typeof data !== 'string') output.bytes(data);
      else if (!BEYOND_ASCII.test(data)) output.text(`${data}\n`);
      else output.bytes(Uint8Array.from(`${data}\n`, (byte) => byte.charCodeAt(0)));
      this._offset = output.size;
    }

    reserve(): number {
      return this._offsets.push(null);
    }

    reference(): Numbered {
      const object = this.ref({});
      this._waiting--;
      return object;
    }

    reservePage(): { id: number; parentId: number } {
      const tree = this._root.data.Pages.data;
      if (tree.Count++ % PAGES_A_BRANCH === 0) {
        const branch = this.reference();
        tree.Kids.push(branch);
        branches.push({ id: branch.id, kids: [] });
      }
      const [id, parent] = [this.reserve(), branches.at(-1)!];
      parent.kids.push(`${id} 0 R`);
      return { id, parentId: parent.id };
    }

    put(id: number, syntax: string): void {
      this._offsets[id - 1] = output.size;
      output.text(`${id} 0 obj\n${syntax}\nendobj\n`);
      this._offset = output.size;
    }

    putStream(id: number, entries: string, stream: string | Uint8Array): void {
      const head = `<<${entries}/Length ${stream.length}>>\nstream\n`;
      if (typeof stream === 'string') return this.put(id, `${head}${stream}\nendstream`);
      this._offsets[id - 1] = output.size;
      output.text(`${id} 0 obj\n${head}`);
      output.bytes(stream);
      this._write('\nendstream\nendobj');
    }

    override end(): void {
      const root = this._root.data.Pages.id;
      for (const { id, kids } of branches) {
        this.put(
          id,
          `<</Type/Pages/Parent ${root} 0 R/Count ${kids.length}/Kids[${kids.join(' ')}]>>`,
        );
      }
      super.end();
      if (this._waiting > 0) throw new Error('The report refers to a part that it does not hold.');
    }
  }
  // Without `font: null` it loads Helvetica, whose metrics only its Node build has.
  const options = { font: null, autoFirstPage: false, pdfVersion: '1.7', lang: 'en', info };
  // What it would deflate is the fonts, which takes far longer than their 10 KB are worth.
  return new Document({
    ...options,
    displayTitle: true,
    compress: false,
  }) as unknown as PdfDocument;
}

/** For asking which characters it has, which is far less work than opening it in a document. */
export const readFont = (file: Uint8Array): Font => create(file as Buffer) as Font;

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
