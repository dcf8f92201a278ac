import { dayOf, formatDate, formatInstant, type CalendarDate, type Instant } from '@/lib/dates';

import type { Id, StoredPath } from '../records';
import { firstFew, joinParts } from '../records/wording';

/** A weld of a notice, in its words at one time. */
export interface WeldStanding {
  /** With its drawing, where IDs restart on each. */
  name: string;
  /** Null once the weld has been deleted. */
  statusName: string | null;
  hasOpenItem: boolean;
}

export interface NoticeWeld extends WeldStanding {
  id: Id;
  statusId: Id | null;
  /** Its place among the welds that the notice cites. Null for the replacement of a cut-out one. */
  sortOrder: number | null;
  /** The entry or hand-set status from which the notice prints the weld's history. */
  findingId: Id | null;
}

/** What the inspector signed. It is copied whole, so that no later change rewrites it. */
export interface Closing {
  closedOn: CalendarDate;
  remarks: string | null;
  inspectorId: Id;
  inspectorName: string;
  /** The certificate and the company. */
  inspectorDetail: string;
  welds: WeldStanding[];
}

export interface Notice {
  id: Id;
  projectId: Id;
  /** From its paper's first issue. Null for a draft, which has no number and is not open. */
  issued: { number: string; issuedAt: Instant; inspectorName: string | null } | null;
  addressee: string | null;
  responsibleParty: string | null;
  description: string;
  requirement: string | null;
  toldWhom: string | null;
  toldHow: string | null;
  toldAt: Instant | null;
  responseDue: CalendarDate | null;
  response: string | null;
  respondedBy: string | null;
  respondedOn: CalendarDate | null;
  correctiveAction: string | null;
  disposition: string | null;
  closing: Closing | null;
  closingSignaturePath: StoredPath | null;
  /** Those that it cites, then whatever replaces them. */
  welds: NoticeWeld[];
}

/** In forms, on paper and in amendments. */
export const NOTICE_LABELS = {
  addressee: 'To',
  responsibleParty: 'Responsible party',
  description: 'Nonconformance',
  requirement: 'Requirement',
  toldWhom: 'Who was told',
  responseDue: 'Response due',
  response: 'Response',
  respondedBy: 'Response from',
  respondedOn: 'Response date',
  correctiveAction: 'Corrective action',
  disposition: 'Disposition',
} as const;

const MOST_NAMED = 12;

export const noticeName = ({ issued }: Notice): string =>
  issued ? `Notice ${issued.number}` : 'Draft notice';

export const isOpen = ({ issued, closing }: Notice): boolean => issued !== null && !closing;

export const hasResponse = (notice: Notice): boolean =>
  Boolean(notice.response ?? notice.correctiveAction ?? notice.disposition ?? notice.respondedBy);

/** Deleting a weld mends nothing, so it brings no offer to close. */
export const isReadyToClose = (notice: Notice): boolean =>
  isOpen(notice) &&
  notice.welds.some(({ statusName }) => statusName) &&
  notice.welds.every(({ hasOpenItem }) => !hasOpenItem);

/** `W-001, W-002 (deleted) and 3 more` */
export const weldNames = (welds: readonly WeldStanding[], most = MOST_NAMED): string =>
  firstFew(
    welds.map(({ name, statusName }) => (statusName ? name : `${name} (deleted)`)),
    most,
  );

/** `W-001 (Rejected), W-002 (Hold)`; empty where none has an open item. */
export const openWeldNames = (welds: readonly WeldStanding[], most = MOST_NAMED): string =>
  firstFew(
    welds.flatMap((weld) => (weld.hasOpenItem ? `${weld.name} (${weld.statusName})` : [])),
    most,
  );

/** `J. Ruiz · In person · 5 Jan 2027, 14:10` */
export const toldText = ({ toldWhom, toldHow, toldAt }: Notice): string =>
  joinParts(toldWhom, toldHow, toldAt && formatInstant(toldAt));

/** A bare "Closed" would read as "mended", so it names any weld that was not, or no longer is. */
export function stateText(notice: Notice, today: CalendarDate): string {
  const { issued, closing, responseDue } = notice;
  if (!issued) return 'Not issued';
  if (closing) {
    const left = openWeldNames(closing.welds, 3);
    const wasLeft = ({ name }: WeldStanding): boolean =>
      closing.welds.some((weld) => weld.hasOpenItem && weld.name === name);
    const since = openWeldNames(
      notice.welds.filter((weld) => weld.hasOpenItem && !wasLeft(weld)),
      3,
    );
    return `Closed ${formatDate(closing.closedOn)}${left && `, with ${left} still open`}${since && `; open since then: ${since}`}`;
  }
  if (hasResponse(notice)) return 'Open, response recorded';
  if (!responseDue) return 'Open';
  return `Open, response ${responseDue < today ? 'overdue since' : 'due'} ${formatDate(responseDue)}`;
}

/** What a reader of a closed notice must not miss. Empty where no weld had or has an open item. */
export function closingWarning({ closing, welds }: Notice): string {
  if (!closing) return '';
  const [then, now] = [openWeldNames(closing.welds), openWeldNames(welds)];
  if (!then && !now) return '';
  return [
    then && `Closed with an open item on ${then}.`,
    now && now !== then && `Since the closing, there is an open item on ${now}.`,
    'Closing a notice changes no weld’s status.',
  ]
    .filter(Boolean)
    .join(' ');
}

const NO_RESPONSE = {
  response: null,
  respondedBy: null,
  respondedOn: null,
  correctiveAction: null,
  disposition: null,
};

/** Those that were open on any of the days, as they stood at the end of the last. */
export function noticesOnDays(
  notices: readonly Notice[],
  from: CalendarDate,
  to: CalendarDate,
): Notice[] {
  return notices.flatMap((notice) => {
    const { issued, closing, respondedOn } = notice;
    if (!issued || dayOf(issued.issuedAt) > to || (closing && closing.closedOn < from)) return [];
    return {
      ...notice,
      ...(respondedOn && respondedOn > to && NO_RESPONSE),
      closing: closing && closing.closedOn <= to ? closing : null,
    };
  });
}
