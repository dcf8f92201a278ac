import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

interface Props {
  noun?: string;
  /** Undefined while it is being read, null when there is none. */
  record?: unknown;
}

/** Stands in for a screen whose record is still being read, or is gone. */
export function AbsentScreen({ noun = 'page', record }: Props): ReactElement {
  return (
    <Screen title={noun.charAt(0).toUpperCase() + noun.slice(1)}>
      {record === null && (
        <EmptyState title={`This ${noun} is not here`} advice="It may have been deleted.">
          <Button label="Go to Projects" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function NotFoundScreen(): ReactElement {
  return <AbsentScreen record={null} />;
}
