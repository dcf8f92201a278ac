import { and, between, inArray, isNotNull, or, sql, type Column, type SQL } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import type { Preset, ReportChoices } from '@/domain/report';

import { isOneOf } from '../conditions';
import { entries, handStatuses, welds } from '../schema';
import type { Db } from '../store';
import { weldCondition } from './filtered-welds';

/** An instant begins with its day where it was recorded. */
export const isOnDays = (
  instant: Column | SQL,
  { from, to }: Extract<Preset, { kind: 'daily' }>,
): SQL => between(sql`substr(${instant}, 1, 10)`, from, to ?? from);

function presetCondition(db: Db, projectId: Id, preset: Preset): SQL | undefined {
  if (preset.kind === 'full') return undefined;
  if (preset.kind === 'open') {
    const { statusIds, hasFollowUpsDue } = preset;
    return or(
      statusIds.length > 0 ? weldCondition(projectId, { statusIds }) : sql`0`,
      hasFollowUpsDue ? isNotNull(welds.followUpDue) : undefined,
    );
  }
  const inPeriod = (column: Column): SQL => isOnDays(column, preset);
  return or(
    inPeriod(welds.cutOutOn),
    inArray(
      welds.id,
      db.select({ id: entries.weldId }).from(entries).where(inPeriod(entries.performedAt)),
    ),
    inArray(
      welds.id,
      db.select({ id: handStatuses.weldId }).from(handStatuses).where(inPeriod(handStatuses.setAt)),
    ),
  );
}

/** The welds that pass the builder's filters by drawing, status and welder. */
export function filterCondition(projectId: Id, choices: ReportChoices): SQL | undefined {
  const { statusIds, welder, omittedDrawingIds } = choices;
  return and(
    weldCondition(projectId, { statusIds, welder: welder ?? undefined }),
    sql`${isOneOf(welds.drawingId, omittedDrawingIds)} IS NOT 1`,
  );
}

/** The welds of a report. */
export const reportCondition = (db: Db, projectId: Id, choices: ReportChoices): SQL | undefined =>
  and(filterCondition(projectId, choices), presetCondition(db, projectId, choices.preset));
