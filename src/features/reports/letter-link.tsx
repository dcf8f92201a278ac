import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import type { Id } from '@/domain/records';
import { Button } from '@/ui/button';

export function LetterLink({ projectId }: { projectId: Id }): ReactElement {
  return (
    <Button
      icon={Mail}
      label="Final letter"
      onPress={() => router.navigate(`/projects/${projectId}/letter`)}
    />
  );
}
