import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';

import { useRead } from '@/app-kit/queries/use-read';
import { isPackageLikely } from '@/data/queries/reports/package-extent';
import type { Id } from '@/domain/records';
import { Button } from '@/ui/button';

/** Nothing until the project has a line, a test package or an attachment. */
export function PackageLink({ projectId }: { projectId: Id }): ReactElement | null {
  if (!useRead(isPackageLikely, projectId)) return null;
  return (
    <Button
      icon={Package}
      label="Turnover package"
      onPress={() => router.navigate(`/projects/${projectId}/package`)}
    />
  );
}
