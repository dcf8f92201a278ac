import type { ReactElement } from 'react';

import type { Amendment } from '@/domain/reports/amendment';
import { Section } from '@/ui/layout';

import { AmendmentCard } from '../reports/amendment-card';

export function WeldAmendments({ amendments }: { amendments: Amendment[] }): ReactElement | null {
  if (amendments.length === 0) return null;
  return (
    <Section title="Amendments">
      {amendments.map((amendment) => (
        <AmendmentCard key={amendment.id} amendment={amendment} />
      ))}
    </Section>
  );
}
