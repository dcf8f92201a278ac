import type { Font } from 'fontkit';

import { RIGHT_TO_LEFT, visualRuns } from './bidi';
import type { PdfDocument, PdfFont } from './pdfkit';
import { plainGlyph, shapedGlyphs, type FontGlyphs, type Glyphs } from './shaping';

export type Weight = 'regular' | 'strong';

/** The font files. Fallbacks are tried in order, for either weight. */
export interface FontFiles extends Record<Weight, Uint8Array> {
  fallbacks: Uint8Array[];
}

const MOST_CACHED = 2000;

/** Latin text that the typeface itself has, a glyph to each character. */
const SIMPLE = /^[ -~\u00A0-\u00FF\u2013\u2014\u2018\u2019\u201C\u201D\u2026\u2212]*$/;
const INVISIBLE = /[\p{Cf}\uFE00-\uFE0F\u{E0100}-\u{E01EF}]/u;
const BLANK = /\s/;
const WITH_MARKS = /[^][\p{M}\u200C\u200D]*/gu;
const WORD_OR_WITH_MARKS = new RegExp(
  `[${RIGHT_TO_LEFT}][${RIGHT_TO_LEFT}\\u200C\\u200D]*|${WITH_MARKS.source}`,
  WITH_MARKS.flags,
);
const DIRECTION_MARKS = /[\u061C\u200E\u200F]/g;

export const codePointName = (character: string): string =>
  `U+${(character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')}`;

export function canPrint(font: Font, character: string): boolean {
  if (INVISIBLE.test(character) || BLANK.test(character)) return true;
  const codePoint = character.codePointAt(0) ?? 0;
  return codePoint >= 0x20 && font.hasGlyphForCodePoint(codePoint);
}

/** One weight with its fallbacks. Each character's glyph is looked up once and cached. */
export class FontFace {
  private readonly characters = new Map<string, FontGlyphs>();
  private readonly texts = new Map<string, Glyphs>();
  private readonly clusters = new Map<string, FontGlyphs[]>();

  constructor(
    readonly font: PdfFont,
    private readonly fallbacks: readonly PdfFont[],
  ) {}

  /** Of one line, from left to right. */
  glyphs(text: string): Glyphs {
    let glyphs = this.texts.get(text);
    if (glyphs) return glyphs;
    glyphs = SIMPLE.test(text) ? this.simple(text) : this.complex(text.normalize('NFC'));
    if (this.texts.size >= MOST_CACHED) this.texts.clear();
    this.texts.set(text, glyphs);
    return glyphs;
  }

  private simple(text: string): Glyphs {
    let width = 0;
    // Joined at the end, since repeated concatenation holds many times the text's size in memory.
    const codes: string[] = [];
    const { characters } = this;
    for (let at = 0, end = text.length; at < end; at++) {
      const character = text[at] as string;
      const glyph = characters.get(character) ?? this.character(character);
      width += glyph.width;
      codes[at] = glyph.codes;
    }
    return { width, codes: codes.join('') };
  }

  private complex(text: string): Glyphs {
    const line = { width: 0, codes: '' };
    let current = this.font;
    function add({ font, width, codes }: FontGlyphs): void {
      line.width += width;
      line.codes += font === current ? codes : `>Tj/${font.id} 1 Tf<${codes}`;
      current = font;
    }

    for (const { text: run, isBackward } of visualRuns(text)) {
      const visible = run.replace(DIRECTION_MARKS, '');
      const clusters = visible.match(isBackward ? WORD_OR_WITH_MARKS : WITH_MARKS) ?? [];
      for (const cluster of isBackward ? clusters.reverse() : clusters) {
        // A reader puts backward words in order only as far as they are in one font.
        if (isBackward && cluster === ' ') add(plainGlyph(current, 0x20));
        else this.cluster(cluster, isBackward).forEach(add);
      }
    }
    return line;
  }

  private cluster(cluster: string, isBackward: boolean): FontGlyphs[] {
    if (cluster.length === 1) return [this.character(cluster)];
    let glyphs = this.clusters.get(cluster);
    if (glyphs) return glyphs;
    const characters = [...cluster].filter((each) => !INVISIBLE.test(each));
    const font = characters.length > 1 && !BLANK.test(cluster) && this.fontFor(characters);
    if (isBackward) characters.reverse();
    glyphs = font
      ? [shapedGlyphs(font, cluster, isBackward)]
      : characters.map((each) => this.character(each));
    if (this.clusters.size >= MOST_CACHED) this.clusters.clear();
    this.clusters.set(cluster, glyphs);
    return glyphs;
  }

  private character(character: string): FontGlyphs {
    let glyph = this.characters.get(character);
    if (!glyph) this.characters.set(character, (glyph = this.lookUp(character)));
    return glyph;
  }

  private lookUp(character: string): FontGlyphs {
    if (INVISIBLE.test(character)) return { font: this.font, width: 0, codes: '' };
    const font = this.fontFor([character]);
    // Prints the code point, which says what was typed where an empty box would not.
    if (!font) return { font: this.font, ...this.simple(`[${codePointName(character)}]`) };
    return plainGlyph(font, BLANK.test(character) ? 0x20 : (character.codePointAt(0) ?? 0));
  }

  private fontFor(characters: readonly string[]): PdfFont | undefined {
    return [this.font, ...this.fallbacks].find((font) =>
      characters.every((character) => canPrint(font.font, character)),
    );
  }
}

export interface Typeface extends Record<Weight, FontFace> {
  fonts: PdfFont[];
}

const openFont = (document: PdfDocument, file: Uint8Array): PdfFont => document.font(file)._font;

export function openTypeface(document: PdfDocument, files: FontFiles): Typeface {
  const regular = openFont(document, files.regular);
  const strong = openFont(document, files.strong);
  const fallbacks = files.fallbacks.map((file) => openFont(document, file));
  return {
    regular: new FontFace(regular, fallbacks),
    strong: new FontFace(strong, fallbacks),
    fonts: [regular, strong, ...fallbacks],
  };
}
