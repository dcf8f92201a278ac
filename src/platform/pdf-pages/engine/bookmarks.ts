import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

type Bookmark = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];

/** A bookmark with others under it names a group of sheets, not a sheet. */
const leavesOf = (bookmarks: Bookmark[]): Bookmark[] =>
  bookmarks.flatMap((each) => (each.items.length > 0 ? leavesOf(each.items) : each));

async function pageOf(pdf: PDFDocumentProxy, { dest }: Bookmark): Promise<number> {
  const target = typeof dest === 'string' ? await pdf.getDestination(dest) : dest;
  return (await pdf.getPageIndex(target?.[0])) + 1;
}

/** Titles only for pages with exactly one bookmark, since several name the details on a sheet. */
export async function bookmarksOf(pdf: PDFDocumentProxy): Promise<Record<number, string>> {
  const titles = new Map<number, string | null>();
  for (const bookmark of leavesOf((await pdf.getOutline()) ?? [])) {
    const page = await pageOf(pdf, bookmark).catch(() => null);
    if (page) titles.set(page, titles.has(page) ? null : bookmark.title.trim());
  }
  return Object.fromEntries([...titles].flatMap(([page, title]) => (title ? [[page, title]] : [])));
}
