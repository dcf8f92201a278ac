import type { CalendarDate, Instant } from '@/lib/dates';

import type { Examination } from './examination';
import type { Welder } from './field-settings';
import type { OwnFieldKey, OwnFields } from './own-fields';
import type { Mark } from './photo-marks';
import type { StatusMark } from './status-marks';
import type { WeldFacts, WeldFieldWith } from './weld-fields';

export type { Welder, WeldFacts };

export type Id = string;

/** Relative to the file store, whose folder moves at every iOS update. */
export type StoredPath = string;

export interface Inspector {
  id: Id;
  name: string;
  certNumber: string | null;
  certExpiry: CalendarDate | null;
  company: string | null;
  signaturePath: StoredPath | null;
  /** A picture of a stamp or seal, which is printed only beside this inspector's signature. */
  sealPath: StoredPath | null;
  /** It came with a backup, and the user has not said that it is their own. */
  isFromFile: boolean;
  isSample: boolean;
  isArchived: boolean;
  createdAt: Instant;
}

export type WeldIdScope = 'project' | 'drawing';

/** Welds with that value in that field must have those stages: weld type CJP needs UT. */
export interface StageRule {
  field: WeldFieldWith<{ isInStageRules: true }> | OwnFieldKey;
  value: string;
  stages: string[];
}

/** This method, on this share of each lot and of each welder's welds in it. */
export interface SamplingRule {
  method: string;
  /** Null for all welds. */
  only: Pick<StageRule, 'field' | 'value'> | null;
  /** With a `percentField`, it is for the welds on which that is blank, and may be null. */
  percent: number | null;
  percentField: StageRule['field'] | null;
  /** Null for one lot. */
  lotBy: StageRule['field'] | 'drawing' | 'month' | null;
}

export interface SamplingPlan {
  rules: SamplingRule[];
  /** The open items that are no verdict on the welder, such as Hold. */
  notRejects: { statusId: Id }[];
}

export interface Project {
  id: Id;
  name: string;
  client: string | null;
  site: string | null;
  jobNumber: string | null;
  permitNumber: string | null;
  /** Who is inspecting on this device; while it asks, who was on the one that the project came from. */
  inspectorId: Id;
  /** It came from a file, and the user has yet to say who is inspecting here. */
  asksInspector: boolean;
  /** What this device's paper numbers start with. Null on a job's first device. See `prefixOf`. */
  numberPrefix: string | null;
  /** Those that the job's other devices are known to use. */
  otherPrefixes: string[];
  startDate: CalendarDate | null;
  scopeNotes: string | null;
  examination: Examination;
  /** Whether weld IDs are unique per project or per drawing. */
  weldIdScope: WeldIdScope;
  /** The stages that every weld must have. */
  requiredStages: string[];
  stageRules: StageRule[];
  ownFields: OwnFields;
  /** An upgrade required VT of results that came from a log, and the user has yet to confirm it. */
  asksRequiredStages: boolean;
  /** Null until the user sets it up. */
  sampling: SamplingPlan | null;
  isSample: boolean;
  /** Folded away in this device's list of projects. */
  isArchived?: boolean;
  createdAt: Instant;
  updatedAt: Instant;
  /** Goes up with every change to the project's records, whatever the clock says. */
  changeCount: number;
}

/** The files that an import makes of a picture or a PDF page. */
export interface Sheet {
  imagePath: StoredPath;
  thumbnailPath: StoredPath;
  /** A single-page PDF, for a sheet that came from a PDF. */
  pdfPath: StoredPath | null;
  widthPx: number;
  heightPx: number;
  sourceType: 'image' | 'pdfPage';
  sourcePage: number | null;
  /** How far the user has rotated it, clockwise. Its files and its size are turned already. */
  quarterTurns?: number;
}

export interface Drawing extends Sheet {
  id: Id;
  projectId: Id;
  title: string;
  number: string | null;
  revision: string | null;
  sortOrder: number;
}

export interface StageResult {
  stage: string;
  /** Null while the stage is awaited. */
  statusId: Id | null;
  /** An open item that an entry of another stage has closed. */
  isClosed?: true;
}

/** What `statusSummaryOf` makes of a weld's history, stored by every command that can change it. */
export interface StatusSummary {
  /** One of the user's statuses, or Cut out. */
  statusId: Id;
  /** Each stage that is required or has an entry, in the user's order. */
  stages: StageResult[];
  /** The earliest open follow-up. */
  followUpDue: CalendarDate | null;
}

