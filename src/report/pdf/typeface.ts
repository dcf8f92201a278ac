import type { PdfDocument, PdfFont } from './pdfkit';

export type Weight = 'regular' | 'strong';

/** The font files. Fallbacks are tried in order, for either weight. */
export interface FontFiles extends Record<Weight, Uint8Array> {
  fallbacks: Uint8Array[];
}

/** Text turned into glyphs: their width at size 1, and their codes as they stand in `<…>Tj`. */
export interface Glyphs {
  width: number;
  codes: string;
}

const NOTHING: Glyphs = { width: 0, codes: '' };
const MOST_CACHED = 4000;

const INVISIBLE = /[\p{Cf}\uFE00-\uFE0F]/u;
const BLANK = /\s/;
// Scripts written right to left or with joined letters would come out wrong one glyph at a time.
const NEEDS_SHAPING = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export const codePointName = (character: string): string =>
  `U+${(character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')}`;

export function canPrint({ font }: PdfFont, character: string): boolean {
  if (INVISIBLE.test(character) || BLANK.test(character)) return true;
  const codePoint = character.codePointAt(0) ?? 0;
  return (
    codePoint >= 0x20 && !NEEDS_SHAPING.test(character) && font.hasGlyphForCodePoint(codePoint)
  );
}

/** One weight with its fallbacks. Each character is looked up once, and then only added up. */
export class Face {
  private readonly characters = new Map<string, Glyphs>();
  private readonly texts = new Map<string, Glyphs>();

  constructor(
    readonly font: PdfFont,
    private readonly fallbacks: readonly PdfFont[],
  ) {}

  glyphs(text: string): Glyphs {
    let glyphs = this.texts.get(text);
    if (glyphs) return glyphs;
    glyphs = { width: 0, codes: '' };
    for (const character of text.normalize('NFC')) {
      const glyph = this.characters.get(character) ?? this.learn(character);
      glyphs.width += glyph.width;
      glyphs.codes += glyph.codes;
    }
    if (this.texts.size >= MOST_CACHED) this.texts.clear();
    this.texts.set(text, glyphs);
    return glyphs;
  }

  private learn(character: string): Glyphs {
    const glyph = this.lookUp(character);
    this.characters.set(character, glyph);
    return glyph;
  }

  private lookUp(character: string): Glyphs {
    if (INVISIBLE.test(character)) return NOTHING;
    const font = [this.font, ...this.fallbacks].find((each) => canPrint(each, character));
    // Its number says exactly what was typed, where a box would say nothing.
    if (!font) return this.glyphs(`[${codePointName(character)}]`);
    const [codes, positions] = font.encode(BLANK.test(character) ? ' ' : character);
    const hex = codes.join('');
    return {
      width: positions.reduce((sum, { advanceWidth }) => sum + advanceWidth, 0) / 1000,
      codes: font === this.font ? hex : `>Tj/${font.id} 1 Tf<${hex}>Tj/${this.font.id} 1 Tf<`,
    };
  }
}

export interface Typeface extends Record<Weight, Face> {
  fonts: PdfFont[];
}

export const openFont = (document: PdfDocument, file: Uint8Array): PdfFont =>
  document.font(file)._font;

export function openTypeface(document: PdfDocument, files: FontFiles): Typeface {
  const regular = openFont(document, files.regular);
  const strong = openFont(document, files.strong);
  const fallbacks = files.fallbacks.map((file) => openFont(document, file));
  return {
    regular: new Face(regular, fallbacks),
    strong: new Face(strong, fallbacks),
    fonts: [regular, strong, ...fallbacks],
  };
}
