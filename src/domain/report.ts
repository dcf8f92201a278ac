import { dayOf, type Instant } from './dates';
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

/** What the user decides in the builder. */
export interface ReportChoices {
  /** Those left out, so that a drawing added later is in unless the user says otherwise. */
  omittedDrawingIds: readonly Id[];
  hasPhotos: boolean;
  hasHistory: boolean;
  /** With its owner, so that it can never stand over another inspector's name. */
  signature: { path: StoredPath; inspectorId: Id } | null;
}

export const FULL_REPORT: ReportChoices = {
  omittedDrawingIds: [],
  hasPhotos: true,
  hasHistory: true,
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
