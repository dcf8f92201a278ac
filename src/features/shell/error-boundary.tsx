import type { ErrorBoundaryProps } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { discardOpenDrafts, hasOpenDraft, stopResumingDrafts } from '@/app-kit/drafts/draft-store';
import { rootMessage } from '@/lib/failures';
import { restart } from '@/platform/restart';

import { EXPORT_RECORDS } from './launch-problems';
import { RecoveryScreen, type RecoveryAction } from './recovery-screen';
import { launched } from './use-launch';
import { useSplashUntil } from './use-splash-until';

/** The route or a resumed draft may be what throws, so each way out starts afresh without them. */
const restartAfter = (change: typeof stopResumingDrafts) => async (): Promise<void> => {
  await launched()
    ?.then(({ store }) => change(store))
    .catch(() => undefined);
  await restart();
};

const TO_PROJECTS: RecoveryAction = {
  label: 'Go to Projects',
  kind: 'main',
  run: restartAfter(stopResumingDrafts),
};

const DISCARD_FORM: RecoveryAction = {
  label: 'Discard unsaved form',
  kind: 'danger',
  run: restartAfter(discardOpenDrafts),
};

const FORM_ADVICE =
  ' Your unsaved form is kept for when you open it again. If it brings you back here, discard it.';

export function ErrorBoundary({ error }: ErrorBoundaryProps): ReactElement {
  useSplashUntil(true);
  const [hasForm] = useState(hasOpenDraft);
  return (
    <RecoveryScreen
      title="Something went wrong"
      advice={`Your saved records are untouched.${hasForm ? FORM_ADVICE : ''}`}
      detail={rootMessage(error)}
      actions={[TO_PROJECTS, ...(hasForm ? [DISCARD_FORM] : []), EXPORT_RECORDS]}
    />
  );
}
