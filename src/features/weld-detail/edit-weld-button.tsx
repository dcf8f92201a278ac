import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import type { Id } from '@/domain/records';
import { IconButton } from '@/ui/icon-button';

export function EditWeldButton({ weldId }: { weldId: Id }): ReactElement {
  return (
    <IconButton
      label="Edit weld"
      icon={Pencil}
      onPress={() => router.navigate(`/welds/${weldId}/edit`)}
    />
  );
}
