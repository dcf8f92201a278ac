import { joinParts } from '@/domain/records/wording';
import {
  amendmentTitle,
  NO_VALUE,
  printedIn,
  reasonLines,
  type Amendment,
} from '@/domain/reports/amendment';
import { instantInFull } from '@/lib/dates';

import { recordTarget, type Composition, type Section } from '../composition';
import { INSET, RULE } from '../house-style';
import type { Row } from '../layout/rows';
import { gap, paragraph, type Strip } from '../layout/strips';
import { tableHead } from '../parts/table';
import { flowTable } from '../parts/table-flow';

const TITLE = 'Amendments';
const NOTE = 'Changes to records that an issued report had printed, oldest first.';
/** Where each column starts, in sixths of the width. */
const COLUMNS = { record: 0, field: 1.8, was: 3, now: 4.5 };

const start = ({ width }: Composition, column: keyof typeof COLUMNS): number =>
  (width * COLUMNS[column]) / 6 + INSET;

/** Lines of one height side by side, so that a long value can break across pages. */
function changeStrips(composition: Composition, amendment: Amendment): Strip[] {
  const [{ type, width }, { changes, isDeletion }] = [composition, amendment];
  const labelRoom = start(composition, 'was') - start(composition, 'field') - INSET;
  const room = width / 4 - 2 * INSET;
  const offsets = (['field', 'was', 'now'] as const).map(
    (column) => start(composition, column) - start(composition, 'field'),
  );
  const values = changes.map(({ field, was, now }, index) => [
    paragraph(field, type.soft, labelRoom),
    paragraph(was || NO_VALUE, was ? type.body : type.soft, room),
    isDeletion
      ? paragraph(index === 0 && 'Deleted', type.strong, room)
      : paragraph(now || NO_VALUE, now ? type.body : type.soft, room),
  ]);
  const reasons = reasonLines(amendment).map(([label, reason]) => [
    paragraph(label, type.strong, labelRoom),
    paragraph(reason, type.body, width / 2 - 2 * INSET),
  ]);
  function sideBySide(texts: Strip[][]): Strip[] {
    const depth = Math.max(...texts.map((lines) => lines.length));
    return Array.from({ length: depth }, (_, line): Strip => {
      return {
        height: type.body.leading,
        draw: (canvas, x, top) =>
          texts.forEach((lines, at) => lines[line]?.draw(canvas, x + (offsets[at] ?? 0), top)),
      };
    });
  }
  return [
    ...values.flatMap(sideBySide),
    ...reasons.flatMap((texts) => [gap(3), ...sideBySide(texts)]),
  ];
}

function amendmentRow(composition: Composition, amendment: Amendment): Row {
  const { type, hasWeld } = composition;
  const { subject, weldId, weldCode, drawingName, entryName, madeAt } = amendment;
  const room = start(composition, 'field') - 3 * INSET;
  const record = [
    ...paragraph(joinParts(weldCode, drawingName), type.strong, room),
    ...paragraph(!subject && entryName, type.small, room),
    gap(subject ? 0 : 2),
    ...paragraph(amendmentTitle(amendment), subject ? type.strong : type.body, room),
    ...paragraph(instantInFull(madeAt), type.small, room),
    ...paragraph(printedIn(amendment), type.small, room),
  ];
  return {
    cells: [
      { x: INSET, strips: record },
      { x: start(composition, 'field'), strips: changeStrips(composition, amendment) },
    ],
    padding: 4,
    ruleBelow: RULE.hair,
    link: hasWeld(weldId) ? recordTarget(weldId) : undefined,
  };
}

export const amendments: Section = {
  title: TITLE,
  isWanted: (snapshot) => snapshot.amendments.length > 0,
  work: (snapshot) => snapshot.amendments.length,
  write(composition) {
    const { snapshot, width } = composition;
    const head = tableHead(
      composition,
      (
        [
          ['record', 'Record'],
          ['field', 'Field'],
          ['was', 'Earlier value'],
          ['now', 'New value'],
        ] as const
      ).map(([column, words]) => ({ x: start(composition, column), head: words, width })),
    );
    return flowTable(composition, {
      title: TITLE,
      note: NOTE,
      head,
      items: snapshot.amendments,
      rowOf: (amendment) => amendmentRow(composition, amendment),
    });
  },
};
