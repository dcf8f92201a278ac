// What a notice says: the nonconformance and, in later issues, the response and the closing.
import {
  closingWarning,
  NOTICE_LABELS,
  stateText,
  toldText,
  weldNames,
  type Closing,
  type Notice,
} from '@/domain/notices/notice';
import type { StoredPath } from '@/domain/records';
import { firstFew, joinParts } from '@/domain/records/wording';
import { numberAndIssue } from '@/domain/reports/report-series';
import { dayOf, formatDate } from '@/lib/dates';
import { groupBy } from '@/lib/group-by';

import { noticeOf } from './notice-of';
import type { Composition, Section } from '../composition';
import { COLOR, INSET, RULE } from '../house-style';
import { rowsHeight, type Row } from '../layout/rows';
import { paragraph } from '../layout/strips';
import { factRows, type Fact } from '../parts/facts';
import { continued, heading } from '../parts/headings';
import { letterheadRows } from '../parts/letterhead';
import { signatureBlock } from '../parts/signature-block';
import type { TextStyle } from '../pdf/canvas';
import { readSignature } from '../signing';

const TITLE = 'Notice';
const MOST_NAMED = 40;
/** Tighter than a report's, so that a notice of one weld is one page. */
export const BLOCK_GAP = 13;

/** A box across the page, ruled like the facts under it. */
function textRows(
  { width }: Composition,
  text: string | null,
  style: TextStyle,
  fill?: string,
): Row[] {
  if (!text) return [];
  return [
    {
      cells: [{ x: INSET, strips: paragraph(text, style, width - 2 * INSET) }],
      padding: 5,
      fill,
      ruleAbove: RULE.plain,
      ruleBelow: RULE.plain,
      uprights: { at: [0, width], pen: RULE.plain },
    },
  ];
}

/** The facts that are there share one row equally. */
const boxedRows = (composition: Composition, ...facts: Fact[]): Row[] =>
  factRows(composition, facts, {
    columns: facts.filter(([, value]) => value).length,
    style: composition.type.body,
    isBoxed: true,
  });

async function writeBlock(
  composition: Composition,
  title: string,
  [first, ...rest]: Row[],
): Promise<void> {
  if (!first) return;
  const { flow } = composition;
  flow.skip(BLOCK_GAP);
  flow.makeRoom(rowsHeight([heading(composition, title), first, ...rest]), 1 / 3);
  await flow.block(
    [heading(composition, title), first],
    [continued(composition, title)],
    async () => {
      for (const row of rest) flow.add(row);
    },
  );
}

function headFacts({ snapshot }: Composition, notice: Notice): Fact[] {
  const { issued, closing, responseDue } = notice;
  const cited = notice.welds.filter(({ sortOrder }) => sortOrder !== null);
  return [
    [NOTICE_LABELS.addressee, notice.addressee],
    [NOTICE_LABELS.responsibleParty, notice.responsibleParty],
    ['Raised by', issued ? issued.inspectorName : snapshot.inspector.name],
    ['First issued', issued && formatDate(dayOf(issued.issuedAt))],
    [cited.length === 1 ? 'Weld' : 'Welds', weldNames(cited, MOST_NAMED)],
    [NOTICE_LABELS.responseDue, responseDue && !closing ? formatDate(responseDue) : null],
    ['State', closing ? stateText(notice, closing.closedOn) : 'Open'],
  ];
}

/** Only the one who closed it can put that signature on a new issue. Anyone else's says it in words. */
async function closerRows(
  composition: Composition,
  { inspectorId, inspectorName: name, inspectorDetail: detail, closedOn }: Closing,
  path: StoredPath | null,
): Promise<Row[]> {
  if (inspectorId !== composition.snapshot.inspector.id)
    return boxedRows(
      composition,
      ['Closed by', joinParts(name, detail)],
      ['Closed on', formatDate(closedOn)],
    );
  const signature = path ? await readSignature(path, composition.read) : null;
  const signer = { role: 'Closed by', name, detail, signature, signedOn: closedOn };
  return signatureBlock(composition, [signer]).map((row) => ({ ...row, ruleAbove: undefined }));
}

async function writeClosing(composition: Composition, notice: Notice): Promise<void> {
  const { closing, closingSignaturePath } = notice;
  if (!closing) return;
  const { type } = composition;
  const byStatus = groupBy(closing.welds, ({ statusName }) => statusName ?? 'Deleted');
  const statuses = [...byStatus].map(
    ([status, welds]) =>
      `${status}: ${firstFew(
        welds.map(({ name }) => name),
        MOST_NAMED,
      )}`,
  );
  await writeBlock(composition, 'Closing', [
    ...textRows(composition, closingWarning(notice), type.strong, COLOR.ground),
    ...textRows(composition, closing.remarks, type.lead),
    ...boxedRows(composition, [
      `Welds at the closing, on ${formatDate(closing.closedOn)}`,
      statuses.join('\n'),
    ]),
    ...(await closerRows(composition, closing, closingSignaturePath)),
  ]);
}

export const noticeStatement: Section = {
  title: TITLE,
  work: () => 1,
  async write(composition) {
    const { snapshot, flow, type } = composition;
    const notice = noticeOf(snapshot);
    const { respondedOn } = notice;
    flow.canvas.target(TITLE, 0);
    const number = `No. ${numberAndIssue(snapshot)}`;
    for (const row of await letterheadRows(composition, {
      number,
      facts: headFacts(composition, notice),
    }))
      flow.add(row);
    await writeBlock(composition, NOTICE_LABELS.description, [
      ...textRows(composition, notice.description, type.lead),
      ...boxedRows(
        composition,
        [NOTICE_LABELS.requirement, notice.requirement],
        [NOTICE_LABELS.toldWhom, toldText(notice)],
      ),
    ]);
    await writeBlock(composition, NOTICE_LABELS.response, [
      ...textRows(composition, notice.response, type.lead),
      ...boxedRows(composition, [NOTICE_LABELS.correctiveAction, notice.correctiveAction]),
      ...boxedRows(
        composition,
        [NOTICE_LABELS.disposition, notice.disposition],
        [NOTICE_LABELS.respondedBy, notice.respondedBy],
        [NOTICE_LABELS.respondedOn, respondedOn && formatDate(respondedOn)],
      ),
    ]);
    await writeClosing(composition, notice);
    await composition.advance(1);
  },
};
