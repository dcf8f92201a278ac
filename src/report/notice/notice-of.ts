import type { Notice } from '@/domain/notices/notice';
import type { ReportSnapshot } from '@/domain/reports/report';

export function noticeOf({ notice }: ReportSnapshot): Notice {
  if (!notice) throw new Error('This paper has no notice.');
  return notice;
}
