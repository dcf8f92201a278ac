import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useReadOnce } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { getWatchedWelders } from '@/data/queries/welders/watched-welders';
import type { Id } from '@/domain/records';
import { weldersAmong } from '@/domain/welders/register';
import { welderWarnings } from '@/domain/welders/welder-warnings';
import type { WeldFactsInput } from '@/domain/welds/weld-facts-input';
import { Notice } from '@/ui/notice';

type Typed = Pick<WeldFactsInput, 'welders'>;

/** The register's warnings for the welders of the enclosing form. It reads nothing until one is chosen. */
export function WelderWarnings({ projectId }: { projectId: Id }): ReactElement | null {
  const welders = useWatch<Typed, 'welders'>({ name: 'welders' });
  const initial = useFormState<Typed>({ name: 'welders' }).defaultValues?.welders ?? [];
  const isChosen = welders.some(({ id }, at) => id !== '' && id !== initial[at]?.id);
  return isChosen ? <Warnings projectId={projectId} welders={welders} /> : null;
}

function Warnings({ projectId, welders }: Typed & { projectId: Id }): ReactElement | null {
  const today = useToday();
  const register = useReadOnce(getWatchedWelders, projectId, today);
  if (!register) return null;
  const lines = weldersAmong(register, [{ welders, entries: [] }]).welders.flatMap((welder) =>
    welderWarnings(welder, { ...register, today }).map(
      (warning) => `Welder ${welder.stamp}: ${warning}`,
    ),
  );
  return <Notice kind="warning" message={lines.join('\n')} />;
}
