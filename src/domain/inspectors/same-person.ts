import { nameKey } from '../labels/labels';
import type { Inspector } from '../records';

type Person = Pick<Inspector, 'name' | 'certNumber' | 'company' | 'isSample'>;

/** With no certificate to tell two people of one name apart, the company must agree too. */
export function isSamePerson(a: Person, b: Person): boolean {
  const agree = (field: 'name' | 'certNumber' | 'company'): boolean =>
    nameKey(a[field] ?? '') === nameKey(b[field] ?? '');
  return (
    a.isSample === b.isSample &&
    agree('name') &&
    agree('certNumber') &&
    (a.certNumber !== null || agree('company'))
  );
}
