import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';

import { confirmStatusChanges } from '@/app-kit/labels/confirm-status-changes';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import { useStore } from '@/app-kit/queries/store-context';
import { moveStatusLabel } from '@/data/commands/labels/status-labels';
import { listStatusLabels } from '@/data/queries/labels/labels';
import { previewStatusLabels } from '@/data/queries/statuses/status-previews';
import { movedStatuses, type Step } from '@/domain/labels/labels';
import type { Id } from '@/domain/records';
import { PENDING } from '@/domain/statuses/fixed-statuses';
import { StatusDot } from '@/ui/status-dot';

import { LabelList } from './label-list';

export function StatusesScreen(): ReactElement {
  const store = useStore();
  const lastMove = useRef<Promise<unknown>>(undefined);

  async function move(id: Id, step: Step, earlier?: Promise<unknown>): Promise<void> {
    // Moves are queued, or a quick second tap would be previewed against the old order.
    await Promise.allSettled([earlier]);
    const previews = await store.read(async (db) =>
      previewStatusLabels(db, id, movedStatuses(await listStatusLabels(db), id, step)),
    );
    if (await confirmStatusChanges(previews, { namesProjects: true }))
      await moveStatusLabel(store, id, step);
  }

  return (
    <LabelList
      title="Status labels"
      explanation="Tap a status to change it. Legends and filters follow this order, and a weld with two open items takes the one that is higher here."
      items={useStatuses().all.map((status) => ({
        ...status,
        leading: <StatusDot status={status} size={32} />,
        isFixed: status.id === PENDING,
        detail:
          status.id === PENDING
            ? 'Every weld starts here'
            : status.isOpenItem
              ? 'Open item'
              : undefined,
      }))}
      addLabel="Add status"
      onOpen={(id = 'new') => router.navigate(`/settings/statuses/${id}`)}
      onMove={(id, step) => (lastMove.current = move(id, step, lastMove.current))}
    />
  );
}
