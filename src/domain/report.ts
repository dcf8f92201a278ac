import { dayOf, type CalendarDate, type Instant } from './dates';
import type {
  Branding,
  Drawing,
  FullEntry,
  HandStatus,
  Id,
  Inspector,
  Project,
  StatusLabel,
  StoredPath,
  Weld,
} from './records';

/** Which welds and entries a report is about, before any filter. */
export type Preset =
  | { kind: 'full' }
  /** Both days count, each as it was where the entry was recorded. */
  | { kind: 'daily'; from: CalendarDate; to: CalendarDate }
  | { kind: 'open'; statusIds: readonly Id[]; hasFollowUpsDue: boolean };

/** What the user decides in the builder. */
export interface ReportChoices {
  preset: Preset;
  /** Those left out, so that a drawing added later is in unless the user says otherwise. */
  omittedDrawingIds: readonly Id[];
  /** Only welds listed under one of these; none means any. */
  statusIds: readonly Id[];
  welder: string | null;
  hasPhotos: boolean;
  hasHistory: boolean;
  /** Compact gives a record only to a weld with photos, notes or one of `recordStatusIds`. */
  layout: 'full' | 'compact';
  recordStatusIds: readonly Id[];
  paper: 'letter' | 'a4';
  mapPaper: 'same' | 'tabloid' | 'a3';
  photosPerRow: 1 | 2 | 4;
  /** The 1600 px photos, or their 640 px copies. */
  photoSize: 'full' | 'small';
  /** With its owner, so that it can never stand over another inspector's name. */
  signature: { path: StoredPath; inspectorId: Id } | null;
}

export const FULL_REPORT: ReportChoices = {
  preset: { kind: 'full' },
  omittedDrawingIds: [],
  statusIds: [],
  welder: null,
  hasPhotos: true,
  hasHistory: true,
  layout: 'full',
  recordStatusIds: [],
  paper: 'letter',
  mapPaper: 'same',
  photosPerRow: 2,
  photoSize: 'full',
  signature: null,
};

export interface ReportWeld extends Weld {
  entries: FullEntry[];
  byHand: HandStatus[];
}

/** Everything that a report prints, read at one moment. */
export interface ReportSnapshot {
  generatedAt: Instant;
  choices: ReportChoices;
  project: Project;
  inspector: Inspector;
  /** Null for the default header and the credit footer. */
  branding: Branding | null;
  statuses: StatusLabel[];
  drawings: Drawing[];
  /** In the natural order of their IDs. */
  welds: ReportWeld[];
  omitted: { drawings: Drawing[]; weldCount: number };
}

const LONGEST_NAME_PART = 40;

/** `J-2207_Weld-report_2027-01-06.pdf`, with nothing in it that a file system or a mailer reads. */
export function reportFileName({
  project,
  generatedAt,
}: Pick<ReportSnapshot, 'project' | 'generatedAt'>): string {
  const plain = (text: string): string =>
    [...text.normalize('NFC').replace(/[^\p{L}\p{N}]+/gu, '-')]
      .slice(0, LONGEST_NAME_PART)
      .join('')
      .replace(/^-|-$/g, '');
  const job = plain(project.jobNumber ?? '') || plain(project.name);
  return `${[job, 'Weld-report', dayOf(generatedAt)].filter(Boolean).join('_')}.pdf`;
}
