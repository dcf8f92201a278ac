import { addEntry } from '@/data/commands/entries/entries';
import { createProject } from '@/data/commands/projects/projects';
import { saveSamplingPlan } from '@/data/commands/sampling/sampling-plan';
import { insertWelds } from '@/data/commands/welds/new-welds';
import { listPicks } from '@/data/queries/sampling/picks';
import { getSampling } from '@/data/queries/sampling/sampling';
import { getWeld } from '@/data/queries/welds/welds';
import type { EntryInput } from '@/domain/entries/entry-input';
import type { WeldFacts } from '@/domain/records';
import { BLANK_RULE, type SamplingRuleInput } from '@/domain/sampling/sampling-input';
import { NO_FACTS } from '@/domain/welds/weld-facts';

import { entryValues, openTestStore, projectValues } from './small-job';

/** A project with no welds, and RT on 5% of them unless the rule says otherwise. */
export async function openSampledJob(rule: Partial<SamplingRuleInput> | null = {}) {
  const store = await openTestStore();
  store.sqlite.exec('UPDATE entitlement SET isPro = 1');
  const projectId = await createProject(store, projectValues());
  const setRules = (...rules: Partial<SamplingRuleInput>[]) =>
    saveSamplingPlan(store, projectId, {
      rules: rules.map((each) => ({ ...BLANK_RULE, method: 'RT', percent: '5', ...each })),
      notRejectIds: ['hold'],
    });
  if (rule) await setRules(rule);
  let made = 0;
  const summary = async () => (await store.read((db) => getSampling(db, projectId)))!;
  return {
    store,
    projectId,
    setRules,
    summary,
    /** Adds W1, W2, … by those welders, given as `A B`. */
    weld(count: number, stamps: string, facts: Partial<WeldFacts> = {}) {
      const welders = stamps.split(' ').flatMap((id) => (id ? { id, pass: '' } : []));
      const added = Array.from({ length: count }, () => ({
        ...NO_FACTS,
        ...facts,
        welders,
        code: `W${++made}`,
        drawingId: null,
      }));
      return store.write((db) => insertWelds(store, db, projectId, added));
    },
    shoot: (id: string, dispositionId: string, values: Partial<EntryInput> = {}) =>
      addEntry(store, id, entryValues({ method: 'RT', dispositionId, ...values })),
    /** The first lot's counts by welder, and its own as `lot`. */
    async counts() {
      const [{ rows, counts }] = (await summary()).lots;
      return { ...Object.fromEntries(rows.map((row) => [row.key, row.counts])), lot: counts };
    },
    rowOf: async (welder: string | null) => ({ lot: (await summary()).lots[0].key, welder }),
    picks: () => store.read((db) => listPicks(db, projectId)),
    statusOf: async (id: string) => (await store.read((db) => getWeld(db, id)))!.statusId,
  };
}
