import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { isStorageLasting } from '@/platform/offline';
import { Notice } from '@/ui/notice';

const MESSAGE =
  'This browser has not agreed to keep your records for good, so it may clear them when space runs low or after a week unused. Back up often. Installing the app to your home screen usually protects them.';

/** It appears a moment late, so it belongs last on a screen, where it moves nothing. */
export function UnprotectedNotice(): ReactElement {
  const { data: isLasting } = useQuery({
    queryKey: ['lasting'],
    queryFn: isStorageLasting,
    staleTime: 'static',
  });
  return <Notice message={isLasting === false ? MESSAGE : null} />;
}