export interface Weld extends WeldFacts, StatusSummary {
  id: Id;
  projectId: Id;
  drawingId: Id | null;
  /** The drawing number that a weld log gave, by which the weld finds its drawing. */
  loggedDrawing: string | null;
  /** The weld ID as the user typed it. */
  code: string;
  /** Fractions of the sheet from its top left; null until the weld is placed. */
  pinX: number | null;
  pinY: number | null;
  /** Where the user dragged the pin's balloon, in the same fractions; null lets it find room. */
  balloonX: number | null;
  balloonY: number | null;
  /** Required of this weld alone, besides what its project requires. */
  requiredStages: string[];
  cutOutOn: CalendarDate | null;
  /** The cut-out weld that this one replaces. */
  replacesId: Id | null;
  createdAt: Instant;
}

export interface Dimension {
  label: string;
  /** As typed: `5/16`, `6,5`, `<1/32`. */
  value: string;
  /** What was called for, beside what was measured; empty if not given. */
  required: string;
  unit: string;
}

/** The files made of one picture. Several entries may point at the same ones. */
export interface PhotoFiles {
  path: StoredPath;
  smallPath: StoredPath;
  widthPx: number;
  heightPx: number;
  /** The camera's time, or null where the file gives none. */
  takenAt: Instant | null;
}

export interface Photo extends PhotoFiles {
  id: Id;
  caption: string | null;
  /** Drawn over the picture wherever it is shown. Its file is never changed. */
  markup: Mark[];
}

/** A note is a dated line of the history. It changes no status and closes nothing. */
export type EntryKind = 'initial' | 'reinspection' | 'note';

/** An entry or a hand-set status that the user said is closed, in its words at that time. */
export interface ClosedItem {
  id: Id;
  name: string;
}

/** The repair that an entry inspects. The weld's own welders stay as they were. */
export interface Repair {
  number: string;
  welder: string | null;
  date: CalendarDate | null;
}

/** What an imported entry said until a later log corrected it. */
export interface EarlierValues extends Pick<
  Entry,
  | 'method'
  | 'dispositionName'
  | 'performedAt'
  | 'reportNumber'
  | 'repair'
  | 'followUpDate'
  | 'importedFrom'
> {
  correctedAt: Instant;
}

export interface Entry {
  id: Id;
  weldId: Id;
  /** The order in which a weld's entries and hand-set statuses were first saved. */
  sequence: number;
  kind: EntryKind;
  /** A method or stage, such as VT, RT or fit-up. A note may have none. */
  method: string;
  /** The number of that method's own report. */
  reportNumber: string | null;
  discontinuities: string[];
  repair: Repair | null;
  closes: ClosedItem[];
  performedAt: Instant;
  observation: string | null;
  dispositionId: Id | null;
  specRef: string | null;
  followUpDate: CalendarDate | null;
  notes: string | null;
  /** Null for an entry from a weld log, whose file `importedFrom` names. */
  inspectorId: Id | null;
  importedFrom: string | null;
  /** Who made the examination, where the inspector only recorded its result. */
  technicianName?: string | null;
  technicianCert?: string | null;
  createdAt: Instant;
  editedAt: Instant | null;
  /** Oldest first. Only an imported entry has any. */
  earlierValues?: EarlierValues[];
  /** The weld's lines that were made on another device or while it was deleted, and the reverse. */
  unseenIds?: Id[] | null;
  // Copied when the entry is saved, so that later changes elsewhere do not rewrite history.
  dispositionName: string | null;
  statusId: Id | null;
  statusName: string | null;
  inspectorName: string;
  inspectorCert: string | null;
  welders: Welder[];
  drawingRevision: string | null;
}

export interface FullEntry extends Entry {
  dimensions: Dimension[];
  photos: Photo[];
}

/** A status that the user set without an entry. */
export interface HandStatus {
  id: Id;
  weldId: Id;
  sequence: number;
  statusId: Id;
  statusName: string;
  setAt: Instant;
  hasEnded: boolean;
  /** The day of the entry that ended it, where that is known. */
  endedOn?: CalendarDate | null;
  /** As an entry's. */
  unseenIds?: Id[] | null;
}

export interface StatusLabel {
  id: Id;
  name: string;
  colorHex: string;
  mark: StatusMark;
  sortOrder: number;
  isHidden: boolean;
  /** A weld keeps such a status until that item is closed, whatever its other stages say. */
  isOpenItem: boolean;
}

export interface Disposition {
  id: Id;
  name: string;
  statusId: Id | null;
  sortOrder: number;
  isHidden: boolean;
}

export interface Branding {
  logoPath: StoredPath | null;
  companyName: string | null;
  footerText: string | null;
}
