import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { emptyRecentlyDeleted } from '@/data/commands/deleted/empty-deleted';
import type { Id } from '@/domain/records';
import { countOf, fileSize } from '@/domain/records/wording';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';
import { waitFor } from '@/ui/long-job';
import { Text } from '@/ui/text';

import { useFreedBytes } from '../storage/use-freed-bytes';

interface Props {
  projectId: Id;
  count: number;
}

export function DeletedSummary({ projectId, count }: Props): ReactElement {
  const store = useStore();
  const bytes = useFreedBytes(projectId);
  const items = countOf(count, 'item');
  const empty = useAction(async () => {
    const frees = bytes ? `, and frees ${fileSize(bytes)}` : '';
    const warning = `This deletes ${items} for good${frees}. It cannot be undone.`;
    if (await confirm('Empty Recently deleted?', warning, 'Empty'))
      await waitFor('Emptying Recently deleted', () => emptyRecentlyDeleted(store, projectId));
  });
  return (
    <Row gap="m" style={layout.stackedIfLarge}>
      <View style={layout.grow}>
        <Text variant="strong">{items}</Text>
        <Text variant="small" tone="textMuted">
          {bytes ? `Emptying frees ${fileSize(bytes)}` : 'Kept until you empty the list'}
        </Text>
      </View>
      <Button kind="danger" label="Empty" onPress={empty} />
    </Row>
  );
}
