import { certifiedAuthor } from '@/domain/entries/entry-author';
import {
  ENTRY_FIELDS,
  type EntryFieldKey,
  type PrintableEntry,
} from '@/domain/entries/entry-fields';
import { ENTRY_KIND_NAMES, SET_BY_HAND } from '@/domain/entries/history';
import type { Dimension, HandStatus } from '@/domain/records';
import { joinParts, measurement } from '@/domain/records/wording';
import type { ReportWeld } from '@/domain/reports/report';
import { closingRemarks } from '@/domain/statuses/closing-entries';
import { isNote } from '@/domain/statuses/entry-order';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import { weldersText } from '@/domain/welds/weld-facts';
import { formatInstant, instantInFull } from '@/lib/dates';

import type { Composition } from '../composition';
import { INSET, RULE } from '../house-style';
import { dispositionKey } from './disposition-key';
import type { Row } from '../layout/rows';
import { beside, paragraph, spaced, type Strip } from '../layout/strips';

/** Who and when, what was found, what was decided: on the sixths that the weld's facts use. */
function columnsOf(width: number): Record<'who' | 'found' | 'decided', number> {
  const room = (sixths: number): number => (width * sixths) / 6 - 2 * INSET;
  return { who: room(2), found: room(3), decided: room(1) + INSET };
}

function historyRow(width: number, who: Strip[], found: Strip[], decided: Strip[]): Row {
  const cells = [
    { x: INSET, strips: who },
    { x: width / 3 + INSET, strips: found },
    { x: (width * 5) / 6 + INSET, strips: decided },
  ];
  return { cells, padding: 5, ruleAbove: RULE.hair };
}

function remarks(
  { snapshot, type, width }: Composition,
  line: PrintableEntry | HandStatus,
  weld: ReportWeld,
): Strip[] {
  return closingRemarks(line, weld, openStatusIds(snapshot.statuses)).flatMap((remark) =>
    paragraph(`${remark}.`, type.strong, columnsOf(width).found),
  );
}

function findings(composition: Composition, entry: PrintableEntry, weld: ReportWeld): Strip[] {
  const { type, width, drawing } = composition;
  const room = columnsOf(width).found;
  const third = width / 6;
  const pair = (label: string, value: string | null | false, style = type.body): Strip[] =>
    value
      ? beside(
          paragraph(label, type.soft, third - INSET),
          third,
          paragraph(value, style, room - third),
        )
      : [];
  const field = (key: EntryFieldKey, style = type.body): Strip[] =>
    pair(ENTRY_FIELDS[key].printedLabel, ENTRY_FIELDS[key].text(entry), style);
  const measured = (dimension: Dimension): Strip[] =>
    pair(dimension.label, measurement(dimension), type.strong);
  const revision = drawing(weld.drawingId)?.revision ?? null;
  // Printing nothing would imply that the entry was made on the current sheet.
  const revisionThen =
    entry.drawingRevision ?? (composition.wasRevised(weld.drawingId) && 'Not recorded');
  return spaced(
    3,
    remarks(composition, entry, weld),
    paragraph(ENTRY_FIELDS.repair.text(entry), type.strong, room),
    paragraph(entry.observation, type.body, room),
    [...field('discontinuities', type.strong), ...entry.dimensions.flatMap(measured)],
    [
      ...pair(entry.method ? `${entry.method} report` : 'Report', entry.reportNumber),
      // Printed even where it equals the weld's, so that an entry with none does not seem to cite
      // that.
      ...field('specRef'),
      // The entry's own copies, where the weld or its drawing has changed since.
      ...pair(
        'Welder at the time',
        weldersText(entry.welders) !== weldersText(weld.welders) && weldersText(entry.welders),
      ),
      ...pair('Drawing revision', entry.drawingRevision !== revision && revisionThen),
      ...field('followUpDate'),
    ],
    entry.notes
      ? [
          ...paragraph(!isNote(entry) && ENTRY_FIELDS.notes.printedLabel, type.label, room),
          ...paragraph(entry.notes, type.body, room),
        ]
      : [],
  );
}

export function entryRow(composition: Composition, entry: PrintableEntry, weld: ReportWeld): Row {
  const { type, width } = composition;
  const columns = columnsOf(width);
  const found = findings(composition, entry, weld);
  // With nothing found, a long name has the room to stay on one line.
  const [who, decided] = [columns.who + (found.length > 0 ? 0 : columns.found), columns.decided];
  const { editedAt } = entry;
  return historyRow(
    width,
    [
      ...paragraph(joinParts(ENTRY_KIND_NAMES[entry.kind], entry.method), type.strong, who),
      ...paragraph(ENTRY_FIELDS.performedAt.text(entry), type.body, who),
      ...paragraph(
        joinParts(certifiedAuthor(entry), entry.importedFrom),
        type.small,
        who,
      ),
      ...paragraph(editedAt && `Edited ${formatInstant(editedAt)}`, type.small, who),
    ],
    found,
    dispositionKey(composition, entry, decided, type.strong),
  );
}

export function handStatusRow(
  composition: Composition,
  handStatus: HandStatus,
  weld: ReportWeld,
): Row {
  const { type, width } = composition;
  const { who, decided } = columnsOf(width);
  return historyRow(
    width,
    [
      ...paragraph(SET_BY_HAND, type.strong, who),
      ...paragraph(instantInFull(handStatus.setAt), type.body, who),
    ],
    remarks(composition, handStatus, weld),
    dispositionKey(composition, handStatus, decided, type.strong),
  );
}
