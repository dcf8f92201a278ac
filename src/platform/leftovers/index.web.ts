/** A browser's pickers make no copies. */
export async function clearLeftovers(): Promise<void> {}
