import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';

import { showFailure } from '@/app-kit/actions/use-action';
import type { Step } from '@/domain/labels/labels';
import type { Id } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { layout } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';
import { Text } from '@/ui/text';

interface Item {
  id: Id;
  name: string;
  isHidden: boolean;
  detail?: string;
  leading?: ReactNode;
  isFixed?: boolean;
}

interface Props {
  title: string;
  explanation: string;
  items: readonly Item[];
  addLabel: string;
  /** Without an ID, to add one. */
  onOpen: (id?: Id) => void;
  onMove: (id: Id, step: Step) => Promise<void>;
}

/** A list that the user orders with buttons, since gloves cannot drag. */
export function LabelList({
  title,
  explanation,
  items,
  addLabel,
  onOpen,
  onMove,
}: Props): ReactElement {
  const mover = (item: Item, index: number, step: Step): ReactElement => (
    <IconButton
      label={`Move ${item.name} ${step < 0 ? 'up' : 'down'}`}
      repeats
      icon={step < 0 ? ArrowUp : ArrowDown}
      disabled={!items[index + step] || items[index + step]?.isFixed}
      onPress={() => void onMove(item.id, step).catch(showFailure)}
    />
  );
  return (
    <Screen title={title}>
      <ScrollBody
        isPadded={false}
        actions={<Button kind="main" icon={Plus} label={addLabel} onPress={() => onOpen()} />}
      >
        {items.map((item, index) => (
          <ListRow
            key={item.id}
            title={item.name}
            detail={joinParts(item.isHidden && 'Hidden', item.detail)}
            leading={item.leading}
            onPress={() => onOpen(item.id)}
            action={
              !item.isFixed && (
                <>
                  {mover(item, index, -1)}
                  {mover(item, index, 1)}
                </>
              )
            }
          />
        ))}
        <Text variant="small" tone="textMuted" style={layout.padded}>
          {explanation}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
