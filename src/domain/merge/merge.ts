import type { Instant } from '@/lib/dates';
import type { Point } from '@/lib/plane';

import type { Id, Sheet, StatusLabel, StoredPath } from '../records';
import type { StatusChange } from '../statuses/status-changes';

export type QuestionKind = 'field' | 'deletion' | 'revision' | 'same ID' | 'closing';

/** One of two welds that have the same ID. */
export interface TwinWeld {
  device: string;
  /** `S-101 · Fillet · Welder 07` */
  facts: string;
  results: string[];
  /** Null with no pin, or where the sheet's picture is not on this device yet. */
  place: { sheet: Sheet; pin: Point } | null;
}

export interface TwinWelds {
  /** This device's comes first. */
  welds: TwinWeld[];
  isSameSpot: boolean;
}

/** What the question and its close-up call the two. */
export const TWIN_LETTERS = ['A', 'B'];

export interface MergeQuestion<Answer extends string = string> {
  /** The same whenever this file meets these records, whatever the other answers are. */
  id: string;
  kind: QuestionKind;
  /** `Weld W-012` */
  subject: string;
  /** What the two devices disagree on. */
  detail: string;
  options: { value: Answer; label: string }[];
  /** The user's, or else a default that loses nothing and is the same on both devices. */
  answer: Answer;
  twins?: TwinWelds;
}

/** By question ID. */
export type MergeAnswers = Readonly<Record<string, string>>;

export interface IncomingCount {
  /** `Welds` */
  name: string;
  added: number;
  changed: number;
  deleted: number;
}

export interface MergeLine {
  subject: string;
  detail: string;
}

/** Stands for the new status of a weld that the merge deletes. */
export const DELETED = 'Deleted';

/** By their paths on this device. */
export interface MergeFiles {
  /** Those that the merged records name, and that neither this device nor the backup has. */
  missingFiles: StoredPath[];
  /** Those that were missing here, and that the backup brings. */
  foundFiles: StoredPath[];
  /** Those that are here, and missing on the device that made the backup. */
  lackedThere: StoredPath[];
}

export interface MergePreview extends MergeFiles {
  projectId: Id;
  projectName: string;
  /** The inspector on the device that made the file. */
  from: string;
  madeAt: Instant;
  /** Empty where the file holds no record that is new here. */
  incoming: IncomingCount[];
  /** The new entries, by whose name they are in. */
  entriesBy: { name: string; count: number }[];
  /** Statuses are given by name. */
  statusChanges: StatusChange[];
  /** As `statusChanges`, for the welds that are new here. Their `from` is empty. */
  newWelds: StatusChange[];
  /** All that a weld can have afterwards. */
  statuses: StatusLabel[];
  /** This device's open items that are no longer open, each with the cause. */
  endedItems: MergeLine[];
  deletions: MergeLine[];
  renumbered: MergeLine[];
  questions: MergeQuestion[];
  /** Numbers that both devices gave to different papers. Both papers are kept. */
  repeatedNumbers: string[];
  /** The merged records hold something that the file does not. */
  hasWorkToSend: boolean;
}
