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

/** Holds a word such as Reinforcement where the entry has only part of the page's width. */
const NARROWEST_LABEL = 74;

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
  { snapshot, type }: Composition,
  line: PrintableEntry | HandStatus,
  weld: ReportWeld,
  room: number,
): Strip[] {
  return closingRemarks(line, weld, openStatusIds(snapshot.statuses)).flatMap((remark) =>
    paragraph(`${remark}.`, type.strong, room),
  );
}

export function findings(
  composition: Composition,
  entry: PrintableEntry,
  weld: ReportWeld,
  room: number,
): Strip[] {
  const { type, width, drawing } = composition;
  const third = Math.max(NARROWEST_LABEL, width / 6);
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
    remarks(composition, entry, weld, room),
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

const kindAndTime = ({ type }: Composition, entry: PrintableEntry, room: number): Strip[] => [
  ...paragraph(joinParts(ENTRY_KIND_NAMES[entry.kind], entry.method), type.strong, room),
  ...paragraph(ENTRY_FIELDS.performedAt.text(entry), type.body, room),
];

const authorship = ({ type }: Composition, entry: PrintableEntry, room: number): Strip[] => [
  ...paragraph(joinParts(certifiedAuthor(entry), entry.importedFrom), type.small, room),
  ...paragraph(entry.editedAt && `Edited ${formatInstant(entry.editedAt)}`, type.small, room),
];

export function entryRow(composition: Composition, entry: PrintableEntry, weld: ReportWeld): Row {
  const { type, width } = composition;
  const columns = columnsOf(width);
  const found = findings(composition, entry, weld, columns.found);
  // With nothing found, a long name has the room to stay on one line.
  const [who, decided] = [columns.who + (found.length > 0 ? 0 : columns.found), columns.decided];
  return historyRow(
    width,
    [...kindAndTime(composition, entry, who), ...authorship(composition, entry, who)],
    found,
    dispositionKey(composition, entry, decided, type.strong),
  );
}

/** Who, when and what was decided, across the page, for findings that stand beside a photo. */
export function entryHeadRow(composition: Composition, entry: PrintableEntry): Row {
  const { type, width } = composition;
  const { who, found, decided } = columnsOf(width);
  return historyRow(
    width,
    kindAndTime(composition, entry, who),
    authorship(composition, entry, found),
    dispositionKey(composition, entry, decided, type.strong),
  );
}

export function handStatusRow(
  composition: Composition,
  handStatus: HandStatus,
  weld: ReportWeld,
): Row {
  const { type, width } = composition;
  const { who, found, decided } = columnsOf(width);
  return historyRow(
    width,
    [
      ...paragraph(SET_BY_HAND, type.strong, who),
      ...paragraph(instantInFull(handStatus.setAt), type.body, who),
    ],
    remarks(composition, handStatus, weld, found),
    dispositionKey(composition, handStatus, decided, type.strong),
  );
}
