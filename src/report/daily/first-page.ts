import { DAY_FIELDS, type DayRecord } from '@/domain/days/day-record';
import { expiryWarning } from '@/domain/inspectors/certificate';
import { EXAMINATION_NAMES } from '@/domain/records/examination';
import { isOfSeveralDays, periodText, type ReportSnapshot } from '@/domain/reports/report';
import { dayOf, formatDate } from '@/lib/dates';

import { BLOCK_GAP, writeRows, writeText } from './blocks';
import { dayFacts, writeChecklist, writeDayOfRange } from './day-account';
import { writeOpenItems } from './open-items-table';
import { writeResults } from './results-table';
import { filterText, smallPrint } from './scope';
import type { Composition, Section } from '../composition';
import { INSET } from '../house-style';
import { plainRow, rowsHeight, type Row } from '../layout/rows';
import { gap, paragraph, spaced } from '../layout/strips';
import type { Fact } from '../parts/facts';
import { letterheadRows } from '../parts/letterhead';
import { signatureBlock } from '../parts/signature-block';
import { alsoInspectedBy, inspectorSigners } from '../parts/signers';
import { layOutTable } from '../parts/table';
import { noticeTable } from '../sections/notice-register';

const TITLE = 'Daily report';
const PAGE_WORK = 10;

function headFacts(snapshot: ReportSnapshot, record: DayRecord | undefined): Fact[] {
  const { project, inspector, generatedAt } = snapshot;
  const { name, certExpiry } = inspector;
  const isExpired = certExpiry && expiryWarning(inspector, dayOf(generatedAt));
  return [
    [EXAMINATION_NAMES.procedure, project.examination.procedure],
    ['Inspector', name],
    ['Certification', isExpired ? `Expired ${formatDate(certExpiry)}` : null],
    alsoInspectedBy(snapshot),
    ...(record ? dayFacts(record) : []),
  ];
}

async function writeNotices(composition: Composition, after: number): Promise<void> {
  const table = noticeTable(composition);
  if (table.items.length === 0) return;
  await writeRows(composition, { ...table, ...(await layOutTable(composition, table)) }, after);
}

/** The signatures, then who gets the report and the small print. */
function signingRows(composition: Composition, days: readonly DayRecord[]): Row[] {
  const { snapshot, type, width } = composition;
  const room = width - 2 * INSET;
  const distribution = [...new Set(days.flatMap((day) => day.distribution ?? []))].join('; ');
  const strips = spaced(
    2,
    paragraph(distribution && `${DAY_FIELDS.distribution}: ${distribution}`, type.body, room),
    paragraph(smallPrint(snapshot), type.small, room),
  );
  return [
    ...signatureBlock(composition, inspectorSigners(composition)),
    { cells: [{ x: INSET, strips }], padding: 4 },
  ];
}

/** All that the client must read, signed. It runs on to further pages only on an overfull day. */
export const dailyFirstPage: Section = {
  title: TITLE,
  work: () => PAGE_WORK,
  async write(composition) {
    const { snapshot, flow, type, width } = composition;
    const { preset } = snapshot.choices;
    const days = snapshot.daily?.days ?? [];
    const isRange = isOfSeveralDays(snapshot.choices);
    const only = isRange ? undefined : days[0];

    flow.canvas.target(TITLE, 0);
    const date = preset.kind === 'daily' ? periodText(preset.from, preset.to) : undefined;
    const facts = headFacts(snapshot, only);
    for (const row of await letterheadRows(composition, { date, facts })) flow.add(row);
    const filters = filterText(snapshot);
    if (filters) flow.add(plainRow([gap(6), ...paragraph(filters, type.strong, width)]));

    // The signature never stands alone on a page: it takes the end of the last block with it.
    const signing = signingRows(composition, days);
    const signingHeight = BLOCK_GAP + rowsHeight(signing);
    const afterChecklist = only?.statement ? 0 : signingHeight;
    const afterNotices = only?.checks.length ? 0 : afterChecklist;
    const afterOpenItems = snapshot.notices?.length ? 0 : afterNotices;

    if (isRange) for (const record of days) await writeDayOfRange(composition, record);
    await writeText(composition, DAY_FIELDS.workObserved, only?.workObserved ?? null);
    await writeResults(composition);
    await writeOpenItems(composition, afterOpenItems);
    await writeNotices(composition, afterNotices);
    if (only) {
      await writeChecklist(composition, only, { after: afterChecklist });
      await writeText(composition, DAY_FIELDS.statement, only.statement, { after: signingHeight });
    }
    flow.skip(BLOCK_GAP);
    flow.add(...signing);
    await composition.advance(PAGE_WORK);
  },
};
