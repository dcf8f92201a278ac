import { hasResponse, NOTICE_LABELS } from '@/domain/notices/notice';

import { noticeOf } from './notice-of';
import { BLOCK_GAP } from './statement';
import type { Composition, Section } from '../composition';
import { INSET, RULE } from '../house-style';
import { rowsHeight, type Row } from '../layout/rows';
import { gap, paragraph } from '../layout/strips';
import { ownSigner, signatureBlock } from '../parts/signature-block';

const TITLE = 'Signature';
const SIGNATURE_GAP = 6;
/** The room for a pen: in a cell of one line, and at most for the response. */
const [LINE, TALLEST] = [13, 96];

function signatureRows(composition: Composition): Row[] {
  const { issue } = composition.snapshot;
  const role = issue === 1 ? 'Raised by' : `Issue ${issue} by`;
  return signatureBlock(composition, [{ ...ownSigner(composition), role }]).map((row) => ({
    ...row,
    target: TITLE,
  }));
}

/** Empty cells to write in. */
function blankRow({ type, width }: Composition, labels: readonly string[], room: number): Row {
  const step = width / labels.length;
  const starts = labels.map((_, index) => index * step);
  return {
    cells: labels.map((label, index) => ({
      x: index * step + INSET,
      strips: [...paragraph(label, type.label, step - 2 * INSET), gap(room)],
    })),
    padding: 3,
    ruleAbove: RULE.plain,
    ruleBelow: RULE.plain,
    uprights: { at: [...starts, width], pen: RULE.plain },
  };
}

/** A form for the addressee's pen, in what is left of the page. It is not worth a page of its own. */
function writeResponseForm(composition: Composition): void {
  const { flow } = composition;
  const rowsWith = (room: number): Row[] => [
    blankRow(composition, ['Response and corrective action'], room),
    blankRow(composition, [NOTICE_LABELS.respondedBy, 'Signature', 'Date'], LINE),
  ];
  const room = flow.room - BLOCK_GAP - rowsHeight(rowsWith(0));
  if (room < 2 * LINE) return;
  flow.skip(BLOCK_GAP);
  for (const row of rowsWith(Math.min(room, TALLEST))) flow.draw(row);
}

export const noticeEnding: Section = {
  title: TITLE,
  work: () => 1,
  closingHeight: (composition) => SIGNATURE_GAP + rowsHeight(signatureRows(composition)),
  async write(composition) {
    const notice = noticeOf(composition.snapshot);
    composition.flow.skip(SIGNATURE_GAP);
    composition.flow.add(...signatureRows(composition));
    if (!notice.closing && !hasResponse(notice)) writeResponseForm(composition);
    await composition.advance(1);
  },
};
