import { joinParts } from '@/domain/records/wording';
import type { ReportSnapshot } from '@/domain/reports/report';
import { paperName } from '@/domain/reports/report-series';
import { DISCLAIMER } from '@/domain/statuses/fixed-statuses';
import type { Box, Size } from '@/lib/plane';

import { APP_NAME, COLOR, MARGIN, reportTitle, RULE, type Styles } from '../house-style';
import type { PageFrame } from '../layout/flow';
import { shorten, widthOf } from '../layout/lines';
import { drawRow, plainRow } from '../layout/rows';
import { heightOf, paragraph, type Strip } from '../layout/strips';
import type { Canvas } from '../pdf/canvas';
import type { PdfFile } from '../pdf/pdf-file';
import type { Numbered } from '../pdf/pdfkit';

export const CREDIT = `Made with the ${APP_NAME} app`;
export const SAMPLE_MARK = 'SAMPLE · NOT A REAL INSPECTION';

const HEADER_BASELINE = 38;
const HEADER_RULE = 45;
const BODY_TOP = 58;
const FOOT = 26;
const PAGE_NUMBER_WIDTH = 90;

/** It ends at the point where it is placed. */
export const pageNumberStamp = (file: PdfFile, type: Styles, pageNumber: number): Numbered =>
  file.stamp(`page ${pageNumber}`, (canvas) => {
    const style = { ...type.strong, size: 7.5 };
    canvas.text(`Page ${pageNumber} of ${file.pageCount}`, 0, 0, style, 'right');
  });

/** The header and the footer: one stamp for each page size, and one for each page's number. */
export function pageFrame(snapshot: ReportSnapshot, file: PdfFile, type: Styles): PageFrame {
  const { project, branding } = snapshot;

  function footer(width: number): Strip[] {
    const ownLine = (branding ? branding.footerText : CREDIT)?.replace(/\s+/g, ' ');
    // The page number stands beside the last line.
    const last = paragraph(ownLine || DISCLAIMER, type.footer, width - PAGE_NUMBER_WIDTH);
    return ownLine ? [...paragraph(DISCLAIMER, type.footer, width), ...last] : last;
  }

  const footerRule = ({ width, height }: Size): number =>
    height - FOOT - heightOf(footer(width - 2 * MARGIN)) - 4;

  function drawFooter(canvas: Canvas, size: Size): void {
    const [top, width] = [footerRule(size), size.width - 2 * MARGIN];
    canvas.line(MARGIN, top, MARGIN + width, top, RULE.hair);
    drawRow(canvas, plainRow(footer(width)), MARGIN, top + 4, width);
  }

  function drawHeader(canvas: Canvas, { width }: Size): void {
    const half = width / 2 - MARGIN - (project.isSample ? 84 : 12);
    const owner = shorten(
      branding?.companyName ?? reportTitle(snapshot.choices),
      type.strong,
      half,
    );
    const report = paperName(snapshot);
    const job = shorten(joinParts(report, project.jobNumber, project.name), type.soft, half);
    canvas.text(owner, MARGIN, HEADER_BASELINE, type.strong);
    canvas.text(job, width - MARGIN, HEADER_BASELINE, type.soft, 'right');
    canvas.line(MARGIN, HEADER_RULE, width - MARGIN, HEADER_RULE, RULE.plain);
  }

  function drawSampleMark(canvas: Canvas, size: Size): void {
    const [width, middle] = [widthOf(SAMPLE_MARK, type.label) + 14, size.width / 2];
    const tag = { x: middle - width / 2, y: HEADER_BASELINE - 9.5, width, height: 13 };
    canvas.rectangle(tag, { fill: COLOR.text });
    const style = { ...type.label, color: COLOR.paper };
    canvas.text(SAMPLE_MARK, middle, HEADER_BASELINE - 0.5, style, 'centre');
  }

  return {
    body(size): Box {
      const height = footerRule(size) - 10 - BODY_TOP;
      return { x: MARGIN, y: BODY_TOP, width: size.width - 2 * MARGIN, height };
    },
    draw(page, size, pageNumber) {
      const isCover = pageNumber === 1;
      const frame = file.stamp(`frame ${size.width} ${size.height} ${isCover}`, (canvas) => {
        if (!isCover) drawHeader(canvas, size);
        if (project.isSample) drawSampleMark(canvas, size);
        drawFooter(canvas, size);
      });
      const number = pageNumberStamp(file, type, pageNumber);
      page.stamp(frame, 0, 0);
      page.stamp(number, size.width - MARGIN, size.height - FOOT - 2.3);
    },
  };
}
