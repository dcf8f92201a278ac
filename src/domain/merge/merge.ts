import type { Instant } from '@/lib/dates';

import type { StoredPath } from '../records';
import type { StatusChange } from '../statuses/status-changes';

export type QuestionKind = 'field' | 'deletion' | 'revision' | 'same ID' | 'closing';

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
}

/** By question ID. */
export type MergeAnswers = Readonly<Record<string, string>>;

export interface IncomingCount {
  /** `weld`, `welds` */
  noun: [one: string, many: string];
  added: number;
  changed: number;
  deleted: number;
}

export interface MergePreview {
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
  questions: MergeQuestion[];
  /** Numbers that both devices gave to different papers. Both papers are kept. */
  repeatedNumbers: string[];
  /** Files that the merged records name, and that neither this device nor the backup has. */
  missingFiles: StoredPath[];
}
