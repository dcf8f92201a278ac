import bidiFactory, { type Bidi } from 'bidi-js';

/** Hebrew, Arabic and their neighbours, as the inside of a character class. */
export const RIGHT_TO_LEFT = '\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC';

const HAS_RIGHT_TO_LEFT = new RegExp(`[${RIGHT_TO_LEFT}\\u200F\\u202B\\u202E\\u2067]`);
const LEFT_MARK = '\u200E';
/** The Arabic letter mark, after which numbers are ordered as they are after a word of Arabic. */
const RIGHT_MARK = '\u061C';

let engine: Bidi | undefined;
const bidi = (): Bidi => (engine ??= bidiFactory());

export interface Run {
  /** In the order typed, with brackets already mirrored. */
  text: string;
  isBackward: boolean;
}

/** A line's stretches of one direction, from left to right. */
export function visualRuns(line: string): Run[] {
  if (!HAS_RIGHT_TO_LEFT.test(line)) return [{ text: line, isBackward: false }];
  const embedding = bidi().getEmbeddingLevels(line);
  const runs: (Run & { level: number; last: number })[] = [];
  for (const index of bidi().getReorderedIndices(line, embedding)) {
    const level = embedding.levels[index] ?? 0;
    const isBackward = level % 2 === 1;
    const typed = line.charAt(index);
    const shown = isBackward ? (bidi().getMirroredCharacter(typed) ?? typed) : typed;
    const run = runs.at(-1);
    if (run?.level !== level || Math.abs(index - run.last) !== 1) {
      runs.push({ text: shown, isBackward, level, last: index });
      continue;
    }
    run.text = isBackward ? shown + run.text : run.text + shown;
    run.last = index;
  }
  return runs;
}

/** Marks a wrapped paragraph's lines, since a line's first word may not run the paragraph's way. */
export function keepDirection(paragraph: string, lines: string[]): string[] {
  if (lines.length < 2 || !HAS_RIGHT_TO_LEFT.test(paragraph)) return lines;
  const level = bidi().getEmbeddingLevels(paragraph).paragraphs[0]?.level;
  return lines.map((line) => (level ? RIGHT_MARK : LEFT_MARK) + line);
}

/** Whether `keepDirection` found the line's paragraph to start at the right. */
export const isRightToLeft = (line: string): boolean => line[0] === RIGHT_MARK;
