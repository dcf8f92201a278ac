import { useState } from 'react';

import type { Inspector } from '@/domain/records';
import { FULL_REPORT, type ReportChoices, type ReportFormat } from '@/domain/report';

import { captureSignature } from '../signatures/capture-signature';
import { useAction } from '../store/use-action';
import { useStagedFiles } from '../store/use-staged-files';

export type Signing = 'saved' | 'here' | 'none';

type Changes = Partial<Omit<ReportChoices, 'signature'>>;

export interface Choosing {
  choices: ReportChoices;
  change(some: Changes): void;
  signing: Signing;
  /** `here` opens the pad, and changes nothing if the user backs out of it. */
  setSigning(signing: Signing): void;
}

export type ChoosingFor = (inspector: Inspector, format?: ReportFormat) => Choosing;

/**
 * Keeps what the user changed in the builder, and gives the way to lay it over the defaults. The
 * signature in `choices` is always the one that the builder shows.
 */
export function useReportChoices(): ChoosingFor {
  const hold = useStagedFiles();
  const [changes, setChanges] = useState<Changes>({});
  const [wanted, setWanted] = useState<Signing>('saved');
  const [drawn, setDrawn] = useState<ReportChoices['signature']>(null);

  const sign = useAction(async (signing: Signing, { id }: Inspector) => {
    if (signing === 'here') {
      const path = await captureSignature();
      if (!path) return;
      hold(path);
      setDrawn({ path, inspectorId: id });
    }
    setWanted(signing);
  });

  return (inspector, format) => {
    const { id, signaturePath } = inspector;
    const signature = {
      saved: signaturePath ? { path: signaturePath, inspectorId: id } : null,
      here: drawn?.inspectorId === id ? drawn : null,
      none: null,
    }[wanted];
    return {
      choices: { ...FULL_REPORT, ...format, ...changes, signature },
      change: (some) => setChanges((current) => ({ ...current, ...some })),
      signing: signature ? wanted : 'none',
      setSigning: (signing) => sign(signing, inspector),
    };
  };
}
