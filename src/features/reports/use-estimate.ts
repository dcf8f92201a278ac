import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { getReportExtent } from '@/data/queries/reports/report-extent';
import type { Id, StoredPath } from '@/domain/records';
import { FULL_REPORT, type ReportChoices } from '@/domain/reports/report';
import { estimateBytes } from '@/domain/reports/report-size';
import type { CalendarDate } from '@/lib/dates';

export interface Estimate {
  /** False while the estimate is being recomputed for changed choices. */
  isCurrent: boolean;
  weldCount: number;
  bytes: Record<ReportChoices['photoSize'], number>;
}

/** Undefined at first. Generate never waits for it. */
export function useEstimate(
  projectId: Id,
  choices: ReportChoices,
  today: CalendarDate,
): Estimate | undefined {
  const { files } = useStore();
  // Stored files never change.
  const [sizes] = useState(() => new Map<StoredPath, number | null>());
  async function sizeOf(path: StoredPath): Promise<number | null> {
    if (!sizes.has(path)) sizes.set(path, await files.size(path));
    return sizes.get(path) ?? null;
  }
  // Ignores the choices that affect no count, so that typing a report number runs no query.
  const { number, signature, photoSize } = FULL_REPORT;
  const counted = { ...choices, number, signature, photoSize };
  const extent = useRead(getReportExtent, projectId, counted, today);
  const { data, isPlaceholderData } = useQuery({
    queryKey: ['report size', extent],
    queryFn: extent
      ? async () => ({ weldCount: extent.counts.welds, bytes: await estimateBytes(extent, sizeOf) })
      : skipToken,
    placeholderData: keepPreviousData,
  });
  return data && { ...data, isCurrent: !isPlaceholderData };
}
