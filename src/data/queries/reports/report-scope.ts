import { and, between, inArray, lte, or, sql, type Column, type SQL } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { weldAsReported, type ReportChoices } from '@/domain/reports/report';
import type { Preset } from '@/domain/reports/report-kinds';
import type { CalendarDate } from '@/lib/dates';

import { isAwaitedOn } from './printed-request';
import { entries, handStatuses, welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';
import { getNotice } from '../notices/notices';
import { getStatusRules } from '../statuses/status-rules';
import { matchCondition, weldCondition } from '../welds/filtered-welds';
import { listFullWelds } from '../welds/full-welds';

/** Compares as text, since an instant starts with its local date. */
export const isOnDays = (
  instant: Column | SQL,
  { from, to }: Extract<Preset, { kind: 'daily' }>,
): SQL => between(sql`substr(${instant}, 1, 10)`, from, to ?? from);

function workedOnDays(db: Db, preset: Extract<Preset, { kind: 'daily' }>): SQL | undefined {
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

function presetCondition(
  db: Db,
  projectId: Id,
  preset: Preset,
  today: CalendarDate,
): SQL | undefined {
  switch (preset.kind) {
    case 'daily':
      return workedOnDays(db, preset);
    case 'open':
      return or(
        preset.statusIds.length > 0
          ? weldCondition(projectId, { statusIds: preset.statusIds })
          : sql`0`,
        preset.hasFollowUpsDue ? lte(welds.followUpDue, today) : undefined,
      );
    default:
      return undefined;
  }
}

/** The builder's filters, but for the statuses, which a Daily takes from its own day. */
export const filterCondition = async (
  db: Db,
  projectId: Id,
  { welder, values, omittedDrawingIds }: ReportChoices,
): Promise<SQL | undefined> =>
  and(
    await matchCondition(db, projectId, { welder: welder ?? undefined, values }),
    sql`${isOneOf(welds.drawingId, omittedDrawingIds)} IS NOT 1`,
  );

/** The welds of a report. */
export async function reportCondition(
  db: Db,
  projectId: Id,
  choices: ReportChoices,
  today: CalendarDate,
): Promise<SQL | undefined> {
  const { preset, statusIds } = choices;
  if (preset.kind === 'notice') {
    const cited = (await getNotice(db, preset.recordId))?.welds ?? [];
    return isOneOf(
      welds.id,
      cited.flatMap(({ id, statusId }) => (statusId ? id : [])),
    );
  }
  if (preset.kind === 'request') return isAwaitedOn(db, preset.recordId);
  const ofAnyStatus = and(
    await filterCondition(db, projectId, choices),
    presetCondition(db, projectId, preset, today),
  );
  if (statusIds.length === 0) return ofAnyStatus;
  if (preset.kind !== 'daily') return and(ofAnyStatus, weldCondition(projectId, { statusIds }));

  // A Daily needs the statuses of its day, which are recomputed since only current ones are stored.
  const rules = await getStatusRules(db, projectId);
  const rows = await db.select({ id: welds.id }).from(welds).where(ofAnyStatus);
  const ofDays = await listFullWelds(
    db,
    rows.map(({ id }) => id),
  );
  return isOneOf(
    welds.id,
    ofDays.flatMap((weld) =>
      statusIds.includes(weldAsReported(weld, choices, rules).statusId) ? weld.id : [],
    ),
  );
}
