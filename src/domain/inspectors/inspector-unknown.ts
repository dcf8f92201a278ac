import { Refusal } from '@/lib/failures';

import type { Id } from '../records';

/** Something would be recorded or signed in a name that the user has not chosen. */
export class InspectorUnknown extends Refusal {
  constructor(readonly projectId: Id) {
    super('Say who is inspecting here first.');
  }
}
