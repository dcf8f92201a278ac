import type { ReportKind } from '@/domain/reports/report-kinds';

import type { Section } from './composition';
import { dailyFirstPage } from './daily/first-page';
import { photosAfterRecords, photosAfterSignature } from './daily/general-photos';
import { letterPage } from './letter/letter-page';
import { awaitedList, openItemList, reportList } from './letter/lists';
import { samplingLeft } from './letter/sampling-left';
import { noticeEnding } from './notice/ending';
import { noticeFindings } from './notice/findings';
import { noticeStatement } from './notice/statement';
import { attachmentList } from './package/attachment-list';
import { attachmentPages } from './package/attachment-pages';
import { weldLog } from './package/weld-log';
import { requestSheet } from './request/request-sheet';
import { amendments } from './sections/amendments';
import { cover } from './sections/cover';
import { drawingRegister } from './sections/drawing-register';
import { inspectionHistory } from './sections/inspection-history';
import { noticeRegister } from './sections/notice-register';
import { references } from './sections/references';
import { samplingPicks } from './sections/sampling-picks';
import { signatures } from './sections/signatures';
import { weldIndex } from './sections/weld-index';
import { weldMaps } from './sections/weld-maps';
import { weldRecords } from './sections/weld-records';
import { welderTally } from './sections/welder-tally';
import { welders } from './sections/welders';

/** The first is always printed, and is left out of the contents. */
type Sections = readonly [Section, ...Section[]];

const FULL: Sections = [
  cover,
  noticeRegister,
  drawingRegister,
  weldMaps,
  weldIndex,
  weldRecords,
  inspectionHistory,
  amendments,
  references,
  signatures,
];

export const SECTIONS: Record<ReportKind, Sections> = {
  request: [requestSheet, weldMaps],
  letter: [letterPage, openItemList, awaitedList, samplingLeft, noticeRegister, reportList],
  notice: [noticeStatement, noticeFindings, amendments, noticeEnding],
  full: FULL,
  daily: [
    dailyFirstPage,
    photosAfterSignature,
    weldMaps,
    weldRecords,
    photosAfterRecords,
    amendments,
  ],
  open: FULL,
  package: [
    cover,
    weldLog,
    weldMaps,
    welderTally,
    samplingPicks,
    welders,
    drawingRegister,
    noticeRegister,
    amendments,
    attachmentList,
    signatures,
    attachmentPages,
  ],
};
