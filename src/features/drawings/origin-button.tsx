import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';

import type { DrawingOrigin } from '@/jobs/drawings/drawing-source';
import { describeFailure } from '@/lib/failures';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { ON_ESCAPE } from '@/ui/escape';
import { Notice } from '@/ui/notice';
import { Progress } from '@/ui/progress';

import { ORIGINS } from './pick-drawing-file';

interface Opening {
  /** Keeps the work's failure. Not awaited: a browser may never say that its picker was closed. */
  attempt: (work: () => Promise<void>) => void;
  /** Shows progress, with Cancel, in the button's place while the work runs. */
  show: (work: (signal: AbortSignal) => Promise<void>) => Promise<void>;
  /** Cancels, and clears the failure. */
  reset: () => void;
  isShown: boolean;
  failure?: string;
}

export function useOpening(): Opening {
  const [shown, setShown] = useState<AbortController>();
  const [failure, setFailure] = useState<string>();
  useEffect(() => () => shown?.abort(), [shown]);
  const reset = (): void => {
    setShown(undefined);
    setFailure(undefined);
  };
  const attempt: Opening['attempt'] = (work) => {
    reset();
    work().catch((error: unknown) => setFailure(describeFailure(error)));
  };
  const show: Opening['show'] = (work) => {
    const controller = new AbortController();
    setShown(controller);
    return work(controller.signal)
      .catch((error: unknown) => (controller.signal.aborted ? undefined : Promise.reject(error)))
      .finally(() => setShown((current) => (current === controller ? undefined : current)));
  };
  return { attempt, show, reset, isShown: shown !== undefined, failure };
}

interface Props {
  label: string;
  question: string;
  opening: Opening;
  onChoose: (origin: DrawingOrigin) => void;
  /** Decides whether to start at all. */
  gate?: (start: () => Promise<void>) => void;
}

/** A button that asks where a sheet comes from, and in its place the progress of opening the file. */
export function OriginButton({ label, question, opening, onChoose, gate }: Props): ReactElement {
  async function start(): Promise<void> {
    opening.reset();
    const origin = await ask({ title: question, answers: ORIGINS });
    if (origin) onChoose(origin);
  }

  return opening.isShown ? (
    <>
      <Progress label="Opening the file" />
      <Button {...ON_ESCAPE} label="Cancel" onPress={opening.reset} />
    </>
  ) : (
    <>
      <Notice kind="error" message={opening.failure} />
      <Button
        kind="main"
        icon={Plus}
        label={label}
        onPress={() => (gate ? gate(start) : start())}
      />
    </>
  );
}
