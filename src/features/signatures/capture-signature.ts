import { createResultScreen } from '@/app-kit/navigation/screen-result';
import type { StoredPath } from '@/domain/records';

export const signatureScreen = createResultScreen<null, StoredPath>();

/** Opens the pad. Returns a staged file for the caller to hold, or null if left unsigned. */
export const captureSignature = (): Promise<StoredPath | null> =>
  signatureScreen.open('/signature', null);
