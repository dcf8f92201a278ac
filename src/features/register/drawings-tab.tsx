import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useReadKeepingLast } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { getRegister } from '@/data/queries/overview/register';
import { FEWEST_TO_SEARCH, searchDrawings } from '@/domain/drawings/search-drawings';
import type { Id } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import { ActionBar } from '@/ui/action-bar';
import { BarLayout } from '@/ui/bar-layout';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { color, space } from '@/ui/tokens';

import { DrawingOrder } from './drawing-order';
import { DrawingRow } from './drawing-row';
import { FindWeldsLink } from './find-welds-link';
import { BackupLine } from '../backup/backup-controls';
import { ImportAction } from '../drawing-sets/import-action';
import { OverviewLink } from '../overview/overview-link';

/** By default a list renders twenty-one screens of rows, each with a picture to load. */
const A_FEW_SCREENS = { initialNumToRender: 5, maxToRenderPerBatch: 3, windowSize: 3 };

/** The drawing register. */
export function DrawingsTab({ projectId }: { projectId: Id }): ReactElement | null {
  const register = useReadKeepingLast(getRegister, projectId, useToday());
  const [isOrdering, setOrdering] = useState(false);
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  const list = useRef<FlatList>(null);
  if (!register) return null;
  const { drawings, past, tallies, work } = register;
  if (isOrdering) return <DrawingOrder drawings={drawings} onDone={() => setOrdering(false)} />;
  const bar = (
    <ActionBar>
      <ImportAction projectId={projectId} />
    </ActionBar>
  );
  return (
    <BarLayout bar={bar}>
      {(drawings.length >= FEWEST_TO_SEARCH || typed !== '') && (
        <View style={[layout.column, styles.search]}>
          <SearchField
            placeholder={`Search ${countOf(drawings.length, 'drawing')}`}
            value={typed}
            onChange={(text) => {
              setTyped(text);
              list.current?.scrollToOffset({ offset: 0, animated: false });
            }}
          />
        </View>
      )}
      <FlatList
        ref={list}
        data={searchDrawings(drawings, search)}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <DrawingRow drawing={item} past={past} tally={tallies[item.id]} />
        )}
        {...A_FEW_SCREENS}
        style={layout.fill}
        contentContainerStyle={layout.column}
        ListHeaderComponent={
          search ? null : (
            <>
              <OverviewLink projectId={projectId} work={work} />
              <FindWeldsLink projectId={projectId} drawings={drawings} />
            </>
          )
        }
        ListFooterComponent={
          search ? null : (
            <>
              {drawings.length > 1 && (
                <Button
                  kind="quiet"
                  icon={ArrowUpDown}
                  label="Reorder drawings"
                  onPress={() => setOrdering(true)}
                />
              )}
              <BackupLine projectId={projectId} />
            </>
          )
        }
        ListEmptyComponent={
          search ? (
            <EmptyState title="No drawing matches" advice="Try a part of its number or title." />
          ) : (
            <EmptyState
              icon={DraftingCompass}
              title="No drawings yet"
              advice="Import a page of a PDF, a picture, or a photo of a paper print. Then pin the welds on it. If they are in a spreadsheet already, start on the Welds tab."
            />
          )
        }
      />
    </BarLayout>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
});
