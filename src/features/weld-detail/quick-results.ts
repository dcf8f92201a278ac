// The results recorded by one tap on a card, from the tap until the screens have read them back.
import { replaceEqualDeep } from '@tanstack/react-query';

import { recordResult, type RecordedResult } from '@/data/commands/entries/record-result';
import type { Store } from '@/data/store';
import type { Disposition, Id, StatusSummary, Weld } from '@/domain/records';
import { describeFailure, Refusal } from '@/lib/failures';

export interface QuickResult extends Partial<Pick<RecordedResult, 'entryId' | 'undo'>> {
  /** `VT Accept` */
  name: string;
  state: 'saving' | 'saved' | 'failed';
  /** Shown in place of the weld's stored status until that has been read again. */
  summary?: StatusSummary;
  stagesBefore: StatusSummary['stages'];
}

type PinStatuses = Readonly<Record<Id, Pick<StatusSummary, 'statusId' | 'stages'>>>;

export interface QuickResults {
  subscribe(listener: () => void): () => void;
  /** Each weld's last result, by the weld's ID. */
  latest(): Readonly<Record<Id, QuickResult>>;
  /** Of the results that have not been read back. A commit that gives what was expected changes nothing here. */
  unreadStatuses(): PinStatuses;
  record(
    weld: Pick<Weld, 'id' | 'code' | 'stages'>,
    stage: string,
    disposition: Disposition,
    expected?: StatusSummary,
  ): Promise<void>;
  undo(weldId: Id): Promise<void>;
}

interface Services {
  store: Store;
  refresh(): Promise<void>;
  showFailure(error: unknown): Promise<void>;
}

function unreadStatusesIn(results: Record<Id, QuickResult>): PinStatuses {
  return Object.fromEntries(
    Object.entries(results).flatMap(([id, { summary }]) =>
      summary ? [[id, { statusId: summary.statusId, stages: summary.stages }]] : [],
    ),
  );
}

export function createQuickResults({ store, refresh, showFailure }: Services): QuickResults {
  let latest: Record<Id, QuickResult> = {};
  let unread: PinStatuses = {};
  const listeners = new Set<() => void>();

  function set(weldId: Id, result: QuickResult | null): void {
    const { [weldId]: _, ...others } = latest;
    latest = result ? { ...others, [weldId]: result } : others;
    unread = replaceEqualDeep(unread, unreadStatusesIn(latest));
    for (const listener of listeners) listener();
  }

  // Each failure message lists every unsaved result, since it replaces the message before.
  let unsaved: string[] = [];
  async function report(what: string, error: unknown): Promise<void> {
    const named = (unsaved = [...unsaved, what]);
    await showFailure(new Refusal(`Not saved: ${named.join(', ')}. ${describeFailure(error)}`));
    if (unsaved === named) unsaved = [];
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    latest: () => latest,
    unreadStatuses: () => unread,
    async record({ id, code, stages }, stage, disposition, summary) {
      if (latest[id]?.state === 'saving') return;
      const result = { stagesBefore: stages, name: `${stage} ${disposition.name}` };
      set(id, { ...result, state: 'saving', summary });
      let saved: QuickResult;
      try {
        saved = {
          ...result,
          state: 'saved',
          ...(await recordResult(store, id, stage, disposition.id)),
        };
      } catch (error) {
        set(id, { ...result, state: 'failed' });
        return report(`${result.name} on ${code}`, error);
      }
      set(id, saved);
      await refresh();
      if (latest[id] === saved) set(id, { ...saved, summary: undefined });
    },
    async undo(weldId) {
      await latest[weldId]?.undo?.();
      set(weldId, null);
    },
  };
}
