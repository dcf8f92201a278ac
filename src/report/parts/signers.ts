// A report may hold several inspectors' entries. Each signs for their own.
import { countOf, inProse, joinParts } from '@/domain/records/wording';
import type { ReportSnapshot } from '@/domain/reports/report';
import { printedEntries } from '@/domain/reports/report-lines';
import { groupBy } from '@/lib/group-by';

import type { Composition } from '../composition';
import { ownSigner, type Signer } from './signature-block';

/** Those who made entries besides the one who issues the report, as the entries name them. */
function otherInspectors(
  snapshot: ReportSnapshot,
): { name: string; detail: string | null; count: number }[] {
  const others = snapshot.welds
    .flatMap((weld) => printedEntries(weld, snapshot))
    .filter(({ inspectorId }) => inspectorId !== null && inspectorId !== snapshot.inspector.id);
  return [...groupBy(others, ({ inspectorId }) => inspectorId).values()].map((entries) => {
    const { inspectorName, inspectorCert } = entries.at(-1)!;
    return { name: inspectorName, detail: inspectorCert, count: entries.length };
  });
}

/** A fact for the head of a report. Its value is empty where there is one inspector. */
export const alsoInspectedBy = (snapshot: ReportSnapshot): [string, string] => [
  'Also inspected by',
  otherInspectors(snapshot)
    .map(({ name, detail }) => joinParts(name, detail))
    .join('; '),
];

/** For a paper that only its issuer signs. */
export function othersShare(snapshot: ReportSnapshot): string {
  const shares = otherInspectors(snapshot).map(
    ({ name, count }) => `${name} made ${countOf(count, 'entry', 'entries')}`,
  );
  return shares.length > 0 ? ` Of these records, ${inProse(shares)}.` : '';
}

/** The issuer, then a line for each other inspector's pen. */
export function inspectorSigners(composition: Composition): Signer[] {
  const others = otherInspectors(composition.snapshot);
  if (others.length === 0) return [ownSigner(composition)];
  return [
    { ...ownSigner(composition), share: 'Issues this report, and signs for own entries only.' },
    ...others.map(({ count, ...who }) => ({
      ...who,
      role: 'Inspector',
      share: `Made ${countOf(count, 'entry', 'entries')}, unsigned unless signed on this line.`,
    })),
  ];
}
