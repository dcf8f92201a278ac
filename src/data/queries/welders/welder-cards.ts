import type { Attachment } from '@/domain/attachments/attachment';
import type { Id } from '@/domain/records';

import type { Db } from '../../store';
import { listAttachmentsOf } from '../attachments/attachments';

/** A stamp that is only in use on welds has no profile, and so no card. */
export const listWelderCards = async (db: Db, profileId: Id | null): Promise<Attachment[]> =>
  profileId ? listAttachmentsOf(db, { welderId: profileId }) : [];
