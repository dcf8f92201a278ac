// A stamp says which change gave a field its value. No wall clock takes part, since phones' are wrong.
import type { Id } from '../records';

/** A device's nth change to a project. */
export interface DeviceChange {
  deviceId: Id;
  count: number;
}

export interface Stamp extends DeviceChange {
  /** Checksums of the unstamped values that it replaced. A value has no stamp until it is first edited. */
  replaced: number[];
}

/** By field. */
export type Stamps = Record<string, Stamp>;

/** How many of each device's changes a copy of the project holds. */
export type Seen = ReadonlyMap<Id, number>;

/** The field under which deleting and restoring a record are stamped. */
export const PRESENCE = 'presence';

/** In `replaced`, where the earlier value was deleted for good and is not known. */
export const ANY_VALUE = 0;

export const hasSeen = (seen: Seen, { deviceId, count }: DeviceChange): boolean =>
  count <= (seen.get(deviceId) ?? 0);

export const stampOf = ({ deviceId, count }: DeviceChange, ...replaced: number[]): Stamp => ({
  deviceId,
  count,
  replaced: [...new Set(replaced)].sort((a, b) => a - b),
});
