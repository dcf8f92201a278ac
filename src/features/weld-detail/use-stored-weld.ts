import { useRead } from '@/app-kit/queries/use-read';
import { getWeldDetail, type WeldDetail } from '@/data/queries/weld-detail';
import type { Id } from '@/domain/records';

import { useLatestResults, useQuickResults } from './use-quick-results';
import type { WeldCardProps } from './weld-card';

/** What the card needs, where no map holds the weld already. Undefined until read; null if it is gone. */
export function useStoredWeld(
  weldId: Id,
): (WeldCardProps & { detail: WeldDetail }) | null | undefined {
  const detail = useRead(getWeldDetail, weldId);
  const results = useQuickResults();
  const unread = useLatestResults(results)[weldId]?.summary;
  if (!detail) return detail;
  const { weld, stageInHand: stage } = detail;
  return { projectId: weld.projectId, weld: { ...weld, ...unread }, detail, stage, results };
}
