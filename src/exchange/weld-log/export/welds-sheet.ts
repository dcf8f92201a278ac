import { latestPerMethod } from '@/domain/history';
import { dayPerformed } from '@/domain/imported-entries';
import type { Drawing, Entry } from '@/domain/records';
import { during, mapInSlices, type Pause } from '@/domain/slices';
import { withCutOut } from '@/domain/statuses/fixed-statuses';
import { factText, WELD_FACT_KEYS } from '@/domain/weld-facts';
import { weldIdKey } from '@/domain/weld-ids';
import { LOG_FIELD_NAMES, type ExportedWeld, type LogSnapshot } from '@/domain/weld-log';

import { FIRST_HEADINGS, passHeading, resultHeading, welderHeading } from '../own-layout';
import { asDate, columnsFor, sheetOf, type Column, type OutSheet } from './sheet';

/** In the order of the work, which is also the order that an import gives results of one day. */
const FIRST_METHODS = ['FIT-UP', 'ROOT', 'VT'];

const column = columnsFor<ExportedWeld>();

export function drawingsOf({
  drawings,
}: LogSnapshot): (weld: ExportedWeld) => Pick<Drawing, 'number' | 'revision'> {
  const byId = new Map(drawings.map((drawing) => [drawing.id, drawing]));
  return ({ drawingId, loggedDrawing }) => {
    const drawing = byId.get(drawingId ?? '');
    return {
      number: drawing?.number ?? drawing?.title ?? loggedDrawing,
      revision: drawing?.revision ?? null,
    };
  };
}

async function resultColumns(
  welds: readonly ExportedWeld[],
  pause: Pause,
): Promise<Column<ExportedWeld>[]> {
  const [latest, methods] = [
    new Map<ExportedWeld, Map<string, Entry>>(),
    new Map<string, string>(),
  ];
  await mapInSlices(welds, pause, (weld) => {
    const decided = latestPerMethod(weld.entries.filter((entry) => entry.dispositionName !== null));
    const byMethod = new Map(decided.map((entry) => [weldIdKey(entry.method), entry]));
    byMethod.forEach(({ method }, key) => methods.set(key, method));
    latest.set(weld, byMethod);
  });
  const place = (key: string): string => `${FIRST_METHODS.indexOf(key) + 1 || 9}${key}`;
  return [...methods]
    .sort(([a], [b]) => (place(a) < place(b) ? -1 : 1))
    .flatMap(([key, method]) => [
      column(
        resultHeading(method, 'result'),
        (weld) => latest.get(weld)?.get(key)?.dispositionName,
      ),
      column(resultHeading(method, 'resultDate'), (weld) => {
        const entry = latest.get(weld)?.get(key);
        return entry && asDate(dayPerformed(entry));
      }),
      column(
        resultHeading(method, 'reportNumber'),
        (weld) => latest.get(weld)?.get(key)?.reportNumber,
      ),
    ]);
}

function welderColumns(welds: readonly ExportedWeld[]): Column<ExportedWeld>[] {
  const length = welds.reduce((most, { welders }) => Math.max(most, welders.length), 1);
  return Array.from({ length }, (_, at) => [
    column(welderHeading(at + 1), ({ welders }) => welders[at]?.id),
    column(passHeading(at + 1), ({ welders }) => welders[at]?.pass),
  ]).flat();
}

/** A row for each weld, with its latest result of each method. */
export async function weldsSheet(snapshot: LogSnapshot, pause: Pause): Promise<OutSheet> {
  const { welds, statuses } = snapshot;
  const drawingOf = drawingsOf(snapshot);
  const names = new Map(withCutOut(statuses).map(({ id, name }) => [id, name]));
  const [id, drawing, revision, status] = FIRST_HEADINGS;
  const facts = WELD_FACT_KEYS.filter((key) => key !== 'remarks').flatMap((key) => {
    if (key === 'welders') return welderColumns(welds);
    return column(LOG_FIELD_NAMES[key], (weld) =>
      key === 'weldDate' ? asDate(weld[key]) : factText(weld, key),
    );
  });
  const first = [
    column(id, ({ code }) => code),
    column(drawing, (weld) => drawingOf(weld).number),
    column(revision, (weld) => drawingOf(weld).revision),
    column(status, (weld) => names.get(weld.statusId)),
  ];
  const columns = [
    ...first.map((each) => ({ ...each, isAlwaysThere: true })),
    ...facts,
    ...(await resultColumns(welds, during(pause, 0, 0.3))),
    column('Follow-up due', ({ followUpDue }) => asDate(followUpDue)),
    column(LOG_FIELD_NAMES.cutOutOn, ({ cutOutOn }) => asDate(cutOutOn)),
    column(LOG_FIELD_NAMES.replaces, ({ replaces }) => replaces),
    column(LOG_FIELD_NAMES.remarks, ({ remarks }) => remarks),
  ];
  return sheetOf('Welds', welds, columns, during(pause, 0.3, 1));
}
