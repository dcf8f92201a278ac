import { StatusChangeList } from '@/app-kit/labels/status-change-list';
import { withdrawPick } from '@/data/commands/sampling/picks';
import { previewWithdrawal } from '@/data/queries/sampling/picks';
import type { Store } from '@/data/store';
import type { WeldPick } from '@/domain/sampling/picks';
import { ask } from '@/ui/ask';

const REASONS = ['Cannot be reached', 'Not welded yet', 'Picked by mistake', 'Another reason'];

/** Asks why, and withdraws the pick unless the user backs out. */
export async function confirmWithdrawal(store: Store, pick: WeldPick): Promise<void> {
  const changes = await store.read((db) => previewWithdrawal(db, pick));
  const reason = await ask({
    title: `Why withdraw weld ${pick.weldName}?`,
    message: `The pick will no longer require ${pick.method} of it. It stays listed, with your reason.`,
    body: changes.length > 0 && <StatusChangeList changes={changes} />,
    answers: REASONS.map((value) => ({ value, label: value })),
  });
  if (reason) await withdrawPick(store, pick.id, reason);
}
