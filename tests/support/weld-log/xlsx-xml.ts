// Workbooks from their XML, for what SheetJS cannot write: struck-out text above all.
import { strToU8, zipSync } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const LINKS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${LINKS}"`;

/** 1 is struck out, 2 shows `2-Jan`, 3 is in Wingdings and 4 is a Chinese date. */
const STYLES = [
  '<fonts><font><strike val="0"/></font><font><strike/></font><font><name val="Wingdings"/></font></fonts>',
  '<cellStyleXfs><xf fontId="1"/></cellStyleXfs>',
  '<cellXfs><xf numFmtId="0"/><xf fontId="1"/><xf numFmtId="16"/><xf fontId="2"/><xf numFmtId="31"/></cellXfs>',
  '<dxfs><dxf><font><strike/></font></dxf></dxfs>',
].join('');

const linksTo = (targets: Record<string, string>) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${Object.entries(targets)
    .map(([kind, path]) => `<Relationship Id="${kind}" Type="${LINKS}/${kind}" Target="${path}"/>`)
    .join('')}</Relationships>`;

export function xlsxOf(worksheet: string, settings = '') {
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"></Types>`,
    '_rels/.rels': linksTo({ officeDocument: 'xl/workbook.xml' }),
    'xl/worksheets/sheet1.xml': `<worksheet ${MAIN}>${worksheet}</worksheet>`,
    'xl/_rels/workbook.xml.rels': linksTo({
      worksheet: 'worksheets/sheet1.xml',
      styles: '/xl/Styles.xml',
    }),
    'xl/workbook.xml': `<workbook ${MAIN}>${settings}<sheets><sheet name="Log" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
    'xl/styles.xml': `<styleSheet ${MAIN}>${STYLES}</styleSheet>`,
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
}

export const textCell = (text: string, style = 0) =>
  `<c s="${style}" t="inlineStr"><is><t>${text}</t></is></c>`;

export const struck = (text: string) => textCell(text, 1);

export const corrected = (from: string, to: string) =>
  `<c t="inlineStr"><is><r><rPr><strike/></rPr><t>${from}</t></r><r><t> ${to}</t></r></is></c>`;

/** Each cell is its XML, or plain text. `hidden` counts rows and columns from 1. */
export function worksheetXml(rows: string[][], hidden: { rows?: number[]; column?: number } = {}) {
  const columns = hidden.column
    ? `<cols><col min="${hidden.column}" max="${hidden.column}" hidden="1"/></cols>`
    : '';
  const data = rows.map((cells, at) => {
    const xml = cells.map((cell) => (cell.startsWith('<c') ? cell : textCell(cell))).join('');
    return `<row hidden="${Boolean(hidden.rows?.includes(at + 1))}">${xml}</row>`;
  });
  return `${columns}<sheetData>${data.join('')}</sheetData>`;
}
