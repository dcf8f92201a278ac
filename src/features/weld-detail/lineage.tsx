import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { withdrawCutOut } from '@/data/commands/welds/cut-out';
import type { WeldDetail } from '@/data/queries/weld-detail';
import type { Weld } from '@/domain/records';
import { formatDate } from '@/lib/dates';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';

function Links({ welds }: { welds: Weld[] }): ReactElement {
  return (
    <Row style={layout.wrap}>
      {welds.map(({ id, code }) => (
        <Button
          key={id}
          role="link"
          label={`Weld ${code}`}
          onPress={() => router.push(`/welds/${id}`)}
        />
      ))}
    </Row>
  );
}

/** The links between a weld that was cut out and those that replace it. */
export function Lineage({ weld, replaced, replacements }: WeldDetail): ReactElement {
  return (
    <>
      {weld.cutOutOn && (
        <Notice
          message={`Cut out on ${formatDate(weld.cutOutOn)}${replacements.length > 0 ? ' and replaced by:' : '.'}`}
        >
          {replacements.length > 0 && <Links welds={replacements} />}
        </Notice>
      )}
      {replaced && (
        <Notice message="Replaces a weld that was cut out:">
          <Links welds={[replaced]} />
        </Notice>
      )}
    </>
  );
}

export function CutOutButton({ weld }: { weld: Weld }): ReactElement {
  const store = useStore();
  const withdraw = useAction(async () => {
    const effect =
      'For one recorded by mistake. Any welds that replaced it stay, without their link to it.';
    if (await confirm('Withdraw the cut-out?', effect, 'Withdraw'))
      await withdrawCutOut(store, weld.id);
  });
  return (
    <>
      <Button
        label={weld.cutOutOn ? 'Edit cut-out' : 'Cut out and replace'}
        onPress={() => router.navigate(`/welds/${weld.id}/cut-out`)}
      />
      {weld.cutOutOn && <Button label="Withdraw cut-out" onPress={withdraw} />}
    </>
  );
}
