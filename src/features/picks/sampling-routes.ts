import { router } from 'expo-router';

import type { PickSource } from '@/data/queries/sampling/pick-pool';
import type { RowKey } from '@/data/queries/sampling/sampling';
import type { Id } from '@/domain/records';
import type { CountName } from '@/domain/sampling/counts';

// The router decodes a parameter more than once, which would change a lot or a stamp that has a % in it.
const toParam = (value: unknown): string =>
  encodeURIComponent(JSON.stringify(value)).replaceAll('~', '%7E').replaceAll('%', '~');

/** Null for an address that the app did not make. */
export function fromParam<Value>(param: string | undefined): Value | null {
  try {
    return JSON.parse(decodeURIComponent((param ?? '').replaceAll('~', '%')));
  } catch {
    return null;
  }
}

/** One number of the tally. */
export interface Counted {
  row: RowKey;
  count: CountName;
  /** The row in words. */
  subtitle: string;
}

/** Tracers open as picks, where each says whose tracer it is. */
export function openCounted(projectId: Id, counted: Counted): void {
  const screen = counted.count === 'tracers' ? 'picks' : 'welds';
  router.navigate(`/projects/${projectId}/sampling/${screen}?counted=${toParam(counted)}`);
}

export function openPicking(projectId: Id, source: PickSource): void {
  router.navigate(`/projects/${projectId}/sampling/pick?source=${toParam(source)}`);
}

/** The welds of one of the tally's warnings. */
export function openUnread(projectId: Id, key: string): void {
  router.navigate(`/projects/${projectId}/sampling/welds?unread=${toParam(key)}`);
}
