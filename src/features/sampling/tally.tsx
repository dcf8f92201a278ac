import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { Id } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import type { SamplingSummary } from '@/domain/sampling/sampling-summary';
import { shortfallsOf } from '@/domain/sampling/shortfalls';
import { BarLayout } from '@/ui/bar-layout';
import { Button } from '@/ui/button';
import { useIsDeferred } from '@/ui/deferred';
import { EmptyState } from '@/ui/empty-state';
import { layout, Section, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/use-is-wide';
import { useStableCallback } from '@/ui/use-stable-callback';

import { TallyActions } from './tally-actions';
import { TallyHead } from './tally-head';
import { tallyLines, WHOLE_TALLY, type TallyLine } from './tally-lines';
import { TallyRow, type Figure } from './tally-row';
import { openCounted, openPicking } from '../picks/sampling-routes';

/** About as many rows as a phone shows under the head. The rest follow the first frame. */
const IN_SIGHT = 4;
/** For a FlatList, since `LongList` lays its rows out several times before it shows any. */
const A_FEW_SCREENS = {
  initialNumToRender: IN_SIGHT,
  maxToRenderPerBatch: IN_SIGHT,
  windowSize: 5,
};

const keyOf = ({ lot, welder }: TallyLine): string => `${lot.key} ${welder}`;

export function Tally({
  projectId,
  summary,
}: {
  projectId: Id;
  summary: SamplingSummary;
}): ReactElement {
  const isWide = useIsWide();
  const [view, setView] = useState(WHOLE_TALLY);
  const isWhole = useIsDeferred();
  const shortfalls = shortfallsOf(summary.lots);
  const rows = isWhole
    ? tallyLines(summary.lots, view)
    : tallyLines(summary.lots.slice(0, IN_SIGHT), view).slice(0, IN_SIGHT);

  const open = useStableCallback(({ lot, welder, name, counts }: TallyLine, figure: Figure) => {
    const row = { lot: lot.key, welder };
    if (figure !== 'toPick') {
      openCounted(projectId, {
        row,
        count: figure,
        subtitle: joinParts(name, lot.method, lot.name),
      });
    } else if (view.isSummed) {
      // Welds are picked lot by lot.
      setView({
        search: welder === null ? '' : name,
        isShortOnly: counts.toPick > 0,
        isSummed: false,
      });
    } else openPicking(projectId, row);
  });

  return (
    <BarLayout
      bar={<TallyActions projectId={projectId} lots={summary.lots} shortfalls={shortfalls} />}
    >
      <FlatList
        data={rows}
        renderItem={({ item }) => <TallyRow line={item} isWide={isWide} onOpen={open} />}
        keyExtractor={keyOf}
        {...A_FEW_SCREENS}
        style={layout.fill}
        contentContainerStyle={layout.column}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"

        ListHeaderComponent={
          <TallyHead {...{ projectId, summary, shortfalls, view }} onChange={setView} />
        }
        ListEmptyComponent={
          summary.lots.length === 0 ? (
            <EmptyState
              title="No welds yet"
              advice="Pin welds or import a weld log, and they are counted here."
            />
          ) : (
            <EmptyState title="No row matches" advice="Try another welder or lot.">
              <Button label="Show all rows" onPress={() => setView(WHOLE_TALLY)} />
            </EmptyState>
          )
        }
        ListFooterComponent={
          !isWhole ? null : (
            <Stack style={layout.padded}>
              <Section title="How this is counted">
                {summary.rules.map((rule) => (
                  <Text key={rule} variant="label">
                    {rule}
                  </Text>
                ))}
                {summary.countingRule.map((line) => (
                  <Text key={line} variant="small" tone="textMuted">
                    {line}
                  </Text>
                ))}
              </Section>
            </Stack>
          )
        }
      />
    </BarLayout>
  );
}
