import type { PrintedRecord } from '@/domain/amendment';
import { entryName, entryValues, handName, handValues, weldValues } from '@/domain/printed-record';
import type { Id } from '@/domain/records';
import { shortDrawingName } from '@/domain/wording';

import { isOneOf } from '../conditions';
import { drawings, handStatuses } from '../schema';
import type { Db } from '../store';
import { listFullEntries } from './entries';
import { listWeldsById } from './welds';

export interface Described {
  weldId: Id;
  record: PrintedRecord;
}

/** Those welds with their entries and hand-set statuses as they stand, each by its own ID. */
export async function describeRecords(db: Db, weldIds: readonly Id[]): Promise<Map<Id, Described>> {
  const welds = await listWeldsById(db, weldIds);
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
    const { id, code: weldCode, drawingId } = weld;
    const drawingName = names.get(drawingId) ?? null;
    const values = weldValues(weld, {
      drawing: drawingName,
      replaced: names.get(weld.replacesId) ?? null,
    });
    const record = { weldCode, drawingId, drawingName, entryName: null, values };
    described.set(id, { weldId: id, record });
  }
  function addLine(id: Id, weldId: Id, name: string, values: PrintedRecord['values']): void {
    const weld = described.get(weldId)?.record;
    if (weld) described.set(id, { weldId, record: { ...weld, entryName: name, values } });
  }
  for (const entry of await listFullEntries(db, weldIds)) {
    addLine(entry.id, entry.weldId, entryName(entry), entryValues(entry));
  }
  const byHand = await db.select().from(handStatuses).where(isOneOf(handStatuses.weldId, weldIds));
  for (const hand of byHand) addLine(hand.id, hand.weldId, handName(hand), handValues(hand));
  return described;
}
