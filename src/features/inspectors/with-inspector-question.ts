import type { Store } from '@/data/store';
import { InspectorUnknown } from '@/domain/inspectors/inspector-unknown';

import { askWhoIsInspecting } from './who-is-inspecting';

/**
 * Wraps the store so that whatever needs an inspector's name asks for it and then goes on, on any
 * screen. If the user backs out, it fails with `InspectorUnknown`.
 */
export function withInspectorQuestion(store: Store): Store {
  // Taps that were queued behind the first share its question.
  let asking: Promise<boolean> | undefined;
  const askingIfNeeded = <Result>(work: () => Promise<Result>): Promise<Result> =>
    work().catch(async (error: unknown) => {
      if (!(error instanceof InspectorUnknown)) throw error;
      asking ??= askWhoIsInspecting(store, error.projectId).finally(() => (asking = undefined));
      if (!(await asking)) throw error;
      return work();
    });
  return {
    ...store,
    read: (query) => askingIfNeeded(() => store.read(query)),
    write: (change, options) => askingIfNeeded(() => store.write(change, options)),
    writeWithoutRefresh: (change, options) =>
      askingIfNeeded(() => store.writeWithoutRefresh(change, options)),
  };
}
