import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';

import { useRead } from '@/app-kit/queries/use-read';
import { getLastPaper } from '@/data/queries/reports/reports';
import type { Id } from '@/domain/records';
import type { ReportChoices } from '@/domain/reports/report';
import { Button } from '@/ui/button';

import { BackToBuilder } from './back-to-builder';
import { GenerationProgress } from './generation-progress';
import { ReportPreview } from './report-preview';
import { useGeneration } from './use-generation';

interface Paper {
  generate(choices: ReportChoices): void;
  failure: string | null;
  /** The progress, then the preview with Share and Print. Show it in place of the screen's body. */
  view: ReactElement | null;
}

/** Generate, preview and issue, for a screen other than the builder. Back closes the view. */
export function usePaper(projectId: Id): Paper {
  const last = useRead(getLastPaper, projectId);
  const [openId, setOpenId] = useState<Id | null>(null);
  const { step, failure, start, cancel } = useGeneration(projectId, setOpenId);
  const close = (): void => setOpenId(null);

  const progress = step && (
    <>
      <BackToBuilder onBack={cancel} />
      <GenerationProgress step={step} onCancel={cancel} />
    </>
  );
  const preview =
    last?.id === openId && last.pdfPath && !last.isWithdrawn ? (
      <>
        <BackToBuilder onBack={close} />
        <ReportPreview
          report={last}
          path={last.pdfPath}
          action={
            last.issuedAt ? (
              <Button kind="quiet" label="Done" onPress={close} />
            ) : (
              <Button kind="quiet" icon={SlidersHorizontal} label="Options" onPress={close} />
            )
          }
        />
      </>
    ) : null;
  return { generate: start, failure, view: progress ?? preview };
}
