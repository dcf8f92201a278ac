import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useRead } from '@/app-kit/queries/use-read';
import { awaitsPins, listDrawings } from '@/data/queries/drawings/drawings';
import type { ProposedPin } from '@/domain/proposals/proposal';
import { savedWords } from '@/domain/proposals/proposal-words';
import type { Drawing, Id } from '@/domain/records';
import { countOf, joinParts, shortDrawingName } from '@/domain/records/wording';
import type { Finding } from '@/jobs/weld-finder/find-welds';
import { ActionBar } from '@/ui/action-bar';
import { BarLayout } from '@/ui/bar-layout';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { goBack } from '@/ui/header';
import { layout } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';

import { hasDots, sheetKey, type Findings } from './use-findings';

/** By `sheetKey`. */
export type SavedPins = Record<string, ProposedPin[]>;

interface Props {
  projectId: Id;
  findings: Findings;
  saved: SavedPins;
  undoLine: ReactElement | null;
  /** Searches the drawings that an import added or revised during the review. */
  onSearch: (arrivals: Drawing[]) => void;
}

function whyUnsaved(finding: Finding | undefined): string {
  if (!finding) return 'Not searched yet';
  if (hasDots(finding)) return 'Skipped';
  return 'failure' in finding ? finding.failure : 'No weld dots found';
}

/** What a set's review saved, and the drawings that it left to pin by hand. */
export function SetSummary({
  projectId,
  findings,
  saved,
  undoLine,
  onSearch,
}: Props): ReactElement {
  const left = useRead(listDrawings, projectId)?.filter(awaitsPins);
  const arrivals = left?.filter(({ imagePath }) => !findings[imagePath]) ?? [];
  const bar = (
    <ActionBar>
      {undoLine}
      {arrivals.length > 0 && (
        <Button
          label={`Search ${countOf(arrivals.length, 'new sheet')}`}
          onPress={() => onSearch(arrivals)}
        />
      )}
      <Button kind="main" label="Done" onPress={goBack} />
    </ActionBar>
  );
  return (
    <Screen title="Find welds">
      <BarLayout bar={bar}>
        {left && (
          <FlatList
            data={left}
            renderItem={({ item }) => {
              const title = shortDrawingName(item);
              const detail = joinParts(
                !saved[sheetKey(item)] && whyUnsaved(findings[item.imagePath]),
                item.unplacedCount > 0 && `${item.unplacedCount} to place`,
              );
              return (
                <ListRow
                  aria-label={`${title}, ${detail}`}
                  title={title}
                  detail={detail}
                  onPress={() =>
                    router.push(`/drawings/${item.id}${item.unplacedCount > 0 ? '?queue=1' : ''}`)
                  }
                />
              );
            }}
            ListHeaderComponent={
              <EmptyState
                title={savedWords(Object.values(saved).flat()) || 'No welds were pinned'}
                advice={
                  left.length > 0
                    ? `${countOf(left.length, 'drawing')} still to pin. Open one to pin it by hand.`
                    : 'No drawing has welds left to place.'
                }
              />
            }
            style={layout.fill}
            contentContainerStyle={layout.column}
          />
        )}
      </BarLayout>
    </Screen>
  );
}
