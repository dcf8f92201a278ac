import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import { useStore } from '@/app-kit/queries/store-context';
import { drawAtRandom } from '@/data/commands/sampling/picks';
import type { Id } from '@/domain/records';
import { pickEffectText, shortfallText } from '@/domain/sampling/sampling-words';
import type { Shortfall } from '@/domain/sampling/shortfalls';
import type { LotTally } from '@/domain/sampling/welder-tally';
import { PENDING } from '@/domain/statuses/fixed-statuses';
import { ActionBar } from '@/ui/action-bar';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';

import { showDrawn } from './show-drawn';

interface Props {
  projectId: Id;
  lots: readonly LotTally[];
  shortfalls: readonly Shortfall[];
}

/** The main button is the next step: to draw, and then to ask the NDE crew. */
export function TallyActions({ projectId, lots, shortfalls }: Props): ReactElement {
  const store = useStore();
  const statuses = useStatuses();
  const isShort = shortfalls.length > 0;
  const awaited = lots.find(
    ({ counts }) =>
      counts.requested + counts.examined + counts.tracers > counts.examinedWithTracers,
  );

  const drawAll = useAction(async () => {
    const lines = shortfalls.map((each) => `${each.method}: ${shortfallText(each)}.`);
    const isAgreed = await ask({
      title: 'Draw all that is still to pick?',
      message: [...lines, pickEffectText(statuses.nameOf(PENDING))].join('\n\n'),
      answers: [{ value: true, label: 'Draw at random', kind: 'main' }],
    });
    if (isAgreed) await showDrawn(await drawAtRandom(store, projectId));
  });

  return (
    <ActionBar>
      <Row style={layout.even}>
        <Button
          label="Picks"
          onPress={() => router.navigate(`/projects/${projectId}/sampling/picks`)}
          style={!isShort && !awaited && layout.fill}
        />
        {awaited && (
          <Button
            kind={isShort ? 'plain' : 'main'}
            label={isShort ? 'Request' : 'New NDE request'}
            aria-label="New NDE request"
            onPress={() =>
              router.navigate({
                pathname: `/projects/${projectId}/new-request`,
                params: { method: awaited.method },
              })
            }
            style={!isShort && layout.fill}
          />
        )}
        {isShort && (
          <Button kind="main" label="Draw all at random" onPress={drawAll} style={layout.fill} />
        )}
      </Row>
    </ActionBar>
  );
}
