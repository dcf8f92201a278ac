import { countOf, inProse } from '../records/wording';
import { printedIn } from '../reports/amendment';
import { reportNumbersText } from '../reports/report-number';

/** What goes for good with a drawing or a project. */
export interface DeletionExtent {
  weldCount: number;
  entryCount: number;
  photoCount: number;
  /** Its lines in Recently deleted. */
  deletedCount: number;
  /** The issued papers that printed any of it. */
  reportNumbers: string[];
}

export interface DrawingExtent extends DeletionExtent {
  revisionCount: number;
  /** Of `deletedCount`, the entries whose welds are still on the drawing. They stay if those do. */
  keepableCount: number;
}

export interface ProjectExtent extends DeletionExtent {
  drawingCount: number;
  attachmentCount: number;
}

const FINAL = 'This cannot be undone.';

const some = (count: number, one: string, many?: string): string[] =>
  count > 0 ? [countOf(count, one, many)] : [];

export const entriesAndPhotos = (entryCount: number, photoCount: number): string[] => [
  ...some(entryCount, 'entry', 'entries'),
  ...some(photoCount, 'photo'),
];

const inDeleted = (count: number): string[] =>
  some(count, 'item in Recently deleted', 'items in Recently deleted');

const sentences = (...all: (string | false)[]): string => all.filter(Boolean).join(' ');

function fateOfWelds(extent: DeletionExtent, keepsWelds: boolean): string {
  if (extent.weldCount === 0) return 'It has no welds.';
  const held = inProse(entriesAndPhotos(extent.entryCount, extent.photoCount));
  const welds = `its ${countOf(extent.weldCount, 'weld')}${held && `, with ${held}`}`;
  return keepsWelds ? `The project keeps ${welds}, but no pins.` : `This also deletes ${welds}.`;
}

export function drawingDeletionWords(extent: DrawingExtent, keepsWelds: boolean): string {
  const others = [
    ...some(extent.revisionCount, 'other revision'),
    ...inDeleted(extent.deletedCount - (keepsWelds ? extent.keepableCount : 0)),
  ];
  return sentences(
    fateOfWelds(extent, keepsWelds),
    others.length > 0 && `It takes ${inProse(others)} with it.`,
    extent.reportNumbers.length > 0 && `${printedIn(extent)}, which will not change.`,
    FINAL,
  );
}

export function projectDeletionWords(extent: ProjectExtent): string {
  const { reportNumbers: numbers } = extent;
  const held = inProse([
    ...some(extent.drawingCount, 'drawing'),
    ...some(extent.weldCount, 'weld'),
    ...entriesAndPhotos(extent.entryCount, extent.photoCount),
    ...some(extent.attachmentCount, 'attachment'),
    ...inDeleted(extent.deletedCount),
  ]);
  const [reports, go] = numbers.length === 1 ? ['report', 'goes'] : ['reports', 'go'];
  return sentences(
    `It is removed from this device${held && `, with ${held}`}.`,
    numbers.length > 0 && `Issued ${reports} ${reportNumbersText(numbers)} ${go} too.`,
    FINAL,
  );
}
