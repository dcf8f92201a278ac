// What the cover's totals alone would hide.
import { outstandingIn } from '@/domain/package/outstanding';
import { includedAttachments } from '@/domain/package/package';
import { countOf, firstFew, joinParts } from '@/domain/records/wording';
import { periodText, type ReportSnapshot } from '@/domain/reports/report';
import { printedEntries } from '@/domain/reports/report-lines';
import { isImported, isNote } from '@/domain/statuses/entry-order';
import { dayOf } from '@/lib/dates';

import type { Fact } from './facts';

/** What a weld log or a technician reports was not inspected under this paper. */
export function inspectionPeriod({ welds }: ReportSnapshot): Fact {
  const inspections = welds.flatMap((weld) => weld.entries.filter((entry) => !isNote(entry)));
  const own = inspections.filter((entry) => !isImported(entry) && !entry.technicianName);
  const days = own.map((entry) => dayOf(entry.performedAt)).sort();
  const [first, last] = [days[0], days.at(-1)];
  return [
    own.length < inspections.length ? 'Inspector’s own entries' : 'Inspections',
    first && last && periodText(first, last),
  ];
}

/** Notes the imported entries, since the inspector signs the report but did not make them. */
export function importedEntries(snapshot: ReportSnapshot): string {
  const entries = snapshot.welds.flatMap((weld) => printedEntries(weld, snapshot));
  const imported = entries.filter(isImported).length;
  if (imported === 0) return '';
  const share = `${countOf(imported, 'entry', 'entries')} of ${entries.length}`;
  return `${share}, each marked as imported. They repeat the log, and are not the inspector’s own.`;
}

/** The same for a technician's results. */
export function technicianEntries(snapshot: ReportSnapshot): string {
  const entries = snapshot.welds.flatMap((weld) => printedEntries(weld, snapshot));
  const names = entries.flatMap(({ technicianName }) => technicianName ?? []);
  if (names.length === 0) return '';
  const share = `${countOf(names.length, 'entry', 'entries')} of ${entries.length}`;
  return `${share}, examined by ${firstFew([...new Set(names)], 6)} and recorded by the inspector.`;
}

/** Of a package, which the client takes as the end of that work. */
export function outstandingNote(snapshot: ReportSnapshot): string {
  const { choices, notices = [], sampling } = snapshot;
  if (choices.preset.kind !== 'package') return '';
  return joinParts(...outstandingIn({ ...snapshot, notices, lots: sampling?.lots ?? [] }));
}

export function attachmentsNote({ attachments = [] }: ReportSnapshot): string {
  const included = includedAttachments(attachments);
  const pageCount = included.reduce((sum, { pages }) => sum + pages.length, 0);
  const absent = attachments.flatMap(({ name, absence }) => (absence ? name : []));
  return [
    included.length > 0 &&
      `${countOf(included.length, 'file')}, on the last ${pageCount > 1 ? countOf(pageCount, 'page') : 'page'}.`,
    absent.length > 0 && `Not included: ${firstFew(absent, 8)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
