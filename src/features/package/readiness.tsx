import type { ReactElement } from 'react';

import { useStatuses } from '@/app-kit/labels/use-statuses';
import { packageWarnings, type PackageExtent } from '@/domain/package/package-extent';
import { Notice } from '@/ui/notice';

/** What the client would send the package back for. It stops nothing. */
export function Readiness({ extent }: { extent: PackageExtent }): ReactElement {
  return <Notice kind="warning" message={packageWarnings(extent, useStatuses().all).join('\n')} />;
}
