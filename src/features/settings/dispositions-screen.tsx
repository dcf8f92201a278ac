import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useLabels } from '@/app-kit/labels/labels';
import { useStore } from '@/app-kit/queries/store-context';
import { moveDisposition } from '@/data/commands/labels/dispositions';
import { PENDING } from '@/domain/statuses/fixed-statuses';
import { StatusDot } from '@/ui/status-dot';

import { LabelList } from './label-list';

export function DispositionsScreen(): ReactElement {
  const store = useStore();
  const { statuses, dispositions } = useLabels();
  return (
    <LabelList
      title="Dispositions"
      explanation="Tap a disposition to change it. The entry form offers them in this order, and the one you choose there sets the weld’s status."
      items={dispositions.map(({ statusId, ...disposition }) => ({
        ...disposition,
        leading: <StatusDot status={statuses.of(statusId ?? PENDING)} size={32} />,
        detail: statusId ? `Sets ${statuses.of(statusId).name}` : 'No link',
      }))}
      addLabel="Add disposition"
      onOpen={(id = 'new') => router.navigate(`/settings/dispositions/${id}`)}
      onMove={(id, step) => moveDisposition(store, id, step)}
    />
  );
}
