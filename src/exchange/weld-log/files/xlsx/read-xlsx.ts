import type { Archive } from './archive';
import { isTrue, readXml, unescaped } from './read-xml';
import { readSharedTexts } from './rich-text';
import { readStyles } from './styles';
import { readWorksheet, type ListedWorksheet, type Workbook } from './worksheet';
import type { Table } from '../../table';

interface Link {
  id: string | undefined;
  /** Such as `worksheet` or `styles`. */
  kind: string | undefined;
  path: string;
}

/** The parts that one part links to, since programs name them as they like. '' is the file itself. */
async function linksOf(archive: Archive, from: string): Promise<Link[]> {
  const folder = from.slice(0, from.lastIndexOf('/') + 1);
  const list = `${folder}_rels/${from.slice(folder.length)}.rels`;
  const links: Link[] = [];
  if (!archive.names.includes(list)) return links;
  await readXml(archive, list, {
    open(name, attributes) {
      if (name !== 'Relationship') return;
      const { Id: id, Type, Target } = attributes();
      const target = unescaped(Target).toLowerCase();
      const path = target.startsWith('/') ? target.slice(1) : folder + target;
      links.push({
        id,
        kind: Type?.split('/').at(-1),
        path: path.replace(/[^/]+\/\.\.\/|\.\//g, ''),
      });
    },
  });
  return links;
}

/** Null for a zip of another kind. */
export async function readXlsx(archive: Archive): Promise<Table[] | null> {
  const pathOf = (among: Link[], sought: string): string | undefined =>
    among.find(({ kind, path }) => kind === sought && archive.names.includes(path))?.path;
  const main = pathOf(await linksOf(archive, ''), 'officeDocument');
  if (!main?.endsWith('.xml')) return null;
  const links = await linksOf(archive, main);
  if (!pathOf(links, 'worksheet')) return null;

  const workbook: Workbook = {
    styles: await readStyles(archive, pathOf(links, 'styles')),
    texts: await readSharedTexts(archive, pathOf(links, 'sharedStrings')),
    is1904: false,
    isUncalculated: false,
  };
  const linksById = new Map(links.map((link) => [link.id, link]));
  const worksheets = new Map<string, ListedWorksheet>();
  await readXml(archive, main, {
    open(name, attributes) {
      if (name === 'workbookPr') workbook.is1904 ||= isTrue(attributes().date1904);
      if (name === 'calcPr') workbook.isUncalculated = isTrue(attributes().fullCalcOnLoad);
      if (name !== 'sheet') return;
      const { name: title, state = 'visible', ...others } = attributes();
      const [, id] = Object.entries(others).find(([key]) => key.endsWith(':id')) ?? [];
      const { kind, path = '' } = linksById.get(id) ?? {};
      if (kind === 'worksheet') {
        worksheets.set(path, { name: unescaped(title), isHidden: state !== 'visible', path });
      }
    },
  });
  const tables: Table[] = [];
  for (const worksheet of worksheets.values())
    tables.push(await readWorksheet(archive, worksheet, workbook));
  return tables;
}
