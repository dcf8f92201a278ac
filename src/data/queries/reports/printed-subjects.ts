import { DAY_SUBJECT } from './daily-part';
import { printedLetter } from './letter';
import { printedNotice } from './notice-parts';
import { printedAttachment, printedCitation } from './package-attachments';
import { printedPick } from './printed-pick';
import { printedRequest } from './printed-request';
import { printedWelder } from './printed-welders';
import type { PrintedSubject } from './snapshot-part';

/** The records besides welds that papers print. The keys are stored, so they never change. */
export const PRINTED_SUBJECTS: Record<string, PrintedSubject> = {
  request: printedRequest,
  pick: printedPick,
  welder: printedWelder,
  attachment: printedAttachment,
  citation: printedCitation,
  letter: printedLetter,
  notice: printedNotice,
  day: DAY_SUBJECT,
};
