import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import { useStore } from '@/app-kit/queries/store-context';
import { setStatusByHand } from '@/data/commands/statuses/hand-status';
import type { WeldDetail } from '@/data/queries/weld-detail';
import { PENDING } from '@/domain/statuses/fixed-statuses';
import { statusesToSetByHand } from '@/domain/statuses/weld-status';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';

import { openEntryForm } from '../entries/open-entry-form';

export function SetStatusButton({ weld, history, rules }: WeldDetail): ReactElement {
  const statuses = useStatuses();
  const store = useStore();

  const setStatus = useAction(async () => {
    const allowed = statusesToSetByHand(weld, history, rules);
    if (allowed === 'none') {
      const wantsEntry = await ask({
        title: 'The entries decide this status',
        message: 'To change it, record a reinspection. Earlier entries stay as they are.',
        answers: [{ value: true, label: 'Add reinspection', kind: 'main' }],
      });
      return wantsEntry && openEntryForm(weld.id);
    }
    const others = statuses.all.filter(({ id, isHidden }) => !isHidden && id !== weld.statusId);
    const statusId = await ask({
      title: 'Set status by hand',
      message:
        'It becomes a dated line in this weld’s history, and ends for good at your next result.',
      answers:
        allowed === 'any'
          ? others.map(({ id, name }) => ({ value: id, label: name }))
          : [{ value: PENDING, label: 'Let the entries decide' }],
    });
    if (statusId) await setStatusByHand(store, weld.id, statusId);
  });

  return <Button label="Set status" onPress={setStatus} />;
}
