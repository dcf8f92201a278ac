import { eq } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import type { OwnFields } from '@/domain/records/own-fields';
import { shortDrawingName } from '@/domain/records/wording';
import type { FilterValues, PrintedRecord } from '@/domain/reports/amendment';
import {
  entryName,
  entryValues,
  handStatusName,
  handStatusValues,
  weldValues,
} from '@/domain/reports/printed-record';
import type { ReportWeld } from '@/domain/reports/report';

import { PRINTED_SUBJECTS } from './printed-subjects';
import { assignedRejects, drawings, entries } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';
import { getOwnFields } from '../projects/projects';
import { listFullWelds } from '../welds/full-welds';
import { listWeldsById } from '../welds/welds';

export interface Described {
  subject: string | null;
  weldId: Id;
  /** A subject has none, and gives its `filterValues` itself. */
  weld?: ReportWeld;
  filterValues?: FilterValues;
  record: PrintedRecord;
}

type OfWeld = Described & { weld: ReportWeld };

/** By entry. */
async function getAssignedWelders(db: Db, weldIds: readonly Id[]): Promise<Map<Id, string>> {
  const rows = await db
    .select({ id: assignedRejects.id, welder: assignedRejects.welder })
    .from(entries)
    .innerJoin(assignedRejects, eq(assignedRejects.id, entries.id))
    .where(isOneOf(entries.weldId, weldIds));
  return new Map(rows.map(({ id, welder }) => [id, welder]));
}

/** The current printed form of those welds, their entries and hand-set statuses, by record ID. */
export async function describeRecords(db: Db, weldIds: readonly Id[]): Promise<Map<Id, OfWeld>> {
  const welds = await listFullWelds(db, weldIds);
  const sheetIds = [...new Set(welds.flatMap((weld) => weld.drawingId ?? []))];
  const sheets = await db.select().from(drawings).where(isOneOf(drawings.id, sheetIds));
  const replaced = await listWeldsById(
    db,
    welds.flatMap((weld) => weld.replacesId ?? []),
  );
  const names = new Map<Id | null, string>([
    ...sheets.map((sheet) => [sheet.id, shortDrawingName(sheet)] as const),
    ...replaced.map(({ id, code }) => [id, code] as const),
  ]);
  const projectIds = new Set(welds.map(({ projectId }) => projectId));
  const ownFields = new Map<Id, OwnFields>();
  for (const id of projectIds) ownFields.set(id, await getOwnFields(db, id));
  const assigned = await getAssignedWelders(db, weldIds);

  const described = new Map<Id, OfWeld>();
  for (const weld of welds) {
    const { id: weldId, code: weldCode, drawingId } = weld;
    const drawingName = names.get(drawingId) ?? null;
    function add(
      id: Id,
      name: string | null,
      values: PrintedRecord['values'],
      sequence?: number,
    ): void {
      const record = { weldCode, drawingId, drawingName, entryName: name, sequence, values };
      described.set(id, { subject: null, weldId, weld, record });
    }
    const replacedName = names.get(weld.replacesId) ?? null;
    add(
      weldId,
      null,
      weldValues(
        weld,
        { drawing: drawingName, replaced: replacedName },
        ownFields.get(weld.projectId) ?? {},
      ),
    );
    for (const entry of weld.entries)
      add(entry.id, entryName(entry), entryValues(entry, assigned.get(entry.id)), entry.sequence);
    for (const handStatus of weld.byHand)
      add(handStatus.id, handStatusName(handStatus), handStatusValues(handStatus));
  }
  return described;
}

/** As `describeRecords`, for the subjects among those records. */
export async function describeSubjects(
  db: Db,
  records: readonly { subject: string | null; id: Id }[],
): Promise<Map<Id, Described>> {
  const described = new Map<Id, Described>();
  for (const [subject, { describe }] of Object.entries(PRINTED_SUBJECTS)) {
    const ids = records.flatMap((each) => (each.subject === subject ? each.id : []));
    if (ids.length === 0) continue;
    for (const { id, name, values, filterValues } of await describe(db, [...new Set(ids)])) {
      const record = { weldCode: '', drawingId: null, drawingName: null, entryName: name, values };
      described.set(id, { subject, weldId: '', filterValues, record });
    }
  }
  return described;
}
