import { stagesInUse } from '@/domain/entries/stage-columns';
import { loggedResults, sortFields } from '@/domain/package/log-rows';
import { joinParts } from '@/domain/records/wording';
import type { ReportSnapshot } from '@/domain/reports/report';
import { isImported, isNote } from '@/domain/statuses/entry-order';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import {
  fieldsOf,
  fieldText,
  type FieldKey,
  type ProjectField,
} from '@/domain/welds/project-fields';
import { inStageOrder } from '@/domain/welds/stages';
import { mapInSlices } from '@/lib/progress';

import {
  IMPORTED_MARK,
  logSetting,
  phraseLines,
  TECHNICIAN_MARK,
  type LogSetting,
} from './log-cells';
import {
  fieldColumn,
  stageColumn,
  statusColumn,
  weldColumn,
  type LogColumn,
  type LogRow,
} from './log-columns';
import { fittingIn, LOG_INSET, placeColumns, roomBeside, splitStages } from './log-plan';
import { remarksOf } from './log-remarks';
import { recordTarget, type Section } from '../composition';
import { RULE } from '../house-style';
import { landscape } from '../layout/paper';
import type { Cell, Row } from '../layout/rows';
import { gap, heightOf, paragraph, type Strip } from '../layout/strips';
import { writeEmptySection } from '../parts/headings';
import { tableHead } from '../parts/table';
import { flowTable } from '../parts/table-flow';

const TITLE = 'Weld log';
const REMARK_GAP = 12;
/** What a reader looks up and down a log for. These have the first claim to a column. */
const LEADING: readonly FieldKey[] = ['welders', 'wps', 'heatNumbers', 'weldDate', 'size'];

function printedFields({ project, choices: { preset } }: ReportSnapshot): ProjectField[] {
  const omitted = preset.kind === 'package' ? preset.omittedFields : [];
  return fieldsOf(project).filter(({ key }) => !omitted.includes(key));
}

/** With the stages of imported results that the status rule leaves out. */
function stagesOf({ welds, stageOrder }: ReportSnapshot): string[] {
  const methods = welds.flatMap(({ entries }) =>
    entries.flatMap((entry) => (isNote(entry) ? [] : entry.method)),
  );
  return inStageOrder([...stagesInUse(welds, stageOrder), ...new Set(methods)], stageOrder);
}

/** How to read the cells, then once for all the values that no weld differs in. */
function noteOf(
  setting: LogSetting,
  shared: readonly ProjectField[],
  further: readonly LogColumn[],
): Strip[] {
  const { snapshot, styles, width } = setting;
  const { welds, attachments = [] } = snapshot;
  const key = joinParts(
    'Each stage gives its result, report and date, then any earlier results',
    attachments.some(({ citations }) => citations.some(({ entryId }) => entryId)) &&
      '[A1] is attachment A1',
    welds.some(({ entries }) => entries.some(isImported)) &&
      `${IMPORTED_MARK} imported from a weld log`,
    welds.some(({ entries }) => entries.some(({ technicianName }) => technicianName)) &&
      `${TECHNICIAN_MARK} the technician, whose result the inspector recorded`,
  );
  const values = welds.slice(0, 1).flatMap((weld) =>
    shared.map((field) => ({
      label: field.label,
      text: fieldText(weld, field.key),
      style: styles.plain,
    })),
  );
  const later = further.map(({ head }) => head).join(', ');
  const lead = { text: 'On every weld:', style: styles.strong };
  return [
    ...paragraph(key, styles.muted, width),
    ...paragraph(later && `A further table has ${later}.`, styles.strong, width),
    ...(values.length > 0
      ? [gap(3), ...phraseLines(setting, [lead, ...values], width, REMARK_GAP)]
      : []),
  ];
}

/** As one more cell, which starts below the others, so that a page break keeps it with them. */
function under(cells: readonly Cell[], x: number, strips: readonly Strip[]): Cell[] {
  if (strips.length === 0) return [];
  const tallest = cells.reduce((one, other) =>
    heightOf(other.strips) > heightOf(one.strips) ? other : one,
  );
  return [{ x, strips: [...tallest.strips.map(({ height }) => gap(height)), gap(2), ...strips] }];
}

/** `overflow` goes under each row. Only the first of several tables has it, and takes the links. */
function tableOf(
  setting: LogSetting,
  unplaced: readonly LogColumn[],
  overflow: readonly ProjectField[] | null,
): { head: Row; rowOf(row: LogRow): Row } {
  const columns = placeColumns(unplaced, setting.width);
  const indent = columns[1]?.x ?? 0;
  const room = setting.width - indent - LOG_INSET;
  return {
    head: tableHead(setting, columns),
    rowOf(row) {
      const cells = columns.map(({ x, width, cell, link }) => ({
        x,
        strips: cell(row, width),
        link: link?.(row),
      }));
      const remarks = overflow ? remarksOf(setting, row.weld, overflow) : [];
      return {
        cells: [...cells, ...under(cells, indent, phraseLines(setting, remarks, room, REMARK_GAP))],
        padding: 2.5,
        ruleBelow: RULE.hair,
        target: overflow ? recordTarget(row.weld.id) : undefined,
      };
    },
  };
}

async function writeLog(setting: LogSetting): Promise<void> {
  const { snapshot, width, progress } = setting;
  const { welds } = snapshot;
  const [stages, openIds] = [stagesOf(snapshot), openStatusIds(snapshot.statuses)];
  const rows = await mapInSlices(welds, progress, (weld) => ({
    weld,
    results: loggedResults(weld, stages, openIds),
  }));
  const { shared, varying } = sortFields(printedFields(snapshot), welds);

  const [first, last] = [weldColumn(setting, welds), statusColumn(setting, welds)];
  const ofStages: LogColumn[] = [];
  for (const [index, stage] of stages.entries())
    ofStages.push(await stageColumn(setting, rows, stage, index));
  const ofFields: (LogColumn & ProjectField)[] = [];
  for (const field of varying.filter(({ key }) => key !== 'remarks')) {
    ofFields.push({ ...field, ...fieldColumn(setting, welds, field) });
    await progress();
  }
  const [run = [], ...further] = splitStages(ofStages, roomBeside([first, last], width));
  const leading = LEADING.flatMap((key) => ofFields.filter((column) => column.key === key));
  const fitting = fittingIn(
    [...new Set([...leading, ...ofFields])],
    roomBeside([first, ...run, last], width),
  );
  const overflow = varying.filter(({ key }) => !fitting.some((column) => column.key === key));

  const facts = ofFields.filter((column) => fitting.includes(column));
  await flowTable(setting, {
    title: TITLE,
    note: noteOf(setting, shared, further.flat()),
    items: rows,
    ...tableOf(setting, [first, ...facts, ...run, last], overflow),
  });
  for (const later of further) {
    const places = later.map((column) => ofStages.indexOf(column));
    await flowTable(
      { ...setting, advance: progress },
      {
        title: `${TITLE}, further stages`,
        note: 'Only the welds that have or await one of these stages.',
        items: rows.filter(({ results }) => places.some((place) => results[place]?.length)),
        ...tableOf(setting, [first, ...later, last], null),
      },
    );
  }
}

export const weldLog: Section = {
  title: TITLE,
  work: ({ welds }) => welds.length,
  async write(composition) {
    const { snapshot, flow } = composition;
    if (snapshot.welds.length === 0)
      return writeEmptySection(composition, TITLE, 'This package has no welds.');
    await flow.onPaper(landscape(flow.paper), () =>
      writeLog(logSetting({ ...composition, width: flow.body.width, closingHeight: () => 0 })),
    );
  },
};
