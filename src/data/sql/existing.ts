import { Refusal } from '@/lib/failures';

/** Throws if the row is missing, as when a record was deleted while its screen was open. */
export function existing<Row>(row: Row | null | undefined, noun: string): Row {
  if (row == null) throw new Refusal(`This ${noun} no longer exists.`);
  return row;
}
