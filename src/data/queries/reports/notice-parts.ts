import { noticeName } from '@/domain/notices/notice';
import { noticesInScope } from '@/domain/reports/notice-scope';
import { LATER_NOTICE_KEYS, noticeValues } from '@/domain/reports/notice-values';
import { recordIdOf } from '@/domain/reports/report-kinds';
import { Refusal } from '@/lib/failures';

import type { PartReader, PrintedSubject } from './snapshot-part';
import { notices, noticeWelds } from '../../schema';
import { existing } from '../../sql/existing';
import { getNotice, listNotices } from '../notices/notices';

const subject = 'notice';

/** For the notice's own paper. */
export const readNotice: PartReader = async (db, { choices }) => {
  const notice = existing(await getNotice(db, recordIdOf(choices.preset) ?? ''), 'notice');
  if (notice.welds.length === 0)
    throw new Refusal('The welds of this draft were deleted. Edit it to choose others.');
  return { notice, subjects: [{ subject, id: notice.id }] };
};

/** For a paper that lists them. */
export const readNotices: PartReader = async (db, snapshot) => {
  const listed = noticesInScope(await listNotices(db, snapshot.project.id), snapshot);
  return { notices: listed, subjects: listed.map(({ id }) => ({ subject, id })) };
};

export const printedNotice: PrintedSubject = {
  idColumns: [notices.id, noticeWelds.noticeId],
  laterKeys: LATER_NOTICE_KEYS,
  describe: async (db, ids) =>
    (await Promise.all(ids.map((id) => getNotice(db, id)))).flatMap((notice) =>
      notice ? { id: notice.id, name: noticeName(notice), values: noticeValues(notice) } : [],
    ),
};
