// A contractor's log keeps a spelling that the user has merged away, week after week.
import type { ProjectWeld } from './import-target';
import type { LoggedWeld } from './weld-log';
import { respelledRepair, respelledWelders, type Respellings } from '../welders/respelling';
import { welderKeysOf } from '../welds/weld-facts';

function respelledRow(logged: LoggedWeld, respellings: Respellings): LoggedWeld {
  const facts = { ...logged.facts, welders: respelledWelders(logged.facts.welders, respellings) };
  const results = logged.results.map((result) =>
    result.repair ? { ...result, repair: respelledRepair(result.repair, respellings) } : result,
  );
  return { ...logged, facts, results };
}

interface RespelledLog {
  rows: readonly LoggedWeld[];
  /** One of `rows`, for its weld. A weld on which the user has typed the old spelling again keeps it. */
  rowFor(row: LoggedWeld, weld: ProjectWeld | null): LoggedWeld;
}

/** Reads each merged stamp as the one that it was merged into. */
export function withMergedStamps(log: readonly LoggedWeld[], merged?: Respellings): RespelledLog {
  if (!merged?.size) return { rows: log, rowFor: (row) => row };
  const originals = new Map(log.map((row) => [respelledRow(row, merged), row]));
  return {
    rows: [...originals.keys()],
    rowFor(row, weld) {
      const held = weld ? welderKeysOf(weld, weld.entries) : [];
      if (!held.some((key) => merged.has(key))) return row;
      const others = new Map([...merged].filter(([key]) => !held.includes(key)));
      return respelledRow(originals.get(row) ?? row, others);
    },
  };
}
