import { PLAIN_STYLE, type Font, type TextRun } from '../shown-cell';
import type { Archive } from './archive';
import { readXml, type XmlHandler } from './read-xml';
import { describeFont } from './styles';

/** How a workbook writes what XML cannot hold: `_x000D_`. */
const ESCAPE = /_x([\da-f]{4})_/gi;

export const withoutEscapes = (text: string): string =>
  text.replace(ESCAPE, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

/** Handles the XML elements of successive texts. `take` returns the runs since it was last called. */
export function richTextReader(): Required<XmlHandler> & { take(): TextRun[] } {
  const runs: TextRun[] = [];
  let font: Font | undefined;
  let [text, isPhonetic] = ['', false];
  return {
    open(name, attributes) {
      if (name === 't') text = '';
      else if (name === 'rPr') font = { ...PLAIN_STYLE.font };
      else if (name === 'rPh') isPhonetic = true;
      else if (font) describeFont(font, name, attributes);
    },
    text: (more) => void (text += more),
    close(name) {
      if (name === 't' && !isPhonetic) runs.push({ text: withoutEscapes(text), font });
      else if (name === 'r') font = undefined;
      else if (name === 'rPh') isPhonetic = false;
    },
    take: () => runs.splice(0),
  };
}

export async function readSharedTexts(
  archive: Archive,
  path: string | undefined,
): Promise<TextRun[][]> {
  const texts: TextRun[][] = [];
  const reader = richTextReader();
  const close = (name: string): unknown =>
    name === 'si' ? texts.push(reader.take()) : reader.close(name);
  if (path) await readXml(archive, path, { ...reader, close });
  return texts;
}
