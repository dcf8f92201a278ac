import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { rootMessage } from '@/lib/failures';
import { restart } from '@/platform/restart';

import { discardOpenDrafts, hasOpenDraft, setDraftsAside } from '@/app-kit/drafts/draft-store';
import { EXPORT_RECORDS } from './launch-trouble';
import { TroubleScreen, type WayOut } from './trouble-screen';
import { launched } from './use-launch';
import { useSplashUntil } from './use-splash-until';

/** The route or a resumed draft may be what throws, so each way out starts afresh without them. */
const restartAfter = (change: typeof setDraftsAside) => async (): Promise<void> => {
  await launched()
    ?.then(({ store }) => change(store))
    .catch(() => undefined);
  await restart();
};

const TO_PROJECTS: WayOut = {
  label: 'Go to Projects',
  kind: 'main',
  take: restartAfter(setDraftsAside),
};

const DISCARD_FORM: WayOut = {
  label: 'Discard unsaved form',
  kind: 'danger',
  take: restartAfter(discardOpenDrafts),
};

const FORM_ADVICE =
  ' Your unsaved form is kept for when you open it again. If it brings you back here, discard it.';

export function ErrorBoundary({ error }: ErrorBoundaryProps): ReactElement {
  useSplashUntil(true);
  const hasForm = hasOpenDraft();
  return (
    <TroubleScreen
      title="Something went wrong"
      advice={`Your saved records are untouched.${hasForm ? FORM_ADVICE : ''}`}
      detail={rootMessage(error)}
      waysOut={[TO_PROJECTS, ...(hasForm ? [DISCARD_FORM] : []), EXPORT_RECORDS]}
    />
  );
}
