import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinParts } from '@/domain/records/wording';
import {
  amendmentTitle,
  NO_VALUE,
  printedIn,
  reasonLines,
  type Amendment,
} from '@/domain/reports/amendment';
import { formatInstant } from '@/lib/dates';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TitleBlock } from '@/ui/title-block';

interface Props {
  amendment: Amendment;
  /** In the project's list, where the weld is not known from the screen. */
  namesWeld?: boolean;
}

export function AmendmentCard({ amendment, namesWeld }: Props): ReactElement {
  const { weldCode, drawingName, entryName, madeAt, isDeletion, changes } = amendment;
  return (
    <Stack gap="s">
      <View>
        <Text variant="strong">{joinParts(namesWeld && weldCode, amendmentTitle(amendment))}</Text>
        <Text variant="small" tone="textMuted">
          {[
            joinParts(formatInstant(madeAt), printedIn(amendment)),
            namesWeld && drawingName,
            !amendment.subject && entryName,
          ]
            .filter(Boolean)
            .join('\n')}
        </Text>
      </View>
      <TitleBlock
        facts={[
          ...changes.map(({ field, was, now }): [string, string] => [
            field,
            isDeletion ? was : `Was: ${was || NO_VALUE}\nNow: ${now || NO_VALUE}`,
          ]),
          ...reasonLines(amendment),
        ]}
      />
      <Button
        label={amendment.reason ? 'Edit reason' : 'Add reason'}
        onPress={() => router.navigate(`/amendments/${amendment.id}`)}
        style={styles.reason}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ reason: { alignSelf: 'flex-start' } });
