/** A phone holds the whole app already, and its store does the updating. */
export function keepOffline<Database>(opening: Promise<Database>): Promise<Database> {
  return opening;
}

/** Whether the system has promised not to clear the app's files, as a phone's always does. */
export const isStorageLasting = async (): Promise<boolean> => true;
