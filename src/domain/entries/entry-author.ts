import type { Entry } from '../records';
import { joinParts } from '../records/wording';

type Names = Pick<Entry, 'inspectorName' | 'technicianName'>;

/** `Dana Ortiz`, or for a technician's result `M. Reyes, recorded by Dana Ortiz`. */
export const entryAuthor = ({ inspectorName, technicianName }: Names): string =>
  technicianName ? `${technicianName}, recorded by ${inspectorName}` : inspectorName;

/** As `entryAuthor`, with each one's certificate. */
export const certifiedAuthor = (
  entry: Names & Pick<Entry, 'inspectorCert' | 'technicianCert'>,
): string =>
  entryAuthor({
    inspectorName: joinParts(entry.inspectorName, entry.inspectorCert),
    technicianName: entry.technicianName && joinParts(entry.technicianName, entry.technicianCert),
  });
