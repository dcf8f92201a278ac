import type { ReactElement } from 'react';

import { useRead } from '@/app-kit/queries/use-read';
import { tallyByWelder } from '@/data/queries/overview/overview';
import { getProject } from '@/data/queries/projects/projects';
import type { Id, StatusLabel } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { filteredValues, filteredValueText } from '@/domain/welds/weld-filter';
import { Fold } from '@/ui/fold';

import { ChipChoices } from './chip-choices';
import { StatusChips } from './status-chips';
import type { Choosing } from './use-report-choices';
import { FieldFilterChips } from '../weld-fields/field-filter-chips';

interface Props {
  projectId: Id;
  lines: readonly StatusLabel[];
  choosing: Choosing;
}

export function FilterChoices({ projectId, lines, choosing }: Props): ReactElement {
  const { statusIds, welder, values } = choosing.choices;
  const project = useRead(getProject, projectId);
  const names = lines.flatMap(({ id, name }) => (statusIds.includes(id) ? name : []));
  return (
    <Fold
      title="Filters"
      summary={joinParts(
        names.join(', ') || 'Any status',
        welder ? `Welder ${welder}` : 'Any welder',
        ...filteredValues(values).map((pair) => project && filteredValueText(project, pair)),
      )}
    >
      <StatusChips
        label="Only these statuses"
        lines={lines}
        chosen={statusIds}
        onChange={(chosen) => choosing.change({ statusIds: chosen })}
      />
      <WelderChoice projectId={projectId} choosing={choosing} />
      <FieldFilterChips
        projectId={projectId}
        values={values}
        onChange={(chosen) => choosing.change({ values: chosen })}
      />
    </Fold>
  );
}

function WelderChoice({ projectId, choosing }: Omit<Props, 'lines'>): ReactElement | null {
  const chosen = choosing.choices.welder;
  const working = useRead(tallyByWelder, projectId)?.map(({ welder }) => welder) ?? [];
  // The chosen welder's last weld may have gone since, and the filter must still show.
  const welders = chosen && !working.includes(chosen) ? [...working, chosen] : working;
  if (welders.length === 0) return null;
  return (
    <ChipChoices<string | null>
      label="Only this welder"
      hint="Repairs count too."
      choices={[[null, 'Any welder'], ...welders.map((welder) => [welder, welder] as const)]}
      value={chosen}
      onChange={(welder) => choosing.change({ welder })}
    />
  );
}
