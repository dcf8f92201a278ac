import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { moveStatusLabel } from '@/data/commands/status-labels';
import { PENDING } from '@/domain/statuses/fixed-statuses';
import { StatusDot } from '@/ui/status-dot';

import { useStatuses } from '../statuses/use-statuses';
import { useStore } from '../store/store-context';
import { LabelList } from './label-list';

export function StatusesScreen(): ReactElement {
  const store = useStore();
  return (
    <LabelList
      title="Status labels"
      explanation="Tap a status to change it. Legends and filters follow this order. A status is your own label: the app gives it no meaning."
      items={useStatuses().all.map((status) => ({
        ...status,
        leading: <StatusDot status={status} size={32} />,
        isFixed: status.id === PENDING,
        detail: status.id === PENDING ? 'Every weld starts here' : undefined,
      }))}
      addLabel="Add status"
      onOpen={(id = 'new') => router.navigate(`/settings/statuses/${id}`)}
      onMove={(id, step) => moveStatusLabel(store, id, step)}
    />
  );
}
