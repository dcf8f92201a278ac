import type { Id } from '@/domain/records';
import { shortDrawingName } from '@/domain/records/wording';
import type { PrintedRecord } from '@/domain/reports/amendment';
import {
  entryName,
  entryValues,
  handStatusName,
  handStatusValues,
  weldValues,
} from '@/domain/reports/printed-record';
import type { ReportWeld } from '@/domain/reports/report';

import { drawings } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';
import { listFullWelds } from '../welds/full-welds';
import { listWeldsById } from '../welds/welds';

export interface Described {
  weldId: Id;
  weld: ReportWeld;
  record: PrintedRecord;
}

/** The current printed form of those welds, their entries and hand-set statuses, by record ID. */
export async function describeRecords(db: Db, weldIds: readonly Id[]): Promise<Map<Id, Described>> {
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

  const described = new Map<Id, Described>();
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
      described.set(id, { weldId, weld, record });
    }
    const replacedName = names.get(weld.replacesId) ?? null;
    add(weldId, null, weldValues(weld, { drawing: drawingName, replaced: replacedName }));
    for (const entry of weld.entries)
      add(entry.id, entryName(entry), entryValues(entry), entry.sequence);
    for (const handStatus of weld.byHand)
      add(handStatus.id, handStatusName(handStatus), handStatusValues(handStatus));
  }
  return described;
}
