import { countOf, joinParts } from '@/domain/records/wording';

import type { Composition, Section } from '../composition';
import { reportTitle, SECTION_GAP } from '../house-style';
import { rowsHeight, type Row } from '../layout/rows';
import { continued, heading } from '../parts/headings';
import { signatureBlock } from '../parts/signature-block';
import { inspectorSigners } from '../parts/signers';

const TITLE = 'Signatures';

function signatureRows(composition: Composition): Row[] {
  const { snapshot } = composition;
  const { project } = snapshot;
  const signers = [
    ...inspectorSigners(composition),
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
