import type { Signature } from '@/domain/inspectors/signature';
import { countOf, joinParts } from '@/domain/records/wording';
import type { ReportSnapshot } from '@/domain/reports/report';
import { printedEntries } from '@/domain/reports/report-lines';
import { dayOf, formatDate } from '@/lib/dates';

import type { Composition, Section } from '../composition';
import { COLOR, INSET, reportTitle, RULE, SECTION_GAP } from '../house-style';
import { sizeToFit } from '../layout/paper';
import { rowsHeight, type Row } from '../layout/rows';
import { gap, paragraph, type Strip } from '../layout/strips';
import { continued, heading } from '../parts/headings';
import { pathOperators } from '../pdf/pdfkit';

const TITLE = 'Signatures';
const INK_HEIGHT = 46;
const PEN_WIDTH = 1.1;

interface Signer {
  role: string;
  name: string | null;
  detail?: string | null;
  /** Without one, the lines are left blank for signing on paper. */
  signature?: Signature | null;
}

/** Those who made entries besides the project's inspector, as the entries name them. */
function otherInspectors(snapshot: ReportSnapshot): Signer[] {
  const { welds, inspector } = snapshot;
  const others = welds
    .flatMap((w) => printedEntries(w, snapshot))
    .filter((e) => e.inspectorId !== null && e.inspectorId !== inspector.id);
  return [...new Map(others.map((entry) => [entry.inspectorId, entry])).values()].map((entry) => {
    return { role: 'Inspector', name: entry.inspectorName, detail: entry.inspectorCert };
  });
}

function signerRow({ snapshot, type, width }: Composition, signer: Signer): Row {
  const { signature } = signer;
  const [nameRoom, inkRoom, dateRoom] = [width * 0.38, width * 0.38, width * 0.24];
  const line = (label: string, room: number, drawAbove: Strip['draw']): Strip[] => [
    {
      height: INK_HEIGHT + 4,
      draw(canvas, x, top) {
        drawAbove(canvas, x, top);
        canvas.line(x, top + INK_HEIGHT + 2, x + room, top + INK_HEIGHT + 2, RULE.plain);
      },
    },
    ...paragraph(label, type.label, room),
  ];
  const ink = line('Signature', inkRoom - 3 * INSET, (canvas, x, top) => {
    if (!signature) return;
    const size = sizeToFit(signature, { width: inkRoom - 4 * INSET, height: INK_HEIGHT });
    const scale = size.width / signature.width;
    const pen = { color: COLOR.text, width: PEN_WIDTH / scale };
    canvas.strokes(pathOperators(signature.path), x, top + INK_HEIGHT - size.height, scale, pen);
  });
  const date = line('Date', dateRoom - INSET, (canvas, x, top) => {
    const day = formatDate(dayOf(snapshot.generatedAt));
    if (signature) canvas.text(day, x, top + INK_HEIGHT - 3, type.lead);
  });
  const who = [
    gap(2),
    ...paragraph(signer.role, type.label, nameRoom - 3 * INSET),
    ...paragraph(signer.name, type.subheading, nameRoom - 3 * INSET),
    ...paragraph(signer.detail, type.soft, nameRoom - 3 * INSET),
  ];
  const cells = [
    { x: INSET, strips: who },
    { x: nameRoom, strips: ink },
    { x: nameRoom + inkRoom, strips: date },
  ];
  return { cells, padding: 7, ruleBelow: RULE.hair };
}

function signatureRows(composition: Composition): Row[] {
  const { snapshot, signature } = composition;
  const { inspector, project } = snapshot;
  const detail = joinParts(inspector.certNumber, inspector.company);
  const own = signerRow(composition, {
    role: 'Inspector',
    name: inspector.name,
    detail,
    signature,
  });
  const others = [
    ...otherInspectors(snapshot),
    { role: 'Received for the client', name: project.client },
  ].map((signer) => signerRow(composition, signer));
  // So that this page, on its own, says what was signed.
  const signedFor = joinParts(
    `${reportTitle(snapshot.choices)} ${snapshot.number}`,
    project.name,
    countOf(snapshot.welds.length, 'weld'),
  );
  return [heading(composition, TITLE, signedFor), { ...own, ruleAbove: RULE.heavy }, ...others];
}

export const signatures: Section = {
  title: TITLE,
  work: () => 1,
  closingHeight: (composition) => SECTION_GAP + rowsHeight(signatureRows(composition)),
  async write(composition) {
    const { flow } = composition;
    flow.skip(SECTION_GAP);
    await flow.block(signatureRows(composition), [continued(composition, TITLE)], () =>
      composition.advance(1),
    );
  },
};
