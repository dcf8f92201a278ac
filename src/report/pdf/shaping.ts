import type { Glyph } from 'fontkit';

import type { PdfFont } from './pdfkit';

/** Text turned into glyphs: their width at size 1, and their codes as they stand in `<…>Tj`. */
export interface Glyphs {
  width: number;
  codes: string;
}

/** Glyphs of one font. */
export interface FontGlyphs extends Glyphs {
  font: PdfFont;
}

/** Adds the glyph to the embedded subset, with the text that a search or a copy gets for it. */
function embed(font: PdfFont, glyph: Glyph, codePoints: number[]): string {
  const code = font.subset.includeGlyph(glyph.id);
  font.widths[code] ??= (glyph.advanceWidth * 1000) / font.font.unitsPerEm;
  font.unicode[code] ??= codePoints;
  return code.toString(16).padStart(4, '0');
}

/** One character, without starting the font's layout engine. */
export function plainGlyph(font: PdfFont, codePoint: number): FontGlyphs {
  const glyph = font.font.glyphForCodePoint(codePoint);
  const width = glyph.advanceWidth / font.font.unitsPerEm;
  return { font, width, codes: embed(font, glyph, [codePoint]) };
}

/** Optional ligatures would only make the text harder to search. */
const features = (): Record<string, boolean> => ({ liga: false, clig: false, kern: false });

/** A word whose letters join, or a letter with marks, as the font's own tables set it. */
export function shapedGlyphs(font: PdfFont, text: string, isBackward: boolean): FontGlyphs {
  const { unitsPerEm } = font.font;
  const run = font.font.layout(text, features(), null, null, isBackward ? 'rtl' : 'ltr');
  const shaped = { font, width: 0, codes: '' };
  const leftBy = (units: number): number => Math.round((units * 1000) / unitsPerEm);
  run.glyphs.forEach((glyph, index) => {
    const { xAdvance = 0, xOffset = 0, yOffset = 0 } = run.positions[index] ?? {};
    // A joiner comes back as a space of no width.
    if (glyph.codePoints[0] === 0x20 && xAdvance === 0) return;
    // PDF readers reverse a right-to-left line character by character, even inside a ligature.
    const code = embed(
      font,
      glyph,
      isBackward ? [...glyph.codePoints].reverse() : glyph.codePoints,
    );
    const after = glyph.advanceWidth + xOffset - xAdvance;
    const rise = (yOffset / unitsPerEm).toFixed(3);
    shaped.width += xAdvance / unitsPerEm;
    shaped.codes +=
      xOffset || yOffset || after
        ? `>Tj ${rise} Ts[${leftBy(-xOffset)}<${code}>${leftBy(after)}]TJ 0 Ts<`
        : code;
  });
  return shaped;
}
