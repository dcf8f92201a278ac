import { epochOf, instantInFull } from '@/domain/dates';
import { ENTRY_KIND_NAMES, SET_BY_HAND } from '@/domain/history';
import { whenPerformed } from '@/domain/imported-entries';
import { printedLines } from '@/domain/report-lines';
import { mapInSlices } from '@/domain/slices';
import { joinParts } from '@/domain/wording';

import { recordTarget, type Section } from '../composition';
import { KEY_WIDTH, statusKey } from '../parts/status-key';
import { writeTable } from '../parts/table';

const TITLE = 'Inspection history';

/** The job as a log in order of time, where the records tell it weld by weld. */
export const inspectionHistory: Section = {
  title: TITLE,
  isWanted: ({ choices }) => choices.hasHistory,
  work: ({ welds, choices }) =>
    welds.reduce((sum, weld) => sum + printedLines(weld, choices).length, 0),
  async write(composition) {
    const { snapshot, type, status, names, pause } = composition;
    const ofWelds = await mapInSlices(snapshot.welds, pause, (weld) =>
      printedLines(weld, snapshot.choices).map(({ performedAt, entry, hand }) => {
        const { statusId, statusName } = entry ?? hand;
        const epoch = epochOf(performedAt);
        const when = entry ? whenPerformed(entry, instantInFull) : instantInFull(performedAt);
        return { weld, entry, epoch, when, statusId, statusName };
      }),
    );
    const items = ofWelds.flat().sort((a, b) => a.epoch - b.epoch);
    return writeTable(composition, {
      title: TITLE,
      whenEmpty: 'This report has no inspections.',
      items,
      link: ({ weld }) => recordTarget(weld.id),
      columns: [
        { head: 'Date and time', text: ({ when }) => when },
        { head: 'Weld', text: ({ weld }) => names.weld(weld), style: type.strong },
        {
          head: 'Entry',
          text: ({ entry }) =>
            entry ? joinParts(ENTRY_KIND_NAMES[entry.kind], entry.method) : SET_BY_HAND,
        },
        { head: 'Inspector', text: ({ entry }) => entry?.inspectorName },
        { head: 'Disposition', text: ({ entry }) => entry?.dispositionName },
        {
          head: 'Status',
          text: ({ statusName }) => statusName,
          cell: ({ statusId, statusName: words }, width) =>
            statusId && words ? statusKey(composition, status(statusId), width, { words }) : [],
          extraWidth: KEY_WIDTH,
        },
      ],
    });
  },
};
