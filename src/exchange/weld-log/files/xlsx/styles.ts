import { PLAIN_STYLE, type CellStyle, type Font } from '../shown-cell';
import type { Archive } from './archive';
import { isTrue, readXml, unescaped, type Attributes } from './read-xml';

export interface Styles {
  cells: CellStyle[];
  /** The font that each rule of conditional formatting applies. */
  conditional: Font[];
}

const LISTS = ['numFmts', 'fonts', 'cellXfs', 'dxfs'];

/** Takes in one element of a font. */
export function describeFont(font: Font, name: string, attributes: () => Attributes): void {
  if (name === 'strike') font.isStruck = isTrue(attributes().val ?? '1');
  if (name === 'name' || name === 'rFont') font.name = attributes().val ?? '';
}

export async function readStyles(archive: Archive, path: string | undefined): Promise<Styles> {
  const styles: Styles = { cells: [], conditional: [] };
  if (!path) return styles;
  const formats = new Map<number, string>();
  const fonts: Font[] = [];
  let [list, font] = ['', { ...PLAIN_STYLE.font }];
  await readXml(archive, path, {
    open(name, attributes) {
      if (LISTS.includes(name)) list = name;
      else if (list === 'numFmts' && name === 'numFmt') {
        formats.set(Number(attributes().numFmtId), unescaped(attributes().formatCode));
      } else if (list === 'cellXfs' && name === 'xf') {
        const { numFmtId = 0, fontId = 0 } = attributes();
        styles.cells.push({
          format: formats.get(Number(numFmtId)) ?? Number(numFmtId),
          font: fonts[Number(fontId)] ?? PLAIN_STYLE.font,
        });
      } else if (list === 'fonts' ? name === 'font' : name === 'dxf') {
        font = { ...PLAIN_STYLE.font };
        (list === 'fonts' ? fonts : styles.conditional).push(font);
      } else if (list) describeFont(font, name, attributes);
    },
    close(name) {
      if (name === list) list = '';
    },
  });
  return styles;
}
