import { createResultScreen } from '@/app-kit/navigation/screen-result';
import type { Id } from '@/domain/records';

export const newNoticeScreen = createResultScreen<readonly Id[], Id>();

/** Opens the form of a new notice on those welds. Returns its ID, or null if none was saved. */
export const startNotice = (projectId: Id, weldIds: readonly Id[]): Promise<Id | null> =>
  newNoticeScreen.open(`/projects/${projectId}/new-notice`, weldIds);
