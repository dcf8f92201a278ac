import type { PrintedText } from '@/domain/drawings/printed-text';
import type { MarkStroke } from '@/domain/photos/markup';
import type { Alignment } from '@/domain/revisions/alignment';
import type { FoundWeld } from '@/domain/weld-finder/found-weld';
import type { ByteSource as Bytes } from '@/lib/pieces';
import type { Box, Point, Size } from '@/lib/plane';
import type { Watch } from '@/lib/watch-job';

import type { FileWriter } from '../files/types';

export type { Size, Watch };

export interface ByteSource extends Bytes {
  /** How much of a PDF to read at a time, if the entries of its pages lie close together. */
  chunkBytes?: number;
}

/** Fractions of the page as the user sees it, from its top left. */
export type Region = Box;

export interface PageView {
  /** From 1. */
  pageNumber: number;
  /** The whole page by default. */
  region?: Region;
  /** In pixels. The picture is as large as fits this box. */
  within: Size;
  /** In pixels per point, where the picture should be smaller than the box allows. */
  maxScale?: number;
  /** Both are opaque: a PNG has no alpha channel. */
  format: 'png' | 'jpeg';
}

export interface Output extends Watch {
  write: FileWriter['write'];
}

/** A PDF that is open for reading. Pages are rotated and cropped, with their annotations drawn. */
export interface OpenPdf {
  pageCount: number;
  /** Up to `count` pages from that number on, in points. */
  measure(first: number, count: number): Promise<Size[]>;
  /** By page number, for the pages that have one. Drawing sets name their sheets this way. */
  bookmarks(): Promise<Record<number, string>>;
  /** The visible horizontal text in a part of a page, with a sideways page rotated to read. */
  words(pageNumber: number, region: Region, watch?: Watch): Promise<PrintedText[]>;
  /** Writes an image file, and returns its size in pixels. */
  render(view: PageView, output: Output): Promise<Size>;
  /** The same image as a data URI, for display. */
  picture(view: PageView, watch?: Watch): Promise<Size & { uri: string }>;
  /**
   * Writes one page as a PDF of its own. False where the copy would not look like the page, or
   * the device lacks the memory to make it: whatever was written is then of no use.
   */
  extract(pageNumber: number, output: Output): Promise<boolean>;
  close(): void;
}

export interface Overlay {
  strokes: MarkStroke[];
  /** The picture's width, in the strokes' units. */
  width: number;
}

/** How to lay an older sheet's picture over a newer one's. */
export interface Comparison {
  alignment: Alignment;
  /** Of the picture that is made, in pixels. It has the newer sheet's shape. */
  longestSide: number;
  /** How many pixels a line may be out and still be the same line. */
  slack: number;
  /** As `#RRGGBB`. */
  colors: { removed: string; added: string };
  /** Fractions of the newer sheet to report on. */
  spots: Point[];
  /** Alignments to try against the ink in this part of the older sheet. */
  trial?: { area: Region; alignments: Alignment[] };
}

export interface Compared {
  /** The indexes of the spots around which much has changed. */
  changedSpots: number[];
  /** For each alignment of the trial, the share of the older ink that it lays on newer ink. */
  fits: number[];
}

/** Finds the weld dots of one sheet after another. Each gives them in order along the pipe. */
export interface WeldFinder {
  /** On the first page of a PDF. */
  onPage(pdf: ByteSource, watch?: Watch): Promise<FoundWeld[]>;
  onPicture(picture: ByteSource, watch?: Watch): Promise<FoundWeld[]>;
  close(): void;
}

/** Writes copies of a sheet's files, turned clockwise by quarters. False for one that it cannot read. */
export interface SheetTurner {
  turn(
    file: ByteSource,
    format: PageView['format'] | 'pdf',
    turns: number,
    output: Output,
  ): Promise<boolean>;
  close(): void;
}
