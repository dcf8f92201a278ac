import type { Project, Weld, WeldFacts } from '../records';
import { isOwnKey } from '../records/own-fields';
import { sampledFields } from '../sampling/sampling-plan';
import { pickOwnValues } from '../welds/own-values';
import { carriedFacts } from '../welds/weld-facts';

/** An own value that a rule goes by is always inherited, or the new weld would need fewer stages. */
export function inheritedFacts(
  weld: Weld,
  { ownFields, stageRules, sampling }: Project,
): WeldFacts {
  const carried = carriedFacts(weld, ownFields);
  const ruled = [
    ...stageRules.map(({ field }) => field),
    ...(sampling ? sampledFields(sampling) : []),
  ];
  return {
    ...carried,
    ownValues: { ...carried.ownValues, ...pickOwnValues(weld.ownValues, ruled.filter(isOwnKey)) },
  };
}
