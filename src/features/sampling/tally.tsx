import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import { useStore } from '@/app-kit/queries/store-context';
import { drawAtRandom } from '@/data/commands/sampling/picks';
import type { Id } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import type { SamplingSummary } from '@/domain/sampling/sampling-summary';
import { pickEffectText, shortfallText } from '@/domain/sampling/sampling-words';
import { shortfallsOf } from '@/domain/sampling/shortfalls';
import { PENDING } from '@/domain/statuses/fixed-statuses';
import { ActionBar } from '@/ui/action-bar';
import { ask } from '@/ui/ask';
import { BarLayout } from '@/ui/bar-layout';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { layout, Row, Section, Stack } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/use-is-wide';
import { useStableCallback } from '@/ui/use-stable-callback';

import { showDrawn } from './show-drawn';
import { TallyHead } from './tally-head';
import { tallyLines, WHOLE_TALLY, type TallyLine } from './tally-lines';
import { TallyRow, type Figure } from './tally-row';
import { openCounted, openPicking } from '../picks/sampling-routes';

const NO_ANCHOR = { disabled: true };

export function Tally({
  projectId,
  summary,
}: {
  projectId: Id;
  summary: SamplingSummary;
}): ReactElement {
  const store = useStore();
  const statuses = useStatuses();
  const isWide = useIsWide();
  const [view, setView] = useState(WHOLE_TALLY);
  const shortfalls = shortfallsOf(summary.lots);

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

  const drawAll = useAction(async () => {
    const lines = shortfalls.map((each) => `${each.method}: ${shortfallText(each)}.`);
    const isAgreed = await ask({
      title: 'Draw all that is still to pick?',
      message: [...lines, pickEffectText(statuses.nameOf(PENDING))].join('\n\n'),
      answers: [{ value: true, label: 'Draw at random', kind: 'main' }],
    });
    if (isAgreed) await showDrawn(await drawAtRandom(store, projectId));
  });

  const bar = (
    <ActionBar>
      <Row style={layout.even}>
        <Button
          label="Picks"
          onPress={() => router.navigate(`/projects/${projectId}/sampling/picks`)}
          style={shortfalls.length === 0 && layout.fill}
        />
        {shortfalls.length > 0 && (
          <Button kind="main" label="Draw all at random" onPress={drawAll} style={layout.fill} />
        )}
      </Row>
    </ActionBar>
  );
  return (
    <BarLayout bar={bar}>
      <View style={[layout.fill, layout.column]}>
        <LongList
          data={tallyLines(summary.lots, view)}
          renderItem={({ item }) => <TallyRow line={item} isWide={isWide} onOpen={open} />}
          drawDistance={120}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={NO_ANCHOR}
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
          }
        />
      </View>
    </BarLayout>
  );
}
