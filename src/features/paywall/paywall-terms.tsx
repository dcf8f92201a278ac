import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import type { Terms } from '@/platform/billing/types';
import { Button } from '@/ui/button';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

export function PaywallTerms({ terms: { renewal, url } }: { terms: Terms }): ReactElement {
  const open = useAction((address: string) => Linking.openURL(address));
  return (
    <Stack gap="s">
      <Text variant="small">
        Inspections, photos and full PDF reports are always free. If a subscription ends, everything
        you recorded stays yours to read, edit and export.
      </Text>
      <Text variant="small" tone="textMuted">
        {renewal}
      </Text>
      <Text variant="small" tone="textMuted">
        There is no account. Your records stay on this device, and the app never sees your payment
        details.
      </Text>
      <Row style={layout.wrap}>
        <Button
          kind="quiet"
          role="link"
          label="Privacy policy"
          onPress={() => router.navigate('/settings/about')}
          style={layout.share}
        />
        {url && (
          <Button
            kind="quiet"
            role="link"
            label="Terms of use"
            onPress={() => open(url)}
            style={layout.share}
          />
        )}
      </Row>
    </Stack>
  );
}
