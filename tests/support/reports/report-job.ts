// A generated job for the report's tests and benchmarks: records and files, with no database.
import { Buffer } from 'node:buffer';

import { createCanvas } from '@napi-rs/canvas';

import { signatureOf, signatureToSvg } from '@/domain/inspectors/signature';
import type { Drawing, FullEntry, Photo, StatusLabel } from '@/domain/records';
import type { Amendment, Change } from '@/domain/reports/amendment';
import { FULL_REPORT, type ReportSnapshot, type ReportWeld } from '@/domain/reports/report';
import { statusSummaryOf } from '@/domain/statuses/weld-status';
import { NO_FACTS } from '@/domain/welds/weld-facts';
import { chooseFonts, writeReport } from '@/report';

import { loadFont } from './report-fonts';
import { USUAL_RULES } from '../records/weld-histories';

export { loadFont };

export function jpeg(width: number, height: number, color = '#8A939B'): Uint8Array {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = color;
  context.fillRect(0, 0, width, height);
  return new Uint8Array(canvas.encodeSync('jpeg', 70));
}

const loops = Array.from({ length: 90 }, (_, at) => ({
  x: at * 3 + 16 * Math.cos(at / 1.7),
  y: 40 + (38 - at / 3) * Math.sin(at / 1.7),
}));
const SIGNATURE_FILE = signatureToSvg(signatureOf([loops])!);

export const STATUSES: StatusLabel[] = (
  [
    ['pending', 'Pending', '#E5E7EB', 'ring'],
    ['accepted', 'Accepted', '#007A5E', 'tick'],
    ['rejected', 'Rejected', '#8B0000', 'cross'],
    ['repair-required', 'Repair required', '#E68A00', 'exclamation'],
    ['hold', 'Hold', '#F0E442', 'pause'],
  ] as const
).map(([id, name, colorHex, mark], sortOrder) => {
  return { id, name, colorHex, mark, sortOrder, isHidden: false, isOpenItem: sortOrder > 1 };
});

const NOW = '2027-01-06T15:30:00-08:00';
let serial = 0;

export const aDrawing = (fields: Partial<Drawing> = {}): Drawing => ({
  id: 'sheet',
  projectId: 'job',
  title: 'Level 2 framing plan',
  number: 'S-101',
  revision: 'B',
  imagePath: 'sheet.jpg',
  thumbnailPath: 'sheet.jpg',
  pdfPath: null,
  widthPx: 400,
  heightPx: 260,
  sourceType: 'image',
  sourcePage: null,
  sortOrder: 1,
  ...fields,
});

export const aPhoto = (fields: Partial<Photo> = {}): Photo => ({
  id: `photo ${++serial}`,
  path: 'photo.jpg',
  smallPath: 'photo.jpg',
  widthPx: 64,
  heightPx: 48,
  takenAt: null,
  caption: null,
  markup: [],
  ...fields,
});

export const anEntry = (fields: Partial<FullEntry> = {}): FullEntry => ({
  id: `entry ${++serial}`,
  weldId: 'weld',
  sequence: serial,
  kind: 'initial',
  method: 'VT',
  performedAt: '2027-01-05T09:15:00-08:00',
  observation: null,
  dispositionId: 'accept',
  specRef: null,
  followUpDate: null,
  notes: null,
  inspectorId: 'dana',
  createdAt: NOW,
  editedAt: null,
  dispositionName: 'Accept',
  statusId: 'accepted',
  statusName: 'Accepted',
  inspectorName: 'Dana Ortiz',
  inspectorCert: 'CWI 21071234',
  importedFrom: null,
  welders: [],
  reportNumber: null,
  discontinuities: [],
  repair: null,
  closes: [],
  drawingRevision: 'B',
  dimensions: [],
  photos: [],
  ...fields,
});

export const aWeld = (code: string, fields: Partial<ReportWeld> = {}) =>
  ({
    id: `weld ${++serial}`,
    projectId: 'job',
    drawingId: 'sheet',
    code,
    pinX: 0.5,
    pinY: 0.5,
    statusId: 'accepted',
    createdAt: NOW,
    entries: [],
    byHand: [],
    ...NO_FACTS,
    stages: [],
    requiredStages: [],
    ...fields,
  }) as ReportWeld;

/** With the status that its history gives it. */
export function weldWithStatus(...args: Parameters<typeof aWeld>): ReportWeld {
  const weld = aWeld(...args);
  return { ...weld, ...statusSummaryOf(weld, weld, USUAL_RULES) };
}

export const anAmendment = (weld: ReportWeld, ...changes: Change[]): Amendment => ({
  id: `amendment ${++serial}`,
  projectId: 'job',
  weldId: weld.id,
  weldCode: weld.code,
  drawingId: weld.drawingId,
  drawingName: null,
  entryName: null,
  madeAt: NOW,
  isDeletion: false,
  changes,
  reportNumbers: ['001'],
  filterValues: {},
});

type Overrides = { [Key in keyof ReportSnapshot]?: Partial<ReportSnapshot[Key]> };

export const aSnapshot = ({ project, inspector, choices, omitted, ...rest }: Overrides = {}) =>
  ({
    number: '001',
    generatedAt: NOW,
    choices: { ...FULL_REPORT, ...choices },
    project: {
      id: 'job',
      name: 'Bay 3 Columns',
      inspectorId: 'dana',
      permitNumber: null,
      examination: {},
      ownFields: {},
      requiredStages: ['VT'],
      stageRules: [],
      ownFields: {},
      ...project,
    },
    inspector: { id: 'dana', name: 'Dana Ortiz', certNumber: 'CWI 21071234', ...inspector },
    branding: null,
    statuses: STATUSES,
    stageOrder: USUAL_RULES.stageOrder,
    drawings: [aDrawing()],
    welds: [],
    pastRevisions: [],
    series: 'report',
    issue: 1,
    subjects: [],
    lineage: [],
    amendments: [],
    omitted: {
      drawings: [],
      weldCount: 0,
      bareDrawings: [],
      unmatchedCount: 0,
      amendmentCount: 0,
      laterEntryCount: 0,
      ...omitted,
    },
    ...rest,
  }) as ReportSnapshot;

/** The report's bytes. `files` adds to a white sheet, a photo and a signature. */
export async function reportOf(snapshot: ReportSnapshot, files: Record<string, Uint8Array> = {}) {
  const all: typeof files = {
    'sheet.jpg': jpeg(400, 260, '#FFFFFF'),
    'photo.jpg': jpeg(64, 48),
    'signature.svg': SIGNATURE_FILE,
    ...files,
  };
  const chunks: Uint8Array[] = [];
  await writeReport(snapshot, {
    fonts: (await chooseFonts(snapshot, loadFont)).fonts,
    read: async (path) => all[path] ?? Promise.reject(new Error(`${path} is missing.`)),
    write: async (chunk) => void chunks.push(chunk),
  });
  return Buffer.concat(chunks);
}
