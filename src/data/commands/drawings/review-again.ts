import { drawingAndSheetKey } from '@/domain/drawings/drawing-numbers';
import type { Id } from '@/domain/records';

import { listIncomingSheets } from '../../queries/drawings/incoming-sheets';
import { incomingSheets } from '../../schema';
import { updateRows } from '../../sql/bulk';
import type { Db } from '../../store';

interface Named {
  number?: string | null;
  title: string;
}

const nameOf = ({ number, title }: Named): string =>
  drawingAndSheetKey({ drawing: number || title, sheet: null });

/** A set's queued sheet goes back to the review list once its drawing has come in another way. */
export async function reviewAgain(db: Db, projectId: Id, arrived: readonly Named[]): Promise<void> {
  const names = new Set(arrived.map(nameOf));
  const doubled = (await listIncomingSheets(db, projectId)).flatMap(({ id, plan }) => {
    if (plan?.revisesId !== null || !names.has(nameOf(plan))) return [];
    const typed = { number: plan.number, sheet: '', title: plan.title, revision: plan.revision };
    return { id, typed, state: 'read' as const, plan: null, isTicked: null, failure: null };
  });
  await updateRows(db, incomingSheets, doubled);
}
