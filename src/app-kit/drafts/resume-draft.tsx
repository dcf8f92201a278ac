import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { latestDraft } from './draft-store';

/** At launch, reopens the form that was open when the app was killed. */
export function ResumeDraft(): null {
  const pathname = usePathname();
  // A browser that reloads another URL stays there, and a form at that URL finds its own draft.
  const [draft] = useState(() => (pathname === '/' ? latestDraft() : undefined));
  useEffect(() => {
    if (!draft) return;
    for (const { name, params } of draft.stack) {
      if (name !== 'index') router.push({ pathname: `/${name.replace(/\/index$/, '')}`, params });
    }
  }, [draft]);
  return null;
}
