import { useEffect, useRef, useState } from 'react';

import { useStore } from '@/app-kit/queries/store-context';
import type { Id } from '@/domain/records';
import type { ReportChoices } from '@/domain/reports/report';
import { makeReport } from '@/jobs/reports/make-report';
import { describeFailure } from '@/lib/failures';
import { throttled } from '@/lib/watch-job';

import { confirmUnprintable } from './confirm-unprintable';
import { confirmMissingPictures, confirmUnreadable } from './confirm-unreadable';
import { loadReportFont } from './report-fonts';

export interface Step {
  label: string;
  fraction?: number;
}

interface Generation {
  /** Null unless a report is being made. */
  step: Step | null;
  failure: string | null;
  start(choices: ReportChoices): void;
  cancel(): void;
}

/** One report at a time. Leaving the screen cancels it. */
export function useGeneration(projectId: Id, onDone: (draftId: Id) => void): Generation {
  const store = useStore();
  const running = useRef<AbortController | null>(null);
  const [step, setStep] = useState<Step | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run(choices: ReportChoices, signal: AbortSignal): Promise<void> {
    setFailure(null);
    setStep({ label: 'Reading the records' });
    await makeReport(store, projectId, choices, {
      loadFont: loadReportFont,
      confirmUnprintable,
      confirmUnreadable,
      confirmMissingPictures,
      signal,
      onProgress: throttled((fraction, label) => signal.aborted || setStep({ label, fraction })),
    })
      .then((draftId) => {
        if (draftId && !signal.aborted) onDone(draftId);
      })
      .catch((error: unknown) => {
        if (!signal.aborted) setFailure(describeFailure(error));
      });
    running.current = null;
    setStep(null);
  }

  return {
    step,
    failure,
    start(choices) {
      if (running.current) return;
      running.current = new AbortController();
      void run(choices, running.current.signal);
    },
    cancel() {
      running.current?.abort();
      setStep((current) => current && { label: 'Cancelling' });
    },
  };
}
