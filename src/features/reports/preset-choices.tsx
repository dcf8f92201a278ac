import type { ReactElement } from 'react';

import type { StatusLabel } from '@/domain/records';
import { BUILDER_KINDS, choicesFault } from '@/domain/reports/report';
import { REPORT_KINDS, type Preset } from '@/domain/reports/report-kinds';
import { Toggle } from '@/ui/toggle';

import { ChipChoices } from './chip-choices';
import { StatusChips } from './status-chips';
import type { Choosing } from './use-report-choices';

const KINDS = BUILDER_KINDS.map((kind) => [kind, REPORT_KINDS[kind].name] as const);

interface Props {
  lines: readonly StatusLabel[];
  choosing: Choosing;
}

export function PresetChoices({ lines, choosing }: Props): ReactElement {
  const { preset } = choosing.choices;
  const set = (next: Preset): void => choosing.change({ preset: next });
  const fault = choicesFault(choosing.choices) ?? undefined;
  return (
    <>
      <ChipChoices
        label="Kind of report"
        choices={KINDS}
        value={preset.kind}
        onChange={(kind) => kind !== preset.kind && choosing.setKind(kind)}
      />
      {preset.kind === 'open' && (
        <>
          <StatusChips
            label="Statuses that are open"
            error={fault}
            lines={lines}
            chosen={preset.statusIds}
            onChange={(statusIds) => set({ ...preset, statusIds })}
          />
          <Toggle
            role="switch"
            label="Follow-ups due"
            detail="Today or earlier, whatever the status"
            isOn={preset.hasFollowUpsDue}
            onChange={(hasFollowUpsDue) => set({ ...preset, hasFollowUpsDue })}
          />
        </>
      )}
    </>
  );
}
