import type { PickedFile } from '../files/types';

/** Opens the system's file picker on these MIME types. Null when the user cancels. */
export type PickDocument = (types: string[]) => Promise<PickedFile | null>;
