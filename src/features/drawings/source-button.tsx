import type { Href } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';

import { openSource, type DrawingOrigin } from '@/jobs/drawings/drawing-source';
import { describeFailure } from '@/lib/failures';
import { openPdf } from '@/platform/pdf-pages';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { ON_ESCAPE } from '@/ui/escape';
import { Notice } from '@/ui/notice';
import { Progress } from '@/ui/progress';

import { openWithSource } from './import-input';
import { ORIGINS, pickDrawingFile } from './pick-drawing-file';

interface Props {
  label: string;
  question: string;
  /** The screen that receives the file. */
  next: Href;
  /** Decides whether to start at all. */
  gate?: (start: () => Promise<void>) => void;
}

/** A button that picks a sheet's file, and in its place the progress of opening it. */
export function SourceButton({ label, question, next, gate }: Props): ReactElement {
  const [opening, setOpening] = useState<AbortController>();
  const [failure, setFailure] = useState<string>();
  useEffect(() => () => opening?.abort(), [opening]);

  async function pickAndOpen(origin: DrawingOrigin): Promise<void> {
    const controller = new AbortController();
    try {
      const file = await pickDrawingFile(origin);
      if (!file) return;
      setOpening(controller);
      openWithSource(await openSource(openPdf, origin, file, controller.signal), next);
    } catch (error) {
      if (!controller.signal.aborted) setFailure(describeFailure(error));
    }
    setOpening((current) => (current === controller ? undefined : current));
  }

  async function start(): Promise<void> {
    setFailure(undefined);
    const origin = await ask({ title: question, answers: ORIGINS });
    // Not awaited: a browser may never say that its picker was closed.
    if (origin) void pickAndOpen(origin);
  }

  return opening ? (
    <>
      <Progress label="Opening the file" />
      <Button {...ON_ESCAPE} label="Cancel" onPress={() => setOpening(undefined)} />
    </>
  ) : (
    <>
      <Notice kind="error" message={failure} />
      <Button
        kind="main"
        icon={Plus}
        label={label}
        onPress={() => (gate ? gate(start) : start())}
      />
    </>
  );
}
