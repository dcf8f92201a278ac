import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStatuses } from '@/app-kit/labels/use-statuses';
import type { Id } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { layout, Row } from '@/ui/layout';
import { StatusDot } from '@/ui/status-dot';
import { Text } from '@/ui/text';

/** A weld's status, under its heading where the screen's own header does not name the weld. */
export function StatusLine({
  statusId,
  heading,
  aside,
}: {
  statusId: Id;
  heading?: string;
  aside?: string | null;
}): ReactElement {
  const status = useStatuses().of(statusId);
  return (
    <Row gap="m">
      <StatusDot status={status} size={32} />
      <View style={layout.fill}>
        {heading ? (
          <Text role="heading" aria-level={2} variant="title" numberOfLines={2}>
            {heading}
          </Text>
        ) : null}
        <Text variant={heading ? 'label' : 'title'}>{joinParts(status.name, aside)}</Text>
      </View>
    </Row>
  );
}
