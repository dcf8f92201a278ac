import type { ReactElement } from 'react';

import type { Project } from '@/domain/records';
import { Text } from '@/ui/text';

export function ReportTab({ project }: { project: Project }): ReactElement {
  return <Text>{project.name}</Text>;
}
