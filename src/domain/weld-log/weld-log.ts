// What a weld log says, once its cells have been read.
import type { CalendarDate } from '@/lib/dates';

import type {
  Disposition,
  Drawing,
  FullEntry,
  HandStatus,
  Id,
  Project,
  Repair,
  StatusLabel,
  Weld,
  WeldFacts,
} from '../records';
import type { LotTally } from '../sampling/welder-tally';
import type { StatusRules } from '../statuses/weld-status';
import { WELD_FACT_NAMES } from '../welds/weld-facts';

/** What a column can hold, in the order that the user chooses from. */
export const LOG_FIELD_NAMES = {
  own: 'Its own weld field',
  code: 'Weld ID',
  drawing: 'Drawing',
  sheet: 'Sheet of drawing',
  ...WELD_FACT_NAMES,
  result: 'Result',
  resultDate: 'Date of result',
  reportNumber: 'Report number',
  method: 'Method of result',
  repairDate: 'Date of repair',
  cutOutOn: 'Cut out on',
  replaces: 'Replaces',
};

export type LogField = keyof typeof LOG_FIELD_NAMES;

export interface ColumnRole {
  field: LogField;
  /** Of a result, its date or its report; absent where the heading names none. */
  method?: string;
  /** A welder's pass, or which round of one method's results this is. */
  pass?: string;
  /** The name of the project's own field that the column is kept as. */
  label?: string;
  /** Chosen while the column was hidden, so it is read whether it is hidden or not. */
  isChosenHidden?: boolean;
}

/** By column; null for one that is not imported. */
export type ColumnRoles = (ColumnRole | null)[];

/** For each result word, the ID of its disposition, or '' for a word that is no result. */
export type Meanings = Record<string, string>;

/** The user's saved choices for a set of headings. */
export interface SavedMapping {
  /** Only where the user corrected them. Otherwise each file's own cells help to decide. */
  columns?: ColumnRoles;
  meanings: Meanings;
}

export interface LoggedResult {
  method: string;
  /** As the log spells it. */
  word: string;
  /** The same for every spelling that must mean the same. */
  wordKey: string;
  day: CalendarDate | null;
  reportNumber: string | null;
  /** The repair that it inspects. Results with equal ones inspect one repair. */
  repair?: Omit<Repair, 'number'>;
  // Only the app's own export has the fields below.
  /** The explicit result, where no current disposition has that name and status. */
  stated?: { dispositionName: string | null; statusName: string };
  /** `23:30:00-08:00`, where days alone would put results from two time zones out of order. */
  time?: string;
  followUpDate?: CalendarDate | null;
  /** The other stages whose open items it closes. */
  closesStages?: string[];
}

/** A note whose follow-up is open. */
export interface LoggedNote {
  method: string;
  day: CalendarDate;
  followUpDate: CalendarDate;
}

/** What a row of the app's own export holds besides facts and results. */
export interface ExportedRow {
  /** Null in a row that someone has added to the file. */
  recordId: Id | null;
  statusName: string;
  projectStages: string[];
  weldStages: string[];
  hand: { statusName: string; day: CalendarDate | null } | null;
  notes: LoggedNote[];
}

export interface LoggedFacts extends WeldFacts {
  cutOutOn: CalendarDate | null;
}

export interface LoggedWeld {
  /** As the spreadsheet numbers it. */
  row: number;
  code: string;
  /** As typed, with any revision. */
  drawing: string | null;
  sheet: string | null;
  facts: LoggedFacts;
  /** The ID of the cut-out weld that this one replaces. */
  replaces: string | null;
  results: LoggedResult[];
  exported?: ExportedRow;
}

export interface RowRemark {
  row: number;
  reason: string;
}

export interface LastResult extends Pick<LoggedResult, 'method' | 'day' | 'reportNumber'> {
  dispositionId: Id | null;
}

/** What logs last said of a weld. It tells the user's edits from a newer log's changes. */
export interface LastLogged {
  code: string;
  /** As typed, with its sheet: `ISO-1 Rev 0 / 2`. */
  drawing: string | null;
  /** Absent in what version 1 stored. */
  line?: string | null;
  facts: Partial<LoggedFacts>;
  results: LastResult[];
  /** Its row in the last export of another project. */
  exported?: ExportedRow & { code: string };
}

export interface ExportedWeld extends Weld {
  replaces: string | null;
  entries: FullEntry[];
  byHand: HandStatus[];
}

/** All that an export is made from. */
export interface LogSnapshot {
  project: Project;
  drawings: Drawing[];
  statuses: readonly StatusLabel[];
  dispositions: readonly Disposition[];
  rules: StatusRules;
  welds: ExportedWeld[];
  lots: LotTally[];
}
