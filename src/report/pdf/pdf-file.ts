import { zlibSync } from 'fflate';

import type { Size } from '@/lib/plane';

import { writeBookmarks, type Bookmark } from './bookmarks';
import { Canvas, short } from './canvas';
import { Output, type WriteBytes } from './output';
import { createDocument, type DocumentInfo, type Numbered, type PdfDocument } from './pdfkit';
import { openTypeface, type FontFiles, type Typeface } from './typeface';

interface Target extends Numbered {
  pageNumber: number;
  /** Null until its page is written. */
  destination: string | null;
}

/** Wider than any paper, so that a stamp is never clipped. */
const STAMP = '/Subtype/Form/BBox[-2000 -2000 2000 2000]';
/** Shorter drawings gain nothing from being deflated. */
const LEAST_DEFLATED = 1000;

/** A PDF written a page at a time. No page is kept, yet a page can refer to those after it. */
export class PdfFile {
  readonly document: PdfDocument;
  readonly typeface: Typeface;
  readonly output: Output;
  pageCount = 0;
  /** Off where photos are nearly all of the file, since deflating is slow without a JIT. */
  deflatesText = true;
  private readonly fontsId: number;
  /** Both are written at the end: among the photos, a viewer would need a read for each. */
  private readonly pageEntries = new Map<number, string>();
  private readonly targets = new Map<string, Target>();
  private readonly stamps = new Map<string, Numbered & { draw(canvas: Canvas): void }>();

  constructor(info: DocumentInfo, fontFiles: FontFiles, write: WriteBytes) {
    this.output = new Output(write);
    this.document = createDocument(this.output, info);
    this.typeface = openTypeface(this.document, fontFiles);
    const fonts = this.typeface.fonts.map((font) => `/${font.id} ${font.ref().id} 0 R`);
    this.fontsId = this.add(`<<${fonts.join('')}>>`);
  }

  /**
   * A drawing that is stored once for its key. It is drawn after the last page, so it can hold
   * the page count or the page of any target.
   */
  stamp(key: string, draw: (canvas: Canvas) => void): Numbered {
    let stamp = this.stamps.get(key);
    if (!stamp) this.stamps.set(key, (stamp = { id: this.document.reserve(), draw }));
    return stamp;
  }

  /** From 1. Known only inside a stamp. */
  pageOf(target: string): number {
    return this.target(target).pageNumber;
  }

  addPage({ width, height }: Size, canvas: Canvas): void {
    const { document } = this;
    const [{ id, parentId }, contentId] = [document.reservePage(), document.reserve()];
    this.pageCount++;
    const content = `1 0 0 -1 0 ${short(height)} cm\n${canvas.content()}`;
    this.putContent(contentId, '', content);
    for (const { name, y } of canvas.targets) {
      const destination = `[${id} 0 R/XYZ null ${short(height - y)} null]`;
      Object.assign(this.target(name), { pageNumber: this.pageCount, destination });
    }
    const links = canvas.links.map(({ box, target }) => {
      const [top, right] = [height - box.y, box.x + box.width];
      const area = `${short(box.x)} ${short(top - box.height)} ${short(right)} ${short(top)}`;
      const place = this.target(target).id;
      return `${this.add(`<</Subtype/Link/Rect[${area}]/Border[0 0 0]/Dest ${place} 0 R>>`)} 0 R`;
    });
    const [linksId, resourcesId] = [
      this.add(`[${links.join(' ')}]`),
      this.add(this.resourcesOf(canvas)),
    ];
    const entries = [
      `/Type/Page/Parent ${parentId} 0 R/MediaBox[0 0 ${short(width)} ${short(height)}]`,
      `/Contents ${contentId} 0 R/Annots ${linksId} 0 R/Resources ${resourcesId} 0 R`,
    ];
    this.pageEntries.set(id, entries.join(''));
  }

  async close(bookmarks: readonly Bookmark[], progress: () => Promise<void>): Promise<void> {
    for (const { id, draw } of this.stamps.values()) {
      const canvas = new Canvas();
      draw(canvas);
      this.putContent(id, `${STAMP}/Resources${this.resourcesOf(canvas)}`, canvas.content());
      await progress();
    }
    await writeBookmarks(this.document, bookmarks, (name) => this.target(name).id, progress);
    for (const [name, { id, destination }] of this.targets) {
      if (!destination) throw new Error(`The report refers to ${name}, which it does not hold.`);
      this.document.put(id, destination);
    }
    for (const font of this.typeface.fonts) {
      await progress();
      font.finalize();
    }
    for (const [id, entries] of this.pageEntries) this.document.put(id, `<<${entries}>>`);
    await progress();
    this.document.end();
    await this.output.flush();
  }

  private putContent(id: number, entries: string, content: string): void {
    if (!this.deflatesText || content.length < LEAST_DEFLATED) {
      return this.document.putStream(id, entries, content);
    }
    const deflated = zlibSync(new TextEncoder().encode(content), { level: 1 });
    this.document.putStream(id, `${entries}/Filter/FlateDecode`, deflated);
  }

  private resourcesOf({ objects }: Canvas): string {
    let named = '';
    for (const name in objects) named += `/${name} ${objects[name]?.id} 0 R`;
    return `<</Font ${this.fontsId} 0 R/XObject<<${named}>>>>`;
  }

  private target(name: string): Target {
    let target = this.targets.get(name);
    target ??= { id: this.document.reserve(), pageNumber: 0, destination: null };
    this.targets.set(name, target);
    return target;
  }

  private add(syntax: string): number {
    const id = this.document.reserve();
    this.document.put(id, syntax);
    return id;
  }
}
