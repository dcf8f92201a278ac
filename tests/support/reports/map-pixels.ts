import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Box, Point } from '@/lib/plane';

import { askPdfjs } from '../pdf/ask-pdfjs';

function withFile<Result>(bytes: Uint8Array, act: (path: string, folder: string) => Result) {
  const folder = mkdtempSync(join(tmpdir(), 'weld-map-'));
  try {
    writeFileSync(join(folder, 'file.pdf'), bytes);
    return act(join(folder, 'file.pdf'), folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** For each page of a report, where its first sheet or picture is drawn. */
export const sheetsIn = (report: Uint8Array): ((Box & { isVector: boolean }) | null)[] =>
  askPdfjs(report, 'sheets');

/** For each pair of pages: how many pixels of the source have ink, and how many the map changes. */
export const compareMaps = (
  source: Uint8Array,
  report: Uint8Array,
  pairs: [sourcePage: number, reportPage: number][],
): { inked: number; differing: number }[] => askPdfjs(report, 'compare', source, pairs);

/** The middle of what is pure red in each box. */
export const redSpots = (report: Uint8Array, boxes: (Box & { page: number })[]): (Point | null)[] =>
  askPdfjs(report, 'redSpots', boxes);

const READERS = {
  pdftoppm: (path: string, out: string, page: string) => [
    '-r',
    '72',
    '-f',
    page,
    '-l',
    page,
    path,
    out,
  ],
  mutool: (path: string, out: string, page: string) => [
    'draw',
    '-q',
    '-o',
    `${out}.ppm`,
    path,
    page,
  ],
};

export const otherReaders = (Object.keys(READERS) as (keyof typeof READERS)[]).filter(
  (name) => !spawnSync(name, ['-v']).error,
);

/** A page as Poppler or MuPDF draws it, a pixel to the point, and whatever it complained of. */
export function drawnBy(reader: keyof typeof READERS, pdf: Uint8Array, page: number) {
  return withFile(pdf, (path, folder) => {
    const { stderr } = spawnSync(reader, READERS[reader](path, join(folder, 'page'), `${page}`));
    const image = readFileSync(
      join(
        folder,
        readdirSync(folder).find((n) => n.endsWith('.ppm'))!,
      ),
    );
    const [head, width] = /^P6\s(\d+)\s\d+\s255\s/.exec(image.toString('latin1', 0, 30))!;
    const colorAt = ({ x, y }: Point) => {
      const at = head.length + 3 * (Math.floor(y) * Number(width) + Math.floor(x));
      return [...image.subarray(at, at + 3)];
    };
    const complaints = `${stderr}`.split('\n').filter((line) => line && !/ICC support/.test(line));
    return { colorAt, complaints };
  });
}
