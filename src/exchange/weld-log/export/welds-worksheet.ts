import { isOfKind, weldFieldsWhere, type WeldFieldKey } from '@/domain/records/weld-fields';
import { withCutOut } from '@/domain/statuses/fixed-statuses';
import { stagesWords } from '@/domain/statuses/status-words';
import { LOG_FIELD_NAMES, type LogSnapshot } from '@/domain/weld-log/weld-log';
import { fieldText, ownFieldsOf } from '@/domain/welds/project-fields';
import { factText } from '@/domain/welds/weld-facts';
import { dayOf } from '@/lib/dates';
import { mapInSlices, uncounted, type Progress } from '@/lib/progress';

import { listText, noteText } from '../own-cells';
import {
  FIRST_HEADINGS,
  OWN_FIELD_MARK,
  OWN_HEADINGS,
  passHeading,
  welderHeading,
} from '../own-layout';
import { drawingsOf } from './drawing-cells';
import { resultColumns } from './result-columns';
import { weldRowOf, type WeldRow } from './weld-row';
import { asDate, columnsFor, worksheetOf, type Column, type Worksheet } from './worksheet';

const SHORT_FIELDS = weldFieldsWhere(({ kind }) => kind !== 'paragraph');
const PARAGRAPHS = weldFieldsWhere(({ kind }) => kind === 'paragraph');

const column = columnsFor<WeldRow>();
const always = (one: Column<WeldRow>): Column<WeldRow> => ({ ...one, isAlwaysThere: true });

function welderColumns(rows: readonly WeldRow[]): Column<WeldRow>[] {
  const length = rows.reduce((most, { weld }) => Math.max(most, weld.welders.length), 1);
  return Array.from({ length }, (_, at) => [
    column(welderHeading(at + 1), ({ weld }) => weld.welders[at]?.id),
    column(passHeading(at + 1), ({ weld }) => weld.welders[at]?.pass),
  ]).flat();
}

function fieldColumns(key: WeldFieldKey, rows: readonly WeldRow[]): Column<WeldRow>[] {
  if (key === 'welders') return welderColumns(rows);
  const heading = LOG_FIELD_NAMES[key];
  if (isOfKind(key, 'date')) return [column(heading, ({ weld }) => asDate(weld[key]))];
  return [column(heading, ({ weld }) => factText(weld, key))];
}

/** A row for each weld, with all that decides its status. */
export async function weldsWorksheet(
  snapshot: LogSnapshot,
  progress: Progress,
): Promise<Worksheet> {
  const { welds, statuses, rules } = snapshot;
  const rows = await mapInSlices(welds, uncounted(progress), (weld) => weldRowOf(weld, rules));
  const drawingOf = drawingsOf(snapshot);
  const names = new Map(withCutOut(statuses).map(({ id, name }) => [id, name]));
  const nameOf = (statusId: string): string => names.get(statusId) ?? '';
  const own = ownFieldsOf(snapshot.project).filter(({ key }) =>
    welds.some((weld) => fieldText(weld, key)),
  );
  const ownLabels = listText(own.map(({ label }) => label));
  const [id, drawing, revision, status] = FIRST_HEADINGS;
  const before = [
    always(column(id, ({ weld }) => weld.code)),
    always(column(drawing, ({ weld }) => drawingOf(weld).number)),
    column(LOG_FIELD_NAMES.sheet, ({ weld }) => drawingOf(weld).sheet),
    always(column(revision, ({ weld }) => drawingOf(weld).revision)),
    always(column(status, ({ weld }) => nameOf(weld.statusId))),
    always(column(OWN_HEADINGS.stages, ({ weld }) => stagesWords(weld, nameOf))),
    ...SHORT_FIELDS.flatMap((key) => fieldColumns(key, rows)),
  ];
  const after = [
    ...resultColumns(rows, snapshot, nameOf),
    column(OWN_HEADINGS.followUpDue, ({ weld }) => asDate(weld.followUpDue)),
    column(OWN_HEADINGS.hand, ({ handStatus }) => handStatus && nameOf(handStatus.statusId)),
    column(OWN_HEADINGS.handDay, ({ handStatus }) => handStatus && asDate(dayOf(handStatus.setAt))),
    column(LOG_FIELD_NAMES.cutOutOn, ({ weld }) => asDate(weld.cutOutOn)),
    column(LOG_FIELD_NAMES.replaces, ({ weld }) => weld.replaces),
    ...PARAGRAPHS.flatMap((key) => fieldColumns(key, rows)),
    // The remaining columns are mostly for importing the file again.
    column(OWN_HEADINGS.projectStages, () => listText(rules.requiredStages)),
    column(OWN_HEADINGS.weldStages, ({ ownStages }) => listText(ownStages)),
    column(OWN_HEADINGS.notes, ({ notes }) => listText(notes.map(noteText))),
    column(OWN_HEADINGS.order, ({ results, sharesDay, needsTimes }) =>
      sharesDay || needsTimes ? listText(results.map(({ label }) => label)) : null,
    ),
    column(OWN_HEADINGS.ownFields, () => ownLabels),
    column(OWN_HEADINGS.recordId, ({ weld }) => weld.id),
  ];
  const taken = new Set([...before, ...after].map(({ heading }) => heading));
  const ownColumns = own.map(({ key, label }) =>
    column(taken.has(label) ? label + OWN_FIELD_MARK : label, ({ weld }) => fieldText(weld, key)),
  );
  return worksheetOf('Welds', rows, [...before, ...ownColumns, ...after], progress);
}
