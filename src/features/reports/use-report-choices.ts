import { useState } from 'react';

import type { Inspector } from '@/domain/records';
import { FULL_REPORT, type ReportChoices, type ReportFormat } from '@/domain/report';

import { captureSignature } from '../signatures/capture-signature';
import { useAction } from '../store/use-action';
import { useStagedFiles } from '../store/use-staged-files';

export type Signing = 'saved' | 'here' | 'none';

export interface Choosing {
  choices: ReportChoices;
  change(some: Partial<Omit<ReportChoices, 'signature'>>): void;
  signing: Signing;
  /** `here` opens the pad, and changes nothing if the user backs out of it. */
  setSigning(signing: Signing): void;
}

/** The builder's state. The signature in `choices` is always the one that the builder shows. */
export function useReportChoices(inspector: Inspector, format?: ReportFormat): Choosing {
  const hold = useStagedFiles();
  const [rest, setRest] = useState({ ...FULL_REPORT, ...format });
  const [chosen, setChosen] = useState<{ signing: Signing; path?: string }>({ signing: 'saved' });
  const path = (chosen.signing === 'saved' ? inspector.signaturePath : chosen.path) ?? null;

  const setSigning = useAction(async (signing: Signing) => {
    if (signing !== 'here') return setChosen({ signing });
    const signed = await captureSignature();
    if (!signed) return;
    hold(signed);
    setChosen({ signing, path: signed });
  });

  return {
    choices: { ...rest, signature: path ? { path, inspectorId: inspector.id } : null },
    change: (some) => setRest((current) => ({ ...current, ...some })),
    signing: path ? chosen.signing : 'none',
    setSigning,
  };
}
