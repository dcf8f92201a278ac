import type { ReportSnapshot } from '@/domain/reports/report';
import { printedLines, printedPhotos } from '@/domain/reports/report-lines';
import { openItemsOf } from '@/domain/reports/report-open-items';
import { progressOf } from '@/lib/watch-job';

import { readFont } from './pdf/pdfkit';
import { canPrint, codePointName, type FontFiles } from './pdf/typeface';

/** In the order in which they are tried, each with the characters that it is worth loading for. */
const FALLBACKS = {
  arabic: /[\u0600-\u08FF\uFB50-\uFDFF\uFE70-\uFEFC]/,
  symbols: /[^\u1100-\u11FF\u2E80-\u4DBF\u4E00-\u9FFF\uAC00-\uD7A3\uF900-\uFAFF\uFF00-\uFFEF]/,
  // With Japanese, and Korean's hanja.
  chinese:
    /[\u2000-\u3130\u318F-\u9FFF\uF900-\uFAFF\uFE10-\uFE6F\uFF00-\uFFEF\u{20000}-\u{3FFFF}]/u,
  korean: /[\u1100-\u11FF\u3131-\u318E\uAC00-\uD7A3]/,
};

export type FontName = 'regular' | 'strong' | keyof typeof FALLBACKS;

/** A character that no font has, and the first record that holds it. It prints as `[code]`. */
export interface Unprintable {
  character: string;
  code: string;
  record: string;
}

/** In JSON, which spells control characters out. */
const HAS_RARE = /[^ -~]|\\[ubf]/;
/** U+FFFF is no character: keys use it to sort last. */
const BEYOND_ASCII = /[^\n -~\uFFFF]/;

/** Each character beyond ASCII, with the first record in which it stands. */
async function rareCharacters(snapshot: ReportSnapshot): Promise<Map<string, string>> {
  const progress = progressOf();
  const found = new Map<string, string>();
  // Every text at any depth, so that a field added later cannot be missed.
  function search(name: string, record: unknown): void {
    if (!HAS_RARE.test(JSON.stringify(record))) return;
    JSON.stringify(record, (_, value: unknown) => {
      if (typeof value !== 'string' || !BEYOND_ASCII.test(value)) return value;
      for (const character of value.normalize('NFC')) {
        if (!found.has(character) && BEYOND_ASCII.test(character)) found.set(character, name);
      }
      return value;
    });
  }

  search('Project details', snapshot.project);
  search(`Inspector ${snapshot.inspector.name}`, snapshot.inspector);
  search('Branding', snapshot.branding);
  for (const status of snapshot.statuses) search(`Status ${status.name}`, status);
  for (const drawing of [...snapshot.drawings, ...snapshot.omitted.drawings]) {
    search(`Drawing ${drawing.title}`, drawing);
  }
  for (const weld of snapshot.welds) {
    const lines = printedLines(weld, snapshot).map(
      ({ entry, handStatus }) =>
        handStatus ?? { ...entry, photos: printedPhotos(entry, snapshot.choices) },
    );
    search(`Weld ${weld.code}`, { ...weld, entries: lines, byHand: null });
    await progress();
  }
  // A Daily's cover also quotes entries of earlier days.
  for (const { weld, ...item } of openItemsOf(snapshot)) search(`Weld ${weld.code}`, item);
  search('Report options', { ...snapshot, welds: null });
  return found;
}

/** Loads the typeface, and a fallback only while some character still has no font. */
export async function chooseFonts(
  snapshot: ReportSnapshot,
  load: (name: FontName) => Promise<Uint8Array>,
): Promise<{ fonts: FontFiles; unprintable: Unprintable[] }> {
  const [regular, strong] = await Promise.all([load('regular'), load('strong')]);
  const fonts: FontFiles = { regular, strong, fallbacks: [] };
  let wanting = [...(await rareCharacters(snapshot))];
  function supply(file: Uint8Array): boolean {
    const font = readFont(file);
    const before = wanting.length;
    wanting = wanting.filter(([character]) => !canPrint(font, character));
    return wanting.length < before;
  }

  if (wanting.length > 0) supply(regular);
  for (const [name, mayHave] of Object.entries(FALLBACKS)) {
    if (!wanting.some(([character]) => mayHave.test(character))) continue;
    const file = await load(name as FontName);
    if (supply(file)) fonts.fallbacks.push(file);
  }
  const unprintable = wanting.map(([character, record]) => {
    return { character, code: codePointName(character), record };
  });
  return { fonts, unprintable };
}
