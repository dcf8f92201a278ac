import type { Report } from '@/data/queries/reports/reports';
import { countOf, fileSize, joinParts } from '@/domain/records/wording';
import { formatInstant } from '@/lib/dates';

/** `Draft of 6 Jan 2027, 15:30`, `Issued 6 Jan 2027, 15:32` */
export const reportState = ({ issuedAt, generatedAt }: Report): string =>
  issuedAt ? `Issued ${formatInstant(issuedAt)}` : `Draft of ${formatInstant(generatedAt)}`;

/** `12 pages · 4.3 MB` */
export const reportSizeText = ({ pdfPath, pageCount, byteCount }: Report): string =>
  joinParts(countOf(pageCount, 'page'), pdfPath ? fileSize(byteCount) : 'file removed');

/** `Daily · 5 Jan 2027 · Signed` */
export const reportContent = ({ title, signaturePath }: Report): string =>
  joinParts(title, signaturePath ? 'Signed' : 'Not signed');
