import { and, inArray, or } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { dayName, dayValues, printedDay } from '@/domain/reports/printed-day';
import { weldAsReported, type ReportSnapshot, type ReportWeld } from '@/domain/reports/report';
import { isCutOut, openStatusIds } from '@/domain/statuses/fixed-statuses';
import { isOpenAmong } from '@/domain/statuses/open-items';

import { filterCondition } from './report-scope';
import type { PartReader, PrintedSubject } from './snapshot-part';
import { dayChecks, dayPhotos, days, entries, handStatuses, welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';
import { listDays, listDaysById } from '../days/days';
import { getInspector } from '../projects/inspectors';
import { getStatusRules } from '../statuses/status-rules';
import { weldCondition, weldOrder } from '../welds/filtered-welds';
import { listFullWelds } from '../welds/full-welds';

/** Only current statuses are stored, so it works out those of every weld that has ever been open. */
async function listEarlierOpen(db: Db, snapshot: ReportSnapshot): Promise<ReportWeld[]> {
  const { project, choices } = snapshot;
  const rules = await getStatusRules(db, project.id);
  const wasOpen = [entries, handStatuses].map((lines) =>
    inArray(
      welds.id,
      db
        .select({ id: lines.weldId })
        .from(lines)
        .where(isOneOf(lines.statusId, rules.openStatusIds)),
    ),
  );
  const rows = await db
    .select({ id: welds.id })
    .from(welds)
    .where(and(await filterCondition(db, project.id, choices), or(...wasOpen)))
    .orderBy(...(await weldOrder(db, project.id)));
  const ofDays = new Set(snapshot.welds.map(({ id }) => id));
  const others = await listFullWelds(
    db,
    rows.flatMap(({ id }) => (ofDays.has(id) ? [] : id)),
  );
  return others
    .map((weld) => weldAsReported(weld, choices, rules))
    .filter(isOpenAmong(rules.openStatusIds))
    .filter(
      ({ statusId }) => choices.statusIds.length === 0 || choices.statusIds.includes(statusId),
    );
}

export const readDaily: PartReader = async (db, snapshot) => {
  const { project, choices, statuses } = snapshot;
  const { preset } = choices;
  if (preset.kind !== 'daily') return {};
  const records = await listDays(db, project.id, preset.from, preset.to ?? preset.from);
  const earlierOpen = await listEarlierOpen(db, snapshot);
  const all = await db
    .select({ id: welds.id, statusId: welds.statusId })
    .from(welds)
    .where(weldCondition(project.id, {}))
    .orderBy(...(await weldOrder(db, project.id)));

  const isOpen = isOpenAmong(openStatusIds(statuses));
  const printed = new Map([...snapshot.welds, ...earlierOpen].map((weld) => [weld.id, weld]));
  const [places, laterStatusIds]: [Record<Id, number>, Record<Id, Id>] = [{}, {}];
  all.forEach((now, place) => {
    const then = printed.get(now.id);
    if (!then) return;
    places[now.id] = place;
    if ((isOpen(now) || isCutOut(now)) && !isOpen(then) && !isCutOut(then))
      laterStatusIds[now.id] = now.statusId;
  });
  return {
    daily: {
      days: records.map((each) => printedDay(choices.hasPhotos ? each : { ...each, photos: [] })),
      earlierOpen,
      places,
      laterStatusIds,
    },
    subjects: records.map(({ id }) => ({ subject: 'day', id })),
  };
};

export const DAY_SUBJECT: PrintedSubject = {
  idColumns: [days.id, dayChecks.dayId, dayPhotos.dayId],
  describe: async (db, ids) =>
    Promise.all(
      (await listDaysById(db, ids)).map(async (record) => ({
        id: record.id,
        name: dayName(record, await getInspector(db, record.inspectorId ?? '')),
        values: dayValues(record),
        filterValues: { day: [record.day] },
      })),
    ),
};
