import type { Box, Size } from '@/lib/plane';

import { drawRow, rowHeight, rowsHeight, splitRow, type Row } from './rows';
import { Canvas } from '../pdf/canvas';
import type { PdfFile } from '../pdf/pdf-file';

/** Rows up to this height move to the next page whole. Taller ones break, and leave no hole. */
const TALLEST_KEPT = 230;
/** A tall row starts on this page only if this much of it can. */
const LEAST_STARTED = 60;
/** The header and the footer. */
export interface PageFrame {
  /** What they leave of a page. */
  body(size: Size): Box;
  draw(canvas: Canvas, size: Size, pageNumber: number): void;
}

/** Puts rows down the page, and writes each page out as soon as it is full. */
export class Flow {
  canvas = new Canvas();
  body: Box;
  y: number;
  /** Drawn at the top of each further page, such as a table's header. */
  continuation: readonly Row[] = [];
  private size: Size;
  private pageFrame: PageFrame;
  /** Of the pages that rows flow on to. */
  private usualSize: Size;
  private firstY: number;

  constructor(
    private readonly file: PdfFile,
    private readonly frame: PageFrame,
    readonly paper: Size,
  ) {
    this.size = this.usualSize = paper;
    this.pageFrame = frame;
    this.body = frame.body(paper);
    this.y = this.firstY = this.body.y;
  }

  get room(): number {
    return this.body.y + this.body.height - this.y;
  }

  newPage(size = this.usualSize, frame = this.frame): void {
    this.finishPage();
    this.canvas = new Canvas();
    this.size = size;
    this.pageFrame = frame;
    this.body = frame.body(size);
    this.y = this.body.y;
    for (const row of this.continuation) this.draw(row);
    this.firstY = this.y;
  }

  /** What `write` adds goes on pages of its own, of that size. */
  async onPaper(size: Size, write: () => Promise<void>): Promise<void> {
    this.usualSize = size;
    this.newPage();
    await write();
    this.usualSize = this.paper;
    this.y = Infinity;
  }

  finishPage(): void {
    this.pageFrame.draw(this.canvas, this.size, this.file.pageCount + 1);
    this.file.addPage(this.size, this.canvas);
  }

  /** White space, except at the top of a page. */
  skip(height: number): void {
    if (this.y > this.firstY) this.y += height;
  }

  /** Starts a new page unless the rows fit together on this one, or a good part of them does. */
  keep(rows: readonly Row[]): void {
    const height = rowsHeight(rows);
    const lead = rowsHeight(rows.slice(0, -1));
    const last = height - lead;
    const needed = last > TALLEST_KEPT ? lead + LEAST_STARTED : height;
    if (Math.min(needed, this.body.height / 2) > this.room && this.y > this.firstY) this.newPage();
  }

  /** Starts a new page if less than `height` is left, unless that is over `share` of a whole page. */
  makeRoom(height: number, share = 0.6): void {
    if (height > this.room && height <= share * this.body.height && this.y > this.firstY)
      this.newPage();
  }

  /** A more generous `makeRoom` for the report's end, where the last page has spare room anyway. */
  makeRoomForEnd(height: number): void {
    this.makeRoom(height, 0.85);
  }

  /** Keeps the rows together by `keep`, so pass a heading along with what follows it. */
  add(...rows: Row[]): void {
    if (rows.length > 1) this.keep(rows);
    for (const row of rows) this.addRow(row);
  }

  /**
   * A tall row moves its last lines to the next page if the `after` points that follow would not
   * fit.
   */
  addRow(whole: Row, after = 0): void {
    let row = whole;
    if (rowHeight(row) > this.room) this.keep([row]);
    const sendsOn = (): boolean =>
      after > 0 && rowHeight(row) >= 2 * LEAST_STARTED && rowHeight(row) + after > this.room;
    while (rowHeight(row) > this.room || sendsOn()) {
      const most = sendsOn() ? rowHeight(row) - LEAST_STARTED : Infinity;
      const [first, rest] = splitRow(row, Math.min(this.room, most));
      if (rowHeight(first) <= this.room || this.y === this.firstY) {
        this.draw(first);
        row = rest;
      }
      this.newPage();
    }
    this.draw(row);
  }

  /** Adds `opening` as one, then has `more` add the rest with `continuation` atop each new page. */
  async block(opening: Row[], continuation: Row[], more: () => Promise<void>): Promise<void> {
    this.keep(opening);
    this.continuation = continuation;
    for (const row of opening) this.add(row);
    await more();
    this.continuation = [];
  }

  /** Draws at the current position, whether or not the row fits. */
  draw(row: Row): void {
    this.y += drawRow(this.canvas, row, this.body.x, this.y, this.body.width);
  }
}
