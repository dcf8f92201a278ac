import { useStatuses } from '@/app-kit/labels/use-statuses';
import { useRead } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { getProjectInspector } from '@/data/queries/projects/inspectors';
import { getLastPaper } from '@/data/queries/reports/reports';
import type { Id, Inspector } from '@/domain/records';

import { useReportChoices, type Choosing } from './use-report-choices';

/** The builder's choices, for a paper made on another screen. Undefined until they are read. */
export function usePaperChoices(
  projectId: Id,
): { inspector: Inspector; choosing: Choosing } | undefined {
  const choosingFor = useReportChoices(projectId);
  const inspector = useRead(getProjectInspector, projectId);
  const last = useRead(getLastPaper, projectId);
  const today = useToday();
  const statuses = useStatuses().all;
  if (!inspector || last === undefined) return undefined;
  return { inspector, choosing: choosingFor({ inspector, today, statuses, format: last?.format }) };
}
