import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import { useStore } from '@/app-kit/queries/store-context';
import { useReadKeepingLast } from '@/app-kit/queries/use-read';
import { drawAtRandom, pickWelds } from '@/data/commands/sampling/picks';
import type { PickPool, PickSource } from '@/data/queries/sampling/pick-pool';
import { previewWeldEdit } from '@/data/queries/statuses/status-previews';
import type { Id } from '@/domain/records';
import { countOf, firstFew } from '@/domain/records/wording';
import { pickEffectText } from '@/domain/sampling/sampling-words';
import { PENDING } from '@/domain/statuses/fixed-statuses';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/header';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

import { showDrawn } from './show-drawn';

interface Props {
  projectId: Id;
  source: PickSource;
  pool: PickPool;
  /** Those that the user has ticked. With none, the button draws at random. */
  weldIds: Id[];
}

/** The statuses that a pick changes show above its button, so that it needs no question. */
export function PickActions({ projectId, source, pool, weldIds }: Props): ReactElement {
  const store = useStore();
  const { nameOf } = useStatuses();
  const { method, toPick, rejected } = pool;
  const previews = useReadKeepingLast(previewWeldEdit, weldIds, { requiredStages: [method] });
  const changes = (previews?.[0]?.changes ?? []).map(
    ({ from, to, welds }) =>
      `${firstFew(welds, 2)} will go from ${nameOf(from)} to ${nameOf(to)}, awaiting ${method}.`,
  );
  const row = weldIds.length === 0 && toPick > 0 && 'lot' in source ? source : null;
  const noun = rejected ? 'tracer' : 'weld';

  const pick = useAction(async () => {
    if (row) await showDrawn(await drawAtRandom(store, projectId, row));
    else
      toast(
        `${countOf((await pickWelds(store, projectId, source, weldIds)).length, noun)} picked for ${method}`,
      );
    goBack();
  });

  return (
    <ActionBar>
      <Text variant="small" tone="textMuted" aria-live="polite">
        {changes.join(' ') || pickEffectText(nameOf(PENDING))}
      </Text>
      <Button
        kind="main"
        label={
          row
            ? `Draw ${toPick} at random`
            : weldIds.length > 0
              ? `Pick ${countOf(weldIds.length, noun)}`
              : 'Tick the welds to pick'
        }
        disabled={!row && weldIds.length === 0}
        onPress={pick}
      />
    </ActionBar>
  );
}
