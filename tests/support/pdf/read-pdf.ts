import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Box } from '@/lib/plane';

import { askPdfjs } from './ask-pdfjs';

/** Boxes are in points from the page's top left. A text's box runs from capitals to baseline. */
export interface PdfPage {
  number: number;
  width: number;
  height: number;
  text: string;
  texts: (Box & { text: string })[];
  pictures: (Box & { widthPx: number; heightPx: number })[];
  links: (Box & { to: { page: number; y: number } })[];
}

export interface PdfContents {
  pages: PdfPage[];
  text: string;
  bookmarks: { title: string; page: number; y: number; children: string[] }[];
  info: Record<string, string>;
  /** For each probe, the darkest pixel of that part of the rendered page. */
  colors: [red: number, green: number, blue: number][];
}

/** What a reader finds in a PDF, by pdf.js. Each part is read only if the test looks at it. */
export function readPdf(bytes: Uint8Array, probes: (Box & { page: number })[] = []): PdfContents {
  function lazily<Answer>(task: string, ...words: unknown[]) {
    let answer: Answer | undefined;
    return () => (answer ??= askPdfjs<Answer>(bytes, task, ...words));
  }
  const pictures = lazily<PdfPage['pictures'][]>('pictures');
  const colors = lazily<PdfContents['colors']>('colors', probes);
  const words = lazily<Omit<PdfContents, 'colors'>>('words');
  let pages: PdfPage[] | undefined;
  return {
    get pages() {
      return (pages ??= words().pages.map((page, at) => ({
        ...page,
        get pictures() {
          return pictures()[at]!;
        },
      })));
    },
    get text() {
      return words().text;
    },
    get bookmarks() {
      return words().bookmarks;
    },
    get info() {
      return words().info;
    },
    get colors() {
      return colors();
    },
  };
}

export const hasQpdf = !spawnSync('qpdf', ['--version']).error;

/** Throws on any error or warning. Only where `hasQpdf`. */
export function checkWithQpdf(bytes: Uint8Array): string {
  const folder = mkdtempSync(join(tmpdir(), 'weld-pdf-'));
  try {
    writeFileSync(join(folder, 'checked.pdf'), bytes);
    return execFileSync('qpdf', ['--check', join(folder, 'checked.pdf')]).toString();
  } finally {
    rmSync(folder, { recursive: true });
  }
}

const TOLERANCE = 0.5;
const PRINTABLE_MARGIN = 18;

function overlap(a: Box, b: Box): boolean {
  const across = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const down = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return across > TOLERANCE && down > TOLERANCE;
}

/** Whatever lies where a printer cannot reach, or on top of something else. Pins may lie on a map. */
export function layoutFaults({ pages }: PdfContents): string[] {
  return pages.flatMap((page) => {
    const isMap = page.texts.some(({ text }) => /^Weld map( |$)/.test(text));
    const pictures = isMap ? [] : page.pictures.map((box) => ({ ...box, text: 'a picture' }));
    const all = [...page.texts, ...pictures];
    return all.flatMap((item, index) => {
      const edges = [
        item.x,
        item.y,
        page.width - item.x - item.width,
        page.height - item.y - item.height,
      ];
      const faults = all
        .slice(index + 1)
        .filter((other) => overlap(item, other))
        .map((other) => `overprints “${other.text}”`);
      if (Math.min(...edges) < PRINTABLE_MARGIN) faults.push('leaves the page');
      return faults.map((fault) => `Page ${page.number}: “${item.text}” ${fault}`);
    });
  });
}
