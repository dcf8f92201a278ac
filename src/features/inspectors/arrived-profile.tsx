import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { claimInspector, removeInspector } from '@/data/commands/projects/inspectors';
import type { Inspector } from '@/domain/records';
import { formatDate } from '@/lib/dates';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/header';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';
import { TitleBlock } from '@/ui/title-block';

interface Props {
  inspector: Inspector;
  isInUse: boolean;
}

/** A profile that came with a file. It is someone else's until the user says otherwise. */
export function ArrivedProfile({ inspector, isInUse }: Props): ReactElement {
  const { id, name, certNumber, certExpiry, company } = inspector;
  const store = useStore();
  const claim = useAction(() => claimInspector(store, id));
  const remove = useAction(async () => {
    if (!(await confirm(`Delete ${name}?`, 'No record on this device names them.', 'Delete')))
      return;
    await removeInspector(store, id);
    goBack();
  });
  return (
    <Screen title="Inspector profile">
      <ScrollBody actions={<Button label="I am this person" onPress={claim} />}>
        <Notice message="This profile came with a file. It is not offered for new projects, and its signature and seal are not used on this device." />
        <TitleBlock
          facts={[
            ['Inspector name', name],
            ['Certification number', certNumber],
            ['Certification expiry', certExpiry && formatDate(certExpiry)],
            ['Company', company],
          ]}
        />
        {!isInUse && (
          <Button kind="danger" label="Delete profile" onPress={remove} style={layout.apart} />
        )}
      </ScrollBody>
    </Screen>
  );
}
