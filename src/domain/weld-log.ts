// What a weld log says, once its cells have been read.
import type { CalendarDate } from './dates';
import type {
  Drawing,
  FullEntry,
  HandStatus,
  Id,
  Project,
  StatusLabel,
  Weld,
  WeldFacts,
} from './records';
import { WELD_FACT_NAMES } from './weld-facts';

/** What a column can hold, in the order that the user chooses from. */
export const LOG_FIELD_NAMES = {
  code: 'Weld ID',
  drawing: 'Drawing',
  ...WELD_FACT_NAMES,
  result: 'Result',
  resultDate: 'Date of result',
  reportNumber: 'Report number',
  method: 'Method of result',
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
}

/** By column; null for one that is not imported. */
export type ColumnRoles = (ColumnRole | null)[];

/** For each result word, the ID of its disposition, or '' for a word that is no result. */
export type Meanings = Record<string, string>;

/** What the user settled for a set of headings. */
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
}

export interface LoggedFacts extends WeldFacts {
  cutOutOn: CalendarDate | null;
}

export interface LoggedWeld {
  /** As the spreadsheet numbers it. */
  row: number;
  code: string;
  drawing: string | null;
  facts: LoggedFacts;
  /** The ID of the cut-out weld that this one replaces. */
  replaces: string | null;
  results: LoggedResult[];
}

export interface RowRemark {
  row: number;
  reason: string;
}

/** What logs last said of a weld. It tells the user's edits from a newer log's changes. */
export interface LastLogged {
  code: string;
  drawing: string | null;
  facts: Partial<LoggedFacts>;
  results: (Omit<LoggedResult, 'word' | 'wordKey'> & { dispositionId: Id })[];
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
  statuses: StatusLabel[];
  welds: ExportedWeld[];
}
