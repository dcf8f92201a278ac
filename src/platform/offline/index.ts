/** A phone holds the whole app already, and its store does the updating. */
export function keepOffline<Database>(opening: Promise<Database>): Promise<Database> {
  return opening;
}
