import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Id } from '@/domain/records';
import type { FilterValues, PrintedRecord } from '@/domain/reports/amendment';
import type { ReportSnapshot } from '@/domain/reports/report';

import type { Db } from '../../store';

/** Returns what it adds to the snapshot. Its `subjects` join those of the other readers. */
export type PartReader = (db: Db, snapshot: ReportSnapshot) => Promise<Partial<ReportSnapshot>>;

export interface DescribedSubject {
  id: Id;
  /** `Notice NCN-001` */
  name: string;
  values: PrintedRecord['values'];
  /** With a `day`, the Dailies of that day print its amendments even after it is deleted. */
  filterValues?: FilterValues;
}

/** How amendments watch one kind of record. */
export interface PrintedSubject {
  /** Each column that holds the record's ID, in its own table and in those of its parts. */
  idColumns: SQLiteColumn[];
  /** Those of the records that still exist. */
  describe(db: Db, ids: readonly Id[]): Promise<DescribedSubject[]>;
  /** Values that are meant to follow, such as a response. Each is watched once a paper has printed it. */
  laterKeys?: readonly string[];
}
