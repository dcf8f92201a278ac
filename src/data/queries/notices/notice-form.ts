import { or, sql } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { findingsOn, type WeldFindings } from '@/domain/reports/notice-findings';

import { listNamedWelds } from './notice-welds';
import { listNotices } from './notices';
import { statusLabels, welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';
import { getProject } from '../projects/projects';
import { getStatusRules } from '../statuses/status-rules';
import { listFullWelds } from '../welds/full-welds';

const MOST_OTHERS = 24;

export interface NoticeOffers {
  /** The welds that were asked for. */
  given: WeldFindings[];
  /** Others with an open item that no unclosed notice cites. */
  others: WeldFindings[];
  /** The last notice's, or else the contractor. */
  usualAddressee: string;
  addressees: string[];
  peopleTold: string[];
  /** By weld ID, the other unclosed notice that has it. */
  noticeNames: Record<Id, string>;
}

/** What a notice's form offers, so that little has to be typed. */
export async function getNoticeOffers(
  db: Db,
  projectId: Id,
  weldIds: readonly Id[],
  editedId?: Id,
): Promise<NoticeOffers | null> {
  const project = await getProject(db, projectId);
  if (!project) return null;
  const [{ openStatusIds }, earlier, named] = await Promise.all([
    getStatusRules(db, projectId),
    listNotices(db, projectId),
    listNamedWelds(db, projectId, sql`${or(isOneOf(welds.id, weldIds), statusLabels.isOpenItem)}`),
  ]);
  const asked = new Set(weldIds);
  const noticeNames: Record<Id, string> = {};
  for (const notice of earlier.filter(({ id, closing }) => !closing && id !== editedId))
    for (const { id } of notice.welds) noticeNames[id] = notice.issued?.number ?? 'a draft';
  const names = new Map(named.map(({ id, name }) => [id, name]));
  const otherIds = [...names.keys()].filter((id) => !asked.has(id) && !noticeNames[id]);
  const read = async (ids: readonly Id[]): Promise<WeldFindings[]> =>
    (await listFullWelds(db, ids)).map((weld) =>
      findingsOn(weld, names.get(weld.id) ?? weld.code, openStatusIds),
    );
  const usual = [
    ...earlier.map(({ addressee }) => addressee).reverse(),
    project.examination.contractor,
  ].flatMap((name) => name ?? []);
  return {
    given: await read(weldIds),
    others: await read(otherIds.slice(0, MOST_OTHERS)),
    noticeNames,
    peopleTold: [...new Set(earlier.flatMap(({ toldWhom }) => toldWhom ?? []).reverse())],
    usualAddressee: usual[0] ?? '',
    addressees: [...new Set(project.client ? [...usual, project.client] : usual)],
  };
}
