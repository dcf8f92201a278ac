import { Refusal } from '@/lib/failures';

import type { StatusChange } from '../statuses/status-changes';

/** What restoring does, besides putting something back as it was. */
export interface RestoreEffects {
  statusChanges: StatusChange[];
  remarks: string[];
}

export interface RestoreOptions {
  /** The user has seen the effects. Without it, a restore that has any saves nothing. */
  isAgreed?: boolean;
}

export class RestoreNeedsAgreement extends Refusal {
  constructor(readonly effects: RestoreEffects) {
    super('Restoring this changes other things too. Restore it from Recently deleted.');
  }
}

/** Thrown at the end of the transaction, so that the user is shown exactly what it would do. */
export function requireAgreement(effects: RestoreEffects, { isAgreed }: RestoreOptions): void {
  if (!isAgreed && effects.statusChanges.length + effects.remarks.length > 0)
    throw new RestoreNeedsAgreement(effects);
}
