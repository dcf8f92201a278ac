import { countOf, joinParts } from '@/domain/records/wording';
import type { ReportSnapshot } from '@/domain/reports/report';
import { printedEntries } from '@/domain/reports/report-lines';

import type { Composition, Section } from '../composition';
import { reportTitle, SECTION_GAP } from '../house-style';
import { rowsHeight, type Row } from '../layout/rows';
import { continued, heading } from '../parts/headings';
import { ownSigner, signatureBlock, type Signer } from '../parts/signature-block';

const TITLE = 'Signatures';

/** Those who made entries besides the project's inspector, as the entries name them. */
export function otherInspectors(snapshot: ReportSnapshot): Signer[] {
  const { welds, inspector } = snapshot;
  const others = welds
    .flatMap((w) => printedEntries(w, snapshot))
    .filter((e) => e.inspectorId !== null && e.inspectorId !== inspector.id);
  return [...new Map(others.map((entry) => [entry.inspectorId, entry])).values()].map((entry) => {
    return { role: 'Inspector', name: entry.inspectorName, detail: entry.inspectorCert };
  });
}

function signatureRows(composition: Composition): Row[] {
  const { snapshot } = composition;
  const { project } = snapshot;
  const signers = [
    ownSigner(composition),
    ...otherInspectors(snapshot),
    { role: 'Received for the client', name: project.client },
  ];
  // So that this page, on its own, says what was signed.
  const signedFor = joinParts(
    `${reportTitle(snapshot.choices)} ${snapshot.number}`,
    project.name,
    countOf(snapshot.welds.length, 'weld'),
  );
  return [heading(composition, TITLE, signedFor), ...signatureBlock(composition, signers, 'full')];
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
