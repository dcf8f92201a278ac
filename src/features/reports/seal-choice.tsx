import type { ReactElement } from 'react';

import type { Inspector } from '@/domain/records';
import type { ReportChoices } from '@/domain/reports/report';
import { Toggle } from '@/ui/toggle';

interface Props {
  inspector: Inspector;
  choices: Pick<ReportChoices, 'signature' | 'hasSeal'>;
  onChange: (change: Pick<ReportChoices, 'hasSeal'>) => void;
}

/** Shown only where the profile has a seal and the paper is signed. */
export function SealChoice({ inspector, choices, onChange }: Props): ReactElement | null {
  if (!inspector.sealPath || !choices.signature) return null;
  return (
    <Toggle
      role="switch"
      label="Stamp or seal"
      detail="Beside the signature"
      isOn={choices.hasSeal}
      onChange={(hasSeal) => onChange({ hasSeal })}
    />
  );
}
