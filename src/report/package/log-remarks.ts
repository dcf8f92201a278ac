import type { Relative, ReportWeld } from '@/domain/reports/report';
import { closingRemarks } from '@/domain/statuses/closing-entries';
import { isNote } from '@/domain/statuses/entry-order';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import { fieldText, type ProjectField } from '@/domain/welds/project-fields';
import { dayOf, formatDate } from '@/lib/dates';

import { attachmentPhrases, type LogSetting, type Phrase } from './log-cells';

/** The line under a weld's row: the fields that have no column, then what its cells cannot say. */
export function remarksOf(
  setting: LogSetting,
  weld: ReportWeld,
  fields: readonly ProjectField[],
): Phrase[] {
  const { snapshot, styles, names, relatives } = setting;
  const { replaced, replacements } = relatives(weld);
  const named = (some: readonly Relative[]): string =>
    some
      .map((each) => (each.drawingId === weld.drawingId ? each.code : names.weld(each)))
      .join(', ');
  const labelled = (label: string, text: string | null): Phrase[] =>
    text ? [{ label, text, style: styles.plain }] : [];
  return [
    ...fields.flatMap(({ key, label }) => labelled(label, fieldText(weld, key))),
    ...labelled('Cut out', weld.cutOutOn && formatDate(weld.cutOutOn)),
    ...labelled('Replaced by', named(replacements)),
    ...labelled('Replaces', named(replaced)),
    ...weld.byHand.flatMap(({ statusName, setAt, hasEnded }) =>
      labelled(
        'Set by hand',
        `${statusName}, ${formatDate(dayOf(setAt))}${hasEnded ? ', since ended' : ''}`,
      ),
    ),
    ...weld.entries
      .filter(({ closes }) => closes.length > 0)
      .flatMap((entry) =>
        labelled(
          entry.method,
          closingRemarks(entry, weld, openStatusIds(snapshot.statuses)).join('. '),
        ),
      ),
    ...labelled('Follow-up', weld.followUpDue && formatDate(weld.followUpDue)),
    ...weld.entries
      .filter(isNote)
      .flatMap((note) => attachmentPhrases(setting, note))
      .map((phrase) => ({ ...phrase, label: 'With a note' })),
  ];
}
