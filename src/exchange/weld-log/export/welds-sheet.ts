import { latestPerMethod } from '@/domain/history';
import { dayPerformed } from '@/domain/imported-entries';
import type { Drawing } from '@/domain/records';
import { standingWords } from '@/domain/standing';
import { factText, WELD_FACT_KEYS } from '@/domain/weld-facts';
import { weldIdKey } from '@/domain/weld-ids';
import { LOG_FIELD_NAMES, type ExportedWeld, type LogSnapshot } from '@/domain/weld-log';

import { FIRST_HEADINGS, passHeading, resultHeading, welderHeading } from '../own-layout';
import { asDate, columnsOver, inUse, type Column, type OutSheet } from './sheet';

/** In the order of the work, which is also the order that an import gives results of one day. */
const FIRST_METHODS = ['FIT-UP', 'ROOT', 'VT'];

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

function resultColumns(welds: readonly ExportedWeld[]): Column[] {
  const latest = welds.map(({ entries }) => {
    const decided = latestPerMethod(entries.filter((entry) => entry.dispositionName !== null));
    return new Map(decided.map((entry) => [weldIdKey(entry.method), entry]));
  });
  const methods = new Map(
    latest.flatMap((of) => [...of].map(([key, { method }]) => [key, method])),
  );
  const place = (key: string): string => `${FIRST_METHODS.indexOf(key) + 1 || 9}${key}`;
  const column = columnsOver(latest);
  return [...methods]
    .sort(([a], [b]) => (place(a) < place(b) ? -1 : 1))
    .flatMap(([key, method]) => [
      column(resultHeading(method, 'result'), (of) => of.get(key)?.dispositionName),
      column(resultHeading(method, 'resultDate'), (of) => {
        const entry = of.get(key);
        return entry && asDate(dayPerformed(entry));
      }),
      column(resultHeading(method, 'reportNumber'), (of) => of.get(key)?.reportNumber),
    ]);
}

function welderColumns(welds: readonly ExportedWeld[]): Column[] {
  const column = columnsOver(welds);
  const length = welds.reduce((most, { welders }) => Math.max(most, welders.length), 1);
  return Array.from({ length }, (_, at) => [
    column(welderHeading(at + 1), ({ welders }) => welders[at]?.id),
    column(passHeading(at + 1), ({ welders }) => welders[at]?.pass),
  ]).flat();
}

/** A row for each weld, with its latest result of each method. */
export function weldsSheet(snapshot: LogSnapshot): OutSheet {
  const { welds, statuses } = snapshot;
  const [column, drawingOf] = [columnsOver(welds), drawingsOf(snapshot)];
  const names = new Map(statuses.map(({ id, name }) => [id, name]));
  const [id, drawing, revision, status] = FIRST_HEADINGS;
  const facts = WELD_FACT_KEYS.filter((key) => key !== 'remarks').flatMap((key) => {
    if (key === 'welders') return welderColumns(welds);
    return column(LOG_FIELD_NAMES[key], (weld) =>
      key === 'weldDate' ? asDate(weld[key]) : factText(weld, key),
    );
  });
  return {
    name: 'Welds',
    columns: [
      column(id, ({ code }) => code),
      column(drawing, (weld) => drawingOf(weld).number),
      column(revision, (weld) => drawingOf(weld).revision),
      column(status, (weld) => standingWords(weld, names.get(weld.statusId) ?? '')),
      ...inUse([
        ...facts,
        ...resultColumns(welds),
        column('Follow-up due', ({ followUpDue }) => asDate(followUpDue)),
        column(LOG_FIELD_NAMES.cutOutOn, ({ cutOutOn }) => asDate(cutOutOn)),
        column(LOG_FIELD_NAMES.replaces, ({ replaces }) => replaces),
        column(LOG_FIELD_NAMES.remarks, ({ remarks }) => remarks),
      ]),
    ],
  };
}
