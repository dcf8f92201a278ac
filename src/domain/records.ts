import type { CalendarDate, Instant } from './dates';
import type { StatusMark } from './status-marks';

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
  isSample: boolean;
  isArchived: boolean;
  createdAt: Instant;
}

export interface Project {
  id: Id;
  name: string;
  client: string | null;
  site: string | null;
  jobNumber: string | null;
  inspectorId: Id;
  startDate: CalendarDate | null;
  scopeNotes: string | null;
  isSample: boolean;
  createdAt: Instant;
  updatedAt: Instant;
}

/** The files that an import makes of a picture or a PDF page. */
export interface Sheet {
  imagePath: StoredPath;
  thumbnailPath: StoredPath;
  /** The one page, for a sheet that came from a PDF. */
  pdfPath: StoredPath | null;
  widthPx: number;
  heightPx: number;
  sourceType: 'image' | 'pdfPage';
  sourcePage: number | null;
}

export interface Drawing extends Sheet {
  id: Id;
  projectId: Id;
  title: string;
  number: string | null;
  revision: string | null;
  sortOrder: number;
}

export interface Weld {
  id: Id;
  projectId: Id;
  drawingId: Id | null;
  /** The weld ID as the user typed it. */
  code: string;
  /** Fractions of the sheet from its top left; null until the weld is placed. */
  pinX: number | null;
  pinY: number | null;
  /** Where the user dragged the pin's balloon, in the same fractions; null lets it find room. */
  balloonX: number | null;
  balloonY: number | null;
  jointType: string | null;
  process: string | null;
  welderId: string | null;
  specRef: string | null;
  size: string | null;
  /** What `weldStatus` gives, kept by every command that can change it. */
  statusId: Id;
  createdAt: Instant;
}

export interface Dimension {
  label: string;
  /** As typed: `5/16`, `6,5`, `<1/32`. */
  value: string;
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
}

export type EntryKind = 'initial' | 'reinspection';

export interface Entry {
  id: Id;
  weldId: Id;
  /** The order in which a weld's entries and hand-set statuses were first saved. */
  sequence: number;
  kind: EntryKind;
  method: string;
  performedAt: Instant;
  observation: string | null;
  dispositionId: Id | null;
  specRef: string | null;
  followUpDate: CalendarDate | null;
  notes: string | null;
  inspectorId: Id;
  createdAt: Instant;
  editedAt: Instant | null;
  // Copied when the entry is saved, so that later changes elsewhere do not rewrite history.
  dispositionName: string | null;
  statusId: Id | null;
  statusName: string | null;
  inspectorName: string;
  inspectorCert: string | null;
  welderId: string | null;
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
}

export interface StatusLabel {
  id: Id;
  name: string;
  colorHex: string;
  mark: StatusMark;
  sortOrder: number;
  isHidden: boolean;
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
