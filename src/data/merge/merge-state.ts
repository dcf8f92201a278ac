// What the steps of a merge share. It is all in memory; `save-merge.ts` writes the result.
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { BackupRow } from '@/domain/backup/backup';
import type { MergeAnswers, MergeQuestion } from '@/domain/merge/merge';
import { PRESENCE, stampOf, type DeviceChange } from '@/domain/merge/stamp';
import type { Id } from '@/domain/records';
import type { Instant } from '@/lib/dates';

import { isPresent, type HeldRecord, type MergeRecord, type ProjectCopy } from './project-copy';
import type { Labels } from '../queries/labels/labels';
import { projects, type Deletion } from '../schema';
import { stampsAfter } from '../stamps/fields';
import { keyById, keyOf, recordTable } from '../stamps/record-tables';

export type Side = 'here' | 'there';

export const SIDES: Side[] = ['here', 'there'];

export const otherSide = (side: Side): Side => (side === 'here' ? 'there' : 'here');

export interface Comparison extends Record<Side, ProjectCopy> {
  projectId: Id;
  differing: string[];
  /** The device's, with those that the file adds. */
  labels: Pick<Labels, 'statuses' | 'pickLists'>;
  /** What the merge itself changes is stamped with this. */
  change: DeviceChange;
  now: Instant;
}

export interface Merge extends Comparison {
  records: Map<string, MergeRecord>;
  /** The keys of the records that differ between the copies, or that the merge has changed. */
  changed: Set<string>;
  answers: MergeAnswers;
  questions: MergeQuestion[];
}

type Holder = Pick<ProjectCopy, 'records'>;

/** As much of a merge as it takes to put a value in words. */
export type ProjectRecords = Pick<Merge, 'projectId' | 'records'>;

export const rowIn = <Table extends SQLiteTable>(
  { records }: Holder,
  table: Table,
  id: unknown,
): Table['$inferSelect'] | undefined => records.get(keyById(table, id))?.row ?? undefined;

export const mergedProject = (merge: ProjectRecords): typeof projects.$inferSelect =>
  rowIn(merge, projects, merge.projectId)!;

/** It reads the whole project, so call it once for many records. */
export function presentIn({ records }: Holder, table: SQLiteTable): HeldRecord[] {
  const found: HeldRecord[] = [];
  records.forEach((record) => {
    if (record.table.table === table && isPresent(record)) found.push(record);
  });
  return found;
}

export const rowsIn = <Table extends SQLiteTable>(
  holder: Holder,
  table: Table,
): Table['$inferSelect'][] => presentIn(holder, table).map(({ row }) => row);

/** By key, which gives every device the same order. */
export function changedIn(merge: Merge, table: SQLiteTable): MergeRecord[] {
  const prefix = keyById(table, '');
  const keys = [...merge.changed].filter((key) => key.startsWith(prefix));
  return keys.sort().map((key) => merge.records.get(key)!);
}

export function put(merge: Merge, record: MergeRecord): void {
  merge.records.set(record.key, record);
  merge.changed.add(record.key);
}

export function edit(merge: Merge, key: string, values: object): void {
  const record = merge.records.get(key)!;
  const row = { ...record.row, ...values };
  const stamps = stampsAfter(record.table, record.stamps, [record.row, row], merge.change);
  put(merge, { ...record, row, stamps });
}

export function setPresence(
  merge: Merge,
  key: string,
  { presence, deletion, wentWith }: Pick<MergeRecord, 'presence' | 'deletion' | 'wentWith'>,
): void {
  const record = merge.records.get(key)!;
  const stamps = { ...record.stamps, [PRESENCE]: stampOf(merge.change) };
  put(merge, { ...record, presence, deletion, wentWith, stamps });
}

export const PRESENT = { presence: 'present', deletion: null, wentWith: null } as const;
export const GONE = { ...PRESENT, presence: 'gone' } as const;

export function moveToDeleted(merge: Merge, key: string, given: Partial<Deletion> = {}): void {
  const deletion = { deletedAt: merge.now, deletedBy: merge.here.inspectorName, ...given };
  setPresence(merge, key, { presence: 'deleted', deletion, wentWith: null });
}

/** Adds the row, or brings it back with these values. */
export function makePresent<Table extends SQLiteTable>(
  merge: Merge,
  owner: Table,
  row: Table['$inferSelect'],
): void {
  const table = recordTable(owner);
  const key = keyOf(table, row as BackupRow);
  const known = merge.records.get(key);
  if (!known) return put(merge, { ...PRESENT, key, table, row, stamps: {} });
  edit(merge, key, row);
  if (known.presence !== 'present') setPresence(merge, key, PRESENT);
}

/** Notes the question for the preview, and returns its answer so far. */
export function ask<Answer extends string>(merge: Merge, question: MergeQuestion<Answer>): Answer {
  const given = question.options.find(({ value }) => value === merge.answers[question.id]);
  const answer = given?.value ?? question.answer;
  merge.questions.push({ ...question, answer });
  return answer;
}
