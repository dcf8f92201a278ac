import { router, useLocalSearchParams } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRead } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { useUndoOffer } from '@/app-kit/undo/undo-offer';
import { getWelderRegister } from '@/data/queries/welders/welder-register';
import type { Id } from '@/domain/records';
import { countOf, joinParts, unbroken } from '@/domain/records/wording';
import { searchWelders } from '@/domain/welders/register';
import { welderWarnings } from '@/domain/welders/welder-warnings';
import { welderName } from '@/domain/welders/welder-words';
import { ActionBar } from '@/ui/action-bar';
import { BarLayout } from '@/ui/bar-layout';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { layout, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { space } from '@/ui/tokens';

import { openWelder } from './welder-routes';

/** A list this short needs no search. */
const FEW = 8;

export function WeldersScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const today = useToday();
  const register = useRead(getWelderRegister, projectId, today);
  const undo = useUndoOffer(projectId);
  const [search, setSearch] = useState('');
  if (!register) return <Screen title="Welders" />;

  const { intervalMonths } = register;
  const welders = register.welders.map((welder) => ({
    ...welder,
    warnings: welderWarnings(welder, { today, intervalMonths }),
  }));
  const warned = welders.filter(({ warnings }) => warnings.length > 0).length;
  const bar = (
    <ActionBar>
      {undo.line}
      <Row style={layout.even}>
        <Button
          label={
            intervalMonths
              ? `Interval: ${unbroken(countOf(intervalMonths, 'month'))}`
              : 'Set interval'
          }
          onPress={() => router.navigate(`/projects/${projectId}/welders/interval`)}
          style={layout.fill}
        />
        <Button
          icon={UserPlus}
          label="Add welder"
          onPress={() => router.navigate(`/projects/${projectId}/welders/new`)}
          style={layout.fill}
        />
      </Row>
    </ActionBar>
  );

  return (
    <Screen
      title="Welders"
      subtitle={joinParts(
        welders.length > 0 && countOf(welders.length, 'stamp'),
        warned > 0 && `${warned} with a date to check`,
      )}
    >
      <BarLayout bar={bar}>
        <View style={[layout.fill, layout.column]}>
          {(welders.length > FEW || search !== '') && (
            <View style={styles.search}>
              <SearchField
                placeholder="Stamp, name or company"
                value={search}
                onChange={setSearch}
              />
            </View>
          )}
          <LongList
            data={searchWelders(welders, search)}
            keyExtractor={({ stamp }) => stamp}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={
              search ? (
                <EmptyState
                  title="No welder matches"
                  advice="Try a part of the stamp or the name."
                />
              ) : (
                <EmptyState
                  icon={HardHat}
                  title="No welders yet"
                  advice="Each stamp on a weld or a repair shows here by itself. You can also add a welder before their first weld."
                />
              )
            }
            renderItem={({ item: welder }) => (
              <ListRow
                aria-label={`Welder ${welderName(welder)}`}
                accessibilityHint={welder.warnings.join(' ')}
                title={welderName(welder)}
                detail={joinParts(welder.company, countOf(welder.weldCount, 'weld'))}
                onPress={() => openWelder(projectId, welder.stamp, 'show')}
              >
                {welder.warnings.length > 0 && (
                  <View style={styles.warnings}>
                    <Notice kind="warning" message={welder.warnings.join('\n')} />
                  </View>
                )}
              </ListRow>
            )}
          />
        </View>
      </BarLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.l, paddingVertical: space.m },
  warnings: { paddingTop: space.s },
});
