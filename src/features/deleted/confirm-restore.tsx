import { StatusChangeList } from '@/app-kit/labels/status-change-list';
import { restoreDeleted } from '@/data/restoring/restore-deleted';
import { restoreLostValue } from '@/data/restoring/restore-lost-value';
import type { Store } from '@/data/store';
import type { DeletedItem } from '@/domain/deleted/deleted-item';
import { RestoreNeedsAgreement, type RestoreEffects } from '@/domain/deleted/restoration';
import { ask } from '@/ui/ask';
import { toast } from '@/ui/toast';

const agreesTo = (
  { title }: DeletedItem,
  { remarks, statusChanges }: RestoreEffects,
): Promise<boolean | null> =>
  ask({
    title: `Restore ${title}?`,
    message: remarks.join(' '),
    body: statusChanges.length > 0 && <StatusChangeList changes={statusChanges} />,
    answers: [{ value: true, label: 'Restore', kind: 'main' }],
  });

/** It asks only where restoring does more than put the item back as it was. */
export async function confirmRestore(store: Store, item: DeletedItem): Promise<void> {
  const restore = item.kind === 'value' ? restoreLostValue : restoreDeleted;
  try {
    await restore(store, item.key);
  } catch (error) {
    if (!(error instanceof RestoreNeedsAgreement)) throw error;
    if (!(await agreesTo(item, error.effects))) return;
    await restore(store, item.key, { isAgreed: true });
  }
  toast(`The ${item.kind} is restored.`);
}
