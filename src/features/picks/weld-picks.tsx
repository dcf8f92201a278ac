import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { assignReject } from '@/data/commands/sampling/assign-reject';
import type { SampledReject, WeldSampling } from '@/data/queries/sampling/weld-sampling';
import type { Id, Weld } from '@/domain/records';
import { countOf, joinParts } from '@/domain/records/wording';
import { isInForce, pickKindText, pickStateText, type ListedPick } from '@/domain/sampling/picks';
import { isSameStage } from '@/domain/welds/stages';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';

import { confirmWithdrawal } from './confirm-withdrawal';
import { openPicking } from './sampling-routes';

function WeldLink({ id, name }: { id: Id; name: string | null }): ReactElement {
  return (
    <Button
      role="link"
      label={`Weld ${name}`}
      onPress={() => router.push(`/welds/${id}`)}
      style={styles.button}
    />
  );
}

function rejectText(
  { method, entryId, welders, assignedTo }: SampledReject,
  tracerCount: number,
): string {
  const against = assignedTo ? [assignedTo] : welders;
  const whose =
    against.length === 0
      ? 'with no welder given'
      : `counted for ${against.length > 1 ? 'welders' : 'welder'} ${against.join(' and ')}`;
  const reject = entryId
    ? `First-time ${method} reject, ${whose}.`
    : `${method} reject after its first examination.`;
  return `${reject} ${tracerCount > 0 ? `It has ${countOf(tracerCount, 'tracer')}:` : 'It has no tracers.'}`;
}

/** In Weld detail: a reject's tracers, and why the weld itself was picked. */
export function WeldPicks({
  weld,
  sampling,
}: {
  weld: Weld;
  sampling: WeldSampling;
}): ReactElement {
  const store = useStore();
  const withdraw = useAction((pick: ListedPick) => confirmWithdrawal(store, pick));
  const assign = useAction(async ({ method, entryId, welders }: SampledReject) => {
    const welder = await ask({
      title: `Whose ${method} reject is it?`,
      message:
        'The joint still counts as examined for each. A turnover package says that you assigned it.',
      answers: [
        ...welders.map((value) => ({ value, label: `Welder ${value}` })),
        { value: '', label: 'Each welder' },
      ],
    });
    if (entryId && welder !== null) await assignReject(store, entryId, welder || null);
  });

  function renderReject(reject: SampledReject): ReactElement {
    const { method, entryId, welders } = reject;
    const tracers = sampling.picks.filter(
      (pick) =>
        pick.tracedWeldId === weld.id && isSameStage(pick.method, method) && isInForce(pick),
    );
    return (
      <Notice key={method} message={rejectText(reject, tracers.length)}>
        {tracers.length > 0 && (
          <Row style={layout.wrap}>
            {tracers.map(({ id, weldId, weldName }) => (
              <WeldLink key={id} id={weldId} name={weldName} />
            ))}
          </Row>
        )}
        <Row style={layout.wrap}>
          <Button
            label="Pick tracers"
            onPress={() => openPicking(weld.projectId, { rejectedId: weld.id, method })}
            style={styles.button}
          />
          {entryId && welders.length > 1 && (
            <Button label="Assign reject" onPress={() => assign(reject)} style={styles.button} />
          )}
        </Row>
      </Notice>
    );
  }

  const renderPick = (pick: ListedPick): ReactElement => (
    <Notice
      key={pick.id}
      message={joinParts(`Picked for ${pick.method}`, pickKindText(pick), pickStateText(pick))}
    >
      {(pick.tracedWeldId !== null || pick.state === 'awaited') && (
        <Row style={layout.wrap}>
          {pick.tracedWeldId !== null && (
            <WeldLink id={pick.tracedWeldId} name={pick.tracedWeldName} />
          )}
          {pick.state === 'awaited' && (
            <Button label="Withdraw pick" onPress={() => withdraw(pick)} style={styles.button} />
          )}
        </Row>
      )}
    </Notice>
  );

  return (
    <>
      {sampling.rejects.map(renderReject)}
      {sampling.picks.filter(({ weldId }) => weldId === weld.id).map(renderPick)}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
