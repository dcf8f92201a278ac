import type { ReactElement } from 'react';

import { listWeldAmendments } from '@/data/queries/amendments';
import type { Id } from '@/domain/records';
import { Section } from '@/ui/layout';

import { useRead } from '../store/use-read';
import { AmendmentCard } from './amendment-card';

export function WeldAmendments({ weldId }: { weldId: Id }): ReactElement | null {
  const amendments = useRead(listWeldAmendments, weldId);
  if (!amendments?.length) return null;
  return (
    <Section title="Amendments">
      {amendments.map((amendment) => (
        <AmendmentCard key={amendment.id} amendment={amendment} />
      ))}
    </Section>
  );
}
