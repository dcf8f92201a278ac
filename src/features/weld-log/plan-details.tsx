import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ownFieldsAfter, type PlannedWeld } from '@/domain/weld-log/import-plan';
import { byRow } from '@/exchange/weld-log/read-log';
import { Fold } from '@/ui/fold';
import { Text } from '@/ui/text';

import { Paged } from './paged';
import { remarkLines, weldLine, type Line } from './plan-lines';
import type { LogDraft } from './use-log-draft';

interface ListProps<Item> {
  title: string;
  items: readonly Item[];
  lineOf(item: Item): Line;
}

function Lines<Item>({ title, items, lineOf }: ListProps<Item>): ReactElement | null {
  if (items.length === 0) return null;
  const summary = items.slice(0, 3).map((item) => lineOf(item).title);
  return (
    <Fold title={title} summary={summary.join(', ')} startsOpen>
      <Paged items={items} first={3}>
        {(item) => {
          const line = lineOf(item);
          return (
            <View>
              <Text variant="strong">{line.title}</Text>
              {line.details.map((detail, index) => (
                <Text key={index} variant="small" tone="textMuted" numberOfLines={6}>
                  {detail}
                </Text>
              ))}
            </View>
          );
        }}
      </Paged>
    </Fold>
  );
}

export function PlanDetails({ draft }: { draft: LogDraft }): ReactElement {
  const { layout, reading, plan } = draft;
  const lineOf = (weld: PlannedWeld): Line => weldLine(weld, ownFieldsAfter(plan));
  const asItIs = (line: Line): Line => line;
  const warnings = remarkLines([...reading.warnings, ...plan.warnings].sort(byRow), layout.table);
  const skipped = remarkLines([...reading.skipped, ...plan.skipped].sort(byRow), layout.table);
  const kept = plan.unchanged.filter(({ edited }) => edited.length > 0);
  return (
    <>
      <Lines title="Worth checking" items={warnings} lineOf={asItIs} />
      <Lines title="Changed" items={plan.changed} lineOf={lineOf} />
      <Lines title="Added" items={plan.added} lineOf={lineOf} />
      <Lines title="Edits kept" items={kept} lineOf={lineOf} />
      <Lines title="Skipped" items={skipped} lineOf={asItIs} />
    </>
  );
}
