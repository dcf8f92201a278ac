import type { PdfDocument } from './pdfkit';

export interface Bookmark {
  title: string;
  target: string;
  children?: Bookmark[];
}

/** As UTF-16 in hex, which holds any script and needs no escapes. */
function textString(text: string): string {
  let hex = '';
  for (let at = 0; at < text.length; at++) hex += text.charCodeAt(at).toString(16).padStart(4, '0');
  return `<feff${hex}>`;
}

/** Writes the outline, with each section closed. `placeOf` gives the object for a target. */
export async function writeBookmarks(
  document: PdfDocument,
  bookmarks: readonly Bookmark[],
  placeOf: (target: string) => number,
  progress: () => Promise<void>,
): Promise<void> {
  /** Returns the entries by which the parent finds them. */
  async function writeLevel(level: readonly Bookmark[], parentId: number): Promise<string> {
    const ids = level.map(() => document.reserve());
    const pointer = (key: string, id?: number): string => (id ? `/${key} ${id} 0 R` : '');
    for (const [index, { title, target, children }] of level.entries()) {
      const id = ids[index] as number;
      const entries = [
        `/Title${textString(title)}/Parent ${parentId} 0 R/Dest ${placeOf(target)} 0 R`,
        pointer('Prev', ids[index - 1]),
        pointer('Next', ids[index + 1]),
        children?.length ? `${await writeLevel(children, id)}/Count -${children.length}` : '',
      ];
      document.put(id, `<<${entries.join('')}>>`);
      await progress();
    }
    return pointer('First', ids[0]) + pointer('Last', ids.at(-1));
  }

  const root = document.reference();
  const ends = await writeLevel(bookmarks, root.id);
  document.put(root.id, `<</Type/Outlines${ends}/Count ${bookmarks.length}>>`);
  Object.assign(document._root.data, { Outlines: root, PageMode: 'UseOutlines' });
}
