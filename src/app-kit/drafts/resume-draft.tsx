import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { latestDraft } from './draft-store';

/** At launch, goes back to the form that was open when the app was cut short. */
export function ResumeDraft(): null {
  const pathname = usePathname();
  // A browser that reloads another address stays there; a form at that address finds its own draft.
  const [draft] = useState(() => (pathname === '/' ? latestDraft() : undefined));
  useEffect(() => {
    if (!draft) return;
    for (const { name, params } of draft.stack) {
      if (name !== 'index') router.push({ pathname: `/${name.replace(/\/index$/, '')}`, params });
    }
  }, [draft]);
  return null;
}
