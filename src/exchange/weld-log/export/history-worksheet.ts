import { ENTRY_FIELDS, type EntryFieldKey } from '@/domain/entries/entry-fields';
import { ENTRY_KIND_NAMES, SET_BY_HAND, weldHistory } from '@/domain/entries/history';
import { dayPerformed, resultText } from '@/domain/entries/imported-entries';
import { joinParts, measurement } from '@/domain/records/wording';
import type { LogSnapshot } from '@/domain/weld-log/weld-log';
import { weldersText } from '@/domain/welds/weld-facts';
import { formatOffset, timeOf } from '@/lib/dates';
import { mapInSlices, uncounted, type Progress } from '@/lib/progress';

import { drawingsOf } from './drawing-cells';
import { asDate, columnsFor, worksheetOf, type Worksheet } from './worksheet';

/** Every entry and every status set by hand, weld by weld, oldest first. */
export async function historyWorksheet(
  snapshot: LogSnapshot,
  progress: Progress,
): Promise<Worksheet> {
  const drawingOf = drawingsOf(snapshot);
  const histories = await mapInSlices(snapshot.welds, uncounted(progress), (weld) =>
    weldHistory(weld.entries, weld.byHand).map((line) => {
      return { ...line, weld, hasTime: !line.entry?.importedFrom };
    }),
  );
  const lines = histories.flat();
  const column = columnsFor<(typeof lines)[number]>();
  const field = (key: EntryFieldKey): ReturnType<typeof column> =>
    column(ENTRY_FIELDS[key].label, ({ entry }) => entry && ENTRY_FIELDS[key].text(entry));
  const recordedBy = column(
    'Recorded by',
    ({ entry }) => entry?.technicianName && joinParts(entry.inspectorName, entry.inspectorCert),
  );
  const columns = [
    column('Weld ID', ({ weld }) => weld.code),
    column('Drawing', ({ weld }) => drawingOf(weld).number),
    column('Sheet of drawing', ({ weld }) => drawingOf(weld).sheet),
    column('Revision then', ({ entry }) => entry?.drawingRevision),
    column('Date', (line) => {
      const day = dayPerformed(line);
      return day && { day, time: line.hasTime ? timeOf(line.performedAt) : undefined };
    }),
    column('Time zone', ({ hasTime, performedAt }) => (hasTime ? formatOffset(performedAt) : null)),
    column('Entry', ({ entry }) => (entry ? ENTRY_KIND_NAMES[entry.kind] : SET_BY_HAND)),
    field('method'),
    field('disposition'),
    column('Status given', ({ entry, handStatus }) => (entry ?? handStatus).statusName),
    column(ENTRY_FIELDS.closes.label, ({ entry }) =>
      entry?.closes.map(({ name }) => name).join('\n'),
    ),
    field('observation'),
    field('discontinuities'),
    column(ENTRY_FIELDS.dimensions.label, ({ entry }) =>
      entry?.dimensions.map((one) => `${one.label}: ${measurement(one)}`).join('\n'),
    ),
    field('repair'),
    field('reportNumber'),
    field('specRef'),
    column(ENTRY_FIELDS.followUpDate.label, ({ entry }) => asDate(entry?.followUpDate)),
    column('Welders then', ({ entry }) => entry && weldersText(entry.welders)),
    column('Photos', ({ entry }) => entry?.photos.length || null),
    field('notes'),
    column(ENTRY_FIELDS.inspector.label, ({ entry }) =>
      entry?.importedFrom ? null : (entry?.technicianName ?? entry?.inspectorName),
    ),
    column('Certification number', ({ entry }) =>
      entry?.technicianName ? entry.technicianCert : entry?.inspectorCert,
    ),
    ...(lines.some(({ entry }) => entry?.technicianName) ? [recordedBy] : []),
    column('Imported from', ({ entry }) => entry?.importedFrom),
    column('Corrected from', ({ entry }) => entry?.earlierValues?.map(resultText).join('\n')),
  ];
  return worksheetOf('History', lines, columns, progress);
}
