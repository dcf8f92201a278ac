import type { PackedAttachment } from '@/domain/package/package';
import { joinParts } from '@/domain/records/wording';
import { paperName } from '@/domain/reports/report-series';

import { listedTarget } from './targets';
import type { Composition } from '../composition';
import { COLOR } from '../house-style';
import type { PageFrame } from '../layout/flow';
import { shorten, widthOf } from '../layout/lines';
import { pageNumberStamp, SAMPLE_MARK } from '../parts/page-frame';

/** About what a printer cannot reach, so that another firm's page shrinks as little as it can. */
const EDGE = 20;
const BASELINE = 28;
const BODY_TOP = 35;
const PAGE_NUMBER_WIDTH = 76;
const GAP = 7;

/** One line over an attachment's page. The inspector's own header and footer would claim the page. */
export function attachmentFrame(
  { snapshot, file, type }: Composition,
  attachment: PackedAttachment,
  index: number,
): PageFrame {
  const { reference, name, pages } = attachment;
  const part = pages.length > 1 ? `${index + 1} of ${pages.length}` : '';
  const owner = joinParts(snapshot.project.isSample && SAMPLE_MARK, paperName(snapshot));
  return {
    body: ({ width, height }) => ({
      x: EDGE,
      y: BODY_TOP,
      width: width - 2 * EDGE,
      height: height - BODY_TOP - EDGE,
    }),
    draw(canvas, { width }, pageNumber) {
      const start = EDGE + widthOf(reference, type.strong) + GAP;
      const end = width - EDGE - PAGE_NUMBER_WIDTH;
      const title = shorten(
        name,
        type.strong,
        end - start - widthOf(owner + part, type.small) - 3 * GAP,
      );
      canvas.text(reference, EDGE, BASELINE, { ...type.strong, color: COLOR.accent });
      canvas.text(title, start, BASELINE, type.strong);
      canvas.text(part, start + widthOf(title, type.strong) + GAP, BASELINE, type.small);
      canvas.text(owner, end, BASELINE, type.small, 'right');
      canvas.stamp(pageNumberStamp(file, type, pageNumber), width - EDGE, BASELINE);
      canvas.link({ x: 0, y: 0, width, height: BODY_TOP }, listedTarget(attachment));
    },
  };
}
