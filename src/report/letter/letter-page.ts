import { expiryWarning } from '@/domain/inspectors/certificate';
import { LETTER_LABELS } from '@/domain/letter/letter';
import { joinParts } from '@/domain/records/wording';
import { numberAndIssue } from '@/domain/reports/report-series';
import { dayOf, formatDate } from '@/lib/dates';

import { standingRows } from './standing';
import type { Composition, Section } from '../composition';
import { INSET } from '../house-style';
import { plainRow, rowHeight, rowsHeight, spacer, type Row } from '../layout/rows';
import { gap, paragraph, spaced } from '../layout/strips';
import { inspectionPeriod } from '../parts/cover-notes';
import { letterheadRows } from '../parts/letterhead';
import { ownSigner, signatureBlock } from '../parts/signature-block';

const TITLE = 'Letter';
const PAGE_WORK = 10;
const GAP = 14;
/** So many of the statement's last lines stay with the signature. */
const LINES_KEPT = 4;

function headRows(composition: Composition): Promise<Row[]> {
  const { snapshot } = composition;
  const before = snapshot.earlierIssues?.at(-1);
  return letterheadRows(composition, {
    number: `No. ${numberAndIssue(snapshot)}`,
    facts: [
      inspectionPeriod(snapshot),
      ['Replaces', before && `Issue ${snapshot.issue - 1} of ${formatDate(dayOf(before))}`],
    ],
  });
}

/** What is outstanding stands over the signature, so that no page can be sent on without it. */
function endingRows(composition: Composition): Row[] {
  const { snapshot, type, width } = composition;
  const { inspector, generatedAt, letter } = snapshot;
  const { certExpiry } = inspector;
  const isExpired = certExpiry && expiryWarning(inspector, dayOf(generatedAt));
  const own = ownSigner(composition);
  const detail = joinParts(
    own.detail,
    isExpired && `Certification expired ${formatDate(certExpiry)}`,
  );
  const copies = letter?.copiesTo && `${LETTER_LABELS.copiesTo}: ${letter.copiesTo}`;
  const strips = paragraph(copies, type.body, width - 2 * INSET);
  return [
    ...standingRows(composition),
    spacer(8),
    ...signatureBlock(composition, [{ ...own, detail }], 'full'),
    ...(copies ? [{ cells: [{ x: INSET, strips }], padding: 4 }] : []),
  ];
}

export const letterPage: Section = {
  title: TITLE,
  work: () => PAGE_WORK,
  async write(composition) {
    const { snapshot, flow, type, width } = composition;
    const { addressee, subject, statement } = snapshot.letter ?? {};
    flow.canvas.target(TITLE, 0);
    for (const row of await headRows(composition)) flow.add(row);
    const strips = spaced(
      10,
      [
        ...paragraph(addressee && LETTER_LABELS.addressee, type.label, width),
        ...paragraph(addressee, type.lead, width),
      ],
      paragraph(subject, { ...type.lead, fontFace: type.strong.fontFace }, width),
      paragraph(statement, type.lead, width),
    );
    await composition.progress();
    const ending = endingRows(composition);
    const lastLines = plainRow([...strips.slice(-LINES_KEPT), gap(GAP)]);
    flow.skip(GAP);
    for (const strip of strips.slice(0, -LINES_KEPT)) flow.add(plainRow([strip]));
    flow.makeRoomForEnd(rowHeight(lastLines) + rowsHeight(ending));
    for (const row of [lastLines, ...ending]) flow.add(row);
    await composition.advance(PAGE_WORK);
  },
};
