import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRead } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { getWorkLeft } from '@/data/queries/overview/overview';
import type { Id } from '@/domain/records';
import { Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { OverviewLink } from '../overview/overview-link';

export function PrintedWithLetter({ projectId }: { projectId: Id }): ReactElement {
  const work = useRead(getWorkLeft, projectId, useToday());
  return (
    <Section title="Always printed with it">
      <Text variant="small" tone="textMuted">
        The issued reports, the notices open and closed, and whatever is still open or awaited in
        the whole project.
      </Text>
      {work && (
        <View style={styles.row}>
          <OverviewLink {...{ projectId, work }} />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -space.l } });
