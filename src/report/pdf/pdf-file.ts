import type { Size } from '@/domain/plane';

import { Canvas } from './canvas';
import { collectOutput, type Output, type WriteBytes } from './output';
import {
  createDocument,
  type DocumentInfo,
  type PdfDocument,
  type PdfObject,
  type PdfOutline,
} from './pdfkit';
import { openTypeface, type FontFiles, type Typeface } from './typeface';

export interface Bookmark {
  title: string;
  target: string;
  children?: Bookmark[];
}

interface Target {
  object: PdfObject;
  pageNumber: number;
  y: number;
}

/** Wider than any paper, so that a stamp is never clipped. */
const STAMP_BOUNDS = [-2000, -2000, 2000, 2000];

/** A PDF written a page at a time. No page is kept, yet a page can refer to those after it. */
export class PdfFile {
  readonly document: PdfDocument;
  readonly typeface: Typeface;
  readonly output: Output;
  pageCount = 0;
  private readonly fonts: PdfObject;
  private readonly targets = new Map<string, Target>();
  private readonly stamps = new Map<string, [PdfObject, (canvas: Canvas) => void]>();

  constructor(info: DocumentInfo, fontFiles: FontFiles, write: WriteBytes) {
    this.document = createDocument(info);
    this.output = collectOutput(this.document, write);
    this.typeface = openTypeface(this.document, fontFiles);
    this.fonts = this.add(Object.fromEntries(this.typeface.fonts.map((f) => [f.id, f.ref()])));
  }

  /**
   * A drawing that is stored once for its key. It is drawn after the last page, so it can hold
   * the page count or the page of any target.
   */
  stamp(key: string, draw: (canvas: Canvas) => void): PdfObject {
    let stamp = this.stamps.get(key);
    if (!stamp) this.stamps.set(key, (stamp = [this.document.ref(), draw]));
    return stamp[0];
  }

  /** From 1. Known only inside a stamp. */
  pageOf(target: string): number {
    return this.target(target).pageNumber;
  }

  addPage({ width, height }: Size, canvas: Canvas): void {
    const { document } = this;
    // Beside a picture the text weighs nothing, and deflating it is slow without a JIT.
    document.compress = !canvas.hasPictures;
    document.addPage({ size: [width, height], margin: 0 });
    document.compress = true;
    this.pageCount++;
    const { page } = document;
    Object.assign(page.resources.data, this.resourcesOf(canvas));
    page.write(canvas.content());
    for (const { name, y } of canvas.targets) {
      const { object } = Object.assign(this.target(name), { pageNumber: this.pageCount, y });
      object.data = [page.dictionary, 'XYZ', null, height - y, null];
      object.end();
    }
    for (const { box, target } of canvas.links) {
      const Rect = [box.x, height - box.y - box.height, box.x + box.width, height - box.y];
      const Dest = this.target(target).object;
      page.annotations.push(this.add({ Subtype: 'Link', Rect, Border: [0, 0, 0], Dest }));
    }
  }

  async close(bookmarks: readonly Bookmark[], pause: () => Promise<void>): Promise<void> {
    // pdfkit would wait for such an object for ever.
    for (const [name, { pageNumber }] of this.targets) {
      if (!pageNumber) throw new Error(`The report refers to ${name}, which it does not hold.`);
    }
    for (const [object, draw] of this.stamps.values()) {
      const canvas = new Canvas();
      draw(canvas);
      object.data = { Subtype: 'Form', BBox: STAMP_BOUNDS, Resources: this.resourcesOf(canvas) };
      object.compress = false;
      object.end(canvas.content());
      await pause();
    }
    this.addBookmarks(this.document.outline, bookmarks);
    await this.output.close();
  }

  private addBookmarks(parent: PdfOutline, bookmarks: readonly Bookmark[]): void {
    for (const { title, target, children = [] } of bookmarks) {
      const { pageNumber, y } = this.target(target);
      const item = parent.addItem(title, { pageNumber: pageNumber - 1, fit: false, top: y });
      this.addBookmarks(item, children);
    }
  }

  private resourcesOf(canvas: Canvas): object {
    return { Font: this.fonts, XObject: canvas.objects };
  }

  private target(name: string): Target {
    const target = this.targets.get(name) ?? { object: this.document.ref(), pageNumber: 0, y: 0 };
    this.targets.set(name, target);
    return target;
  }

  private add(data: object): PdfObject {
    const object = this.document.ref(data);
    object.end();
    return object;
  }
}
