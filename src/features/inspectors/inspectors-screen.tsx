import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { useWithinLimit } from '@/app-kit/actions/use-within-limit';
import { useRead } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { listInspectors } from '@/data/queries/projects/inspectors';
import { expiryWarning } from '@/domain/inspectors/certificate';
import { joinParts } from '@/domain/records/wording';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

export function InspectorsScreen(): ReactElement {
  const today = useToday();
  const inspectors = useRead(listInspectors);
  const withinLimit = useWithinLimit();
  const add = (): void =>
    withinLimit({ limit: 'inspectors' }, () => router.navigate('/inspectors/new'));

  return (
    <Screen title="Inspector profiles">
      <ScrollBody
        isPadded={false}
        actions={<Button kind="main" icon={UserPlus} label="New inspector" onPress={add} />}
      >
        {inspectors?.length === 0 && (
          <EmptyState
            icon={UserRound}
            title="No profiles yet"
            advice="Add your name, certificate and signature once, and every report carries them."
          />
        )}
        {inspectors?.map((inspector) => {
          const warning = expiryWarning(inspector, today);
          const tag = inspector.isFromFile ? 'From a file' : inspector.isArchived && 'Archived';
          return (
            <ListRow
              key={inspector.id}
              title={inspector.name}
              detail={joinParts(
                inspector.certNumber,
                inspector.company,
                !inspector.signaturePath && !inspector.isFromFile && 'No signature yet',
              )}
              trailing={tag ? <Tag label={tag} /> : undefined}
              onPress={() => router.navigate(`/inspectors/${inspector.id}`)}
            >
              {warning && (
                <Text variant="label" tone="warning">
                  {warning}
                </Text>
              )}
            </ListRow>
          );
        })}
      </ScrollBody>
    </Screen>
  );
}
