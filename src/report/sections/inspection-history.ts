import { entryAuthor } from '@/domain/entries/entry-author';
import { ENTRY_FIELDS } from '@/domain/entries/entry-fields';
import { ENTRY_KIND_NAMES, SET_BY_HAND } from '@/domain/entries/history';
import { joinParts } from '@/domain/records/wording';
import { printedLines } from '@/domain/reports/report-lines';
import { closingRemarks } from '@/domain/statuses/closing-entries';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import { epochOf, instantInFull } from '@/lib/dates';
import { mapInSlices } from '@/lib/progress';

import { recordTarget, type Section } from '../composition';
import { paragraph } from '../layout/strips';
import { dispositionKey, dispositionText } from '../parts/disposition-key';
import { KEY_WIDTH } from '../parts/status-key';
import { writeTable } from '../parts/table';

const TITLE = 'Inspection history';

/** The job as a log in order of time, where the records tell it weld by weld. */
export const inspectionHistory: Section = {
  title: TITLE,
  isWanted: ({ choices }) => choices.hasHistory,
  work: (snapshot) =>
    snapshot.welds.reduce((sum, weld) => sum + printedLines(weld, snapshot).length, 0),
  async write(composition) {
    const { snapshot, type, names, progress } = composition;
    const openIds = openStatusIds(snapshot.statuses);
    const ofWelds = await mapInSlices(snapshot.welds, progress, (weld) =>
      printedLines(weld, snapshot).map(({ performedAt, entry, handStatus }) => {
        const line = entry ?? handStatus;
        const epoch = epochOf(performedAt);
        const when = entry ? ENTRY_FIELDS.performedAt.text(entry) : instantInFull(performedAt);
        const name = entry ? joinParts(ENTRY_KIND_NAMES[entry.kind], entry.method) : SET_BY_HAND;
        return { weld, entry, line, epoch, when, name };
      }),
    );
    const items = ofWelds.flat().sort((a, b) => a.epoch - b.epoch);
    return writeTable(composition, {
      title: TITLE,
      whenEmpty: 'This report has no inspections.',
      items,
      link: ({ weld }) => recordTarget(weld.id),
      columns: [
        { head: ENTRY_FIELDS.performedAt.printedLabel, text: ({ when }) => when },
        { head: 'Weld', text: ({ weld }) => names.weld(weld), style: type.strong },
        {
          head: 'Entry',
          text: ({ name }) => name,
          cell: ({ name, line, weld }, width) => [
            ...paragraph(name, type.body, width),
            ...paragraph(closingRemarks(line, weld, openIds).join('\n'), type.small, width),
          ],
        },
        {
          head: ENTRY_FIELDS.inspector.printedLabel,
          text: ({ entry }) => entry && entryAuthor(entry),
        },
        {
          head: ENTRY_FIELDS.disposition.printedLabel,
          text: ({ line }) => dispositionText(line),
          cell: ({ line }, width) => dispositionKey(composition, line, width),
          extraWidth: KEY_WIDTH,
        },
      ],
    });
  },
};
