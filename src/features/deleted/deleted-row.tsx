import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStatuses } from '@/app-kit/labels/use-statuses';
import type { DeletedItem } from '@/domain/deleted/deleted-item';
import { joinParts } from '@/domain/records/wording';
import { formatInstant } from '@/lib/dates';
import { Button } from '@/ui/button';
import { layout, Row, Stack } from '@/ui/layout';
import { StatusDot } from '@/ui/status-dot';
import { Text } from '@/ui/text';
import { color } from '@/ui/tokens';

import { PhotoStrip } from '../photos/photo-strip';

interface Props {
  item: DeletedItem;
  onRestore: () => void;
}

export function DeletedRow({ item, onRestore }: Props): ReactElement {
  const statuses = useStatuses();
  const { kind, title, details, statusId, photos, by, at } = item;
  const origin = kind === 'value' ? `From ${by}’s device, replaced` : `Deleted by ${by} ·`;
  const [first, ...rest] = details;
  const lines =
    kind === 'weld' && statusId ? [joinParts(statuses.nameOf(statusId), first), ...rest] : details;
  return (
    <Stack role="group" aria-label={title} gap="s" style={[layout.padded, styles.row]}>
      <Row gap="m" style={layout.stackedIfLarge}>
        <Row style={layout.grow}>
          {statusId !== null && <StatusDot status={statuses.of(statusId)} />}
          <Text variant="strong" style={layout.fill}>
            {title}
          </Text>
        </Row>
        <Button label="Restore" aria-label={`Restore ${title}`} onPress={onRestore} />
      </Row>
      {lines.length > 0 && (
        // A lost value can be read nowhere else.
        <Text numberOfLines={kind === 'value' ? undefined : 8}>{lines.join('\n')}</Text>
      )}
      <PhotoStrip key={item.key} photos={photos} />
      <Text variant="small" tone="textMuted">
        {origin} {formatInstant(at)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { borderBottomWidth: 1, borderColor: color.rule } });
