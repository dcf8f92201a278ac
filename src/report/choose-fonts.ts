import type { ReportSnapshot } from '@/domain/report';

import { createDocument } from './pdf/pdfkit';
import { canPrint, codePointName, openFont, type FontFiles } from './pdf/typeface';
import { printedLines, printedPhotos } from '@/domain/report-lines';

/** In the order in which they are tried. */
const FALLBACKS = ['symbols'] as const;

export type FontName = 'regular' | 'strong' | (typeof FALLBACKS)[number];

/** A character that no font has, and the first record that holds it. It prints as `[code]`. */
export interface Unprintable {
  character: string;
  code: string;
  record: string;
}

const BEYOND_ASCII = /[^\n -~]/;

/** Each character beyond ASCII, with the first record in which it stands. */
function rareCharacters(snapshot: ReportSnapshot): Map<string, string> {
  const found = new Map<string, string>();
  // Every text field, so that one added later cannot be missed.
  function search(name: string, record: object | null): void {
    for (const value of Object.values(record ?? {})) {
      if (typeof value !== 'string' || !BEYOND_ASCII.test(value)) continue;
      for (const character of value.normalize('NFC')) {
        if (!found.has(character) && BEYOND_ASCII.test(character)) found.set(character, name);
      }
    }
  }

  search('Project details', snapshot.project);
  search(`Inspector ${snapshot.inspector.name}`, snapshot.inspector);
  search('Branding', snapshot.branding);
  for (const status of snapshot.statuses) search(`Status ${status.name}`, status);
  for (const drawing of [...snapshot.drawings, ...snapshot.omitted.drawings]) {
    search(`Drawing ${drawing.title}`, drawing);
  }
  for (const weld of snapshot.welds) {
    const name = `Weld ${weld.code}`;
    search(name, weld);
    for (const { entry, hand } of printedLines(weld, snapshot.choices)) {
      search(name, entry ?? hand);
      if (!entry) continue;
      for (const dimension of entry.dimensions) search(name, dimension);
      for (const photo of printedPhotos(entry, snapshot.choices)) search(name, photo);
    }
  }
  return found;
}

/** Loads the typeface, and a fallback only while some character still has no font. */
export async function chooseFonts(
  snapshot: ReportSnapshot,
  load: (name: FontName) => Promise<Uint8Array>,
): Promise<{ fonts: FontFiles; unprintable: Unprintable[] }> {
  const [regular, strong] = await Promise.all([load('regular'), load('strong')]);
  const fonts: FontFiles = { regular, strong, fallbacks: [] };
  let wanting = [...rareCharacters(snapshot)];
  function supply(file: Uint8Array): boolean {
    const font = openFont(createDocument(), file);
    const before = wanting.length;
    wanting = wanting.filter(([character]) => !canPrint(font, character));
    return wanting.length < before;
  }

  supply(regular);
  for (const name of FALLBACKS) {
    if (wanting.length === 0) break;
    const file = await load(name);
    if (supply(file)) fonts.fallbacks.push(file);
  }
  const unprintable = wanting.map(([character, record]) => {
    return { character, code: codePointName(character), record };
  });
  return { fonts, unprintable };
}
